import * as z from './zod';
import * as field from './fields';

const choice = z.object({
  gift: z.optional(z.object({ number: field.count, name: field.name })),
  quantity: z.optional(field.quantity),
  amount: z.optional(field.positiveCentavos),
});

const writtenReply = z.object({
  revision: field.count,
  guest: field.label,
  items: z.array(choice),
  /** The list's version when the reply went to a share sheet or the clipboard. */
  toldAt: z.optional(field.count),
});
export type WrittenReply = z.infer<typeof writtenReply>;

/** What one guest keeps about their own part in one list. */
export const guestMemorySchema = z.object({
  mark: field.label,
  /** The newest version of the list that the guest chose from. */
  version: field.count,
  /** What the guest gives now, whether or not the owner was told. */
  items: z.array(choice),
  /** What was being filled in, such as an amount before a trip to the bank's app. */
  draft: z.optional(choice),
  /** The latest replies, oldest first, by which receipts are recognised. */
  replies: z.array(writtenReply),
});
export type GuestMemory = z.infer<typeof guestMemorySchema>;
