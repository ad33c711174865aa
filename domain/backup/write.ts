import { COLLECTIONS } from '../../types/records';
import { DATA_VERSION } from '../records/upgrades';
import {
  FORMAT,
  MAX_FILE_BYTES,
  MAX_PART_BYTES,
  photoNamesIn,
  withPhotoNames,
  type Backup,
  type Progress,
  type SizeRefusal,
} from './format';

type Outlet = {
  append(piece: string): Promise<void>;
  /** Undefined when the photo's file is missing. */
  readPhoto(name: string): Promise<string | undefined>;
  sha256(text: string): Promise<string>;
  onProgress: Progress;
};

/** Thrown instead of finishing a file that could not be restored. */
export class BackupTooLarge extends Error {
  constructor(readonly reason: SizeRefusal) {
    super(reason);
  }
}

/** Writes valid JSON with one photo or record to a line, holding one photo at a time. */
export async function writeBackup({ exportedAt, preferences, records }: Backup, outlet: Outlet) {
  const header = { format: FORMAT, schemaVersion: DATA_VERSION, exportedAt, preferences };
  let size = 0;
  function append(piece: string, bytes = piece.length) {
    size += bytes;
    if (bytes > MAX_PART_BYTES) throw new BackupTooLarge('partTooLarge');
    if (size > MAX_FILE_BYTES) throw new BackupTooLarge('tooLarge');
    return outlet.append(piece);
  }
  const appendUnicode = (piece: string) => append(piece, new TextEncoder().encode(piece).length);

  await appendUnicode(`${JSON.stringify(header).slice(0, -1)},\n"photos":[`);
  const names = photoNamesIn(records);
  const written = new Map<string, string>();
  for (const [index, name] of names.entries()) {
    const base64 = await outlet.readPhoto(name);
    if (base64) {
      const line = JSON.stringify({ name, sha256: await outlet.sha256(base64), base64 });
      await append(`${written.size > 0 ? ',' : ''}\n${line}`);
      written.set(name, name);
    }
    await outlet.onProgress((index + 1) / (names.length + 1));
  }

  const kept = withPhotoNames(records, written);
  const tables = COLLECTIONS.map((collection) => {
    const rows = Object.values(kept[collection]).map((row) => `\n${JSON.stringify(row)}`);
    return `\n"${collection}":[${rows.join(',')}]`;
  });
  await appendUnicode(`],\n"records":{${tables.join(',')}}}\n`);
}
