import {
  photoNamesIn,
  type Backup,
  type BackupFailure,
  type SizeRefusal,
} from '@/domain/backup/format';
import { readBackup } from '@/domain/backup/read';
import { BackupTooLarge, writeBackup } from '@/domain/backup/write';
import { fail, ok, type Failure, type Result } from '@/types/result';
import { shareWrittenFile, type PickedFile } from './files';
import { photos } from './photos';
import { sha256 } from './pinHash';

const PAINT_EVERY_MS = 100;

/** Files on a phone answer at once, so without a pause the progress would never be drawn. */
function paced(onProgress: (share: number) => void) {
  let lastPaint = performance.now();
  return async (share: number) => {
    if (performance.now() - lastPaint < PAINT_EVERY_MS) return;
    onProgress(share);
    await new Promise((resolve) => setTimeout(resolve));
    lastPaint = performance.now();
  };
}

export async function shareBackup(
  backup: Backup,
  name: string,
  onProgress: (share: number) => void,
): Promise<Result<void, SizeRefusal | 'notWritten'>> {
  const outlet = { readPhoto: photos.readBase64, sha256, onProgress: paced(onProgress) };
  try {
    await shareWrittenFile({ name, mimeType: 'application/json' }, (append) =>
      writeBackup(backup, { ...outlet, append }),
    );
    return ok(undefined);
  } catch (error) {
    return fail(error instanceof BackupTooLarge ? error.reason : 'notWritten');
  }
}

/** A photo that cannot be removed now is swept at the next launch. */
async function removePhotos(names: Iterable<string>) {
  for (const name of names) await photos.remove(name).catch(console.warn);
}

/** Removes the photos of records that are not, or no longer, the app's. */
export const discardPhotos = (records: Backup['records']) => removePhotos(photoNamesIn(records));

export type StagingFailure = BackupFailure | Failure<'unreadable' | 'noSpace'>;

/** Validates `file` and stores its photos under new names, which nothing refers to yet. */
export async function stageBackup(
  file: PickedFile,
  onProgress: (share: number) => void,
): Promise<{ ok: true; value: Backup } | StagingFailure> {
  const leftovers = new Set<string>();
  let isStoring = false;
  async function stagePhoto(base64: string) {
    isStoring = true;
    const name = await photos.addBase64(base64);
    isStoring = false;
    leftovers.add(name);
    return name;
  }

  try {
    const outcome = await readBackup({
      ...file,
      stagePhoto,
      sha256,
      onProgress: paced(onProgress),
    });
    if (outcome.ok) photoNamesIn(outcome.value.records).forEach((name) => leftovers.delete(name));
    return outcome;
  } catch {
    return fail(isStoring ? 'noSpace' : 'unreadable');
  } finally {
    await removePhotos(leftovers);
    file.release();
  }
}
