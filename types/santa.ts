import * as z from './zod';
import * as field from './fields';

export const MIN_PARTICIPANTS = 3;
export const PARTICIPANT_PIN_LENGTH = 4;
/** A reveal takes one hash for each draw so far, so a backup may not claim just any number. */
const MAX_DRAWS = 10_000;

const digest = z.string().check(z.regex(/^[0-9a-f]{64}$/));

export const santaSchema = z.object({
  id: field.id,
  name: field.name,
  date: z.optional(field.calendarDate),
  budgetNote: z.optional(field.name),
  state: z.enum(['draft', 'drawn']),
  drawSeedAt: z.optional(field.instant),
  /** How many took part in the draw. Sealed matches cannot tell that someone is missing. */
  drawnAmong: z.optional(field.count),
  createdAt: field.instant,
});
export type Santa = z.infer<typeof santaSchema>;

export const participantSchema = z.object({
  id: field.id,
  santaId: field.id,
  name: field.label,
  pinHash: digest,
  salt: field.label,
  /** Seals the next draw's match, and opens no earlier one. */
  nextKey: digest,
  /** How many draws have used up a key since the PIN was set. */
  draws: field.count.check(z.maximum(MAX_DRAWS)),
  /** Present while a draw stands. Only the PIN tells whom it names. */
  sealedMatch: z.optional(digest),
  viewed: z.boolean(),
  failedTries: field.count,
  lockedUntil: z.optional(field.instant),
  createdAt: field.instant,
});
export type Participant = z.infer<typeof participantSchema>;

export const exclusionSchema = z.object({
  id: field.id,
  santaId: field.id,
  giverId: field.id,
  receiverId: field.id,
});
export type Exclusion = z.infer<typeof exclusionSchema>;
export type Pair = Pick<Exclusion, 'giverId' | 'receiverId'>;
