import type { Gift } from '../../../types/gift';
import { sumOf } from '../../payments/listMoney';
import type { Choice } from '../../share/choices';
import { hasArrived, isClaim, isMoney, type Entry } from '../entry';
import { givenBy, quantityOf } from '../quantity';
import { giftOptions, sureGift } from './findGift';
import { planClaim, waysOut } from './planClaim';
import { planMoney } from './planMoney';
import { numberOf } from './repliesIn';
import type { Line } from './verdict';
import type { Worksheet } from './worksheet';

type WayOut = 'moneyOnly' | 'leaveOut';

export const giftOf = ({ setting }: Worksheet, entries: readonly Entry[]) =>
  setting.draft.records.gifts[entries.find(({ giftId }) => giftId)?.giftId ?? ''];

export const lineOf = (
  sheet: Worksheet,
  entries: readonly Entry[],
  state: Line['state'],
): Line => ({
  gift: giftOf(sheet, entries)?.name,
  count: givenBy(entries.filter(isClaim)) || undefined,
  amount: sumOf(entries.filter(isMoney)) || undefined,
  state,
});

export const lineSaying = (sheet: Worksheet, { gift, quantity, amount }: Choice): Line => ({
  gift: gift && (sureGift(sheet, gift) ?? gift).name,
  count: quantity,
  amount,
});

/** Takes back what the guest no longer gives. What has arrived stays, as if the owner had noted it. */
export function withdraw(sheet: Worksheet, entries: readonly Entry[]) {
  const gift = giftOf(sheet, entries)?.name;
  const paid = entries.filter(isMoney).filter(hasArrived);
  const isPaidFor = paid.some(({ inPlaceOfGift }) => inPlaceOfGift);
  const stays = (entry: Entry) => hasArrived(entry) || (isClaim(entry) && isPaidFor);
  for (const entry of entries.filter(stays)) sheet.write({ ...entry, reply: undefined });
  sheet.delete(entries.filter((entry) => !stays(entry)));
  if (paid.length > 0) sheet.verdict.notes.push({ kind: 'paidStays', gift, amount: sumOf(paid) });
  if (entries.filter(isClaim).some(hasArrived)) {
    sheet.verdict.notes.push({ kind: 'receivedStays', gift });
  }
}

/** Where a choice goes. `used` holds the gifts of the reply's other choices. */
function placeFor(sheet: Worksheet, item: Choice, used: Set<string>): Gift | WayOut | undefined {
  if (!item.gift) return 'moneyOnly';
  const sure = sureGift(sheet, item.gift);
  if (sure) return sure;
  const gift = item.gift.name;
  const options = giftOptions(sheet, item.gift, used);
  if (options.length === 0 && !item.amount) {
    sheet.verdict.notes.push({ kind: 'giftGone', gift });
    sheet.verdict.letDown.push(gift);
    return 'leaveOut';
  }
  const kind = options.length > 0 ? 'whichGift' : 'giftGone';
  const answer = sheet.ask({ kind, gift, options: [...options, ...waysOut(item)] }, numberOf(item));
  if (answer?.kind === 'leaveOut') sheet.verdict.letDown.push(gift);
  if (!answer?.key) return answer?.kind as WayOut | undefined;
  used.add(answer.key);
  return sheet.setting.draft.records.gifts[answer.key];
}

/** Money alone needs a goal to count towards. It may have been sent, so a closed gift still takes it. */
function placeForMoney(sheet: Worksheet, item: Choice, gift: Gift, own: Entry[]) {
  if (!gift.groupGoal) {
    const query = { kind: 'noGoal' as const, gift: gift.name, options: waysOut(item) };
    const kind = sheet.ask(query, numberOf(item))?.kind as WayOut | undefined;
    if (kind === 'leaveOut') sheet.verdict.letDown.push(gift.name);
    return kind;
  }
  const { given, paid } = sheet.setting.draft.holding(gift.id);
  if (own.length === 0 && (given >= quantityOf(gift) || paid >= gift.groupGoal)) {
    sheet.verdict.notes.push({ kind: 'alreadySettled', gift: gift.name });
  }
  return gift;
}

/** The entries that stand for one new or changed choice. `own` are those that stood for it before. */
export function planItem(sheet: Worksheet, item: Choice, own: Entry[], used: Set<string>): Entry[] {
  const { quantity, amount } = item;
  let place = giftOf(sheet, own) ?? placeFor(sheet, item, used);
  const said = {
    ...lineSaying(sheet, item),
    ...(typeof place === 'object' && { gift: place.name }),
  };
  let claims: Entry[] = [];
  if (typeof place === 'object' && quantity) {
    const planned = planClaim(sheet, { ...item, quantity }, place, own);
    if (Array.isArray(planned)) claims = planned;
    else place = planned;
  } else if (typeof place === 'object') place = placeForMoney(sheet, item, place, own);

  const gift = typeof place === 'object' ? place : undefined;
  const isPlaced = place !== undefined && place !== 'leaveOut';
  const money =
    isPlaced && (amount ? planMoney(sheet, { ...item, amount }, gift, own.filter(isMoney)) : []);
  if (!money) {
    sheet.verdict.lines.push({ ...said, state: place === 'leaveOut' ? 'leftOut' : undefined });
    return own;
  }
  withdraw(
    sheet,
    own.filter((entry) => (isClaim(entry) ? claims.length === 0 : !amount)),
  );
  const entries = [...claims, ...money];
  sheet.verdict.lines.push(lineOf(sheet, entries, own.length > 0 ? 'changed' : undefined));
  return entries;
}
