import { readOnlyLimit } from '@/domain/limits';
import { useAppSelector } from '@/store/hooks';
import type { Collection } from '@/types/records';

/** The limit that makes a record read-only since Premium lapsed, if any. */
export const useReadOnly = (collection: Collection, id: string | undefined) =>
  useAppSelector(({ records, device }) =>
    id === undefined ? undefined : readOnlyLimit(records, device.isPremium, collection, id),
  );
