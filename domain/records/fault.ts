import type { Collection } from '../../types/records';

export type Problem =
  | 'badValue'
  | 'blank'
  | 'tooLong'
  | 'repeated'
  | 'orphan'
  | 'photoMissing'
  | 'tooManyGifts'
  | 'giftNumbers'
  | 'pixDetails'
  | 'moneyWithoutGoal'
  | 'tooManyPeople'
  | 'incompleteDraw'
  | 'badExclusion';

export type Flaw = { problem: Problem; field?: string | undefined };

/** What is wrong with which record. `position` counts from 1, for a record that has no name. */
export type Fault = Flaw & { collection: Collection; position: number; name: string | undefined };

const NAME_LENGTH = 40;

function nameOf(row: unknown): string | undefined {
  const { name, title, contributor, giver, payload } = Object(row) as Record<string, unknown>;
  const text = name ?? title ?? contributor ?? giver;
  if (typeof text !== 'string') return payload ? nameOf(payload) : undefined;
  const characters = [...text.slice(0, 4 * NAME_LENGTH).trim()];
  const cut = characters.length > NAME_LENGTH ? '…' : '';
  return characters.slice(0, NAME_LENGTH).join('') + cut || undefined;
}

export const faultIn = (
  collection: Collection,
  index: number,
  row: unknown,
  flaw: Flaw,
): Fault => ({
  ...flaw,
  collection,
  position: index + 1,
  name: nameOf(row),
});

/** The innermost field that a schema's first complaint is about. */
export const fieldAt = ({ issues }: { issues: { path: PropertyKey[] }[] }) =>
  issues[0]?.path.filter((key) => typeof key === 'string').at(-1);
