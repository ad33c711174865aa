import { createStore, del, delMany, get, getMany, keys, set } from 'idb-keyval';
import type { DeviceStorage } from './types';

// AsyncStorage in a browser is a 5 MB localStorage, too small for large lists.
const rows = createStore('gift-records', 'rows');
const spare = createStore('gift-spare', 'rows');

// Two tabs would write over each other, so the newest one tells the others to stop.
const tabs = new BroadcastChannel('gift-tabs');

export const deviceStorage: DeviceStorage = {
  rows: {
    keys: () => keys<string>(rows),
    getMany: (wanted) => getMany<string>([...wanted], rows),
    set: (key, value) => set(key, value, rows),
    removeMany: (unwanted) => delMany([...unwanted], rows),
  },
  spare: {
    read: () => get<string>('copy', spare),
    write: (text) => set('copy', text, spare),
    remove: () => del('copy', spare),
  },
  takeOver: () => tabs.postMessage('opened'),
  onTakenOver: (listener) => tabs.addEventListener('message', listener),
};
