import type { Contribution } from '../../../types/contribution';
import { arePartsAlike, partsOf, personKey } from '../../givers/samePerson';
import { groupBy } from '../../groupBy';
import { byName } from '../../order';
import { sumOf } from '../listMoney';

/** Someone who already has money on the gift. */
export type Member = {
  key: string;
  name: string;
  paid: number;
  owed: number;
  pledges: Contribution[];
};

export function membersOf(money: readonly Contribution[]): Member[] {
  return [...groupBy(money, ({ contributor }) => [personKey(contributor)])].map(([key, rows]) => {
    // A guest's own row comes first, since it is the one that a new split keeps.
    const pledges = rows
      .filter(({ status }) => status === 'pledged')
      .sort((a, b) => Number(!a.reply) - Number(!b.reply));
    const owed = sumOf(pledges);
    return { key, name: rows[0]?.contributor ?? key, paid: sumOf(rows) - owed, owed, pledges };
  });
}

/** Pairs up those of two sets of names who are alike, where neither could be anyone else. */
function alikePairs(names: readonly string[], members: readonly Member[]) {
  const byInitial = groupBy(
    members.map((member) => ({ member, parts: partsOf(member.name) })),
    ({ parts }) => [parts.first.slice(0, 2)],
  );
  const suitors = new Map<Member, number>();
  const candidates = names.map((name) => {
    const parts = partsOf(name);
    const near = byInitial.get(parts.first.slice(0, 2)) ?? [];
    const alike = near.filter((other) => arePartsAlike(parts, other.parts));
    for (const { member } of alike) suitors.set(member, (suitors.get(member) ?? 0) + 1);
    return [name, alike.length === 1 ? alike[0]?.member : undefined] as const;
  });
  return new Map(candidates.filter(([, member]) => member && suitors.get(member) === 1));
}

/** For each name, the member who has it, or else the one member with a name like it. */
export function matchMembers(names: readonly string[], members: readonly Member[]) {
  const byKey = new Map(members.map((member) => [member.key, member]));
  const same = names.map((name) => byKey.get(personKey(name)));
  const taken = new Set(same);
  const alike = alikePairs(
    names.filter((_, at) => !same[at]),
    members.filter((member) => !taken.has(member)),
  );
  return names.map((name, at) => ({ same: same[at], alike: alike.get(name) }));
}

/** Whether a member's pledge came from an earlier split, and so is not an amount that they chose. */
export function shareTester(money: readonly Contribution[], share: number | undefined) {
  const counts = new Map<number, number>();
  for (const amount of [...money.map((row) => row.amount), share ?? -1]) {
    counts.set(amount, (counts.get(amount) ?? 0) + 1);
  }
  const near = (amount: number) =>
    [-1, 0, 1].reduce((sum, odd) => sum + (counts.get(amount + odd) ?? 0), 0);
  return ({ pledges }: Member) => pledges.every(({ reply, amount }) => !reply && near(amount) > 1);
}

/** The people on a gift as a numbered list, to edit into the next split. */
export const namesOf = (money: readonly Contribution[]) =>
  membersOf(money)
    .sort(byName)
    .map(({ name }, at) => `${at + 1}. ${name}\n`)
    .join('');
