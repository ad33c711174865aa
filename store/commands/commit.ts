import { isStaleUndo } from '@/domain/givers/staleUndo';
import { blockingLimit, exceededLimit, type Limit } from '@/domain/limits';
import { applyChange, withCascade } from '@/domain/records/change';
import { withVersions } from '@/domain/records/listVersions';
import { dangles } from '@/domain/records/references';
import { nonsenseIn } from '@/domain/records/sense';
import { rowsOf, writesOf } from '@/domain/records/tables';
import { traceOf, undoOf, type Trace } from '@/domain/records/undo';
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
  | { ok: false; reason: 'invalid' | 'missing' | 'changedSince' };

export type Outcome = { ok: true; undo: Command<Outcome> } | Refusal;

export const MISSING: Refusal = { ok: false, reason: 'missing' };
export const INVALID: Refusal = { ok: false, reason: 'invalid' };
export const CHANGED_SINCE: Refusal = { ok: false, reason: 'changedSince' };

/** A record that made no sense already, as release 1 could store, stays editable. */
const spoils = (records: Records, next: Records, change: Change) =>
  writesOf(change).some(({ collection, id, row }) => {
    if (!row || !nonsenseIn(next, collection, row)) return false;
    const old = rowsOf(records, collection)[id];
    return !old || !nonsenseIn(records, collection, old);
  });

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
      const isValid = id === row.id && recordSchemas[collection]().safeParse(row).success;
      if (!isValid) return INVALID;
      if (dangles(next, collection, row)) return MISSING;
    }
    const exceeded = exceededLimit(undoingTo ?? records, next, asked, device.isPremium);
    if (exceeded) return { ok: false, reason: 'limit', limit: exceeded };
    const blocking = !undoingTo && blockingLimit(records, asked, device.isPremium);
    if (blocking) return { ok: false, reason: 'readOnly', limit: blocking };
    if (spoils(records, next, asked)) return undoingTo ? CHANGED_SINCE : INVALID;
    if (undoingTo && isStaleUndo(asked, { then: undoingTo, now: records, next }))
      return CHANGED_SINCE;

    dispatch(recordsWritten(next));
    return { ok: true, undo: undo(traceOf(records, change), records) };
  };

const undo =
  (trace: Trace, before: Records): Command<Outcome> =>
  (dispatch, getState) => {
    const change = undoOf(trace, getState().records);
    return change ? dispatch(write(change, before)) : CHANGED_SINCE;
  };

/** The gate for every edit: all of the change lands, or none of it. */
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
