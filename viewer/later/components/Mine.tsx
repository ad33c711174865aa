import { choose, giveUp } from '../../../domain/guest/memory';
import { choiceText } from '../../../domain/guest/message';
import {
  actionOn,
  awaitsOwner,
  commitmentsOf,
  isGivenUp,
  needsTelling,
  toneOf,
  type Commitment,
} from '../../../domain/guest/status';
import { ALERT, CHECK, CLOCK, GIFT, SEND } from '../../icons';
import { Icon, ProductSearch, ShopLink } from '../../shell';
import type { Sheets } from '../../useSheet';
import { jumpToPix } from '../jumpToPix';
import { useTexts } from '../texts';
import type { Guest } from '../useGuest';

const ICONS = { done: CHECK, waiting: CLOCK, act: ALERT };

type Props = { guest: Guest; sheets: Sheets };

export function StatusLine({ row, owner }: { row: Commitment; owner: string | undefined }) {
  const { t } = useTexts();
  const tone = toneOf(row);
  return (
    <p className={`status ${tone}`}>
      <Icon path={ICONS[tone]} />
      {t.mine.statuses[row.status](owner, row.count)}
    </p>
  );
}

/** Gives a choice up, and goes on to the message if the owner had been told of it. */
export function withdraw({ guest, sheets }: Props, { choice }: Commitment) {
  guest.change((memory) => giveUp(memory, choice.gift));
  const mustTell = commitmentsOf(giveUp(guest.memory, choice.gift), guest.list).some(
    (row) => row.status === 'withdrawing' && row.choice.gift?.number === choice.gift?.number,
  );
  if (mustTell) sheets.show({ outcome: undefined });
  return mustTell;
}

function Row({ row, ...props }: Props & { row: Commitment }) {
  const { t, money } = useTexts();
  const { guest, sheets } = props;
  const { list } = guest;
  const { choice, gift } = row;
  const title = choiceText(choice, t.message, money);
  const action = (label: string, act: () => void) => (
    <button
      className="plain"
      aria-label={`${label}: ${title}`}
      // The next row takes the place of one that is given up, under a double tap's second half.
      onClick={({ detail }) => detail < 2 && act()}
    >
      {label}
    </button>
  );
  const offered = actionOn(row, list);
  const open = () => (gift ? sheets.show({ gift: gift.number }) : jumpToPix());

  return (
    <li>
      {isGivenUp(row) ? <s>{title}</s> : <b>{title}</b>}
      <StatusLine row={row} owner={guest.owner} />
      <div className="links">
        {isGivenUp(row) ? (
          action(t.mine.keepAfterAll, () => guest.change((memory) => choose(memory, list, choice)))
        ) : (
          <>
            {gift &&
              !choice.amount &&
              (gift.link ? <ShopLink gift={gift} /> : <ProductSearch gift={gift} />)}
            {offered && action(t.mine[offered], open)}
            {action(t.mine.giveUp, () => withdraw(props, row))}
          </>
        )}
      </div>
    </li>
  );
}

/** "Você vai dar". While there is news for the owner, its button floats over the list. */
export function Mine(props: Props) {
  const { t } = useTexts();
  const { guest, sheets } = props;
  const hasNews = needsTelling(guest.commitments);
  const tell = () => (guest.isNamed ? guest.tell() : sheets.show({ outcome: undefined }));
  return (
    <section className="card mine screen-only" aria-label={t.mine.title}>
      <h2>
        <Icon path={GIFT} />
        {t.mine.title}
      </h2>
      <ul>
        {guest.commitments.map((row) => (
          <Row key={row.choice.gift?.number ?? 'list'} row={row} {...props} />
        ))}
      </ul>
      {!guest.isKept && <p className="hint">{t.notKept}</p>}
      {(hasNews || (guest.memory.replies.length > 0 && awaitsOwner(guest.commitments))) && (
        <button className={hasNews ? 'button solid floating' : 'button'} onClick={tell}>
          <Icon path={SEND} />
          {hasNews ? t.tell.button(guest.owner) : t.tell.again}
        </button>
      )}
    </section>
  );
}
