import { MAX_LENGTH, PRIORITIES } from '../../types/fields';
import type { SharedGift } from '../../types/sharedList';
import {
  ensure,
  readArray,
  readCentavos,
  readChoice,
  readInteger,
  readOptionalText,
  readText,
} from './wire';

const MAX_GIFTS = 10_000;

/** Part of the format, so it must not follow changes to how the app compares names. */
const slugOf = (name: string) =>
  name
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[^A-Za-z0-9]+/g, ' ')
    .trim()
    .replace(/ /g, '-')
    .toLowerCase();

/** Shops put the product's name in the address. A space, which no link has, stands for it. */
function writeLink({ link, name }: SharedGift): string {
  if (!link) return '';
  const rest = link.replace(/^https:\/\/(?!https?:)/, '');
  const slug = slugOf(name);
  return slug ? rest.replace(slug, ' ') : rest;
}

function readLink(value: unknown, name: string): string | undefined {
  const written = readOptionalText(value, MAX_LENGTH.link);
  if (!written) return undefined;
  const rest = written.replace(' ', () => slugOf(name));
  ensure(/^\S+$/.test(rest));
  return readText(/^https?:\/\/./.test(rest) ? rest : `https://${rest}`, MAX_LENGTH.link);
}

function writeGroup({ group, price }: SharedGift) {
  return group ? [group.goal === price ? 0 : group.goal, group.paid, group.pending] : 0;
}

function readGroup(value: unknown, price: number | undefined): SharedGift['group'] {
  if (value === 0) return undefined;
  const [goal, paid, pending] = readArray(value);
  return {
    goal: readCentavos(goal === 0 ? price : goal, 1),
    paid: readInteger(paid),
    pending: readInteger(pending),
  };
}

/** One array for each field, since like values side by side deflate best. Sorted by number. */
export function writeGifts(gifts: readonly SharedGift[]): unknown[][] {
  return [
    gifts.map((gift) => gift.name),
    gifts.map(writeLink),
    gifts.map((gift) => gift.store ?? ''),
    gifts.map((gift) => gift.category ?? ''),
    gifts.map((gift) => gift.notes ?? ''),
    gifts.map((gift) => gift.barcode ?? ''),
    gifts.map((gift) => gift.price ?? ''),
    gifts.map(writeGroup),
    gifts.map((gift) => PRIORITIES.indexOf(gift.priority)),
    gifts.map((gift) => Number(gift.taken)),
    gifts.map((gift, index) => gift.number - (gifts[index - 1]?.number ?? 0)),
  ];
}

export function readGifts(value: unknown): SharedGift[] {
  const [
    names,
    links,
    stores,
    categories,
    notes,
    barcodes,
    prices,
    groups,
    priorities,
    taken,
    steps,
  ] = readArray(value).map(readArray);
  ensure(names && names.length <= MAX_GIFTS);
  let number = 0;
  return names.map((written, row) => {
    const name = readText(written, MAX_LENGTH.name);
    const price = prices?.[row] === '' ? undefined : readCentavos(prices?.[row], 0);
    const step = readInteger(steps?.[row]);
    // No two gifts share a number.
    ensure(step > 0 || row === 0);
    number = readInteger(number + step);
    return {
      number,
      name,
      priority: readChoice(priorities?.[row], PRIORITIES),
      price,
      store: readOptionalText(stores?.[row], MAX_LENGTH.label),
      link: readLink(links?.[row], name),
      category: readOptionalText(categories?.[row], MAX_LENGTH.label),
      barcode: readOptionalText(barcodes?.[row], MAX_LENGTH.label),
      notes: readOptionalText(notes?.[row], MAX_LENGTH.notes),
      taken: readInteger(taken?.[row], 0, 1) === 1,
      group: readGroup(groups?.[row], price),
    };
  });
}
