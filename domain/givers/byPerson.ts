import type { Claim } from '../../types/claim';
import type { Contribution } from '../../types/contribution';
import type { Gift } from '../../types/gift';
import type { Records } from '../../types/records';
import { groupBy } from '../groupBy';
import { byName } from '../order';
import { moneyOfList, sumOf } from '../payments/listMoney';
import { where } from '../records/tables';
import { fold } from '../text';
import { giverOf, hasArrived, isClaim, isMoney, type Entry } from './entry';
import { givenBy } from './quantity';
import { personKey } from './samePerson';

type Tables = Pick<Records, 'gifts' | 'claims' | 'contributions'>;

/** One thing that someone gives. A gift's value by Pix is a claim and its money together. */
export type Given = { id: string; gift: Gift | undefined } & (
  { claim: Claim; money?: undefined } | { claim: Claim | undefined; money: Contribution }
);

/** `name` is blank for all that is taken without one. */
export type Giver = { key: string; name: string; entries: Entry[]; given: Given[] };

export const entriesOfList = (tables: Tables, listId: string): Entry[] => [
  ...where(tables.gifts, 'listId', listId).flatMap(({ id }) => where(tables.claims, 'giftId', id)),
  ...moneyOfList(tables, listId),
];

function givenIn(entries: readonly Entry[], gifts: Tables['gifts']): Given[] {
  const claims = new Set(entries.filter(isClaim));
  const money = entries.filter(isMoney).map((row): Given => {
    const claim = row.inPlaceOfGift
      ? [...claims].find(({ giftId }) => giftId === row.giftId)
      : undefined;
    if (claim) claims.delete(claim);
    return { id: row.id, gift: gifts[row.giftId ?? ''], claim, money: row };
  });
  const things = [...claims].map((claim) => ({ id: claim.id, gift: gifts[claim.giftId], claim }));
  // By gift and id, so that ticking a line never moves it.
  const placeOf = ({ gift }: Given) => gift?.number ?? Number.MAX_SAFE_INTEGER;
  return [...things, ...money].sort((a, b) => placeOf(a) - placeOf(b) || (a.id < b.id ? -1 : 1));
}

/** Everyone who gives something on a list, by name. Those without a name come last. */
export function giversOf(tables: Tables, listId: string): Giver[] {
  const people = groupBy(entriesOfList(tables, listId), (entry) => [
    personKey(giverOf(entry) ?? ''),
  ]);
  return [...people]
    .map(([key, entries]) => {
      const [name = ''] = entries.map(giverOf).sort();
      return { key, name, entries, given: givenIn(entries, tables.gifts) };
    })
    .sort((a, b) => +!a.name - +!b.name || byName(a, b));
}

export const isThanked = ({ entries }: Giver) => entries.every(({ thanked }) => thanked);

/** A gift whose value comes by Pix counts with the money. */
export function totalsOfGivers(givers: readonly Giver[]) {
  const given = givers.flatMap((giver) => giver.given);
  const claims = given.flatMap(({ claim, money }) => (money ? [] : claim));
  const money = given.flatMap((each) => each.money ?? []);
  const named = givers.filter(({ name }) => name);
  return {
    people: named.length,
    thanked: named.filter(isThanked).length,
    given: givenBy(claims),
    received: givenBy(claims.filter(hasArrived)),
    money: sumOf(money),
    paid: sumOf(money.filter(hasArrived)),
  };
}

export function searchGivers(givers: readonly Giver[], query: string) {
  const words = fold(query).split(' ');
  if (!words[0]) return givers;
  return givers.filter(({ name, given }) => {
    const text = fold([name, ...given.map(({ gift }) => gift?.name)].join(' '));
    return words.every((word) => text.includes(word));
  });
}
