import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_500Medium } from '@expo-google-fonts/dm-sans/500Medium';
import { DMSans_700Bold } from '@expo-google-fonts/dm-sans/700Bold';
import { Fraunces_700Bold } from '@expo-google-fonts/fraunces/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { Provider } from 'react-redux';
// Listens from launch: the screens are mounted only after the PIN.
import '@/services/incomingLinks';
import { RecoveryScreen } from './shell/RecoveryScreen';
import { RunningApp } from './shell/RunningApp';
import { TakenOverScreen } from './shell/TakenOverScreen';
import { useBoot } from './shell/useBoot';

const FONTS = {
  DMSans_400Regular,
  DMSans_500Medium,
  DMSans_700Bold,
  Fraunces_700Bold,
  ...Ionicons.font,
};

void SplashScreen.preventAutoHideAsync();

export function App() {
  const [hasFonts, fontError] = useFonts(FONTS);
  const { boot, restart } = useBoot();
  const isReady = boot !== undefined && (hasFonts || fontError !== null);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  if (boot.phase === 'takenOver') return <TakenOverScreen onResume={restart} />;
  if (boot.phase === 'failed') return <RecoveryScreen {...boot} onRestart={restart} />;
  return (
    <Provider store={boot.store}>
      <RunningApp origin={boot.origin} />
    </Provider>
  );
}
