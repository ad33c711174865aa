import type { Line } from '../pasted';
import { hasContact, readPerson } from './readPerson';
import { KEY_DETAIL, PARTICLE } from './words';

// What a line's place among the others says of it, whatever its words.

export const isItem = ({ marker }: Line) => marker === 'number' || marker === 'bullet';

const startsAt = (line: Line | undefined, number: number) =>
  line?.marker === 'number' && Number(/\d+/.exec(line.raw)?.[0]) === number;

function blocksOf(lines: readonly Line[]): Line[][] {
  const blocks: Line[][] = [];
  for (const line of lines) {
    if (line.startsBlock || blocks.length === 0) blocks.push([]);
    blocks.at(-1)?.push(line);
  }
  return blocks;
}

/** In a numbered or bulleted list: what comes before each run of items, or apart from them. */
function aroundItems(block: readonly Line[]): Line[] {
  const first = block.findIndex(isItem);
  return block.filter((line, at) => {
    if (isItem(line) || line.ticked) return false;
    // Copying often loses the first number.
    if (startsAt(block[at + 1], 2)) return false;
    return first < 0 || at < first || startsAt(block[at + 1], 1);
  });
}

/** What sets a title apart, if the lines below it have none of it. */
const TRAITS: ((line: Line) => boolean)[] = [
  (line) => line.heading === 'bold',
  (line) => line.marker === 'emoji' && !/^[❌⏳⌛💰💵💸]/u.test(line.raw),
  ({ text }) => text === text.toUpperCase(),
];

function titlesIn(blocks: readonly Line[][]): Line[] {
  const below = blocks.flatMap((block) => block.slice(1));
  const isDistinct = (line: Line, others: Line[]) =>
    others.length > 0 &&
    (line.heading === 'bold' || line.text.includes(' ')) &&
    TRAITS.some((has) => has(line) && !others.some(has));
  const titles = blocks.flatMap(([head, ...rest]) => (head && isDistinct(head, rest) ? head : []));
  const [first, ...others] = blocks.flat();
  if (!first || blocks[0]?.length !== 1 || below.length === 0) return titles;
  // It stands alone above a list, so "Futebol do bairro" is a title where "Ana Paula" is not.
  const isPhrase = (line: Line) => /\s(?:\p{Ll}|\d)/u.test(line.text);
  const isTitle = isDistinct(first, others) || (isPhrase(first) && !/[,;]| e /.test(first.text));
  return isTitle ? [first, ...titles] : titles;
}

/** The key's owner and bank, which follow the key. */
function afterKey(block: readonly Line[]): Line[] {
  const at = block.findIndex(
    ({ text }) => KEY_DETAIL.test(text.slice(0, 20)) && (hasContact(text) || !text.includes(' ')),
  );
  return at >= 0 && block.length - at <= 4 ? block.slice(at + 1) : [];
}

const smallWordsOf = ({ text }: Line) =>
  (text.slice(0, 200).split(/ [-–—] |[(,:]/, 1)[0] ?? '')
    .split(' ')
    .filter((word) => /^\p{Ll}/u.test(word) && !PARTICLE.test(word)).length;

/** Among plain names: "Organização: Marta", and a sentence whatever its words. */
function asides(lines: readonly Line[]): Line[] {
  const plain = lines.filter((line) => !line.raw.includes(':') && smallWordsOf(line) === 0);
  if (plain.length < 2) return [];
  return lines.filter((line) => {
    const value = /:(.*)/.exec(line.text)?.[1];
    const saysMore =
      value === undefined ? smallWordsOf(line) > 2 : readPerson({ ...line, text: value });
    return saysMore && !line.ticked && readPerson(line)?.paid !== true;
  });
}

/** Titles, footers and remarks. */
export function framingOf(lines: readonly Line[]): Set<Line> {
  const blocks = blocksOf(lines);
  if (lines.filter(isItem).length > 1) return new Set(blocks.flatMap(aroundItems));
  const details = blocks.flatMap(afterKey);
  const hasOtherList = blocks.some((block) => block.length > 1 && afterKey(block).length === 0);
  const titles = titlesIn(blocks).filter(({ ticked }) => !ticked);
  return new Set([...titles, ...asides(lines), ...(hasOtherList ? details : [])]);
}
