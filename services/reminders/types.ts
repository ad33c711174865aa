/** `unavailable` where there are no local notifications at all. */
export type ReminderPermission = 'granted' | 'undetermined' | 'denied' | 'unavailable';

export interface Reminders {
  /** Replaces any reminder that has this id. */
  schedule(id: string, fireAt: Date, title: string, body: string): Promise<void>;
  cancel(id: string): Promise<void>;
  scheduledIds(): Promise<string[]>;
  /** Tells without asking the user. */
  permission(): Promise<ReminderPermission>;
  askPermission(): Promise<ReminderPermission>;
  /** Names our reminders in the system's settings. Call it before asking or scheduling. */
  prepare(name: string): Promise<void>;
}
