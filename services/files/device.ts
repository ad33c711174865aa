import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Files } from './types';

const outbox = () => new Directory(Paths.cache, 'outbox');

function clearOutbox() {
  if (outbox().exists) outbox().delete();
}

/** The receiving app may read a file after the sheet closes, so it stays until the next share. */
function nextOutgoing(name: string) {
  clearOutbox();
  outbox().create();
  return new File(outbox(), name);
}

export const device: Files = {
  async shareFile({ uri, name, mimeType }) {
    const copy = nextOutgoing(name);
    await new File(uri).copy(copy);
    await shareAsync(copy.uri, { mimeType });
  },

  async shareWrittenFile({ name, mimeType }, write) {
    const file = nextOutgoing(name);
    file.create();
    // Appending with `file.write` would crash iOS on a full disk; a handle throws instead.
    const handle = file.open(FileMode.WriteOnly);
    const encoder = new TextEncoder();
    await write(async (piece) => handle.writeBytes(encoder.encode(piece)))
      .finally(() => handle.close())
      .catch((error: unknown) => {
        clearOutbox();
        throw error;
      });
    await shareAsync(file.uri, { mimeType });
  },

  async pickFile() {
    // A JSON filter would grey out files that came through other apps.
    const asset = (await getDocumentAsync({ type: '*/*' })).assets?.[0];
    if (!asset) return undefined;
    const file = new File(asset.uri);
    return {
      size: file.size,
      async read(offset, length) {
        const handle = file.open(FileMode.ReadOnly);
        try {
          handle.offset = offset;
          return handle.readBytes(length);
        } finally {
          handle.close();
        }
      },
      release() {
        if (file.exists) file.delete();
      },
    };
  },

  clearSharedFiles: async () => clearOutbox(),
};
