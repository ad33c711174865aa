import * as z from './zod';
import * as field from './fields';

/** Someone gives so many of a gift. */
export const claimSchema = z.object({
  id: field.id,
  giftId: field.id,
  giver: z.optional(field.label),
  quantity: field.quantity,
  received: z.boolean(),
  thanked: z.boolean(),
  reply: z.optional(field.replySource),
  createdAt: field.instant,
});
export type Claim = z.infer<typeof claimSchema>;
