import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { nextMorning } from '@/domain/dates/reminders';
import { useAppSelector } from '@/store/hooks';
import { useReminders } from './useReminders';

/** Reconciles at launch, whenever the dates change, on coming back to the app, and at 09:00. */
export function useReminderSync() {
  const dates = useAppSelector((state) => state.records.specialDates);
  const reconcile = useEffectEvent(useReminders().sync);

  useEffect(() => {
    let morning: ReturnType<typeof setTimeout>;
    function sync() {
      void reconcile();
      // A yearly date that fires while the app is open needs next year's reminder.
      clearTimeout(morning);
      morning = setTimeout(sync, nextMorning(new Date()).getTime() - Date.now());
    }
    sync();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') sync();
    });
    return () => {
      clearTimeout(morning);
      subscription.remove();
    };
  }, [dates]);
}
