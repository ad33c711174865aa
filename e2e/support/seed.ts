import type { Page } from '@playwright/test';
import { writeSnapshot, type SavedState } from '../../store/persistence/format';
import { Journal } from '../../store/persistence/journal';

/** Writes rows straight into one of the web build's databases. The page must be on the site. */
export const putRows = (page: Page, database: string, rows: [string, string][]) =>
  page.evaluate(
    ([name, entries]) =>
      new Promise((resolve, reject) => {
        const opening = indexedDB.open(name);
        opening.onupgradeneeded = () => opening.result.createObjectStore('rows');
        opening.onerror = reject;
        opening.onsuccess = () => {
          const writing = opening.result.transaction('rows', 'readwrite');
          for (const [key, value] of entries) writing.objectStore('rows').put(value, key);
          writing.oncomplete = () => resolve(opening.result.close());
        };
      }),
    [database, rows] as const,
  );

/** Stores `state` as an earlier run of the web build would have. */
export async function seedState(page: Page, state: SavedState) {
  const rows: [string, string][] = [];
  const recorder = {
    keys: async () => [],
    getMany: async () => [],
    set: async (key: string, value: string) => void rows.push([key, value]),
    removeMany: async () => undefined,
  };
  await new Journal(recorder).restartFrom(writeSnapshot(state));
  await page.goto('metadata.json');
  await putRows(page, 'gift-records', rows);
}
