import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import { NO_RECORDS } from '@/domain/records/tables';
import type { Records } from '@/types/records';

/** Only `commit` and the whole-state commands dispatch this, so nothing skips their checks. */
export const recordsWritten = createAction<Records>('records/written');

// A plain reducer: Immer would walk every record of a changed table to freeze it.
export const recordsReducer = (records: Records = NO_RECORDS, action: UnknownAction): Records =>
  recordsWritten.match(action) ? action.payload : records;
