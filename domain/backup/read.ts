import { COLLECTIONS } from '../../types/records';
import { fail, ok } from '../../types/result';
import { preferencesSchema } from '../../types/settings';
import { faultIn, type Fault } from '../records/fault';
import { findNonsense, textFlawIn } from '../records/sense';
import { DATA_VERSION, upgrade } from '../records/upgrades';
import { parseRecords } from '../records/validate';
import {
  FORMAT,
  MAX_FILE_BYTES,
  MAX_PART_BYTES,
  photoSchema,
  outlineSchema,
  withPhotoNames,
  type Backup,
  type BackupFailure,
  type Progress,
} from './format';
import { createSplitter } from './splitter';

const CHUNK_BYTES = 256 * 1024;

type Inlet = {
  size: number;
  read(offset: number, length: number): Promise<Uint8Array>;
  /** Stores a photo and returns its new name. The caller removes what a failure leaves behind. */
  stagePhoto(base64: string): Promise<string>;
  sha256(text: string): Promise<string>;
  onProgress: Progress;
};
type Values = ReturnType<typeof createSplitter>['values'];
type Outcome = { ok: true; value: Backup } | BackupFailure;

const badRecord = (fault: Fault): BackupFailure => ({ ...fail('badRecord'), fault });

/** Whether a file that ends before its format is told could be the start of one of ours. */
function startsAsOurs(bytes: Uint8Array) {
  const opening = new TextDecoder().decode(bytes).replace(/\s/g, '');
  return opening !== '' && `{"format":"${FORMAT}"`.startsWith(opening);
}

const isNewer = ({ format, schemaVersion }: Values) =>
  format === FORMAT && typeof schemaVersion === 'number' && schemaVersion > DATA_VERSION;

function validate(values: Values, staged: Map<string, string>): Outcome {
  const outline = outlineSchema.safeParse(values).data;
  if (!outline) return fail('partMissing');
  const { schemaVersion, exportedAt } = outline;
  const data = upgrade(
    { tables: outline.records, preferences: outline.preferences },
    schemaVersion,
  );
  if (COLLECTIONS.some((name) => !data.tables[name])) return fail('partMissing');
  const preferences = preferencesSchema.safeParse(data.preferences).data;
  if (!preferences || textFlawIn(preferencesSchema, preferences)) return fail('badSettings');

  const records = parseRecords(data.tables);
  if (!records.ok) return badRecord(records.fault);
  const nonsense = findNonsense(records.value);
  if (nonsense) return badRecord(nonsense);
  const gifts = Object.values(records.value.gifts);
  const photoless = gifts.findIndex(({ photoPath }) => photoPath && !staged.has(photoPath));
  if (photoless >= 0)
    return badRecord(faultIn('gifts', photoless, gifts[photoless], { problem: 'photoMissing' }));

  return ok({ exportedAt, preferences, records: withPhotoNames(records.value, staged) });
}

/** Reads and validates a whole backup, holding one photo at a time. Rejects if `inlet` does. */
export async function readBackup(inlet: Inlet): Promise<Outcome> {
  if (inlet.size === 0) return fail('empty');
  if (inlet.size > MAX_FILE_BYTES) return fail('tooLarge');

  const splitter = createSplitter();
  const staged = new Map<string, string>();
  let badPhoto: BackupFailure | undefined;

  async function stage(entry: unknown) {
    const photo = photoSchema.safeParse(entry).data;
    if (photo && !staged.has(photo.name) && (await inlet.sha256(photo.base64)) === photo.sha256) {
      staged.set(photo.name, await inlet.stagePhoto(photo.base64));
    } else badPhoto = fail('badPhoto');
  }

  async function scan(): Promise<BackupFailure | undefined> {
    for (let offset = 0; offset < inlet.size && !isNewer(splitter.values);) {
      const bytes = await inlet.read(offset, Math.min(CHUNK_BYTES, inlet.size - offset));
      if (bytes.length === 0) break;
      offset += bytes.length;
      if (!splitter.feed(bytes)) return fail('damaged');
      if (splitter.bytesInPart() > MAX_PART_BYTES + CHUNK_BYTES) return fail('partTooLarge');
      // Reading goes on past a bad photo, since a later key may show that the file is newer.
      for (const entry of splitter.takePhotos()) if (!badPhoto) await stage(entry);
      await inlet.onProgress(offset / inlet.size);
    }
    return splitter.isComplete() ? badPhoto : fail('cut');
  }

  const failure = await scan();
  if (splitter.values.format !== FORMAT) {
    const isCut =
      failure?.reason === 'cut' &&
      startsAsOurs(await inlet.read(0, Math.min(CHUNK_BYTES, inlet.size)));
    return fail(isCut ? 'cut' : 'foreign');
  }
  if (isNewer(splitter.values)) return fail('newer');
  return failure ?? validate(splitter.values, staged);
}
