import * as z from 'zod/mini';
import * as field from './fields';

export const contributionSchema = z.object({
  id: field.id,
  giftId: field.id,
  contributor: field.label,
  amount: field.positiveCentavos,
  status: z.enum(['pledged', 'paid']),
  date: field.calendarDate,
});
export type Contribution = z.infer<typeof contributionSchema>;
