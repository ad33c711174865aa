import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

/** A PNG of the view at the screen's own density. The view needs `collapsable={false}`. */
export const capturePng = (view: View): Promise<string> => captureRef(view, { format: 'png' });
