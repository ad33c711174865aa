import * as z from 'zod/mini';
import { COLLECTIONS } from '../../types/records';
import { fail, ok } from '../../types/result';
import { parseRecords } from '../records/validate';
import {
  FORMAT,
  MAX_FILE_BYTES,
  MAX_PART_BYTES,
  photoSchema,
  SCHEMA_VERSION,
  summarySchema,
  withPhotoNames,
  type Backup,
  type BackupFailure,
  type Progress,
} from './format';
import { createScanner } from './scanner';

const CHUNK_BYTES = 256 * 1024;

type Inlet = {
  size: number;
  read(offset: number, length: number): Promise<Uint8Array>;
  /** Stores a photo and returns its new name. The caller removes what a failure leaves behind. */
  stagePhoto(base64: string): Promise<string>;
  sha256(text: string): Promise<string>;
  onProgress: Progress;
};
type Values = ReturnType<typeof createScanner>['values'];
type Outcome = { ok: true; value: Backup } | BackupFailure;

const tablesSchema = z.object({ records: z.record(z.enum(COLLECTIONS), z.array(z.unknown())) });

const damaged = (place?: string): BackupFailure => ({ ok: false, reason: 'damaged', place });
const damagedAt = ({ issues }: z.core.$ZodError) => damaged(issues[0]?.path.join('.'));

const isNewer = ({ format, schemaVersion }: Values) =>
  format === FORMAT && typeof schemaVersion === 'number' && schemaVersion > SCHEMA_VERSION;

function validate(values: Values, staged: Map<string, string>): Outcome {
  const summary = summarySchema.safeParse(values);
  if (!summary.success) return damagedAt(summary.error);
  const tables = tablesSchema.safeParse(values);
  if (!tables.success) return damagedAt(tables.error);
  const records = parseRecords(tables.data.records);
  if (!records.ok) return damaged(records.reason);
  const gifts = Object.values(records.value.gifts);
  const photoless = gifts.findIndex(({ photoPath }) => photoPath && !staged.has(photoPath));
  if (photoless >= 0) return damaged(`gifts[${photoless}].photoPath`);

  const { exportedAt, preferences } = summary.data;
  return ok({ exportedAt, preferences, records: withPhotoNames(records.value, staged) });
}

/** Reads and validates a whole backup, holding one photo at a time. Rejects if `inlet` does. */
export async function readBackup(inlet: Inlet): Promise<Outcome> {
  if (inlet.size === 0) return fail('empty');
  if (inlet.size > MAX_FILE_BYTES) return fail('tooLarge');

  const scanner = createScanner();
  const staged = new Map<string, string>();
  let badPhoto: BackupFailure | undefined;

  async function stage(entry: unknown) {
    const photo = photoSchema.safeParse(entry).data;
    if (photo && !staged.has(photo.name) && (await inlet.sha256(photo.base64)) === photo.sha256) {
      staged.set(photo.name, await inlet.stagePhoto(photo.base64));
    } else badPhoto = damaged(`photos[${staged.size}]`);
  }

  async function scan(): Promise<BackupFailure | undefined> {
    for (let offset = 0; offset < inlet.size && !isNewer(scanner.values);) {
      const bytes = await inlet.read(offset, Math.min(CHUNK_BYTES, inlet.size - offset));
      if (bytes.length === 0) break;
      offset += bytes.length;
      if (!scanner.feed(bytes)) return damaged();
      if (scanner.bytesInPart() > MAX_PART_BYTES + CHUNK_BYTES) return fail('tooLarge');
      // Reading goes on past a bad photo, since a later key may show that the file is newer.
      for (const entry of scanner.takePhotos()) if (!badPhoto) await stage(entry);
      await inlet.onProgress(offset / inlet.size);
    }
    return scanner.isComplete() ? badPhoto : fail('cut');
  }

  const failure = await scan();
  if (scanner.values.format !== FORMAT) return fail('foreign');
  if (isNewer(scanner.values)) return fail('newer');
  return failure ?? validate(scanner.values, staged);
}
