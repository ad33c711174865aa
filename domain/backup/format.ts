import * as z from '../../types/zod';
import * as field from '../../types/fields';
import type { Records } from '../../types/records';
import type { Failure } from '../../types/result';
import type { Preferences } from '../../types/settings';
import type { Fault } from '../records/fault';
import { rawRowsSchema, versionSchema } from '../records/upgrades';

// docs/backup-format.md describes the file.
export const FORMAT = 'gift-wish-list-backup';

export const MAX_FILE_BYTES = 2_000_000_000;
/** The most that is held at once: all the records, or one photo. */
export const MAX_PART_BYTES = 64_000_000;

/** What every version of the file has. The rest is validated after the upgrades. */
export const outlineSchema = z.object({
  schemaVersion: versionSchema,
  exportedAt: field.instant,
  preferences: z.unknown(),
  records: z.record(z.string(), rawRowsSchema),
});

export const photoSchema = z.object({ name: field.name, sha256: z.string(), base64: z.base64() });

export type Backup = { exportedAt: string; records: Records; preferences: Preferences };

export type SizeRefusal = 'tooLarge' | 'partTooLarge';

export type BackupFailure =
  | Failure<
      | 'empty'
      | 'foreign'
      | 'newer'
      | 'cut'
      | 'damaged'
      | 'badPhoto'
      | 'badSettings'
      | 'partMissing'
      | SizeRefusal
    >
  | (Failure<'badRecord'> & { fault: Fault });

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
