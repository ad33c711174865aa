import * as z from './zod';
import * as field from './fields';

/** A bare file name that we chose: never a path, since the app's folder moves on iOS. */
const photoName = z.string().check(z.regex(/^[0-9a-f-]{36}\.jpg$/));

export const giftSchema = z.object({
  id: field.id,
  listId: field.id,
  /** Small and stable within the list: links and guests' replies name the gift by it. */
  number: field.count,
  name: field.name,
  photoPath: z.optional(photoName),
  price: z.optional(field.centavos),
  currency: z.literal('BRL'),
  store: z.optional(field.label),
  link: z.optional(field.webLink),
  priority: z.enum(field.PRIORITIES),
  category: z.optional(field.label),
  barcode: z.optional(field.label),
  notes: z.optional(field.notes),
  groupGoal: z.optional(field.positiveCentavos),
  /** How many are wanted. Absent means one. */
  quantity: z.optional(field.quantity),
  /** What one share of a group gift costs, if the owner set that. */
  shareAmount: z.optional(field.positiveCentavos),
  createdAt: field.instant,
});
export type Gift = z.infer<typeof giftSchema>;
