import AsyncStorage from '@react-native-async-storage/async-storage';
import { File, Paths } from 'expo-file-system';
import type { DeviceStorage } from './types';

const spareFile = () => new File(Paths.document, 'last-good.json');

export const deviceStorage: DeviceStorage = {
  rows: {
    keys: () => AsyncStorage.getAllKeys(),
    getMany: async (keys) => (await AsyncStorage.multiGet(keys)).map(([, value]) => value),
    set: (key, value) => AsyncStorage.setItem(key, value),
    removeMany: (keys) => AsyncStorage.multiRemove(keys),
  },
  spare: {
    read: async () => (spareFile().exists ? spareFile().text() : undefined),
    async write(text) {
      // Written aside and then moved, so that a kill half-way leaves the old copy whole.
      const staged = new File(Paths.document, 'last-good.next');
      await staged.write(text);
      await staged.move(spareFile(), { overwrite: true });
    },
    remove: async () => void (spareFile().exists && spareFile().delete()),
  },
  takeOver: () => undefined,
  onTakenOver: () => undefined,
};
