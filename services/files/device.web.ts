import { getDocumentAsync } from 'expo-document-picker';
import type { Files } from './types';

let lastWrittenUrl = '';

function download(href: string, name: string) {
  Object.assign(document.createElement('a'), { href, download: name }).click();
}

export const device: Files = {
  shareFile: async ({ uri, name }) => download(uri, name),

  async shareWrittenFile({ name, mimeType }, write) {
    // Blobs live outside the JavaScript heap, and the browser may page them to disk.
    const parts: Blob[] = [];
    await write(async (piece) => void parts.push(new Blob([piece])));
    URL.revokeObjectURL(lastWrittenUrl);
    lastWrittenUrl = URL.createObjectURL(new Blob(parts, { type: mimeType }));
    download(lastWrittenUrl, name);
  },

  async pickFile() {
    const asset = (await getDocumentAsync({ type: '*/*', base64: false })).assets?.[0];
    if (!asset?.file) return undefined;
    const { file, uri } = asset;
    return {
      size: file.size,
      read: async (offset, length) =>
        new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
      bytes: async () => new Uint8Array(await file.arrayBuffer()),
      release: () => URL.revokeObjectURL(uri),
    };
  },

  sharedFile: () => Promise.reject(new Error('Only Android shares files with the app.')),

  clearCache: async () => URL.revokeObjectURL(lastWrittenUrl),
};
