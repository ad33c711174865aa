import type { Given } from '@/domain/givers/byPerson';
import type { PasteRefusal } from '@/domain/givers/replies/sortPaste';
import type { Facts, Line } from '@/domain/givers/replies/verdict';
import { choiceText } from '@/domain/guest/message';
import { MAX_LINKS } from '@/domain/share/readLink';
import type { Texts } from '../useTexts';

const MAX_NAMES = 3;

/** "a, b and c". Hermes has no `Intl.ListFormat`. */
export function inWords(parts: readonly string[], { t }: Texts) {
  const [first, last = ''] = [parts.slice(0, -1).join(', '), parts.at(-1)];
  return first ? t('givers.and', { first, last }) : last;
}

/** A few names, and how many more there are. */
export function someOf(names: readonly string[], texts: Texts, unlisted = 0) {
  const count = Math.max(names.length - MAX_NAMES, 0) + unlisted;
  if (count === 0) return inWords(names, texts);
  return texts.t('givers.replies.andMore', { names: names.slice(0, MAX_NAMES).join(', '), count });
}

/** In the words of the guest's own message. */
export const lineText = ({ gift, count, amount }: Line, { t, guest, money }: Texts) =>
  gift === undefined
    ? t('givers.wholeList', { amount: money(amount ?? 0) })
    : choiceText(
        { gift: { number: 0, name: gift }, quantity: count, amount },
        guest.message,
        money,
      );

export const givenText = ({ gift, claim, money }: Given, texts: Texts) =>
  lineText(
    {
      gift: gift?.name,
      count: claim?.quantity ?? (money?.inPlaceOfGift ? 1 : 0),
      amount: money?.amount,
    },
    texts,
  );

/** The values for the text of a question, an option or a note. */
export function factWords(facts: Facts, texts: Texts) {
  const { t, money } = texts;
  const holders = (facts.holders ?? []).map(({ giver = t('givers.replies.unnamed'), quantity }) =>
    quantity > 1 ? `${giver} (×${quantity})` : giver,
  );
  return {
    gift: facts.gift ?? t('givers.replies.wholeList'),
    name: facts.name ?? '',
    amount: money(facts.amount ?? 0),
    units: facts.count ?? 0,
    holders: someOf(holders, texts, facts.moreHolders),
  };
}

export const pasteProblem = (reason: PasteRefusal, { t }: Texts) =>
  reason === 'tooMuch'
    ? t('givers.replies.tooMany', { max: MAX_LINKS })
    : t(`saved.linkErrors.${reason}`);
