import type { Complete } from '../../types/complete';
import { MAX_LENGTH, OCCASIONS } from '../../types/fields';
import type { SharedList } from '../../types/sharedList';
import { readGifts, writeGifts } from './giftColumns';
import { readReceipts, writeReceipts } from './receipt';
import {
  readArray,
  readChoice,
  readDate,
  readId,
  readInteger,
  readOptionalText,
  readText,
  writeId,
} from './wire';

export const LIST_KIND = 0;

const FLAG = { premium: 1, notesOmitted: 2, linksOmitted: 4 };

export function writeList(list: SharedList): unknown[] {
  const { pix, omitted } = list;
  return [
    LIST_KIND,
    writeId(list.shareId),
    list.version,
    list.asOf,
    list.eventDate ?? '',
    OCCASIONS.indexOf(list.occasion),
    (list.premium ? FLAG.premium : 0) |
      (omitted.notes ? FLAG.notesOmitted : 0) |
      (omitted.links ? FLAG.linksOmitted : 0),
    omitted.gifts,
    list.name,
    list.ownerName ?? '',
    list.description ?? '',
    pix ? [pix.key, pix.name, pix.city] : 0,
    writeGifts(list.gifts),
    writeReceipts(list.receipts),
  ];
}

function readPix(value: unknown): SharedList['pix'] {
  if (value === 0) return undefined;
  const part = (index: number) => readText(readArray(value)[index], MAX_LENGTH.label);
  return { key: part(0), name: part(1), city: part(2) };
}

export function readList(message: unknown[]): Complete<SharedList> {
  const [
    ,
    shareId,
    version,
    asOf,
    eventDate,
    occasion,
    flags,
    omittedGifts,
    name,
    ownerName,
    description,
    pix,
    gifts,
    receipts,
  ] = message;
  const has = (flag: number) => (readInteger(flags) & flag) !== 0;
  return {
    shareId: readId(shareId),
    version: readInteger(version),
    name: readText(name, MAX_LENGTH.name),
    occasion: readChoice(occasion, OCCASIONS),
    ownerName: readOptionalText(ownerName, MAX_LENGTH.label),
    eventDate: eventDate === '' ? undefined : readDate(eventDate),
    description: readOptionalText(description, MAX_LENGTH.notes),
    asOf: readDate(asOf),
    pix: readPix(pix),
    premium: has(FLAG.premium),
    omitted: {
      notes: has(FLAG.notesOmitted),
      links: has(FLAG.linksOmitted),
      gifts: readInteger(omittedGifts),
    },
    gifts: readGifts(gifts),
    receipts: readReceipts(receipts),
  };
}
