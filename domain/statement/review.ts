import type { Contribution } from '../../types/contribution';
import { personKey } from '../givers/samePerson';
import { groupBy } from '../groupBy';
import { sumOf } from '../payments/listMoney';
import type { Credit } from './credit';
import { findUsed, namesakeTester, withKeys, type KeyedCredit } from './creditKeys';
import type { Pledge } from './match/candidates';
import type { Doubt } from './match/doubt';
import { matchPayments } from './match/matchPayments';
import { isTransfer, mayBePayment } from './wording';

export type NewPayment = Pick<Contribution, 'giftId' | 'listId' | 'contributor'>;

/** What a credit pays: one person's pledges, or something that nobody had pledged. */
export type Use = { pledges: Contribution[] } | { payment: NewPayment };

/** Doubts about the credit itself, which stand whatever it is used for. */
type Warning = 'returned' | 'notAPayment' | 'maybeUsed' | 'paidByHand';

export type Line = {
  credit: KeyedCredit;
  /** Where the review put it. It stays there whatever the owner chooses. */
  section: 'sure' | 'doubtful' | 'other';
  use?: Use;
  warning?: Warning;
  doubt?: Doubt | 'together';
  isTicked: boolean;
};

export type Review = {
  lines: Line[];
  /** How many credits were left out because they are marked as paid already. */
  recorded: number;
};

export const pledgesIn = (use?: Use) => (use && 'pledges' in use ? use.pledges : []);

const asPledge = (row: Contribution): Pledge =>
  row.status === 'paid' ? { ...row, paid: row.creditKey ? 'byStatement' : 'byHand' } : row;

function warningAbout({ isReturned, text }: Credit): Warning | undefined {
  if (isReturned) return 'returned';
  return mayBePayment(text) ? undefined : 'notAPayment';
}

/** What a statement means for the records' money. Only editable pledges are proposed. */
export function reviewStatement(
  statement: readonly Credit[],
  money: readonly Contribution[],
  isEditable: (pledge: Contribution) => boolean,
): Review {
  const all = withKeys(statement.filter(({ text }) => mayBePayment(text) || isTransfer(text)));
  const { used, maybeUsed } = findUsed(all, money);
  const credits = all.filter((credit) => !used.has(credit));
  const matches = matchPayments(credits, money.map(asPledge));
  const isNamesakes = namesakeTester(money);
  const byId = new Map(money.map((row) => [row.id, row]));
  const byCredit = new Map(matches.map((match) => [match.credit, match]));
  const matched = new Set(matches.map(({ pledgeId }) => pledgeId));
  const stillOpen = groupBy(money, (row) =>
    row.status === 'pledged' && !matched.has(row.id) && isEditable(row)
      ? [personKey(row.contributor)]
      : [],
  );

  /** A reminder covers all of a person's pledges, so one transfer often does too. */
  function paidTogether(pledge: Contribution, { amount }: Credit) {
    const pledges = [pledge, ...(stillOpen.get(personKey(pledge.contributor)) ?? [])];
    if (sumOf(pledges) !== amount) return undefined;
    stillOpen.delete(personKey(pledge.contributor));
    return pledges;
  }

  const lines = credits.flatMap((credit, index): Line[] => {
    const match = byCredit.get(index);
    const pledge = match && byId.get(match.pledgeId);
    if (pledge?.status === 'paid') {
      if (match?.doubt !== 'similarName') return [];
      return [{ credit, section: 'other', warning: 'paidByHand', isTicked: false }];
    }
    const warning = maybeUsed.has(credit) ? 'maybeUsed' : warningAbout(credit);
    if (!pledge || !isEditable(pledge)) {
      return [{ credit, section: 'other', warning, isTicked: false }];
    }
    const together = match.doubt === 'amount' ? paidTogether(pledge, credit) : undefined;
    const rival = isNamesakes(credit, pledge) ? 'otherPledge' : undefined;
    const doubt = together ? 'together' : (match.doubt ?? rival);
    const isSure = !doubt && !warning;
    const use = { pledges: together ?? [pledge] };
    return [
      { credit, section: isSure ? 'sure' : 'doubtful', use, warning, doubt, isTicked: isSure },
    ];
  });
  lines.sort((a, b) => Date.parse(b.credit.date) - Date.parse(a.credit.date));
  return { lines, recorded: all.length - lines.length };
}

/** Ticks a credit for `use`, or unticks it. A pledge is paid once, so its other credit is unticked. */
export function withChoice(lines: readonly Line[], key: string, use: Use | undefined): Line[] {
  const claimed = new Set(pledgesIn(use).map(({ id }) => id));
  return lines.map((line) => {
    if (line.credit.key === key) {
      const isOwnChoice = use && use !== line.use;
      return { ...line, ...(isOwnChoice && { use, doubt: undefined }), isTicked: !!use };
    }
    const isRival = line.isTicked && pledgesIn(line.use).some(({ id }) => claimed.has(id));
    return isRival ? { ...line, isTicked: false } : line;
  });
}
