import type { View } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';

/**
 * Lends `work` a PNG of the view at the screen's own density, and then deletes the file.
 * The view needs `collapsable={false}`.
 */
export async function withPngOf(view: View, work: (uri: string) => Promise<void>): Promise<void> {
  // The default way draws what a screenshot would, which the PIN lock may have blanked on iOS.
  const uri = await captureRef(view, { format: 'png', useRenderInContext: true });
  await work(uri).finally(() => releaseCapture(uri));
}
