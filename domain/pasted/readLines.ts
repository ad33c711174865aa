import { isBlank, tidy } from '../text';
import { readChatPrefix } from './chat';
import {
  readBullet,
  readEmphasis,
  readNumbering,
  readTick,
  withoutTrailing,
  type Numbering,
} from './markers';

/** One line of a list as it is kept in a chat or a notes app. */
export type Line = {
  /** As pasted, less the chat's prefix. */
  raw: string;
  /** Without marker, tick, emphasis, edge emoji and a heading's colon. Empty for an empty slot. */
  text: string;
  marker?: 'number' | 'bullet' | 'emoji';
  /** The number of `3 - Toalhas` where the lines are not numbered in order: perhaps a count. */
  looseNumber?: number;
  ticked: boolean;
  /** What follows a tick: "pago" in `Ana ✅ pago`. */
  remark?: string;
  /** Written `~like this~`. */
  struck: boolean;
  /** What makes it look like a heading. Bold alone may also be an item. */
  heading?: 'hash' | 'colon' | 'bold';
  /** Who wrote the chat message that starts on this line. */
  sender?: string;
  /** The first line, or one after a blank line or a rule, or at the start of a chat message. */
  startsBlock: boolean;
  indent: number;
};

type Source = Pick<Line, 'raw' | 'sender' | 'startsBlock' | 'indent'>;

/** All but the joiner, which emoji need. */
const INVISIBLE =
  /[\u200b\u200c\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff\u00ad\0-\b\u000e-\u001f]/g;
const RULE = /^[-–—_=*~.•━─ ]{3,}$/;
const HASHES = /^#{1,6}(?: |(?=\p{L}))/u;
/** `--- Quarto ---` is a heading too. */
const RULED = /^[-–—=━─>]{2,40} ?([^-–—=━─> ].{0,80}?) ?[-–—=━─<]{2,40}$/;

function sourcesOf(text: string): Source[] {
  const sources: Source[] = [];
  let head: Pick<Line, 'sender' | 'startsBlock'> = { startsBlock: true };
  for (const pasted of text.replace(INVISIBLE, '').split(/\r\n|[\n\r\v\f\u0085\u2028\u2029]/)) {
    const line = pasted.split('\t').map(tidy).join('\t').trim();
    const message = readChatPrefix(line);
    if (message) head = { sender: message.sender, startsBlock: true };
    const raw = message?.words ?? line;
    if (isBlank(raw) || RULE.test(raw)) {
      head.startsBlock = true;
    } else {
      sources.push({ ...head, raw, indent: pasted.length - pasted.trimStart().length });
      head = { startsBlock: false };
    }
  }
  return sources;
}

/** Whether leading numbers number the lines: they go up by one, or start again in a new section. */
function isRun(numbers: readonly (Numbering & { index: number })[]): boolean {
  const steps = numbers.slice(1).map((now, at) => ({ now, before: numbers[at] ?? now }));
  const rising = steps.filter(({ now, before }) => now.value === before.value + 1).length;
  const stray = steps.filter(({ now, before }) => {
    const isRestart = now.value === 1 && now.index > before.index + 1;
    return !isRestart && (now.value <= before.value || now.value > before.value + 3);
  }).length;
  const isPunctuated = numbers.some(({ style }) => style !== 'bare');
  // What is left of a numbered list still ascends.
  const ascends = steps.every(({ now, before }) => now.value > before.value);
  if (steps.length > 0 && ascends && numbers.every(({ style }) => style !== 'bare')) return true;
  // "1 Panela, 2 Jarra" is numbered, and "1 berço, 2 lençóis" is counted.
  const isShortRun =
    numbers.length === 2 && /^\p{Lu}\p{L}*[^s ](?: |$)/u.test(numbers[1]?.rest ?? '');
  const needed = isPunctuated ? 1 : numbers[0]?.value !== 1 ? 4 : isShortRun ? 1 : 2;
  return rising >= needed && rising * 2 >= steps.length && stray * 5 <= rising;
}

function readLine(source: Source, isInOrder: boolean): Line {
  const unheaded = source.raw.replace(HASHES, '').replace(RULED, '$1');
  const tick = readTick(unheaded);
  const outer = readEmphasis(withoutTrailing(tick.rest));
  const found = readNumbering(outer.rest);
  // Out of order, "1984 - George Orwell" is a name.
  const isMarker = found && (isInOrder || (found.style !== 'bare' && found.value < 1000));
  const numbering = isMarker ? found : undefined;
  const bullet = readBullet(numbering?.rest ?? outer.rest);
  const inner = readEmphasis(withoutTrailing(bullet.rest));
  const words = withoutTrailing(inner.rest);
  const wrapper = outer.wrapper ?? inner.wrapper ?? '';
  const hasColon = words.endsWith(':');
  const isBold = /[*_]/.test(wrapper);
  return {
    ...source,
    text: hasColon ? withoutTrailing(words.slice(0, -1)) : words,
    marker: numbering ? 'number' : bullet.marker,
    looseNumber: numbering?.style === 'loose' && !isInOrder ? numbering.value : undefined,
    ticked: tick.ticked,
    remark: tick.remark,
    struck: wrapper.includes('~'),
    heading: unheaded !== source.raw ? 'hash' : hasColon ? 'colon' : isBold ? 'bold' : undefined,
  };
}

/** The lines of pasted text that hold anything, with what decorates them told apart. Linear. */
export function readLines(text: string): Line[] {
  const sources = sourcesOf(text);
  const numbers = sources.flatMap(({ raw }, index) => {
    const found = readNumbering(readEmphasis(readTick(raw).rest).rest);
    return found ? { ...found, index } : [];
  });
  const inOrder = new Set<number>();
  if (isRun(numbers)) {
    numbers.forEach(({ value, index, style }, at) => {
      const gaps = [value - (numbers[at - 1]?.value ?? 0), (numbers[at + 1]?.value ?? 0) - value];
      if (style !== 'bare' || gaps.some((gap) => gap >= 0 && gap <= 3)) inOrder.add(index);
    });
  }
  return sources.map((source, index) => readLine(source, inOrder.has(index)));
}
