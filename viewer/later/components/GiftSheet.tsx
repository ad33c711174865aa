import { canGive, isGivenUp } from '../../../domain/guest/status';
import { Details, Price, ProductSearch, Progress, ShopLink } from '../../shell';
import type { Sheets } from '../../useSheet';
import { useTexts } from '../texts';
import type { Guest } from '../useGuest';
import { BackToList, SheetBody } from './Dialog';
import { GivingForm } from './GivingForm';
import { OlderNotice } from './LinkNotices';
import { StatusLine } from './Mine';

type Props = { number: number; guest: Guest; sheets: Sheets };

export function GiftSheet({ number, guest, sheets }: Props) {
  const { t } = useTexts();
  const { list, memory, commitments, owner } = guest;
  const gift = list.gifts.find((other) => other.number === number);
  if (!gift) {
    return (
      <SheetBody title={t.notInLink}>
        <OlderNotice list={list} giftNumber={number} />
        <p>{t.askForLink}</p>
        <BackToList prominent />
      </SheetBody>
    );
  }

  const row = commitments.find((other) => other.gift === gift && !isGivenUp(other));
  const isOpen = canGive(memory, list, gift);
  return (
    <SheetBody title={gift.name}>
      <OlderNotice list={list} giftNumber={number} />
      <div className="facts">
        <div className="links">
          {!gift.group && <Price gift={gift} />}
          <Details gift={gift}>
            {!isOpen && <b className="badge">{gift.taken ? t.gift.taken : t.gift.funded}</b>}
          </Details>
        </div>
        {gift.notes && <p className="typed notes">{gift.notes}</p>}
        <Progress gift={gift} />
        <div className="links">
          <ShopLink gift={gift} />
          <ProductSearch gift={gift} />
        </div>
        {row && row.status !== 'unsent' && <StatusLine row={row} owner={owner} />}
      </div>
      {isOpen ? <GivingForm gift={gift} guest={guest} sheets={sheets} /> : <BackToList prominent />}
    </SheetBody>
  );
}
