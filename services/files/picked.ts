import { File, FileMode, Paths } from 'expo-file-system';
import type { PickedFile } from './types';

function readPart(file: File, offset: number, length: number) {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

function remove(file: File) {
  if (file.exists) file.delete();
}

/** A copy that the system made for this app. */
export function ownCopy(uri: string): PickedFile {
  const file = new File(uri);
  return {
    size: file.size,
    read: async (offset, length) => readPart(file, offset, length),
    bytes: () => file.bytes(),
    release: () => remove(file),
  };
}

/**
 * Another app's file, behind a `content:` address, where seeking may fail. It is copied when a part
 * is first asked for, which is after the caller has checked its size.
 */
export function borrowed(uri: string): PickedFile {
  const file = new File(uri);
  if (!file.exists) throw new Error('The other app no longer offers this file.');
  const copy = new File(Paths.cache, 'picked');
  let copying: Promise<void> | undefined;
  return {
    size: file.size,
    async read(offset, length) {
      await (copying ??= file.copy(copy, { overwrite: true }));
      return readPart(copy, offset, length);
    },
    bytes: () => file.bytes(),
    release: () => copying && remove(copy),
  };
}
