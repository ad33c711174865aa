import fc from 'fast-check';
import { where, withWrites, writesBetween } from './tables';

test('the groups that a table inherits, and the writes between two tables, equal those worked out afresh', () => {
  const write = fc.tuple(fc.constantFrom(...'abcdef'), fc.option(fc.constantFrom('x', 'y', 'z')));
  const ids = (rows) => rows.map(({ id }) => id).sort();
  fc.assert(
    fc.property(fc.array(fc.array(write)), (steps) => {
      const tables = [{}];
      for (const step of steps) {
        where(tables.at(-1), 'parent', 'x');
        const writes = step.map(([id, parent]) => [id, parent && { id, parent }]);
        tables.push(withWrites(tables.at(-1), Object.fromEntries(writes)));
      }
      for (const [old, now] of tables.flatMap((table) => tables.map((other) => [table, other]))) {
        expect(withWrites(old, writesBetween(old, now))).toEqual(now);
      }
      for (const table of tables) {
        for (const parent of 'xyz') {
          const fresh = Object.values(table).filter((row) => row.parent === parent);
          expect(ids(where(table, 'parent', parent))).toEqual(ids(fresh));
        }
      }
    }),
  );
});
