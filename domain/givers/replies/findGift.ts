import type { Gift } from '../../../types/gift';
import { where } from '../../records/tables';
import { abridge, type Choice } from '../../share/choices';
import { fold } from '../../text';
import type { Option } from './verdict';
import type { Worksheet } from './worksheet';

type Named = NonNullable<Choice['gift']>;

const MAX_MOVED = 2;
/** Shorter words that differ by a letter are other things: bola and bota, fralda M and fralda G. */
const SPELT_WORD = /^\p{L}{5,}$/u;

/** One letter added, lost or changed, or two swapped. */
function isMisspelt(a: string, b: string) {
  if (!SPELT_WORD.test(a) || !SPELT_WORD.test(b)) return false;
  const at = [...a].findIndex((letter, index) => letter !== b[index]);
  const [x, y] = [a.slice(at < 0 ? a.length : at), b.slice(at < 0 ? a.length : at)];
  const isSwap = x[0] === y[1] && x[1] === y[0] && x.slice(2) === y.slice(2);
  return isSwap || x.slice(1) === y.slice(1) || x.slice(1) === y || x === y.slice(1);
}

const wordsOf = (name: string): string[] => fold(name).match(/[^\s,.;:!()-]+/g) ?? [name];

function hasEveryWord(name: string, part: string) {
  const words = wordsOf(name);
  return wordsOf(part).every((word) =>
    words.some((each) => each === word || isMisspelt(each, word)),
  );
}

/** Whether a reply's name for a gift is its name now, but for spelling or words added or dropped. */
export const isNearName = (said: string, name: string) =>
  said === abridge(name) ||
  hasEveryWord(name, said.replace(/ \S*…$/, '')) ||
  hasEveryWord(said, name);

const numbered = ({ setting, listId }: Worksheet, number: number) =>
  where(setting.draft.records.gifts, 'number', number).find((gift) => gift.listId === listId);

const indexes = new WeakMap<object, Record<string, { name: string; gift: Gift }>>();

function giftsCalled(gifts: Record<string, Gift>, name: string) {
  const index =
    indexes.get(gifts) ??
    Object.fromEntries(
      Object.values(gifts).map((gift) => [gift.id, { name: fold(abridge(gift.name)), gift }]),
    );
  indexes.set(gifts, index);
  return where(index, 'name', fold(name)).map(({ gift }) => gift);
}

/** The gift that a reply means beyond doubt. A restore can reuse a number, so the name must agree. */
export function sureGift(sheet: Worksheet, { number, name }: Named) {
  const gift = numbered(sheet, number);
  return gift && isNearName(name, gift.name) ? gift : undefined;
}

/** The gifts that it may mean otherwise: one added again, renamed, or moved to another list. */
export function giftOptions(sheet: Worksheet, said: Named, used: ReadonlySet<string>): Option[] {
  const { gifts, lists } = sheet.setting.draft.records;
  const namesakes = giftsCalled(gifts, said.name);
  const isHere = (gift: Gift) => gift.listId === sheet.listId;
  return [
    ...namesakes.filter(isHere).slice(0, 1),
    numbered(sheet, said.number),
    ...namesakes.filter((gift) => !isHere(gift)).slice(0, MAX_MOVED),
  ].flatMap((gift): Option[] => {
    if (!gift || used.has(gift.id)) return [];
    const kind = isHere(gift) ? 'thisGift' : 'movedGift';
    return [{ kind, key: gift.id, gift: gift.name, name: lists[gift.listId]?.name }];
  });
}
