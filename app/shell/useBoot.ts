import { useCallback, useEffect, useState } from 'react';
import { asRestored } from '@/domain/backup/asRestored';
import { appLock } from '@/services/appLock';
import { deviceStorage } from '@/services/storage/deviceStorage';
import { openStore, type AppStore } from '@/store';
import { saveNow } from '@/store/commands/wholeState';
import { EMPTY_STATE } from '@/store/persistence/format';
import { StateStorage, type Loaded, type LoadFault } from '@/store/persistence/stateStorage';
import { fontsSettled } from './headStart';

export type Boot =
  | { phase: 'running'; store: AppStore; origin: Loaded['origin'] }
  | { phase: 'failed'; stateStorage: StateStorage; fault: LoadFault }
  | { phase: 'takenOver' };

async function load(stateStorage: StateStorage): Promise<Boot> {
  const loaded = await stateStorage.load();
  if (!loaded.ok) return { phase: 'failed', stateStorage, fault: loaded.reason };
  const { state, origin } = loaded.value;
  // Asked ahead of the gate, so that the screens need not wait for it.
  void appLock.load({ firstRun: origin === 'firstRun' });
  const current = origin === 'lastGoodCopy' ? asRestored(state, EMPTY_STATE, new Date()) : state;
  return { phase: 'running', store: await openStore(stateStorage, current), origin };
}

async function start(show: (boot: Boot) => void) {
  // Asked for first, so that the storage's code starts during the wait.
  const turn = deviceStorage.takeOver(handOver);
  const stateStorage = new StateStorage(deviceStorage);
  async function handOver() {
    const boot = await starting;
    show({ phase: 'takenOver' });
    if (boot.phase === 'running') await boot.store.dispatch(saveNow());
    await stateStorage.close();
  }
  const starting = turn.then(
    () => load(stateStorage),
    (): Boot => ({ phase: 'failed', stateStorage, fault: 'unreadable' }),
  );
  show(await starting);
}

/** Loads the saved data and the fonts, for as long as that takes. */
export function useBoot() {
  const [boot, setBoot] = useState<Boot>();
  const [hasFonts, setHasFonts] = useState(false);
  const restart = useCallback(() => start(setBoot), []);
  useEffect(() => void restart(), [restart]);
  useEffect(() => void fontsSettled.then(() => setHasFonts(true)), []);
  return { boot: hasFonts ? boot : undefined, restart };
}
