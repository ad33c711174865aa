// expo-linking, expo-sharing and expo-document-picker, behaving as their native code does.
const { contents } = require('./fakeFileSystem');

const SHARE_ADDRESS = 'giftwishlist://expo-sharing';
const listeners = new Set();
let activityUrl = null;
let sharedIntent;
let nextPick;

const linking = {
  // The address of the activity that is there now, however often it is asked for.
  getInitialURL: jest.fn(async () => activityUrl),
  addEventListener: jest.fn((_event, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  }),
  openURL: jest.fn(async () => true),
  openSettings: jest.fn(async () => undefined),
};

const sharing = {
  shareAsync: jest.fn(async () => undefined),
  getSharedPayloads() {
    const { type = '', text, stream } = sharedIntent ?? {};
    // For plain text it looks only at the text, and never at a file.
    const value = type === 'text/plain' ? text : stream;
    return value
      ? [{ value, mimeType: type, shareType: /^text/.test(type) ? 'text' : 'file' }]
      : [];
  },
  clearSharedPayloads: () => void (sharedIntent = undefined),
};

const documentPicker = {
  getDocumentAsync: jest.fn(async ({ copyToCacheDirectory = true }) => {
    if (!nextPick) return { canceled: true, assets: null };
    // Android lends the user's own file, and iOS makes a temporary copy.
    const isAndroid = require('react-native').Platform.OS === 'android';
    const uris = [isAndroid ? 'content://documents/1' : 'file:///tmp/Inbox/1'];
    if (copyToCacheDirectory) uris.push('file:///cache/DocumentPicker/1');
    for (const uri of uris) contents.set(uri, nextPick);
    nextPick = undefined;
    return { canceled: false, assets: [{ uri: uris.at(-1) }] };
  }),
};

/** A running activity hears of a link by an event. A new one has it only as its initial address. */
function openLink(url, { inNewActivity = false } = {}) {
  if (inNewActivity) activityUrl = url;
  else listeners.forEach((listener) => listener({ url }));
}

const otherApps = {
  openLink,
  /** Android's Share menu, with a `type` and a `text` or a `file`'s bytes. */
  share({ type, text, file }, options) {
    const stream = file && 'content://bank.files/statement';
    if (file) contents.set(stream, file);
    sharedIntent = { type, text, stream };
    openLink(SHARE_ADDRESS, options);
  },
  /** What the user chooses when the document picker next opens. */
  willPick: (bytes) => void (nextPick = bytes),
};

module.exports = { linking, sharing, documentPicker, otherApps };
