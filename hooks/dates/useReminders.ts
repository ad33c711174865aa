import { useSyncExternalStore } from 'react';
import { reminderStatus } from '@/services/reminders/status';
import { syncReminders } from '@/store/commands/dates';
import { useAppDispatch } from '@/store/hooks';
import { useTexts } from '../useTexts';

export function useReminders() {
  const dispatch = useAppDispatch();
  const name = useTexts().t('dates.title');
  const status = useSyncExternalStore(reminderStatus.subscribe, reminderStatus.get);
  return {
    status,
    sync: () => dispatch(syncReminders(name)),
    askPermission: () => dispatch(syncReminders(name, { ask: true })),
  };
}
