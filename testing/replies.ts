import { randomUUID } from 'node:crypto';
import { encodeReplyLink } from '../domain/share';
import { encodeChoicesLink } from '../domain/share/encodeChoices';

const VIEWER = 'https://listas.example/';

/** A guest with a browser of their own. Each call is their next reply: `ana(list, [gift, 2])`. */
export function aGuest(guest) {
  const mark = randomUUID().slice(-10);
  let revision = 0;
  /** Each item is a gift (none for the whole list), a quantity and an amount. */
  return ({ shareId }, ...chosen) => {
    const items = chosen.map(([gift, quantity, amount]) => ({ gift, quantity, amount }));
    const link = encodeChoicesLink({ shareId, mark, revision: ++revision, guest, items }, VIEWER);
    return `[06/01 10:31] ${guest}: Oi, aqui é ${guest}! 🎁\nAbra para anotar na sua lista:\n${link}`;
  };
}

export const release1Reply = ({ shareId }, gift, guest, amount = 0) =>
  encodeReplyLink({ shareId, giftNumber: gift.number, giftName: gift.name, guest, amount }, VIEWER);
