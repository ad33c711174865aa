import { useState } from 'preact/hooks';
import { choiceFor, choose, hasRoomFor, holds } from '../../../domain/guest/memory';
import { payableAccount } from '../../../domain/guest/payee';
import { isGivenUp } from '../../../domain/guest/status';
import type { SharedGift } from '../../../types/sharedList';
import { SEND } from '../../icons';
import { Icon } from '../../shell';
import type { Sheets } from '../../useSheet';
import { useTexts } from '../texts';
import { useChoice } from '../useChoice';
import type { Guest } from '../useGuest';
import { AmountControls, QuantityControls } from './ChoiceControls';
import { closeSheet } from './Dialog';
import { Folded } from './Folded';
import { withdraw } from './Mine';
import { CopyPix, Payee, RawPix } from './PixCode';
import { useNameField } from './useNameField';

/** A reader at a desk has a phone to scan with, so there the QR code comes early. */
const DESK = '(min-width: 56rem)';

/** Without a gift, it takes money for the list as a whole, and stands in the page. */
type Props = { gift?: SharedGift; guest: Guest; sheets: Sheets };

/** How many or how much, the Pix code where money goes, the name, and "Avisar". */
export function GivingForm({ gift, guest, sheets }: Props) {
  const { t } = useTexts();
  const { list, memory, owner, commitments } = guest;
  const form = useChoice(guest, gift);
  const { choice, isMoney } = form;
  const name = useNameField(guest);
  const row = commitments.find((other) => choiceFor([other.choice], gift) && !isGivenUp(other));
  // Back from the bank, what is left is to tell.
  const [copiedAmount, setCopiedAmount] = useState(row?.status === 'unsent' && row.choice.amount);
  const account = form.paysByPix ? payableAccount(list) : undefined;
  const isTold =
    holds(memory.items, choice) && memory.replies.length > 0 && row?.status !== 'unsent';
  const othersCount = memory.items.length - Number(Boolean(row));
  // Paying comes first, until this very amount has been copied.
  const isPayingNext = Boolean(account) && (!choice.amount || copiedAmount !== choice.amount);

  if (!hasRoomFor(memory, gift)) return <p className="notice">{t.choose.tooMany}</p>;

  const keep = () => guest.change((current) => choose(current, list, choice));

  function tell(event: Event) {
    event.preventDefault();
    if (!form.insist() || !name.insist()) return;
    keep();
    void guest.tell();
  }

  function keepForLater() {
    if (!form.insist()) return;
    keep();
    closeSheet();
  }

  // Whoever copies a code is off to the bank, and must find the choice here on their return.
  function noteCopied() {
    setCopiedAmount(choice.amount);
    keep();
  }

  const rawPix = account && !form.amountFault && (
    <RawPix account={account} amount={choice.amount} />
  );
  const isAtDesk = matchMedia(DESK).matches;
  const chooseMore = gift && (
    <button type="button" className="button" onClick={keepForLater}>
      {t.choose.keep}
    </button>
  );
  return (
    <form className="giving-form" onSubmit={tell}>
      {gift && !isMoney ? (
        <QuantityControls form={form} gift={gift} list={list} />
      ) : (
        <AmountControls form={form} gift={gift} list={list} />
      )}
      {form.paysByPix && !account && <p className="notice">{t.pix.none}</p>}
      {account && <Payee list={list} account={account} />}
      {isAtDesk && rawPix}
      {name.field}
      {!isAtDesk && gift && rawPix && <Folded label={t.pix.show}>{rawPix}</Folded>}
      {othersCount > 0 && <p className="hint screen-only">{t.tell.alsoTells(othersCount)}</p>}
      {account && chooseMore}
      {gift && row && (
        <button
          type="button"
          className="plain"
          onClick={() => withdraw({ guest, sheets }, row) || closeSheet()}
        >
          {t.mine.giveUp}
        </button>
      )}
      <div className="sheet-actions">
        {account && (
          <CopyPix
            account={account}
            amount={choice.amount}
            disabled={Boolean(form.amountFault)}
            prominent={isPayingNext}
            afterPaying={isTold ? '' : t.tell.reminder(owner)}
            onCopy={noteCopied}
          />
        )}
        <button className={isPayingNext ? 'button' : 'button solid'}>
          <Icon path={SEND} />
          {isTold ? t.tell.again : t.tell.button(owner)}
        </button>
        {!account && chooseMore}
      </div>
      {!isAtDesk && !gift && rawPix}
    </form>
  );
}
