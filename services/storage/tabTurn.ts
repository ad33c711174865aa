import { promisifyRequest } from 'idb-keyval';

// Two tabs would write over each other, so they take turns by holding an empty database open: its
// next version opens only once the holder has closed it. Web Locks would need HTTPS, which a phone
// that opens the development server does not have.
const NAME = 'gift-turn';

let held: IDBDatabase | undefined;

/** Undefined if another tab asked for the same version first. */
async function openNextVersion() {
  const current = await promisifyRequest(indexedDB.open(NAME));
  current.close();
  const opening = indexedDB.open(NAME, current.version + 1);
  let isFirst = false;
  opening.onupgradeneeded = () => (isFirst = true);
  const database = await promisifyRequest(opening).catch((error: DOMException) => {
    if (error.name !== 'VersionError') throw error;
  });
  if (database && isFirst) return database;
  database?.close();
}

export async function takeOver(handOver: () => Promise<void>) {
  held?.close();
  let database: IDBDatabase | undefined;
  while (!database) database = await openNextVersion();
  held = database;
  database.onversionchange = () => void handOver().finally(() => database.close());
}
