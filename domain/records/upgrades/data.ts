/** A record as some release wrote it. Nothing about it is checked yet. */
export type RawRow = Record<string, unknown>;

/** What storage and a backup have in common, before validation. */
export type RawData = {
  tables: Record<string, RawRow[] | undefined>;
  preferences: unknown;
};

/** Pure, and frozen once released: it may not use today's schemas or rules, which move on. */
export type Upgrade = (data: RawData) => RawData;

export function groupedBy(rows: RawRow[] | undefined, field: string) {
  const groups = new Map<unknown, RawRow[]>();
  for (const row of rows ?? []) {
    const group = groups.get(row[field]);
    if (group) group.push(row);
    else groups.set(row[field], [row]);
  }
  return groups;
}
