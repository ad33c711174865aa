import * as z from './zod';

/** Longest accepted text, in UTF-16 units. Forms, storage, links and backups share these. */
export const MAX_LENGTH = { name: 200, label: 80, notes: 2000, link: 4000 } as const;

/** The largest amount that fits a Pix code: R$ 9.999.999.999,99. */
export const MAX_CENTAVOS = 999_999_999_999;

export const MAX_QUANTITY = 9999;

export const LANGUAGES = ['pt-BR', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

export const OCCASIONS = [
  'birthday',
  'christmas',
  'wedding',
  'babyShower',
  'housewarming',
  'other',
] as const;
export type Occasion = (typeof OCCASIONS)[number];

/** Most wanted first. */
export const PRIORITIES = ['high', 'medium', 'low'] as const;
export type Priority = (typeof PRIORITIES)[number];

export const text = (maxLength: number) => z.string().check(z.minLength(1), z.maxLength(maxLength));

export const id = z.guid();
export const name = text(MAX_LENGTH.name);
export const label = text(MAX_LENGTH.label);
export const notes = text(MAX_LENGTH.notes);
export const webLink = text(MAX_LENGTH.link).check(z.regex(/^https?:\/\/\S+$/));
export const count = z.int().check(z.minimum(0));
export const quantity = z.int().check(z.minimum(1), z.maximum(MAX_QUANTITY));
export const centavos = z.int().check(z.minimum(0), z.maximum(MAX_CENTAVOS));
export const positiveCentavos = z.int().check(z.minimum(1), z.maximum(MAX_CENTAVOS));
/** `YYYY-MM-DD`, with no time zone. */
export const calendarDate = z.iso.date();
export const instant = z.iso.datetime();

/** The guest's reply that a record came from: the guest's random mark, and which of their replies. */
export const replySource = z.object({ mark: label, revision: count });
