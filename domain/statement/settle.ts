import type { Contribution } from '../../types/contribution';
import { paidByKey } from './creditKeys';
import { pledgesIn, type Line } from './review';

/** People round a share of R$ 66,67 down. Less than a real short is not worth chasing. */
const SMALLEST_DEBT = 100;

/** What is still owed once a line's credit has paid its one pledge. */
export function restOf({ credit, use }: Line): number {
  const [pledge, another] = pledgesIn(use);
  const rest = pledge && !another ? pledge.amount - credit.amount : 0;
  return rest < SMALLEST_DEBT ? 0 : rest;
}

/** The contributions as a ticked line leaves them: paid with what arrived, on the day that it did. */
function settled(line: Line, newId: () => string): Contribution[] {
  const { credit, use } = line;
  const paid = { status: 'paid', date: credit.date, creditKey: credit.key } as const;
  if (use && 'payment' in use)
    return [{ ...use.payment, ...paid, id: newId(), amount: credit.amount }];
  const pledges = pledgesIn(use);
  const [pledge, another] = pledges;
  if (!pledge || another) return pledges.map((one) => ({ ...one, ...paid }));
  const rest = restOf(line);
  const owed = { ...pledge, id: newId(), amount: rest, reply: undefined, creditKey: undefined };
  return [{ ...pledge, ...paid, amount: credit.amount }, ...(rest > 0 ? [owed] : [])];
}

/** The rows to write, or undefined if a credit has been used, or a pledge edited, since the review. */
export function settle(
  lines: readonly Line[],
  stored: Record<string, Contribution>,
  newId: () => string,
): Contribution[] | undefined {
  const ticked = lines.filter(({ isTicked }) => isTicked);
  const paid = paidByKey(Object.values(stored));
  const isStale = ticked.some(
    ({ credit, use }) =>
      paid.has(credit.key) || pledgesIn(use).some((pledge) => stored[pledge.id] !== pledge),
  );
  return isStale ? undefined : ticked.flatMap((line) => settled(line, newId));
}
