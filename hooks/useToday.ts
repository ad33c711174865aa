import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { toCalendarDate } from '@/domain/calendar';

function onReturn(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Today's date, also for an app that was left in the background overnight. */
export const useToday = () => useSyncExternalStore(onReturn, () => toCalendarDate(new Date()));
