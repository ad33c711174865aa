import type { ReminderPermission, Reminders } from './types';

/** Keeps what a phone's system would be handed. `answer` is the reply to the permission prompt. */
export function createMemoryReminders(
  status: ReminderPermission = 'undetermined',
  answer: ReminderPermission = 'granted',
) {
  const system = {
    status,
    answer,
    scheduled: new Map<string, { fireAt: Date; title: string; body: string }>(),
  };
  const reminders: Reminders = {
    schedule: async (id, fireAt, title, body) =>
      void system.scheduled.set(id, { fireAt, title, body }),
    cancel: async (id) => void system.scheduled.delete(id),
    scheduledIds: async () => [...system.scheduled.keys()],
    permission: async () => system.status,
    async askPermission() {
      if (system.status === 'undetermined') system.status = system.answer;
      return system.status;
    },
    prepare: async () => {},
  };
  return { reminders, system };
}
