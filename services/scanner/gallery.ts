import { launchImageLibraryAsync } from 'expo-image-picker';
import type { Code } from '@/domain/scanner/identify';
import { fail, ok, type Result } from '@/types/result';
import { picturesReadBars, readPicture } from './picture';

export type PictureProblem = 'empty' | 'qrOnly' | 'unreadable';

/** The codes in a picture that the user picks; none when they back out. */
export async function pickAndReadPicture(): Promise<Result<Code[], PictureProblem>> {
  try {
    const picture = (await launchImageLibraryAsync({ quality: 1 })).assets?.[0];
    if (!picture) return ok([]);
    const codes = await readPicture(picture.uri);
    if (codes.length > 0) return ok(codes);
    return fail(picturesReadBars() ? 'empty' : 'qrOnly');
  } catch {
    return fail('unreadable');
  }
}
