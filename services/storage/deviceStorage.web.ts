import { createStore, del, delMany, get, getMany, keys, set } from 'idb-keyval';
import { takeOver } from './tabTurn';
import type { DeviceStorage } from './types';

// AsyncStorage in a browser is a 5 MB localStorage, too small for large lists.
const rows = createStore('gift-records', 'rows');
const lastGoodCopy = createStore('gift-spare', 'rows');

export const deviceStorage: DeviceStorage = {
  rows: {
    keys: () => keys<string>(rows),
    getMany: (wanted) => getMany<string>([...wanted], rows),
    set: (key, value) => set(key, value, rows),
    removeMany: (unwanted) => delMany([...unwanted], rows),
  },
  lastGoodCopy: {
    read: () => get<string>('copy', lastGoodCopy),
    write: (text) => set('copy', text, lastGoodCopy),
    remove: () => del('copy', lastGoodCopy),
  },
  takeOver,
};
