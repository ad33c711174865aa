import { COLLECTIONS, type Change, type Records } from '../../types/records';
import { referencesOf } from './references';
import { perCollection, rowsOf, where, withWrites, writesBetween, type RowChange } from './tables';

export const applyChange = (records: Records, change: Change) =>
  perCollection((name) => {
    const writes = (change as RowChange)[name];
    return writes ? withWrites(records[name], writes) : records[name];
  }) as Records;

/** Adds what a change's deletions take with them, and the references that they clear. */
export function withCascade(records: Records, change: Change): Change {
  const whole: RowChange = {};
  for (const name of COLLECTIONS) {
    const writes = { ...(change as RowChange)[name] };
    for (const { field, target, owned } of referencesOf(name)) {
      for (const [targetId, targetRow] of Object.entries(whole[target] ?? {})) {
        if (targetRow) continue;
        for (const row of where(rowsOf(records, name), field, targetId)) {
          const latest = writes[row.id] === undefined ? row : writes[row.id];
          // The same change may delete the row, or move it out of the way.
          if (!latest || latest[field] !== targetId) continue;
          writes[row.id] = owned ? null : { ...latest, [field]: undefined };
        }
      }
    }
    if (Object.keys(writes).length > 0) whole[name] = writes;
  }
  return whole as Change;
}

/** What turns `before` into `after`. */
export function changeBetween(before: Records, after: Records): Change {
  const change: RowChange = {};
  for (const name of COLLECTIONS) {
    const [old, now] = [rowsOf(before, name), rowsOf(after, name)];
    if (old !== now) change[name] = writesBetween(old, now);
  }
  return change as Change;
}
