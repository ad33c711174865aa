import { byId } from '@/domain/records/tables';
import type { Line } from '@/domain/statement/review';
import { settle } from '@/domain/statement/settle';
import { newId } from '@/services/ids';
import type { Command } from '..';
import { commit, INVALID, type Outcome } from './commit';

/** Marks the ticked lines of a review as paid, in one change. */
export const settleStatement =
  (lines: readonly Line[]): Command<Outcome> =>
  (dispatch, getState) => {
    const rows = settle(lines, getState().records.contributions, newId);
    return rows ? dispatch(commit({ contributions: byId(rows) })) : INVALID;
  };
