import { useState } from 'preact/hooks';
import { encodeReplyLink } from '../links';
import { replyText } from '../../domain/guest/replyText';
import { tidy } from '../../domain/text';
import { MAX_LENGTH } from '../../types/fields';
import type { SharedGift } from '../../types/sharedList';
import { useTexts } from '../texts';
import { Copyable } from './Copyable';
import { Field } from './Field';

/** The guest's name lasts from one gift to the next, and is never stored. */
export type Guest = { name: string; setName: (name: string) => void };

type Props = {
  shareId: string;
  gift: SharedGift;
  guest: Guest;
  /** For a group gift: centavos, or 0 while none is typed. */
  amount?: number;
};

/** The message takes the place of the button that had the focus. */
const takeFocus = (element: HTMLElement | null) => element?.focus();

function Message({ shareId, gift, guest, amount }: Props) {
  const { t, money } = useTexts();
  const name = tidy(guest.name);
  const reply = { shareId, giftNumber: gift.number, giftName: gift.name, guest: name, amount };
  const link = encodeReplyLink(reply, location.href.replace(/[?#].*/, ''));
  const text = replyText(reply, link, t.tell, money);
  const canShare = 'share' in navigator;
  // Cancelling rejects too, and either way the message is still there to copy.
  const share = () => navigator.share({ text }).catch(() => {});
  return (
    <div className="stack" tabIndex={-1} ref={takeFocus}>
      <p className="notice">{t.tell.unsent}</p>
      {canShare && (
        <button type="button" className="button solid" onClick={share}>
          {t.tell.title}
        </button>
      )}
      <Copyable text={text} label={t.tell.copy} prominent={!canShare} />
    </div>
  );
}

export function TellOwner(props: Props) {
  const { t } = useTexts();
  const { guest, amount } = props;
  const [submitted, setSubmitted] = useState<string>();
  const isNamed = tidy(guest.name) !== '';
  // The message is made for one name and amount; editing either asks for it again.
  const current = `${amount} ${guest.name}`;
  const isSubmitted = submitted === current;

  function submit(event: Event) {
    event.preventDefault();
    setSubmitted(current);
  }

  return (
    <form className="stack tell" onSubmit={submit}>
      <h3>{t.tell.title}</h3>
      <Field
        label={t.tell.name}
        autocomplete="name"
        maxLength={MAX_LENGTH.label}
        value={guest.name}
        onChange={guest.setName}
        error={isSubmitted && !isNamed ? t.tell.nameNeeded : undefined}
      />
      <p role="alert" className="error">
        {isSubmitted && amount === 0 && t.amount.needed}
      </p>
      {isSubmitted && isNamed && amount !== 0 ? (
        <Message {...props} />
      ) : (
        <button className={amount === undefined ? 'button solid' : 'button'}>{t.tell.title}</button>
      )}
    </form>
  );
}
