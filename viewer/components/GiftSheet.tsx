import { useLayoutEffect, useRef } from 'preact/hooks';
import { progressOf } from '../../domain/payments/groupGift';
import type { SharedGift, SharedList } from '../../types/sharedList';
import type { PixAccount } from '../../types/wishList';
import { useTexts } from '../texts';
import { AmountField, useAmount } from './AmountField';
import { Icon } from './Icon';
import { PixCode } from './PixCode';
import { Progress, type Group } from './Progress';
import { TellOwner, type Guest } from './TellOwner';

type Choice = { list: SharedList; gift: SharedGift; account: PixAccount | undefined; guest: Guest };

function ChipIn({ list, gift, account, guest, group }: Choice & { group: Group }) {
  const { t, money, date } = useTexts();
  const { remaining } = progressOf(group);
  const amount = useAmount(gift.shareAmount);
  const { parsed } = amount;
  const centavos = (parsed.ok && parsed.value) || 0;
  const offers = [{ centavos: remaining, label: t.amount.remaining }];
  return (
    <>
      <div>
        <Progress group={group} />
        <p className="hint">{t.choose.missing(money(remaining), date(list.asOf))}</p>
      </div>
      <AmountField amount={amount} offers={offers} />
      {centavos > remaining && <p className="notice">{t.amount.over}</p>}
      {!account && <p className="notice">{t.pix.none}</p>}
      {account && parsed.ok && (
        <PixCode account={account} amount={parsed.value} afterPaying={t.tell.reminder()} />
      )}
      <TellOwner shareId={list.shareId} gift={gift} guest={guest} amount={centavos} />
    </>
  );
}

/** A sheet on a phone, a dialog on a desktop. The browser handles focus, Escape and Back. */
export function GiftSheet({ onClose, ...choice }: Choice & { onClose: () => void }) {
  const { t } = useTexts();
  const { list, gift, guest } = choice;
  const dialog = useRef<HTMLDialogElement>(null);
  useLayoutEffect(() => dialog.current?.showModal(), []);
  const close = () => dialog.current?.close();
  // Neither a drag out of a field nor the second half of a double tap may close the sheet.
  const pressedBackdropRef = useRef(false);

  return (
    <dialog
      ref={dialog}
      aria-label={gift.name}
      onClose={onClose}
      onPointerDown={(event) => (pressedBackdropRef.current = event.target === dialog.current)}
      onClick={(event) => pressedBackdropRef.current && event.detail === 1 && close()}
    >
      <div className="sheet">
        <div className="headline">
          <h2>{gift.name}</h2>
          <button className="chip round" aria-label={t.close} onClick={close}>
            <Icon name="close" />
          </button>
        </div>
        {gift.group ? (
          <ChipIn {...choice} group={gift.group} />
        ) : (
          <TellOwner shareId={list.shareId} gift={gift} guest={guest} />
        )}
      </div>
    </dialog>
  );
}
