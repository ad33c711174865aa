import type { DeviceStorage } from '@/services/storage/types';
import { fail, ok, type Result } from '@/types/result';
import { replay, writeSnapshot, writeStep, writtenAtOf, type SavedState } from './format';
import { Journal, ROW_LENGTH } from './journal';

export type LoadFault = 'unreadable' | 'corrupt' | 'newer';
/** Release 1 did not date its copies. */
export type LastGoodCopy = { state: SavedState; writtenAt: string | undefined };
export type Loaded = { state: SavedState; origin: 'rows' | 'lastGoodCopy' | 'firstRun' };

const isSame = (a: SavedState, b: SavedState) =>
  a.records === b.records && a.preferences === b.preferences && a.device === b.device;

/** A draw uses up keys that open its matches, so nothing that was written before it may stay. */
const usesUpKeys = ({ records: before }: SavedState, { records: after }: SavedState) =>
  before.participants !== after.participants &&
  Object.values(after.participants).some(
    ({ id, draws }) => draws > (before.participants[id]?.draws ?? 0),
  );

/** The saved state on the device. It writes nothing until a load has succeeded and validated. */
export class StateStorage {
  private readonly journal: Journal;
  private saved: SavedState | undefined;
  private inLastGoodCopy: SavedState | undefined;
  private lastWriteFailed = false;
  private isClosed = false;
  private queue: Promise<unknown> = Promise.resolve();

  constructor(private readonly storage: Pick<DeviceStorage, 'rows' | 'lastGoodCopy'>) {
    this.journal = new Journal(storage.rows);
  }

  async load(): Promise<Result<Loaded, LoadFault>> {
    try {
      const texts = await this.journal.read();
      if (!texts.ok) return texts;
      const hasRows = texts.value.length > 0;
      // Android deletes a database that it cannot open, which looks just like a first run.
      const lastGoodCopy = hasRows ? undefined : await this.storage.lastGoodCopy.read();
      const state = replay(lastGoodCopy === undefined ? texts.value : [lastGoodCopy]);
      if (!state.ok) return state;
      this.saved = state.value;
      const origin = hasRows ? 'rows' : lastGoodCopy === undefined ? 'firstRun' : 'lastGoodCopy';
      return ok({ state: state.value, origin });
    } catch {
      return fail('unreadable');
    }
  }

  /** Resolves to whether `state` is now on the device. */
  save(state: SavedState): Promise<boolean> {
    return this.inTurn(async () => {
      const { saved, journal } = this;
      if (!saved) throw new Error('Nothing was loaded.');
      if (!journal.isOpen || this.lastWriteFailed || !isSame(saved, state))
        await this.write(saved, state);
      await journal.sweep();
    });
  }

  private async write(saved: SavedState, state: SavedState) {
    const { journal } = this;
    this.lastWriteFailed = true;
    const isDraw = usesUpKeys(saved, state);
    if (isDraw) await this.removeLastGoodCopy();
    const startsAfresh = isDraw || !journal.isOpen;
    const step = startsAfresh ? undefined : writeStep(saved, state);
    if (step && step.length <= ROW_LENGTH) await journal.append(step);
    else await journal.restartFrom(writeSnapshot(state));
    this.saved = state;
    this.lastWriteFailed = false;
    // The change is safe by now, so a disk too full for the rest is no failure.
    if (journal.wantsSnapshot)
      await journal.restartFrom(writeSnapshot(state)).catch(() => undefined);
    if (startsAfresh) await this.writeLastGoodCopy().catch(() => undefined);
  }

  /** Puts `state` in place of whatever is there, loadable or not. On failure, that stays. */
  async replace(state: SavedState): Promise<boolean> {
    const replaced = await this.inTurn(async () => {
      await this.journal.restartFrom(writeSnapshot(state));
      this.saved = state;
      await this.journal.sweep();
    });
    // The old last good copy must not bring replaced or erased data back.
    if (replaced && !(await this.refreshLastGoodCopy()))
      await this.inTurn(() => this.removeLastGoodCopy());
    return replaced;
  }

  refreshLastGoodCopy(): Promise<boolean> {
    return this.inTurn(() => this.writeLastGoodCopy());
  }

  private async writeLastGoodCopy() {
    if (!this.saved || this.saved === this.inLastGoodCopy) return;
    await this.storage.lastGoodCopy.write(writeSnapshot(this.saved, new Date()));
    this.inLastGoodCopy = this.saved;
  }

  private removeLastGoodCopy() {
    this.inLastGoodCopy = undefined;
    return this.storage.lastGoodCopy.remove();
  }

  async readLastGoodCopy(): Promise<LastGoodCopy | undefined> {
    const text = await this.storage.lastGoodCopy.read().catch(() => undefined);
    if (text === undefined) return undefined;
    const state = replay([text]);
    return state.ok ? { state: state.value, writtenAt: writtenAtOf(text) } : undefined;
  }

  /** Everything that can be read, as it lies, for someone to repair by hand. */
  async exportRaw(): Promise<string> {
    const { rows, lastGoodCopy } = this.storage;
    const found: Record<string, unknown> = {};
    for (const key of await rows.keys().catch(() => [])) {
      found[key] = await rows.getMany([key]).then(([text]) => text, String);
    }
    return JSON.stringify(
      { rows: found, lastGoodCopy: await lastGoodCopy.read().catch(String) },
      null,
      1,
    );
  }

  /** Finishes the writes under way, and refuses all later ones. */
  async close() {
    await this.inTurn(async () => void (this.isClosed = true));
  }

  private inTurn(write: () => Promise<void>): Promise<boolean> {
    const done = this.queue
      .then(() => (this.isClosed ? false : write().then(() => true)))
      .catch(() => false);
    this.queue = done;
    return done;
  }
}
