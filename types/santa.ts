import * as z from 'zod/mini';
import * as field from './fields';

export const santaSchema = z.object({
  id: field.id,
  name: field.name,
  date: z.optional(field.calendarDate),
  budgetNote: z.optional(field.name),
  state: z.enum(['draft', 'drawn']),
  drawSeedAt: z.optional(field.instant),
  createdAt: field.instant,
});
export type Santa = z.infer<typeof santaSchema>;

export const participantSchema = z.object({
  id: field.id,
  santaId: field.id,
  name: field.label,
  pinHash: field.label,
  salt: field.label,
  viewed: z.boolean(),
  createdAt: field.instant,
});
export type Participant = z.infer<typeof participantSchema>;

export const exclusionSchema = z.object({
  id: field.id,
  santaId: field.id,
  giverId: field.id,
  receiverId: field.id,
});
export type Exclusion = z.infer<typeof exclusionSchema>;
