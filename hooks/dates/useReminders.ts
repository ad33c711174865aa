import { useSyncExternalStore } from 'react';
import { formatDayAndMonth } from '@/domain/calendar';
import { appLock } from '@/services/appLock';
import type { Wording } from '@/services/reminders/reconcile';
import { reminderStatus } from '@/services/reminders/status';
import { syncReminders } from '@/store/commands/dates';
import { useAppDispatch } from '@/store/hooks';
import { useTexts } from '../useTexts';

export function useReminders() {
  const dispatch = useAppDispatch();
  const { t, language } = useTexts();
  const status = useSyncExternalStore(reminderStatus.subscribe, reminderStatus.get);
  const name = t('dates.title');
  const word: Wording = ({ title, day, daysLeft }) => ({
    // A notification shows past the PIN.
    title: appLock.getState().status === 'off' ? title : t('dates.reminder.untitled'),
    body: t('dates.reminder.when', { count: daysLeft, date: formatDayAndMonth(day, language) }),
  });
  return {
    status,
    sync: () => dispatch(syncReminders(name, word)),
    askPermission: () => dispatch(syncReminders(name, word, { ask: true })),
  };
}
