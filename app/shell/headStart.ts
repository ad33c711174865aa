import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_500Medium } from '@expo-google-fonts/dm-sans/500Medium';
import { DMSans_700Bold } from '@expo-google-fonts/dm-sans/700Bold';
import { Fraunces_700Bold } from '@expo-google-fonts/fraunces/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';
import { deviceStorage } from '@/services/storage/deviceStorage';

// The system opens the database and the fonts while the rest of the app's code is still starting.

const FONTS = {
  DMSans_400Regular,
  DMSans_500Medium,
  DMSans_700Bold,
  Fraunces_700Bold,
  ...Ionicons.font,
};

// The load that follows reports a failure.
deviceStorage.rows.keys().catch(() => undefined);

/** If a font fails, the system's stands in. */
export const fontsSettled = loadAsync(FONTS).catch(() => undefined);
