import { choiceText, summaryOf } from '../../../domain/guest/message';
import { payableAccount } from '../../../domain/guest/payee';
import { isGivenUp } from '../../../domain/guest/status';
import { SEND } from '../../icons';
import { Icon } from '../../shell';
import type { Outcome, Sheets } from '../../useSheet';
import { useTexts } from '../texts';
import type { Guest } from '../useGuest';
import { Copyable } from './Copyable';
import { BackToList, SheetBody } from './Dialog';
import { Folded } from './Folded';
import { useNameField } from './useNameField';

type Props = { guest: Guest; sheets: Sheets };

function Summary({ guest: { commitments } }: { guest: Guest }) {
  const { t, money } = useTexts();
  return commitments.length === 0 ? null : (
    <div className="quote">
      {summaryOf(commitments, t.message, money).map(({ title, lines }) => (
        <div key={title}>
          <p className="hint">{title}</p>
          {lines.map((line, index) => (
            <b key={index}>{line}</b>
          ))}
        </div>
      ))}
    </div>
  );
}

function LeftToPay({ guest: { commitments, list }, sheets }: Props) {
  const { t, money } = useTexts();
  const pledges = commitments.filter((row) => row.choice.amount && !isGivenUp(row));
  if (pledges.length === 0) return null;
  if (!payableAccount(list)) return <p>{t.pix.none}</p>;
  return (
    <div>
      <p>{t.tell.toPay}</p>
      {pledges.map(
        ({ gift, choice }) =>
          gift && (
            <button
              key={gift.number}
              type="button"
              className="plain store"
              onClick={() => sheets.show({ gift: gift.number })}
            >
              {t.pixFor(choiceText(choice, t.message, money))}
            </button>
          ),
      )}
    </div>
  );
}

/** Before the tap, what the message will say. After it, what happened and what is left to do. */
export function TellSheet({ guest, sheets, ...props }: Props & { outcome: Outcome | undefined }) {
  const { t } = useTexts();
  const { owner, memory } = guest;
  const name = useNameField(guest);
  // The history can outlive what was forgotten.
  const outcome = memory.replies.length > 0 && guest.isNamed ? props.outcome : undefined;
  const [title, advice] = outcome
    ? t.tell.outcomes[outcome](owner)
    : [t.tell.button(owner), t.tell.unsent];
  const isHandedOff = outcome === 'shared' || outcome === 'copied';

  function submit(event: Event) {
    event.preventDefault();
    if (name.insist()) void guest.tell();
  }

  if (!outcome && guest.commitments.length === 0) {
    return (
      <SheetBody title={t.mine.none}>
        <BackToList prominent />
      </SheetBody>
    );
  }
  return (
    <SheetBody title={title}>
      <form className="giving-form" onSubmit={submit}>
        <p>{advice}</p>
        {outcome !== 'refused' && <Summary guest={guest} />}
        {isHandedOff && memory.items.some(({ amount }) => !amount) && <p>{t.tell.toBuy}</p>}
        {isHandedOff && <LeftToPay guest={guest} sheets={sheets} />}
        {outcome ? (
          <Folded label={t.tell.show} isOpen={outcome === 'refused'}>
            <Copyable
              text={guest.message()}
              label={t.tell.copy}
              onCopy={guest.noteCopied}
              showText
            />
          </Folded>
        ) : (
          name.field
        )}
        <div className="sheet-actions">
          {isHandedOff && <BackToList prominent />}
          <button className={isHandedOff ? 'button' : 'button solid'}>
            <Icon path={SEND} />
            {isHandedOff ? t.tell.again : t.tell.button(owner)}
          </button>
        </div>
      </form>
    </SheetBody>
  );
}
