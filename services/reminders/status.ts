import type { ReminderPermission } from './types';

type Status = ReminderPermission | 'failed';

let current: Status | undefined;
const listeners = new Set<() => void>();

/** How the latest attempt to schedule went; undefined before the first. */
export const reminderStatus = {
  get: () => current,
  set(status: Status) {
    current = status;
    listeners.forEach((listener) => listener());
  },
  subscribe(listener: () => void) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  },
};
