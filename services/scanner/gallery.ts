import { launchImageLibraryAsync } from 'expo-image-picker';
import type { Verdict } from '@/domain/scanner/agreement';
import { fail, ok, type Result } from '@/types/result';
import { discardCached } from '../photos/cache';
import { picturesReadBars, readPicture } from './picture';

export type PictureProblem = 'empty' | 'qrOnly' | 'unreadable';

/** What a picture that the user picks holds; null when they back out. */
export async function pickAndReadPicture(): Promise<Result<Verdict | null, PictureProblem>> {
  try {
    const picture = (await launchImageLibraryAsync({ quality: 1 })).assets?.[0];
    if (!picture) return ok(null);
    // The picker's copy of the picture may hold GPS.
    const verdict = await readPicture(picture.uri).finally(() => discardCached(picture.uri));
    if (verdict) return ok(verdict);
    return fail(picturesReadBars() ? 'empty' : 'qrOnly');
  } catch {
    return fail('unreadable');
  }
}
