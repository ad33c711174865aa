import * as z from 'zod/mini';
import * as field from './fields';

const sharedGiftSchema = z.object({
  number: field.count,
  name: field.name,
  priority: z.enum(field.PRIORITIES),
  price: z.optional(field.centavos),
  store: z.optional(field.label),
  link: z.optional(field.webLink),
  category: z.optional(field.label),
  barcode: z.optional(field.label),
  notes: z.optional(field.notes),
  taken: z.boolean(),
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
