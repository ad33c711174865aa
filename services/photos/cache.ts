import { File, Paths } from 'expo-file-system';

/** Deletes a copy that a library left in the cache. A file anywhere else is the user's own. */
export function discardCached(uri: string) {
  const file = new File(uri);
  if (file.uri.startsWith(Paths.cache.uri) && file.exists) file.delete();
}
