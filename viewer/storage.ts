/** The app's web build may share this origin, so every key of ours starts with this. */
export const PREFIX = 'giftViewer.';

export const LANGUAGE_KEY = 'language';
export const seenKey = (shareId: string) => `seen.${shareId}`;

// Where a browser blocks storage, even naming `localStorage` throws.

export function readStored(key: string) {
  try {
    return localStorage.getItem(PREFIX + key);
  } catch {
    return null;
  }
}

/** Whether the browser kept it. */
export function writeStored(key: string, text: string) {
  try {
    localStorage.setItem(PREFIX + key, text);
    return true;
  } catch {
    return false;
  }
}
