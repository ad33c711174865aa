import { useCallback, useEffect, useState } from 'react';
import { deviceStorage } from '@/services/storage/deviceStorage';
import { openStore, type AppStore } from '@/store';
import { asRestored } from '@/store/persistence/format';
import { Vault, type Loaded, type LoadFault } from '@/store/persistence/vault';

export type Boot =
  | { phase: 'running'; store: AppStore; origin: Loaded['origin'] }
  | { phase: 'failed'; vault: Vault; fault: LoadFault }
  | { phase: 'takenOver' };

async function start(): Promise<Boot> {
  const vault = new Vault(deviceStorage);
  deviceStorage.takeOver();
  deviceStorage.onTakenOver(() => vault.close());
  const loaded = await vault.load();
  if (!loaded.ok) return { phase: 'failed', vault, fault: loaded.reason };
  const { state, origin } = loaded.value;
  const store = await openStore(vault, origin === 'spare' ? asRestored(state) : state);
  return { phase: 'running', store, origin };
}

/** Loads the saved data, for as long as that takes. */
export function useBoot() {
  const [boot, setBoot] = useState<Boot>();
  const restart = useCallback(() => start().then(setBoot), []);
  useEffect(() => {
    deviceStorage.onTakenOver(() => setBoot({ phase: 'takenOver' }));
    void restart();
  }, [restart]);
  return { boot, restart };
}
