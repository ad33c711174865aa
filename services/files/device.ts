import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { borrowed, ownCopy } from './picked';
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
    const file = nextOutgoing(name);
    // The app may be killed under the share sheet, and an erase sweeps only the cache.
    await new File(uri).move(file);
    await shareAsync(file.uri, { mimeType });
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
    // A JSON filter would grey out files that came through other apps. The picker's own copy is
    // made on the UI thread, whatever the size.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false });
    const uri = assets?.[0]?.uri;
    if (!uri) return undefined;
    // iOS hands over a copy, and Android the user's own file.
    return Platform.OS === 'ios' ? ownCopy(uri) : borrowed(uri);
  },

  sharedFile: async (uri) => borrowed(uri),

  async clearCache() {
    // By name we would miss some: the picker, the manipulator and view-shot each have their own.
    for (const entry of Paths.cache.list()) {
      try {
        entry.delete();
      } catch (error) {
        // iOS keeps some of its own files here, and does not let go of them.
        console.warn(error);
      }
    }
  },
};
