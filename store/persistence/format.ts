import * as z from '@/types/zod';
import { changeBetween } from '@/domain/records/change';
import { mendRelease1 } from '@/domain/records/mend';
import { NO_RECORDS } from '@/domain/records/tables';
import { DATA_VERSION, rawRowsSchema, upgrade, versionSchema } from '@/domain/records/upgrades';
import type { RawRow } from '@/domain/records/upgrades/data';
import { parseRecords } from '@/domain/records/validate';
import { instant } from '@/types/fields';
import { recordSchemas, type Records } from '@/types/records';
import { fail, ok, type Result } from '@/types/result';
import { deviceSchema, preferencesSchema, type Device, type Preferences } from '@/types/settings';

export type SavedState = { records: Records; preferences: Preferences; device: Device };

export const EMPTY_STATE: SavedState = {
  records: NO_RECORDS,
  preferences: preferencesSchema.parse({}),
  device: deviceSchema.parse({}),
};

/** One step from a state to the next. A snapshot is the step from nothing. */
const stepSchema = z.object({
  format: versionSchema,
  records: z.record(z.string(), z.object({ put: rawRowsSchema, remove: z.array(z.string()) })),
  preferences: z.optional(z.unknown()),
  device: z.optional(z.unknown()),
});

export function writeStep(before: SavedState, after: SavedState, writtenAt?: Date): string {
  const tables = Object.entries(changeBetween(before.records, after.records)).map(
    ([name, writes]) => {
      const put = Object.values(writes).filter(Boolean);
      return [name, { put, remove: Object.keys(writes).filter((id) => !writes[id]) }] as const;
    },
  );
  return JSON.stringify({
    format: DATA_VERSION,
    writtenAt,
    records: Object.fromEntries(tables),
    preferences: after.preferences === before.preferences ? undefined : after.preferences,
    device: after.device === before.device ? undefined : after.device,
  });
}

export const writeSnapshot = (state: SavedState, writtenAt?: Date) =>
  writeStep(EMPTY_STATE, state, writtenAt);

export const writtenAtOf = (snapshot: string) =>
  z.object({ writtenAt: instant }).safeParse(JSON.parse(snapshot)).data?.writtenAt;

export const isNewerFormat = (json: unknown) =>
  z.object({ format: z.int().check(z.gt(DATA_VERSION)) }).safeParse(json).success;

type Step = z.infer<typeof stepSchema>;

function tablesAfter(steps: Step[]) {
  const tables = new Map<string, Map<unknown, RawRow>>();
  for (const [name, { put, remove }] of steps.flatMap((step) => Object.entries(step.records))) {
    const table = tables.get(name) ?? new Map<unknown, RawRow>();
    tables.set(name, table);
    put.forEach((row) => table.set(row.id, row));
    remove.forEach((id) => table.delete(id));
  }
  return Object.fromEntries([...tables].map(([name, table]) => [name, [...table.values()]]));
}

/** Replays a snapshot and the steps after it, upgrades the result, then validates the whole. */
export function replay(texts: readonly string[]): Result<SavedState, 'corrupt' | 'newer'> {
  try {
    const written = texts.map((text): unknown => JSON.parse(text));
    if (written.some(isNewerFormat)) return fail('newer');
    const steps = written.map((json) => stepSchema.parse(json));
    const version = steps[0]?.format ?? DATA_VERSION;
    if (steps.some(({ format }) => format !== version)) return fail('corrupt');
    const latest = (part: 'preferences' | 'device') =>
      steps.reduce<unknown>((last, step) => step[part] ?? last, {});

    const { tables, preferences } = upgrade(
      { tables: tablesAfter(steps), preferences: latest('preferences') },
      version,
    );
    const records = parseRecords(tables);
    if (!records.ok || Object.keys(tables).some((name) => !(name in recordSchemas)))
      return fail('corrupt');
    return ok({
      records: version === 1 ? mendRelease1(records.value) : records.value,
      preferences: preferencesSchema.parse(preferences),
      device: deviceSchema.parse(latest('device')),
    });
  } catch {
    return fail('corrupt');
  }
}
