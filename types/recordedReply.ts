import * as z from './zod';
import * as field from './fields';

/** One guest's latest recorded reply to a list. The next one is compared with it. */
export const recordedReplySchema = z.extend(field.replySource, {
  id: field.id,
  listId: field.id,
  /** The name in the reply. */
  guest: field.label,
  /** The name that it was recorded under. */
  giver: field.label,
  items: z.array(
    z.object({
      /** 0 for money to the list as a whole. */
      giftNumber: field.count,
      /** A digest of what the guest chose. */
      said: field.label,
      /** The claims and contributions that stand for it. They may have been deleted since. */
      recordIds: z.array(field.id),
    }),
  ),
});
export type RecordedReply = z.infer<typeof recordedReplySchema>;
