// Stand-ins for the native side. A test file's own `jest.mock` of the same module wins.
import 'react-native-gesture-handler/jestSetup';

jest.mock('expo-crypto', () => require('./nodeCrypto'));
jest.mock('expo-file-system', () => require('./fakeFileSystem'));
// It takes `Buffer` as a sign of Node's own `TextDecoder`. Here, as on a phone, that is Expo's.
jest.mock('@exodus/bytes/encoding-lite.js', () => {
  const { Buffer } = globalThis;
  globalThis.Buffer = undefined;
  const library = jest.requireActual('@exodus/bytes/encoding-lite.js');
  globalThis.Buffer = Buffer;
  return library;
});
jest.mock('expo-font', () => ({ loadAsync: async () => undefined, isLoaded: () => true }));
jest.mock('expo-localization', () => ({ useLocales: () => [{ languageCode: 'en' }] }));
jest.mock('expo-linking', () => require('./otherApps').linking);
jest.mock('expo-sharing', () => require('./otherApps').sharing);
jest.mock('expo-document-picker', () => require('./otherApps').documentPicker);
jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void keychain.set(key, value),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});
// Tests read what was scheduled, and set the permission, through this module's `system`.
jest.mock('@/services/reminders', () =>
  require('@/services/reminders/memory').createMemoryReminders(),
);
jest.mock('expo-image', () => ({ Image: require('react-native').Image }));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => require('@gorhom/bottom-sheet/mock'));
jest.mock('@shopify/flash-list', () => ({ FlashList: require('react-native').FlatList }));

// Toasts as plain content that stays until dismissed. As in the library, they wait for a Toaster.
jest.mock('sonner-native', () => {
  const { createElement, Fragment, useEffect, useSyncExternalStore } = require('react');
  let toasts = {};
  let redraw;
  const set = (id, content) => void ((toasts = { ...toasts, [id]: content }), redraw?.());
  const subscribe = (listener) => ((redraw = listener), () => (redraw = undefined));
  return {
    toast: { custom: (content, { id }) => set(id, content), dismiss: (id) => set(id, null) },
    Toaster() {
      useEffect(() => () => void (toasts = {}), []);
      return createElement(
        Fragment,
        null,
        ...Object.values(useSyncExternalStore(subscribe, () => toasts)),
      );
    },
  };
});
