import * as z from 'zod/mini';
import { applyChange, changeBetween } from '@/domain/records/change';
import { raiseVersions } from '@/domain/records/listVersions';
import { NO_RECORDS, perCollection } from '@/domain/records/tables';
import { parseRecords } from '@/domain/records/validate';
import { COLLECTIONS, type Records } from '@/types/records';
import { fail, ok, type Result } from '@/types/result';
import { deviceSchema, preferencesSchema, type Device, type Preferences } from '@/types/settings';

export const FORMAT_VERSION = 1;

export type SavedState = { records: Records; preferences: Preferences; device: Device };

export const EMPTY_STATE: SavedState = {
  records: NO_RECORDS,
  preferences: preferencesSchema.parse({}),
  device: deviceSchema.parse({}),
};

/** One step from a state to the next. A snapshot is the step from nothing. */
const stepSchema = z.object({
  format: z.int(),
  records: z.partialRecord(
    z.enum(COLLECTIONS),
    z.object({ put: z.array(z.unknown()), remove: z.array(z.string()) }),
  ),
  preferences: z.optional(z.unknown()),
  device: z.optional(z.unknown()),
});

export function writeStep(before: SavedState, after: SavedState): string {
  const tables = Object.entries(changeBetween(before.records, after.records)).map(
    ([name, writes]) => {
      const put = Object.values(writes).filter(Boolean);
      return [name, { put, remove: Object.keys(writes).filter((id) => !writes[id]) }] as const;
    },
  );
  return JSON.stringify({
    format: FORMAT_VERSION,
    records: Object.fromEntries(tables),
    preferences: after.preferences === before.preferences ? undefined : after.preferences,
    device: after.device === before.device ? undefined : after.device,
  });
}

export const writeSnapshot = (state: SavedState) => writeStep(EMPTY_STATE, state);

export const isNewerFormat = (json: unknown) =>
  z.object({ format: z.int().check(z.gt(FORMAT_VERSION)) }).safeParse(json).success;

/** Replays a snapshot and the steps after it, then validates the whole. */
export function replay(texts: readonly string[]): Result<SavedState, 'corrupt' | 'newer'> {
  const tables = perCollection(() => new Map<unknown, unknown>());
  let preferences: unknown = {};
  let device: unknown = {};
  try {
    for (const text of texts) {
      const json: unknown = JSON.parse(text);
      if (isNewerFormat(json)) return fail('newer');
      const step = stepSchema.parse(json);
      preferences = step.preferences ?? preferences;
      device = step.device ?? device;
      for (const name of COLLECTIONS) {
        step.records[name]?.put.forEach((row) =>
          tables[name].set((row as { id?: unknown }).id, row),
        );
        step.records[name]?.remove.forEach((id) => tables[name].delete(id));
      }
    }
    const records = parseRecords(perCollection((name) => [...tables[name].values()]));
    if (!records.ok) return fail('corrupt');
    return ok({
      records: records.value,
      preferences: preferencesSchema.parse(preferences),
      device: deviceSchema.parse(device),
    });
  } catch {
    return fail('corrupt');
  }
}

/** Data from an older copy gets new list versions, so that friends take its next links as newer. */
export function asRestored(state: SavedState): SavedState {
  const lists = Object.values(state.records.lists);
  return { ...state, records: applyChange(state.records, raiseVersions(lists, new Date())) };
}
