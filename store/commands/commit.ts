import { blockingLimit, exceededLimit, type Limit } from '@/domain/limits';
import { applyChange, inverseOf, withCascade } from '@/domain/records/change';
import { withVersions } from '@/domain/records/listVersions';
import { dangles } from '@/domain/records/references';
import { writesOf } from '@/domain/records/tables';
import {
  recordSchemas,
  type Change,
  type Collection,
  type RecordOf,
  type Records,
} from '@/types/records';
import type { Command } from '..';
import { recordsWritten } from '../slices/records';

export type Refusal =
  | { ok: false; reason: 'limit' | 'readOnly'; limit: Limit }
  | { ok: false; reason: 'invalid' | 'missing' };

export type Outcome = { ok: true; undo: Command<Outcome> } | Refusal;

export const MISSING: Refusal = { ok: false, reason: 'missing' };

/** `undoingTo` holds the records before the undone change: an undo may return to their counts. */
const write =
  (asked: Change, undoingTo?: Records): Command<Outcome> =>
  (dispatch, getState) => {
    const { records, device } = getState();
    const change = withCascade(records, asked);
    const next = applyChange(records, withVersions(records, change, new Date()));

    for (const { collection, id, row } of writesOf(asked)) {
      if (!row) continue;
      // What is stored must load again, so the load's own checks run first.
      const isValid = id === row.id && recordSchemas[collection].safeParse(row).success;
      if (!isValid) return { ok: false, reason: 'invalid' };
      if (dangles(next, collection, row)) return MISSING;
    }
    const exceeded = exceededLimit(undoingTo ?? records, next, asked, device.isPremium);
    if (exceeded) return { ok: false, reason: 'limit', limit: exceeded };
    const blocking = !undoingTo && blockingLimit(records, asked, device.isPremium);
    if (blocking) return { ok: false, reason: 'readOnly', limit: blocking };

    dispatch(recordsWritten(next));
    return { ok: true, undo: write(inverseOf(records, change), records) };
  };

/** The one way to change records: all of the change lands, or none of it. */
export const commit = (change: Change) => write(change);

/** Changes some fields of a stored record. */
export const patch =
  <C extends Collection>(
    collection: C,
    id: string,
    fields: Partial<RecordOf<C>>,
  ): Command<Outcome> =>
  (dispatch, getState) => {
    const stored = getState().records[collection][id];
    return stored
      ? dispatch(commit({ [collection]: { [id]: { ...stored, ...fields } } }))
      : MISSING;
  };

export const remove = (collection: Collection, id: string) =>
  commit({ [collection]: { [id]: null } });
