import type { Reply } from '../share';

type Words = {
  giving(guest: string, gift: string): string;
  pledging(guest: string, gift: string, amount: string): string;
  tap: string;
};

/** The chat message that carries a reply's link. */
export function replyText(
  { guest, giftName, amount }: Pick<Reply, 'guest' | 'giftName' | 'amount'>,
  link: string,
  words: Words,
  money: (centavos: number) => string,
) {
  const greeting = amount
    ? words.pledging(guest, giftName, money(amount))
    : words.giving(guest, giftName);
  return `${greeting}\n${words.tap}\n${link}`;
}
