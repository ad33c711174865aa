import { where } from '@/domain/records/tables';
import type { RootState } from '..';

export const claimsOf = (state: RootState, giftId: string) =>
  where(state.records.claims, 'giftId', giftId);
