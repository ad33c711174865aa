import { useEffect } from 'react';
import { AppState } from 'react-native';
import { billing } from '@/services/billing';
import { refreshEntitlement } from '@/store/commands/premium';
import { useAppStore } from '@/store/hooks';

/** Keeps the cached Premium flag in step with the store: at launch, on return and on its news. */
export function useEntitlementSync() {
  const store = useAppStore();

  useEffect(() => {
    const refresh = () => store.dispatch(refreshEntitlement());
    // The local store forgets its test purchase at each launch.
    if (store.getState().device.isPremium) billing.sandbox?.grant();
    void refresh();
    const stopListening = billing.onChange(() => void refresh());
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void refresh();
    });
    return () => {
      stopListening();
      subscription.remove();
    };
  }, [store]);
}
