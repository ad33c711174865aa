import * as z from './zod';
import * as field from './fields';

export const wishListSchema = z.object({
  id: field.id,
  name: field.name,
  occasion: z.enum(field.OCCASIONS),
  eventDate: z.optional(field.calendarDate),
  description: z.optional(field.notes),
  pixKey: z.optional(field.label),
  pixName: z.optional(field.label),
  pixCity: z.optional(field.label),
  archived: z.boolean(),
  /** Whether the owner has answered the offer to archive the list after its date. */
  wrapUpAnswered: z.optional(z.boolean()),
  shareId: field.id,
  version: field.count,
  /** The version that was last shared; absent until the first share. */
  sharedVersion: z.optional(field.count),
  /** The highest gift number handed out, so that a deleted gift's number is never reused. */
  lastGiftNumber: field.count,
  createdAt: field.instant,
  updatedAt: field.instant,
});
export type WishList = z.infer<typeof wishListSchema>;

export type PixAccount = { key: string; name: string; city: string };

export const pixOf = ({
  pixKey: key,
  pixName: name,
  pixCity: city,
}: Pick<WishList, 'pixKey' | 'pixName' | 'pixCity'>): PixAccount | undefined =>
  key && name && city ? { key, name, city } : undefined;

export const hasChangedSinceShared = ({ version, sharedVersion }: WishList) =>
  sharedVersion !== undefined && sharedVersion < version;
