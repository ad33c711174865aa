import { COLLECTIONS, recordSchemas, type Records } from '../../types/records';
import { ok } from '../../types/result';
import { faultIn, fieldAt, type Fault, type Flaw } from './fault';
import { dangles } from './references';
import { perCollection, type Rows } from './tables';

/** Checks records from outside the running app: each one's shape, its id and its references. */
export function parseRecords(
  tables: Record<string, unknown[] | undefined>,
): { ok: true; value: Records } | { ok: false; fault: Fault } {
  const records = perCollection((): Rows => ({}));
  for (const name of COLLECTIONS) {
    const table = records[name];
    for (const [index, raw] of (tables[name] ?? []).entries()) {
      const refuse = (flaw: Flaw) => ({
        ok: false as const,
        fault: faultIn(name, index, raw, flaw),
      });
      const { data: row, error } = recordSchemas[name]().safeParse(raw);
      if (!row) return refuse({ problem: 'badValue', field: fieldAt(error) });
      if (table[row.id]) return refuse({ problem: 'repeated' });
      if (dangles(records as Records, name, row)) return refuse({ problem: 'orphan' });
      table[row.id] = row;
    }
  }
  return ok(records as Records);
}
