import { MAX_LENGTH } from '../../types/fields';
import { fold, tidy } from '../text';
import { abridge } from './choices';
import { pack, withFragment } from './envelope';
import { hash } from './hash';
import { readCentavos, readId, readInteger, readText, writeId } from './wire';

export const REPLY_KIND = 1;

/** A guest's word to the owner. Without an amount it means "I'll give this". */
export type Reply = {
  /** A UUID made from the list, gift, guest and amount: the same reply always has the same id. */
  id: string;
  shareId: string;
  giftNumber: number;
  /** The gift's name when the guest saw it. A long one is cut, and ends in "…". */
  giftName: string;
  guest: string;
  amount?: number | undefined;
};

/** `guest` must not be blank, and at most `MAX_LENGTH.label` long. */
export function encodeReplyLink(reply: Omit<Reply, 'id'>, viewerUrl: string): string {
  const { shareId, giftNumber, giftName, guest, amount = 0 } = reply;
  const message = [
    REPLY_KIND,
    writeId(shareId),
    giftNumber,
    amount,
    tidy(guest),
    abridge(giftName),
  ];
  return withFragment(viewerUrl, pack(message));
}

function idOf({ shareId, giftNumber, guest, amount }: Omit<Reply, 'id'>): string {
  const content = JSON.stringify([shareId, giftNumber, fold(guest), amount]);
  const words = [1, 2, 3, 4].map((salt) =>
    hash(content.repeat(salt)).toString(16).padStart(8, '0'),
  );
  return readId(words.join(''));
}

export function readReply([, shareId, giftNumber, amount, guest, giftName]: unknown[]): Reply {
  const reply = {
    shareId: readId(shareId),
    giftNumber: readInteger(giftNumber),
    giftName: readText(giftName, MAX_LENGTH.name),
    guest: readText(tidy(readText(guest, MAX_LENGTH.label)), MAX_LENGTH.label),
    amount: readCentavos(amount, 0) || undefined,
  };
  return { id: idOf(reply), ...reply };
}
