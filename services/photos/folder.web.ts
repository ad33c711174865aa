import { createStore, del, get, keys, set } from 'idb-keyval';
import type { PhotoFolder } from './types';

const database = createStore('gift-photos', 'rows');

export const photoFolder: PhotoFolder = {
  write: (name, base64) => set(name, base64, database),
  readBase64: (name) => get<string>(name, database),
  async uriOf(name) {
    const base64 = await get<string>(name, database);
    return base64 && `data:image/jpeg;base64,${base64}`;
  },
  remove: (name) => del(name, database),
  names: () => keys<string>(database),
};
