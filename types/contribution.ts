import * as z from './zod';
import * as field from './fields';

export const contributionSchema = z.object({
  id: field.id,
  /** Money is for a gift or for a list as a whole, so it has just one of these two. */
  giftId: z.optional(field.id),
  listId: z.optional(field.id),
  /** The gift's value, sent instead of buying it. It needs no goal, and goes with a claim. */
  inPlaceOfGift: z.optional(z.boolean()),
  contributor: field.label,
  amount: field.positiveCentavos,
  status: z.enum(['pledged', 'paid']),
  date: field.calendarDate,
  thanked: z.optional(z.boolean()),
  reply: z.optional(field.replySource),
  /** A digest of the bank credit that paid it, so that one credit never pays twice. */
  creditKey: z.optional(field.label),
});
export type Contribution = z.infer<typeof contributionSchema>;
