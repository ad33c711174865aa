import { readLines, type Line } from '../pasted';
import { readPerson, type Person } from './readPerson';
import { NO, PROSE, YES } from './words';

const IN_NUMBER = /^\d,(?:\d\d?(?!\d)|\d{3}\.)/;

/** Splits at a separator, though not inside brackets, quotes or a number such as 50,00. */
export function splitAt(text: string, separators: string): string[] {
  const parts: string[] = [];
  let [start, depth, isQuoted] = [0, 0, false];
  for (let at = 0; at < text.length; at++) {
    const character = text.charAt(at);
    if (character === '"') isQuoted = !isQuoted;
    else if ('(['.includes(character)) depth++;
    else if (')]'.includes(character)) depth = Math.max(depth - 1, 0);
    else if (separators.includes(character) && depth === 0 && !isQuoted) {
      if (separators !== ',' && IN_NUMBER.test(text.slice(at - 1, at + 5))) continue;
      parts.push(text.slice(start, at));
      start = at + 1;
    }
  }
  return [...parts, text.slice(start)].map((part) => part.trim().replace(/^"(.*)"$/, '$1'));
}

const AND = / (?:e|and|&) (?![^(]{0,80}\))/;
/** Where the next person begins in "1. Ana 2. Bia", "@Ana @Bia" and "Ana / Bia". */
const NEXT = / (?=\d{1,3}(?:[.)] ?|- ?| - )\p{L}|\d\ufe0f?\u20e3|@\p{L}|• )| \/ /gu;

const startsSmall = (text: string) => /^\P{L}{0,8}\p{Ll}/u.test(text);

function partsOf(text: string, isWholeList: boolean): string[] {
  const isRow = /^(?:1 ?[-.)\ufe0f\u20e3]|[@•])/.test(text) || isWholeList;
  const chain = isWholeList ? text.split(/ [-–+] (?=\p{Lu}\p{Ll})/u) : [];
  const marked = chain.length > 2 ? chain.join(';') : isRow ? text.replace(NEXT, ';') : text;
  const parts = splitAt(marked, ',;\t|').filter(Boolean);
  // "Ana, Bia e Caio" is three people, but "Ana e Leo" among other lines is a couple paying as one.
  const isSeries = parts.length > 1 ? !/[\t|]/.test(text) : isWholeList;
  const last = parts.pop() ?? '';
  const isPair = isSeries && (parts.length === 0 || !startsSmall(last) || startsSmall(text));
  const isCouple = parts.some((part) => AND.test(part));
  return [...parts, ...(isPair && !isCouple ? last.split(AND) : [last])];
}

/** The people on a line that may hold several. A part that names nobody is about the one before. */
export function peopleOn(text: string, isWholeList: boolean): Person[] {
  const entries: string[] = [];
  let hasDetails = false;
  for (const part of partsOf(text, isWholeList)) {
    const said = YES.test(part) ? 'pago' : NO.test(part) ? 'pendente' : part;
    const [line] = readLines(said.replace(/^(?:e|and) /, ''));
    const name = line && (readPerson({ ...line, struck: false })?.name ?? '');
    const before = entries.length - 1;
    if (!name) {
      hasDetails ||= before >= 0;
      if (before >= 0) entries[before] += ` - ${said}`;
    } else if (before >= 0 && isRemark(line, text)) {
      entries[before] += `, ${part}`;
    } else if (!(hasDetails && text.includes('\t'))) {
      entries.push(line.raw);
    }
  }
  return entries.flatMap((entry) => readLines(entry).flatMap((line) => readPerson(line) ?? []));
}

/** "Ana, mãe do João" is one person, and "Ana, bia" is two. */
const isRemark = ({ raw }: Line, whole: string) =>
  startsSmall(raw) &&
  !startsSmall(whole) &&
  (/^(?:\S+ )?d[aeo]s? /.test(raw) || PROSE.test(raw.slice(0, 80)));
