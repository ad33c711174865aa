import { createMemoryReminders } from './memory';

/** A page cannot notify once it is closed, so nothing is ever scheduled in a browser. */
export const { reminders } = createMemoryReminders('unavailable');
