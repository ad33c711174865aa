import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { Provider } from 'react-redux';
// Listens from launch: the screens are mounted only after the PIN.
import '@/services/incomingLinks';
import './shell/headStart';
import { RecoveryScreen } from './shell/RecoveryScreen';
import { RunningApp } from './shell/RunningApp';
import { TakenOverScreen } from './shell/TakenOverScreen';
import { useBoot } from './shell/useBoot';

void SplashScreen.preventAutoHideAsync();

export function App() {
  const { boot, restart } = useBoot();
  const isReady = boot !== undefined;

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
