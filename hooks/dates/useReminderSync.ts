import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { nextMorning } from '@/domain/dates/reminders';
import { useAppSelector } from '@/store/hooks';
import { useLock } from '../lock/useLock';
import { useTexts } from '../useTexts';
import { useReminders } from './useReminders';

/** Reconciles at launch, whenever the dates or their wording change, on coming back to the app, and at 09:00. */
export function useReminderSync() {
  const dates = useAppSelector((state) => state.records.specialDates);
  const hasPin = useLock().status !== 'off';
  const { language } = useTexts();
  const reconcile = useEffectEvent(useReminders().sync);

  useEffect(() => {
    let morning: ReturnType<typeof setTimeout>;
    function sync() {
      void reconcile();
      // A reminder that fires while the app is open makes room for a later one.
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
  }, [dates, hasPin, language]);
}
