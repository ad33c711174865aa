import { COLLECTIONS, recordSchemas, type Collection, type Records } from '../../types/records';
import { fail, ok, type Result } from '../../types/result';
import { dangles } from './references';
import { perCollection, type Rows } from './tables';

/**
 * Checks records from outside the running app: each one's shape, its id and its references.
 * The reason of a failure is the place at fault, such as `gifts[3].price`.
 */
export function parseRecords(tables: Partial<Record<Collection, unknown[]>>): Result<Records> {
  const records = perCollection((): Rows => ({}));
  for (const name of COLLECTIONS) {
    const table = records[name];
    for (const [index, raw] of (tables[name] ?? []).entries()) {
      const { data: row, error } = recordSchemas[name].safeParse(raw);
      if (!row) return fail([`${name}[${index}]`, ...(error.issues[0]?.path ?? [])].join('.'));
      if (table[row.id]) return fail(`${name}[${index}].id`);
      if (dangles(records as Records, name, row)) return fail(`${name}[${index}]`);
      table[row.id] = row;
    }
  }
  return ok(records as Records);
}
