import type { Contribution } from '../../../types/contribution';
import type { Gift } from '../../../types/gift';
import type { Person } from '../../names';
import { sumOf } from '../listMoney';
import { evenShares } from './evenShares';
import { matchMembers, membersOf, shareTester, type Member } from './members';

export type Sharer = Person & {
  /** The owner says that this is not the member with a name like it. */
  isSomeoneElse?: boolean;
};

export type SplitRequest = {
  people: readonly Sharer[];
  /** What all the gift's money should come to, with what is paid already. */
  total: number;
  /** Leaves alone those who have paid, even if the share has since risen. */
  sparesPaid?: boolean;
  /** For members who are not among the people, by key: whether their pledge stays. */
  keeps?: Readonly<Record<string, boolean>>;
};

export type Share = {
  name: string;
  member: Member | undefined;
  /** A member whose name is only like this one, whether or not taken for the same person. */
  alike: Member | undefined;
  /** What the list says that they have paid, beyond what is recorded. */
  pays: number;
  owes: number;
};

/** A member who is not among the people. What they paid stays in any case. */
export type Absentee = { member: Member; isKept: boolean };

type Seat = Share & { person: Sharer; paid: number };

function seatOf(person: Sharer, match: ReturnType<typeof matchMembers>[number] | undefined): Seat {
  const member = match?.same ?? (person.isSomeoneElse ? undefined : match?.alike);
  const { paid = 0, owed = 0 } = member ?? {};
  const due = person.amount === undefined ? undefined : Math.max(person.amount - paid, 0);
  // A tick pays what the person was asked. On someone who has paid, it is that same old tick.
  const pays = person.paid ? (due ?? (paid > 0 ? 0 : owed)) : 0;
  const owes = person.paid ? 0 : (due ?? 0);
  const name = member?.name ?? person.name;
  return { name, member, alike: match?.alike, pays, owes, person, paid: paid + pays };
}

const partOf = ({ member, pays, owes }: Share) => (member?.paid ?? 0) + pays + owes;

/** The amount that most of the people are asked for, if there is one. */
function commonShare(seats: readonly Seat[], level: number | undefined) {
  if (seats.length < 2) return undefined;
  const stated = seats.flatMap(({ person }) => person.amount ?? []);
  if (stated.length * 2 < seats.length) return level;
  return new Set(stated).size === 1 && stated.length === seats.length ? stated[0] : undefined;
}

/** Divides a gift among people, over whatever it holds: payments stay, and pledges are redone. */
export function planSplit(
  gift: Pick<Gift, 'shareAmount'>,
  contributions: readonly Contribution[],
  { people, total, sparesPaid = false, keeps = {} }: SplitRequest,
) {
  const money = contributions.filter(({ inPlaceOfGift }) => !inPlaceOfGift);
  const members = membersOf(money);
  const matches = matchMembers(
    people.map(({ name }) => name),
    members,
  );
  const seats = people.map((person, at) => seatOf(person, matches[at]));

  const seated = new Set(seats.map(({ member }) => member));
  const isShare = shareTester(money, gift.shareAmount);
  const chosen = new Map(Object.entries(keeps));
  const absentees = members
    .filter((member) => !seated.has(member))
    .map((member): Absentee => ({
      member,
      isKept: member.owed === 0 || (chosen.get(member.key) ?? !isShare(member)),
    }));
  const outside = absentees.reduce(
    (sum, { member, isKept }) => sum + member.paid + (isKept ? member.owed : 0),
    sumOf(contributions) - sumOf(money),
  );

  const isSettled = ({ paid, pays, member }: Seat) => paid > 0 && (pays > 0 || !member?.owed);
  const isEven = (seat: Seat) =>
    seat.person.amount === undefined && !(sparesPaid && isSettled(seat));
  const pool = seats.reduce(
    (sum, seat) => sum - (isEven(seat) ? 0 : partOf(seat)),
    total - outside,
  );
  // The odd centavos stay with whoever had them, so that the same split changes nothing.
  const had = ({ member }: Seat) => (member ? member.paid + member.owed : 0);
  const even = seats.filter(isEven).sort((a, b) => had(b) - had(a));
  const { shares, level } = evenShares(pool, even);
  for (const [seat, share] of shares) {
    if (seat.person.paid && seat.paid === 0) seat.pays = share;
    else seat.owes = Math.max(share - seat.paid, 0);
  }

  return {
    shares: seats as Share[],
    absentees,
    /** What the gift's money will come to. It misses `total` only by amounts that were given. */
    sum: seats.reduce((sum, seat) => sum + partOf(seat), outside),
    /** False if someone would be left with nothing to pay. */
    isEnough: seats.every((seat) => partOf(seat) > 0),
    asksPaidForMore: even.some((seat) => isSettled(seat) && seat.owes > 0),
    shareAmount: commonShare(seats, level),
  };
}

export type SplitPlan = ReturnType<typeof planSplit>;
