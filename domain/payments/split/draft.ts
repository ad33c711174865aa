import { MAX_LENGTH } from '../../../types/fields';
import { personKey } from '../../givers/samePerson';
import type { Person } from '../../names';
import { readLines } from '../../pasted';
import type { Sharer } from './planSplit';

export type Correction = Partial<Sharer> & { isLeftOut?: boolean };

/** `key` is the name or the line as it was read, so a correction outlasts edits to other lines. */
export type Candidate = { key: string; person: Sharer; isLeftOut: boolean };

const nameOn = (line: string) =>
  (readLines(line)[0]?.text || line).slice(0, MAX_LENGTH.label).trim();

/** The people who were read and the skipped lines that were brought back, as the owner corrected them. */
export function candidatesOf(
  read: { people: readonly Person[]; skipped: readonly string[] },
  corrections: ReadonlyMap<string, Correction>,
): Candidate[] {
  const broughtBack = read.skipped.filter((line) => corrections.has(skippedKey(line)));
  return [
    ...read.people.map((person) => ({ key: personKey(person.name), person })),
    ...broughtBack.map((line) => ({ key: skippedKey(line), person: { name: nameOn(line) } })),
  ].map(({ key, person }) => {
    const { isLeftOut = false, ...fields } = corrections.get(key) ?? {};
    return { key, person: { ...person, ...fields }, isLeftOut };
  });
}

export const skippedKey = (line: string) => `\n${line}`;
