import type * as z from './zod';
import { claimSchema } from './claim';
import { contributionSchema } from './contribution';
import { giftSchema } from './gift';
import { personSchema, plannedGiftSchema } from './planner';
import { recordedReplySchema } from './recordedReply';
import { exclusionSchema, participantSchema, santaSchema } from './santa';
import { savedListSchema } from './savedList';
import { specialDateSchema } from './specialDate';
import { wishListSchema } from './wishList';

/**
 * Every kind of stored record. A collection comes after those that it refers to. Each is a
 * function, so that a launch builds only the schemas of the records that it finds.
 */
export const recordSchemas = {
  lists: () => wishListSchema,
  gifts: () => giftSchema,
  claims: () => claimSchema,
  contributions: () => contributionSchema,
  replies: () => recordedReplySchema,
  savedLists: () => savedListSchema,
  santas: () => santaSchema,
  participants: () => participantSchema,
  exclusions: () => exclusionSchema,
  people: () => personSchema,
  plannedGifts: () => plannedGiftSchema,
  specialDates: () => specialDateSchema,
};

export type Collection = keyof typeof recordSchemas;
export const COLLECTIONS = Object.keys(recordSchemas) as Collection[];

export type RecordOf<C extends Collection> = z.infer<ReturnType<(typeof recordSchemas)[C]>>;

/** All records, by collection and id. */
export type Records = { [C in Collection]: Record<string, RecordOf<C>> };

/** Records to write, by collection and id; `null` deletes. */
export type Change = { [C in Collection]?: Record<string, RecordOf<C> | null> };

export type FieldOf<C extends Collection> = keyof RecordOf<C> & string;

/** Some fields of some collections. A misspelt or renamed field fails the type check. */
export type FieldSets = { readonly [C in Collection]?: readonly FieldOf<C>[] };
