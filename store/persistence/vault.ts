import type { DeviceStorage } from '@/services/storage/types';
import { fail, ok, type Result } from '@/types/result';
import { replay, writeSnapshot, writeStep, type SavedState } from './format';
import { Journal, ROW_LENGTH } from './journal';

export type LoadFault = 'unreadable' | 'corrupt' | 'newer';
export type Loaded = { state: SavedState; origin: 'rows' | 'spare' | 'firstRun' };

const isSame = (a: SavedState, b: SavedState) =>
  a.records === b.records && a.preferences === b.preferences && a.device === b.device;

/** The saved state on the device. It writes nothing until a load has succeeded and validated. */
export class Vault {
  private readonly journal: Journal;
  private saved: SavedState | undefined;
  private inSpare: SavedState | undefined;
  private lastWriteFailed = false;
  private isClosed = false;
  private queue: Promise<unknown> = Promise.resolve();

  constructor(private readonly storage: Pick<DeviceStorage, 'rows' | 'spare'>) {
    this.journal = new Journal(storage.rows);
  }

  async load(): Promise<Result<Loaded, LoadFault>> {
    try {
      const texts = await this.journal.read();
      if (!texts.ok) return texts;
      const hasRows = texts.value.length > 0;
      // Android deletes a database that it cannot open, which looks just like a first run.
      const spare = hasRows ? undefined : await this.storage.spare.read();
      const state = replay(spare === undefined ? texts.value : [spare]);
      if (!state.ok) return state;
      this.saved = state.value;
      const origin = hasRows ? 'rows' : spare === undefined ? 'firstRun' : 'spare';
      return ok({ state: state.value, origin });
    } catch {
      return fail('unreadable');
    }
  }

  /** Resolves to whether `state` is now on the device. */
  save(state: SavedState): Promise<boolean> {
    return this.inTurn(async () => {
      if (!this.saved) throw new Error('Nothing was loaded.');
      if (this.journal.isOpen && !this.lastWriteFailed && isSame(this.saved, state)) return;
      this.lastWriteFailed = true;
      const step = writeStep(this.saved, state);
      if (this.journal.isOpen && step.length <= ROW_LENGTH) await this.journal.append(step);
      else await this.journal.restartFrom(writeSnapshot(state));
      this.saved = state;
      this.lastWriteFailed = false;
      // The step is safe by now, so a disk too full for a snapshot is no failure.
      if (this.journal.wantsSnapshot) {
        await this.journal.restartFrom(writeSnapshot(state)).catch(() => undefined);
      }
    });
  }

  /** Puts `state` in place of whatever is there, loadable or not. On failure, that stays. */
  async replace(state: SavedState): Promise<boolean> {
    const replaced = await this.inTurn(async () => {
      await this.journal.restartFrom(writeSnapshot(state));
      this.saved = state;
    });
    // The old spare copy must not bring replaced or erased data back.
    if (replaced && !(await this.refreshSpare()))
      await this.inTurn(() => this.storage.spare.remove());
    return replaced;
  }

  refreshSpare(): Promise<boolean> {
    return this.inTurn(async () => {
      if (!this.saved || this.saved === this.inSpare) return;
      await this.storage.spare.write(writeSnapshot(this.saved));
      this.inSpare = this.saved;
    });
  }

  async readSpare(): Promise<SavedState | undefined> {
    const text = await this.storage.spare.read().catch(() => undefined);
    const state = text === undefined ? undefined : replay([text]);
    return state?.ok ? state.value : undefined;
  }

  /** Everything that can be read, as it lies, for someone to repair by hand. */
  async exportRaw(): Promise<string> {
    const { rows, spare } = this.storage;
    const found: Record<string, unknown> = {};
    for (const key of await rows.keys().catch(() => [])) {
      found[key] = await rows.getMany([key]).then(([text]) => text, String);
    }
    return JSON.stringify({ rows: found, spare: await spare.read().catch(String) }, null, 1);
  }

  /** Refuses all further writes. */
  close() {
    this.isClosed = true;
  }

  private inTurn(write: () => Promise<void>): Promise<boolean> {
    const done = this.queue
      .then(() => (this.isClosed ? false : write().then(() => true)))
      .catch(() => false);
    this.queue = done;
    return done;
  }
}
