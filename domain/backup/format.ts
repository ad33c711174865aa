import * as z from 'zod/mini';
import * as field from '../../types/fields';
import type { Records } from '../../types/records';
import { preferencesSchema, type Preferences } from '../../types/settings';

// docs/backup-format.md describes the file.
export const FORMAT = 'gift-wish-list-backup';
export const SCHEMA_VERSION = 1;

export const MAX_FILE_BYTES = 2_000_000_000;
/** The most that is held at once: all the records, or one photo. */
export const MAX_PART_BYTES = 64_000_000;

export const summarySchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  exportedAt: field.instant,
  preferences: preferencesSchema,
});

export const photoSchema = z.object({ name: field.name, sha256: z.string(), base64: z.base64() });

export type Backup = { exportedAt: string; records: Records; preferences: Preferences };

export type BackupFailure = {
  ok: false;
  reason: 'empty' | 'foreign' | 'newer' | 'cut' | 'damaged' | 'tooLarge';
  /** Where a damaged file is damaged, in the file's own terms. */
  place?: string;
};

/** Both directions report the share done, from 0 to 1, and wait for the listener. */
export type Progress = (share: number) => Promise<void> | void;

/** The records with each gift's photo under its name in `names`, or gone if it has none there. */
export function withPhotoNames(records: Records, names: Map<string, string>): Records {
  const gifts = { ...records.gifts };
  for (const gift of Object.values(gifts)) {
    if (gift.photoPath) gifts[gift.id] = { ...gift, photoPath: names.get(gift.photoPath) };
  }
  return { ...records, gifts };
}

export const photoNamesIn = (records: Records) => [
  ...new Set(Object.values(records.gifts).flatMap(({ photoPath }) => photoPath ?? [])),
];
