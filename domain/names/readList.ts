import type { Line } from '../pasted';
import { framingOf, isItem } from './layout';
import { readPerson, type Person } from './readPerson';
import { peopleOn } from './splitLine';
import { DECLINED, DETAIL, PAID, PARTICLE, PROSE, UNPAID } from './words';

export type Reading = { people: Person[]; skipped: Line[] };

/** What a heading says of the people under it. */
type Section = 'paid' | 'unpaid' | 'out' | undefined;

const MAX_HEADING_LENGTH = 60;
const MAX_NAME_WORDS = 6;
const LABELLED = /^([^:]{1,60}):[*_]* ?(\S.*)$/;

const isHeading = ({ heading }: Line) => heading === 'colon' || heading === 'hash';

function sectionOf(heading: string): Section {
  // "Quem pagou coloca um ✅" asks for something, where "Quem já pagou" heads a list.
  const words = heading.split(' ').filter((word) => /\p{L}/u.test(word));
  if (heading.length > MAX_HEADING_LENGTH || words.length > 4) return undefined;
  if (DECLINED.test(heading)) return 'out';
  if (DETAIL.test(heading) || /\$|\d\/\d|=|(?<!\p{L})até /iu.test(heading)) return undefined;
  if (UNPAID.test(heading)) return 'unpaid';
  const last = words.at(-1) ?? '';
  return PAID.test(last) && !/^ok/i.test(last) ? 'paid' : undefined;
}

/** A name may run on with a note, as in "Ana (mãe do João)", so only its head is judged. */
function isName({ name }: Person) {
  const head = name.slice(0, 200).split(/ [-–—] |[(,]/, 1)[0] ?? '';
  const words = head.split(' ').filter((word) => word && !PARTICLE.test(word));
  // After the first word, a capital makes a surname of any word: "João Pessoa".
  const judged = words.filter((word, at) => at === 0 || !/^\p{Lu}\p{Ll}/u.test(word));
  const isProse = head.search(PROSE) === 0 || PROSE.test(judged.join(' '));
  return judged.length <= MAX_NAME_WORDS && !isProse && !DETAIL.test(head);
}

function onItem(line: Line): Person[] {
  const several = /^(?:1\D.* 2\D|•.* • )/.test(line.raw.slice(0, 200))
    ? peopleOn(line.raw, false)
    : [];
  if (several.length > 1) return several;
  const person = readPerson(line);
  if (!person || DETAIL.test(person.name) || /^(?:vag[ao]|livre)$/i.test(person.name)) return [];
  // A number is someone's place in the list, where a bullet may also be a rule.
  const isRule = line.marker === 'bullet' && !isName(person) && !/^\S+ d[aeo]s? /.test(line.text);
  return isRule ? [] : [person];
}

function onPlainLine(line: Line, isWholeList: boolean): Person[] {
  if (line.raw.includes('?') && line.text.includes(' ') && !line.text.includes(',')) return [];
  const people = peopleOn(line.raw.replace(/^[*_](.*)[*_]$/, '$1'), isWholeList);
  const names = people.filter(isName);
  // In a sentence, the words between two commas are no name either.
  return names.length === people.length || names.length > 2 ? people : [];
}

/** "Pagos: Ana, Bia" and "Financeiro: Caio e Duda". */
function afterLabel({ raw }: Line): Person[] | undefined {
  const [, head = '', rest = ''] = LABELLED.exec(raw) ?? [];
  const label = head.replace(/^\P{L}+/u, '');
  if (!label || rest.startsWith('//')) return undefined;
  const section = sectionOf(label);
  if (section === 'out' || (DETAIL.test(label) && !/^presente /i.test(label))) return [];
  const people = peopleOn(rest, true);
  const isList = people.length > (section ? 0 : 1) && people.every(isName);
  if (isList) return section === 'paid' ? people.map(asPaid) : people;
  return section ? [] : undefined;
}

const asPaid = (person: Person): Person => ({ ...person, paid: true });

/** The section that a line without people opens, if any. */
function sectionAt(line: Line): Section {
  // "✅ pago" explains the ticks, where "✅ Pagos" and "Pago:" head a list.
  const isLegend = line.ticked && !line.heading && !/(?:s|ram)$/i.test(line.text);
  const opensWith = (words: RegExp) => line.text.slice(0, 200).search(words) === 0;
  const isBare = [/^(?:quem|who) /i, PAID, UNPAID, DECLINED].some(opensWith);
  return !isLegend && (isBare || isHeading(line)) ? sectionOf(line.text) : undefined;
}

/** The people of one list, and the lines that name nobody. Empty slots are neither. */
export function readList(lines: readonly Line[]): Reading {
  const reading: Reading = { people: [], skipped: [] };
  const framing = framingOf(lines);
  // In "Ana:" and "Bia: pago", the colons wait for an answer and head nothing.
  const isForm =
    lines.every(({ raw }) => raw.includes(':')) &&
    lines.some((line, at) => isHeading(line) && isHeading(lines[at + 1] ?? line));
  let section: Section;
  let isUnderHeading = false;

  for (const line of lines) {
    if (!/\p{L}|\d\D*\d\D*\d/u.test(line.text.slice(0, 200))) continue;
    const labelled = isItem(line) ? undefined : afterLabel(line);
    let people: Person[] = [];
    if (labelled) people = labelled;
    else if (isItem(line)) people = onItem(line);
    else if (isForm || !isHeading(line)) people = onPlainLine(line, lines.length === 1);

    const mayHead = people.length === 0 && !labelled && !isItem(line);
    const opened = mayHead ? sectionAt(line) : undefined;
    const closes = (mayHead && line.heading) || (line.startsBlock && !isUnderHeading);
    if (opened || closes) section = opened;
    isUnderHeading = opened !== undefined;

    if (!labelled) {
      if (section === 'out' || (!section && framing.has(line))) people = [];
      if (section === 'paid' && !UNPAID.test(line.raw.slice(0, 200))) people = people.map(asPaid);
    }
    if (people.length === 0) reading.skipped.push(line);
    for (const person of people) reading.people.push(person);
  }
  return reading;
}
