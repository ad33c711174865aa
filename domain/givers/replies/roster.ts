import { MAX_LENGTH } from '../../../types/fields';
import { giverOf, type Entry } from '../entry';
import { arePartsAlike, partsOf, personKey, type NameParts } from '../samePerson';

export type Person = { key: string; name: string; parts: NameParts; entries: Map<string, Entry> };

const ANY = '*';
const NONE = '';
const ROOM_FOR_NUMBER = ' (9999)'.length;

/** Past the third, namesakes are too many to pick from, and are not offered. */
const LATE_NAMESAKE = / \((?:[4-9]|\d{2,})\)$/;

const shelf = ({ first }: NameParts, surname: string) => `${first.slice(0, 2)} ${surname}`;

/** The people who give something on one list, by name. */
export class Roster {
  private readonly people = new Map<string, Person>();
  /** By the start of the first name and a further name, so that a search reads few of them. */
  private readonly shelves = new Map<string, Person[]>();
  private readonly lastNumbers = new Map<string, number>();

  add(entry: Entry) {
    const name = giverOf(entry);
    if (name) (this.named(name) ?? this.enrol(name)).entries.set(entry.id, entry);
  }

  remove(entry: Entry) {
    this.named(giverOf(entry) ?? '')?.entries.delete(entry.id);
  }

  named = (name: string) => this.people.get(personKey(name));

  /** Those whose name is this one, or could be. */
  like(name: string): Person[] {
    const parts = partsOf(name);
    const surnames = parts.rest.length > 0 ? [NONE, ...parts.rest] : [ANY];
    const near = surnames.flatMap((surname) => this.shelves.get(shelf(parts, surname)) ?? []);
    const alike = near.filter((person) => arePartsAlike(parts, person.parts));
    const namesake = this.named(name);
    return [...new Set(namesake ? [namesake, ...alike] : alike)];
  }

  /** A name stands for a person everywhere, so a second Maria becomes "Maria (2)". */
  freeName(name: string, isOwn: (entry: Entry) => boolean): string {
    const isFree = (each: string) => [...(this.named(each)?.entries.values() ?? [])].every(isOwn);
    if (isFree(name)) return name;
    const stem = name.slice(0, MAX_LENGTH.label - ROOM_FOR_NUMBER).replace(/[\ud800-\udbff]$/, '');
    let number = this.lastNumbers.get(stem) ?? 2;
    while (!isFree(`${stem} (${number})`)) number++;
    this.lastNumbers.set(stem, number);
    return `${stem} (${number})`;
  }

  private enrol(name: string) {
    const person: Person = { key: personKey(name), name, parts: partsOf(name), entries: new Map() };
    this.people.set(person.key, person);
    if (LATE_NAMESAKE.test(name)) return person;
    const { rest } = person.parts;
    for (const surname of [ANY, ...(rest.length > 0 ? rest : [NONE])]) {
      const key = shelf(person.parts, surname);
      if (!this.shelves.has(key)) this.shelves.set(key, []);
      this.shelves.get(key)?.push(person);
    }
    return person;
  }
}
