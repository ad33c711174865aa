import type { Language } from '../../types/fields';
import { parseMoney } from '../money';
import type { Line } from '../pasted';
import { TEXT_MARKS } from '../share/export/textMarks';
import type { Draft, Entry } from './types';

const TITLE = /^(\d+)\. (.+?)(?: – (R\$ [\d.,]+)(?: cada| each)?)?$/;
const { list, taken, quantity, group, share, store, high, low, notes } = TEXT_MARKS;
const FACT_MARKS = [taken, quantity, group, share, store, high, low].join('|');
const FACT = new RegExp(`^(${FACT_MARKS}) (.*)$`, 'u');
const BETWEEN_FACTS = new RegExp(` · (?=${FACT_MARKS})`, 'u');

function giftOf([title = '', ...rest]: readonly string[], language: Language): Draft {
  const lastAmount = (text = '') => {
    const amount = parseMoney(text.match(/R\$ [\d.,]+/g)?.at(-1) ?? '', language);
    return amount.ok ? (amount.value ?? undefined) : undefined;
  };
  const [, , name, price] = TITLE.exec(title) ?? [];
  const link = rest.find((line) => /^https?:\/\/\S+$/.test(line));
  const facts = new Map(
    rest
      .filter((line) => FACT.test(line))
      .flatMap((line) => line.split(BETWEEN_FACTS))
      .map((fact) => FACT.exec(fact)?.slice(1) as [string, string] | undefined)
      .filter((fact) => fact !== undefined),
  );
  // Release 1 wrote its facts and notes with no marks.
  const said = rest.filter((line) => line !== link && !FACT.test(line));
  return {
    name,
    link,
    price: lastAmount(price),
    quantity: Number(facts.get(quantity)?.match(/\d+/g)?.at(-1) ?? 1),
    store: facts.get(store),
    priority: facts.has(high) ? 'high' : facts.has(low) ? 'low' : undefined,
    groupGoal: lastAmount(facts.get(group)),
    shareAmount: lastAmount(facts.get(share)),
    notes: said.map((line) => line.replace(`${notes} `, '')).join('\n') || undefined,
    ticked: facts.has(taken),
  };
}

/** Reads the app's own text share, in which a name is literal. Undefined for any other text. */
export function readOwnText(lines: readonly Line[], language: Language): Entry[] | undefined {
  const blocks: string[][] = [];
  for (const { raw, startsBlock } of lines) {
    if (startsBlock) blocks.push([]);
    blocks.at(-1)?.push(raw);
  }
  const head = blocks.findIndex(([title]) => title?.startsWith(`${list} `));
  const subtitle = blocks[head]?.[1];
  const isGift = (block: readonly string[], at: number) => at > head && TITLE.test(block[0] ?? '');
  const gifts = blocks.filter(isGift);
  const isOurs =
    subtitle !== undefined &&
    (subtitle.includes(' · ') || /^[\p{L} ]{1,20}$/u.test(subtitle)) &&
    gifts.length > 0 &&
    gifts.every(
      ([title, next = ''], index) => title?.startsWith(`${index + 1}. `) && !TITLE.test(next),
    );
  if (!isOurs) return undefined;
  return blocks.flatMap((block, at): Entry[] =>
    isGift(block, at)
      ? [{ draft: giftOf(block, language) }]
      : block.map((line) => ({ draft: { name: line }, skipped: line })),
  );
}
