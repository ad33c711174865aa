import { MAX_LENGTH } from '../../types/fields';
import { fail, ok, type Failure, type Result } from '../../types/result';
import { personKey } from '../givers/samePerson';
import { readLines } from '../pasted';
import { readChat } from './readChat';
import { readList } from './readList';
import type { Person } from './readPerson';
import { readTable } from './readTable';

export const MAX_PEOPLE = 1000;
export const MAX_NAMES_LENGTH = 80_000;
/** The work goes by the word, and a list of the most people has far fewer. */
const MAX_WORDS = 10_000;

/** `skipped` holds the lines that name nobody, as they were pasted. */
type Names = { people: Person[]; skipped: string[] };

type Fault =
  (Failure<'noNames'> & Names) | (Failure<'repeated' | 'nameTooLong'> & { name: string });

/** The first name that two people share. Their payments could not be told apart. */
export function repeatedIn(people: readonly Person[]): string | undefined {
  const seen = new Set<string>();
  return people.find(({ name }) => seen.size === seen.add(personKey(name)).size)?.name;
}

/** Reads a list of people as it is kept in a chat, a note or a spreadsheet. */
export function parseNames(text: string): Result<Names, 'tooMany' | 'tooLong'> | Fault {
  if (text.length > MAX_NAMES_LENGTH) return fail('tooLong');
  if (text.split(/\P{L}+/u, MAX_WORDS + 1).length > MAX_WORDS) return fail('tooLong');
  const lines = readLines(text);
  const isChat = lines.some(({ sender }) => sender);
  const { people, skipped } = isChat ? readChat(lines) : (readTable(lines) ?? readList(lines));
  const names = { people, skipped: [...new Set(skipped.map(({ raw }) => raw))] };
  if (people.length === 0) return { ...fail('noNames'), ...names };
  if (people.length > MAX_PEOPLE) return fail('tooMany');
  const long = people.find(({ name }) => name.length > MAX_LENGTH.label);
  if (long) return { ...fail('nameTooLong'), name: long.name.slice(0, 30) };
  const repeated = repeatedIn(people);
  if (repeated) return { ...fail('repeated'), name: repeated };
  return ok(names);
}
