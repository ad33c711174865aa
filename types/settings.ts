import * as z from './zod';
import * as field from './fields';
import { reminderLogSchema } from './specialDate';

export const APPEARANCES = ['system', 'light', 'dark'] as const;

/** The user's choices. They travel in a backup. */
export const preferencesSchema = z.object({
  /** Absent means the phone's language. */
  language: z.optional(z.enum(field.LANGUAGES)),
  appearance: z._default(z.enum(APPEARANCES), 'system'),
  ownerName: z.optional(field.label),
  ownerNameAsked: z._default(z.boolean(), false),
  pixNoticeSeen: z._default(z.boolean(), false),
  lastPix: z.optional(z.object({ key: field.label, name: field.label, city: field.label })),
  /** The name signed on replies to friends' lists. */
  guestName: z.optional(field.label),
});
export type Preferences = z.infer<typeof preferencesSchema>;

/** Facts about this install. They never travel in a backup. */
export const deviceSchema = z.object({
  isPremium: z._default(z.boolean(), false),
  /** Set when Premium ends, until the user has read that it did. */
  hasUnreadLapse: z.optional(z.boolean()),
  reminderLog: z._default(reminderLogSchema, {}),
  /** The gift form as it stood when a picker opened, since Android may then kill the app. */
  giftDraft: z.optional(
    z.object({
      listId: field.id,
      giftId: field.id,
      values: z.record(z.string(), z.string()),
    }),
  ),
});
export type Device = z.infer<typeof deviceSchema>;
