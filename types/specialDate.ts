import * as z from 'zod/mini';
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
