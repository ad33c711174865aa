import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { toCalendarDate } from '@/domain/calendar';

function onNewDay(listener: () => void) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function check() {
    listener();
    clearTimeout(timer);
    timer = setTimeout(check, new Date().setHours(24, 0, 0, 0) - Date.now());
  }
  check();
  // Timers stand still in the background.
  const subscription = AppState.addEventListener('change', check);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

/** Today's date. It changes at midnight, on an open screen or in the background. */
export const useToday = () => useSyncExternalStore(onNewDay, () => toCalendarDate(new Date()));
