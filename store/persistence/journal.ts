import * as z from '@/types/zod';
import { DATA_VERSION } from '@/domain/records/upgrades';
import type { RowStore } from '@/services/storage/types';
import { fail, ok, type Result } from '@/types/result';
import { isNewerFormat } from './format';

/** At most 0.75 MB of UTF-8: Android cannot read back a row over about 2 MB. */
export const ROW_LENGTH = 250_000;

const HEAD = 'head';
const headSchema = z.object({ format: z.int(), generation: z.int(), parts: z.int() });
const partKey = (generation: number, index: number) => `${generation}/part/${index}`;
const stepKey = (generation: number, index: number) => `${generation}/step/${index}`;
const isOurs = (key: string) => /^\d+\/(part|step)\/\d+$/.test(key);
const range = (length: number) => Array.from({ length }, (_, index) => index);

/** Cuts between whole characters: half a surrogate pair would not survive the trip to UTF-8. */
function cut(text: string): string[] {
  const parts = [];
  for (let start = 0, end = 0; start < text.length; start = end) {
    end = start + ROW_LENGTH;
    if (/[\udc00-\udfff]/.test(text.charAt(end))) end++;
    parts.push(text.slice(start, end));
  }
  return parts;
}

function parseHead(text: string): Result<z.infer<typeof headSchema>, 'corrupt' | 'newer'> {
  try {
    const json: unknown = JSON.parse(text);
    return isNewerFormat(json) ? fail('newer') : ok(headSchema.parse(json));
  } catch {
    return fail('corrupt');
  }
}

/**
 * Keeps a snapshot and the steps since in rows. Each change takes effect with one row: a step is
 * a row, and a new snapshot is written under a new generation before `head` points at it.
 */
export class Journal {
  private generation = 0;
  private steps = 0;
  private stepsLength = 0;
  private snapshotLength = 0;
  private leftovers: string[] = [];
  /** False until `head` is known to point at this generation, in today's format, as steps require. */
  isOpen = false;

  constructor(private readonly rows: RowStore) {}

  /** The snapshot and its steps; no texts at all on an empty device. Throws if a read fails. */
  async read(): Promise<Result<string[], 'corrupt' | 'newer'>> {
    const keys = await this.rows.keys();
    if (!keys.includes(HEAD)) {
      // Parts alone are a first snapshot that was cut short. Steps are only written after a head.
      return keys.some((key) => isOurs(key) && key.includes('/step/')) ? fail('corrupt') : ok([]);
    }
    const [headText] = await this.rows.getMany([HEAD]);
    const head = parseHead(headText ?? '');
    if (!head.ok) return head;
    const { format, generation, parts } = head.value;
    if (parts < 1 || parts > keys.length) return fail('corrupt');
    const steps = keys.filter((key) => key.startsWith(`${generation}/step/`)).length;
    const found = await this.rows.getMany([
      ...range(parts).map((index) => partKey(generation, index)),
      ...range(steps).map((index) => stepKey(generation, index)),
    ]);
    const texts = found.filter((text) => typeof text === 'string');
    if (texts.length < found.length) return fail('corrupt');

    const [snapshot, later] = [texts.slice(0, parts).join(''), texts.slice(parts)];
    this.begin(generation, snapshot.length);
    later.forEach((step) => this.count(step));
    this.isOpen = format === DATA_VERSION;
    this.leftovers = keys.filter((key) => isOurs(key) && parseInt(key) < generation);
    return ok([snapshot, ...later]);
  }

  /** Steps are folded away once they are a share of the whole, so the cost per edit is flat. */
  get wantsSnapshot() {
    return this.stepsLength > Math.max(50_000, this.snapshotLength / 4);
  }

  async append(step: string) {
    await this.rows.set(stepKey(this.generation, this.steps), step);
    this.count(step);
  }

  async restartFrom(snapshot: string) {
    const older = (await this.rows.keys()).filter(isOurs);
    const generation =
      older.reduce((top, key) => Math.max(top, parseInt(key)), this.generation) + 1;
    const parts = cut(snapshot);
    try {
      for (const [index, part] of parts.entries()) {
        await this.rows.set(partKey(generation, index), part);
      }
    } catch (error) {
      const staged = parts.map((_, index) => partKey(generation, index));
      // Parts that stay behind go with the next snapshot.
      await this.rows.removeMany(staged).catch(() => undefined);
      throw error;
    }
    // A failed write may still have landed, so nothing is appended until a head is confirmed.
    this.isOpen = false;
    const head = { format: DATA_VERSION, generation, parts: parts.length };
    await this.rows.set(HEAD, JSON.stringify(head));
    this.begin(generation, snapshot.length);
    this.leftovers = older;
  }

  /** Removes the rows of earlier generations, or leaves them for the next call. */
  async sweep() {
    if (this.leftovers.length === 0) return;
    await this.rows.removeMany(this.leftovers).then(
      () => (this.leftovers = []),
      () => undefined,
    );
  }

  private begin(generation: number, snapshotLength: number) {
    this.generation = generation;
    this.snapshotLength = snapshotLength;
    this.steps = this.stepsLength = 0;
    this.isOpen = true;
  }

  private count(step: string) {
    this.steps++;
    this.stepsLength += step.length;
  }
}
