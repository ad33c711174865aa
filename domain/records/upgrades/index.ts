import * as z from '../../../types/zod';
import type { RawData, Upgrade } from './data';
import { toVersion2 } from './toVersion2';

/** In order: the first takes version 1 to version 2. Loading and restoring both run them. */
const UPGRADES: Upgrade[] = [toVersion2];

/** The version that storage and backups are written in. */
export const DATA_VERSION = UPGRADES.length + 1;

export const versionSchema = z.int().check(z.minimum(1), z.maximum(DATA_VERSION));

export const rawRowsSchema = z.array(z.record(z.string(), z.unknown()));

export const upgrade = (data: RawData, from: number): RawData =>
  UPGRADES.slice(from - 1).reduce((older, next) => next(older), data);
