import * as z from './zod';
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

/** By which guests know that their reply was recorded; see `receiptOf`. */
const receipts = z.optional(z.array(field.label));

const sharedGiftSchema = z.extend(z.omit(giftSchema, { ...NOT_SHARED, groupGoal: true }), {
  /** Whether all that are wanted have a giver. */
  taken: z.boolean(),
  /** How many have a giver, while the gift is not yet taken. Absent means none. */
  given: z.optional(field.quantity),
  receipts,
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
  /** For money given to the list as a whole. */
  receipts,
});
export type SharedList = z.infer<typeof sharedListSchema>;
