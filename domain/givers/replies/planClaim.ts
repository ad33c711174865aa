import type { Claim } from '../../../types/claim';
import type { Gift } from '../../../types/gift';
import { sumOf } from '../../payments/listMoney';
import type { Choice } from '../../share/choices';
import { isClaim, isMoney, type Entry } from '../entry';
import { givenBy, quantityOf } from '../quantity';
import { numberOf } from './repliesIn';
import type { Option, Query } from './verdict';
import type { Worksheet } from './worksheet';

const HOLDERS_NAMED = 3;

type Wish = Choice & { quantity: number };

/** Any answer can leave the gift out. Its value may have been sent already, and can still count. */
export const waysOut = ({ amount }: Choice): Option[] => [
  ...(amount ? [{ kind: 'moneyOnly' as const }] : []),
  { kind: 'leaveOut' },
];

/** The claims that the wish replaces: the guest's own, or ones that the owner says are theirs. */
function claimsReplaced(sheet: Worksheet, wish: Wish, gift: Gift, own: Claim[]) {
  const theirs = own.length > 0 ? [] : sheet.otherEntriesFor(gift).filter(isClaim);
  if (theirs.length === 0) return own;
  const isEqual = givenBy(theirs) === wish.quantity;
  const answer = sheet.ask(
    {
      kind: 'hasClaim',
      gift: gift.name,
      name: sheet.verdict.giver,
      count: givenBy(theirs),
      options: [
        isEqual ? { kind: 'thatOne' } : { kind: 'replaceQuantity', count: wish.quantity },
        { kind: 'inAddition' },
      ],
      assumed: theirs.some(({ reply }) => reply) ? undefined : 'thatOne',
    },
    numberOf(wish),
  );
  return answer && (answer.kind === 'inAddition' ? [] : theirs);
}

/** What stands against the wish, if anything does. */
function obstacleTo(sheet: Worksheet, wish: Wish, gift: Gift, held: Claim[], own: Entry[]) {
  const { claims, given, paid, pledged } = sheet.setting.draft.holding(gift.id);
  const has = givenBy(held);
  const free = Math.max(quantityOf(gift) - given + has, has);
  if (wish.quantity > free) {
    const others = [...claims.values()].filter((claim) => !held.includes(claim));
    const unnamed = others.filter(({ giver, reply }) => !giver && !reply);
    const options: (Option | false)[] = [
      givenBy(unnamed) >= wish.quantity - free && { kind: 'theUnnamed' },
      free > has && { kind: 'onlyFree', count: free },
      { kind: 'anyway' },
    ];
    const query: Query = {
      kind: others.length === 0 ? 'tooMany' : free > 0 ? 'fewLeft' : 'full',
      gift: gift.name,
      count: free,
      holders: others.slice(0, HOLDERS_NAMED),
      moreHolders: Math.max(others.length - HOLDERS_NAMED, 0),
      options: [...options.filter((option) => option !== false), ...waysOut(wish)],
    };
    return { query, free, unnamed };
  }
  const ownPledges = own
    .filter(isMoney)
    .filter(
      ({ giftId, status, inPlaceOfGift }) => giftId && status === 'pledged' && !inPlaceOfGift,
    );
  const amount = paid + pledged - sumOf(ownPledges);
  if (has > 0 || amount === 0) return undefined;
  const options: Option[] = [{ kind: 'anyway' }, ...waysOut(wish)];
  const query: Query = { kind: 'holdsMoney', gift: gift.name, amount, options };
  return { query, free, unnamed: [] };
}

/** Takes so many from claims without a name. Gives whether all of those had been received. */
function takeOver(sheet: Worksheet, unnamed: Claim[], quantity: number) {
  let [left, received] = [quantity, true];
  for (const claim of unnamed) {
    if (left <= 0) break;
    if (claim.quantity > left) sheet.write({ ...claim, quantity: claim.quantity - left });
    else sheet.delete([claim]);
    left -= claim.quantity;
    received &&= claim.received;
  }
  return received;
}

/** The claims that stand for a wish, or the owner's way out of it. `undefined` while that is asked. */
export function planClaim(sheet: Worksheet, wish: Wish, gift: Gift, own: Entry[]) {
  const held = claimsReplaced(sheet, wish, gift, own.filter(isClaim));
  if (!held) return undefined;
  let { quantity } = wish;
  if (quantity < givenBy(held) && held.some(({ received }) => received)) {
    sheet.verdict.notes.push({ kind: 'receivedStays', gift: gift.name });
    return held;
  }
  if (quantity === givenBy(held)) return held;

  let received = false;
  const obstacle = obstacleTo(sheet, wish, gift, held, own);
  if (obstacle) {
    const kind = sheet.ask(obstacle.query, numberOf(wish))?.kind;
    if (kind !== 'anyway' && kind !== 'theUnnamed') sheet.verdict.letDown.push(gift.name);
    if (!kind || kind === 'leaveOut' || kind === 'moneyOnly') return kind;
    if (kind === 'onlyFree') quantity = obstacle.free;
    if (kind === 'theUnnamed')
      received = takeOver(sheet, obstacle.unnamed, quantity - obstacle.free);
  }
  const { nextId, now } = sheet.setting;
  const [first = { id: nextId(), giftId: gift.id, createdAt: now.toISOString() }, ...rest] = held;
  sheet.delete(rest);
  return [{ thanked: false, ...first, quantity, received }];
}
