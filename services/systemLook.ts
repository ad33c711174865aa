import * as SystemUI from 'expo-system-ui';
import { Appearance } from 'react-native';
import type { Language } from '@/types/fields';
import type { Preferences } from '@/types/settings';

export type SystemLook = {
  appearance: Preferences['appearance'];
  page: string;
  language: Language;
};

/** Makes what the system draws for us, such as keyboards and pickers, follow the app. */
export function applySystemLook({ appearance, page }: SystemLook) {
  Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  void SystemUI.setBackgroundColorAsync(page);
}
