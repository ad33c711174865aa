import { MAX_LENGTH, MAX_QUANTITY } from '../../types/fields';
import { tidy } from '../text';
import {
  ensure,
  readArray,
  readCentavos,
  readId,
  readInteger,
  readOptionalText,
  readText,
  writeId,
} from './wire';

export const CHOICES_KIND = 2;

export const MAX_CHOICES = 100;
const GIFT_NAME_LENGTH = 40;

/** A quantity gives the gift; an amount chips in; both send the gift's value by Pix instead. */
export type Choice = {
  /** Absent for money to the list as a whole. */
  gift?: { number: number; name: string } | undefined;
  quantity?: number | undefined;
  amount?: number | undefined;
};

/** All that one guest gives from one list. It replaces their earlier replies; empty, it withdraws them. */
export type Choices = {
  shareId: string;
  /** Random, and the same in each of this guest's replies to this list. */
  mark: string;
  /** From 1, and higher in each reply that says something new. */
  revision: number;
  guest: string;
  items: Choice[];
};

export function newMark(fillRandom: (words: Uint32Array<ArrayBuffer>) => unknown): string {
  const words = new Uint32Array(2);
  fillRandom(words);
  return Array.from(words, (word) => word.toString(36).padStart(7, '0').slice(-5)).join('');
}

/** A gift's name as a reply carries it. A long one is cut, and ends in "…". */
export function abridge(name: string): string {
  const characters = [...name];
  if (characters.length <= GIFT_NAME_LENGTH) return name;
  return `${characters.slice(0, GIFT_NAME_LENGTH - 1).join('')}…`;
}

export const writeChoices = ({ shareId, mark, revision, guest, items }: Choices) => [
  CHOICES_KIND,
  writeId(shareId),
  mark,
  revision,
  tidy(guest),
  items.map(({ gift, quantity = 0, amount = 0 }) => [
    gift?.number ?? 0,
    abridge(gift?.name ?? ''),
    quantity,
    amount,
  ]),
];

function readChoice(value: unknown): Choice {
  const [number, written, quantity, amount] = readArray(value);
  const name = readOptionalText(written, MAX_LENGTH.name);
  const choice = {
    gift: name === undefined ? undefined : { number: readInteger(number), name },
    quantity: readInteger(quantity, 0, name ? MAX_QUANTITY : 0) || undefined,
    amount: readCentavos(amount, 0) || undefined,
  };
  ensure(choice.quantity ?? choice.amount);
  return choice;
}

export function readChoices([, shareId, mark, revision, guest, written]: unknown[]): Choices {
  ensure(typeof mark === 'string' && /^[0-9a-z]{10}$/.test(mark));
  ensure(readArray(written).length <= MAX_CHOICES);
  const items = readArray(written).map(readChoice);
  ensure(new Set(items.map(({ gift }) => gift?.number)).size === items.length);
  return {
    shareId: readId(shareId),
    mark,
    revision: readInteger(revision, 1),
    guest: readText(tidy(readText(guest, MAX_LENGTH.label)), MAX_LENGTH.label),
    items,
  };
}
