import type { Change, FieldSets, Records } from '../../types/records';
import { withCascade } from './change';
import { changedBeyond, rowsOf, writesOf, type Row, type RowChange } from './tables';

/** These only ever rise: links that carry them may have been sent in the meantime. */
const COUNTERS: FieldSets = { lists: ['lastGiftNumber', 'sharedVersion', 'version', 'updatedAt'] };

/** What a change did to each record. `null` is no record. */
export const traceOf = (records: Records, change: Change) =>
  writesOf(change).map(({ collection, id, row }) => ({
    collection,
    id,
    before: rowsOf(records, collection)[id] ?? null,
    after: row,
  }));
export type Trace = ReturnType<typeof traceOf>;

/** The write that takes one record's edit back, or `undefined` if there is nothing to take back. */
function reverted({ collection, before, after }: Trace[number], now: Row | undefined) {
  if (!after) return before ? (now ? 'changed' : before) : undefined;
  if (!before) {
    return now && (changedBeyond(COUNTERS, collection, after, now).length > 0 ? 'changed' : null);
  }
  const fields = changedBeyond(COUNTERS, collection, before, after);
  if (fields.length === 0) return undefined;
  if (!now || fields.some((field) => now[field] !== after[field])) return 'changed';
  return { ...now, ...Object.fromEntries(fields.map((field) => [field, before[field]])) };
}

/** The change that reverts only the traced fields; `undefined` if it would cost a later edit. */
export function undoOf(trace: Trace, records: Records): Change | undefined {
  const undo: RowChange = {};
  for (const edit of trace) {
    const row = reverted(edit, rowsOf(records, edit.collection)[edit.id]);
    if (row === 'changed') return undefined;
    if (row !== undefined) (undo[edit.collection] ??= {})[edit.id] = row;
  }
  const change = undo as Change;
  const takesOthers = writesOf(withCascade(records, change)).length > writesOf(change).length;
  return takesOthers ? undefined : change;
}
