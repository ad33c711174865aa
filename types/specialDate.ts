import * as z from './zod';
import * as field from './fields';

export const MAX_NOTICE_DAYS = 60;

export const specialDateSchema = z.object({
  id: field.id,
  title: field.name,
  date: field.calendarDate,
  yearly: z.boolean(),
  noticeDays: field.count.check(z.maximum(MAX_NOTICE_DAYS)),
  personId: z.optional(field.id),
  listId: z.optional(field.id),
});
export type SpecialDate = z.infer<typeof specialDateSchema>;

/** When each reminder handed to this phone's system is due. One whose time has passed has fired. */
export const reminderLogSchema = z.record(z.string(), field.instant);
export type ReminderLog = z.infer<typeof reminderLogSchema>;
