import AsyncStorage from '@react-native-async-storage/async-storage';
import { File, Paths } from 'expo-file-system';
import type { DeviceStorage } from './types';

const lastGoodFile = () => new File(Paths.document, 'last-good.json');
const stagedFile = () => new File(Paths.document, 'last-good.next');

export const deviceStorage: DeviceStorage = {
  rows: {
    keys: () => AsyncStorage.getAllKeys(),
    getMany: async (keys) => (await AsyncStorage.multiGet(keys)).map(([, value]) => value),
    set: (key, value) => AsyncStorage.setItem(key, value),
    removeMany: (keys) => AsyncStorage.multiRemove(keys),
  },
  lastGoodCopy: {
    read: async () => (lastGoodFile().exists ? lastGoodFile().text() : undefined),
    async write(text) {
      // Written aside and then moved, so that a kill half-way leaves the old copy whole.
      const staged = stagedFile();
      await staged.write(text);
      await staged.move(lastGoodFile(), { overwrite: true });
    },
    async remove() {
      for (const file of [stagedFile(), lastGoodFile()]) if (file.exists) file.delete();
    },
  },
  takeOver: async () => undefined,
};
