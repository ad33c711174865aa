import * as z from './zod';
import * as field from './fields';

export const personSchema = z.object({
  id: field.id,
  name: field.label,
  budget: field.centavos,
  createdAt: field.instant,
});
export type Person = z.infer<typeof personSchema>;

export const plannedGiftSchema = z.object({
  id: field.id,
  personId: field.id,
  name: field.name,
  price: field.centavos,
  bought: z.boolean(),
  /** `shareId:giftNumber`. Not a reference: the planned gift outlives the saved list. */
  savedListGiftRef: z.optional(field.label),
  /** The store link that the friend's gift had when it was planned. */
  link: z.optional(field.webLink),
  createdAt: field.instant,
});
export type PlannedGift = z.infer<typeof plannedGiftSchema>;
