/** Small text rows. One `set` is atomic; nothing larger is. */
export interface RowStore {
  keys(): Promise<readonly string[]>;
  getMany(keys: readonly string[]): Promise<(string | null | undefined)[]>;
  set(key: string, value: string): Promise<void>;
  removeMany(keys: readonly string[]): Promise<void>;
}

/** A whole copy of the data, kept apart from the rows. */
interface SpareCopy {
  read(): Promise<string | undefined>;
  write(text: string): Promise<void>;
  remove(): Promise<void>;
}

export interface DeviceStorage {
  rows: RowStore;
  spare: SpareCopy;
  /** Tells the app's other windows to stop writing. Only browsers have several. */
  takeOver(): void;
  onTakenOver(listener: () => void): void;
}
