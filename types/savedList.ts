import * as z from './zod';
import * as field from './fields';
import { guestMemorySchema } from './guestMemory';
import { sharedListSchema } from './sharedList';

/** A friend's list. Its share id, version and owner's name are those of the payload. */
export const savedListSchema = z.object({
  id: field.id,
  payload: sharedListSchema,
  /** Set while the payload keeps parts that its link left out: the day that those are from. */
  keptFrom: z.optional(field.calendarDate),
  /** What the user gives from this list. */
  giving: z.optional(guestMemorySchema),
  importedAt: field.instant,
  createdAt: field.instant,
});
export type SavedList = z.infer<typeof savedListSchema>;
