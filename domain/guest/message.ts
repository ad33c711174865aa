import type { SharedList } from '../../types/sharedList';
import type { Choice, Choices } from '../share/choices';
import { encodeChoicesLink } from '../share/encodeChoices';
import { isGivenUp, type Commitment } from './status';

const MAX_OWNER_LENGTH = 24;

/** The owner's name for buttons and sentences, unless it is too long for them. */
export const ownerOf = ({ ownerName }: Pick<SharedList, 'ownerName'>) =>
  ownerName && ownerName.length <= MAX_OWNER_LENGTH ? ownerName : undefined;

type Money = (centavos: number) => string;

type ChoiceWords = {
  towards(amount: string, gift: string): string;
  inPlaceOf(amount: string, gift: string): string;
  wholeList(amount: string): string;
};

/** `6 × Fralda M`, or `R$ 100,00 para Lua de mel`. */
export function choiceText({ gift, quantity, amount }: Choice, words: ChoiceWords, money: Money) {
  const name = `${quantity && quantity > 1 ? `${quantity} × ` : ''}${gift?.name}`;
  if (!amount) return name;
  if (!gift) return words.wholeList(money(amount));
  return (quantity ? words.inPlaceOf : words.towards)(money(amount), name);
}

type Words = ChoiceWords & {
  greeting(guest: string): string;
  giving: string;
  givingUp: string;
  givingNothing: string;
  tap: string;
};

/** What a reply tells the owner: what the guest gives, and what they no longer give. */
export function summaryOf(commitments: readonly Commitment[], words: Words, money: Money) {
  return [false, true].flatMap((givenUp) => {
    const rows = commitments.filter((row) => isGivenUp(row) === givenUp);
    const lines = rows.map(({ choice }) => choiceText(choice, words, money));
    return lines.length > 0 ? { title: givenUp ? words.givingUp : words.giving, lines } : [];
  });
}

/** The summary as the message words it. */
export const newsOf = (commitments: readonly Commitment[], words: Words, money: Money) =>
  summaryOf(commitments, words, money)
    .map(({ title, lines }) => [title, ...lines].join(lines.length > 1 ? '\n• ' : ' '))
    .join('\n') || words.givingNothing;

/** The chat message that carries a reply's link. It reads true without the app, too. */
export function messageOf(
  choices: Choices,
  commitments: readonly Commitment[],
  { viewerUrl, words, money }: { viewerUrl: string; words: Words; money: Money },
) {
  return [
    words.greeting(choices.guest),
    newsOf(commitments, words, money),
    words.tap,
    encodeChoicesLink(choices, viewerUrl),
  ].join('\n');
}
