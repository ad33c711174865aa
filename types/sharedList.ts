import * as z from 'zod/mini';
import * as field from './fields';
import { giftSchema } from './gift';

/** What a link leaves out of a gift. Any other field of a gift needs a column in the link. */
const NOT_SHARED = {
  id: true,
  listId: true,
  photoPath: true,
  currency: true,
  createdAt: true,
} as const;
export const PRIVATE_GIFT_FIELDS = Object.keys(NOT_SHARED) as (keyof typeof NOT_SHARED)[];

const sharedGiftSchema = z.extend(z.omit(giftSchema, { ...NOT_SHARED, groupGoal: true }), {
  /** Totals only: `pending` counts the distinct people who pledged and have not paid. */
  group: z.optional(
    z.object({ goal: field.positiveCentavos, paid: field.count, pending: field.count }),
  ),
});
export type SharedGift = z.infer<typeof sharedGiftSchema>;

/** What a link carries, once decoded. */
export const sharedListSchema = z.object({
  shareId: field.id,
  version: field.count,
  name: field.name,
  occasion: z.enum(field.OCCASIONS),
  ownerName: z.optional(field.label),
  eventDate: z.optional(field.calendarDate),
  description: z.optional(field.notes),
  asOf: field.calendarDate,
  pix: z.optional(z.object({ key: field.label, name: field.label, city: field.label })),
  premium: z.boolean(),
  /** What was left out to make the link fit. */
  omitted: z.object({ notes: z.boolean(), links: z.boolean(), gifts: field.count }),
  gifts: z.array(sharedGiftSchema),
});
export type SharedList = z.infer<typeof sharedListSchema>;
