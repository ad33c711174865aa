/** Small text rows. One `set` is atomic; nothing larger is. */
export interface RowStore {
  keys(): Promise<readonly string[]>;
  getMany(keys: readonly string[]): Promise<(string | null | undefined)[]>;
  set(key: string, value: string): Promise<void>;
  removeMany(keys: readonly string[]): Promise<void>;
}

/** A whole copy of the data, kept apart from the rows. */
interface LastGoodCopy {
  read(): Promise<string | undefined>;
  write(text: string): Promise<void>;
  remove(): Promise<void>;
}

export interface DeviceStorage {
  rows: RowStore;
  lastGoodCopy: LastGoodCopy;
  /**
   * Resolves once no other window of the app writes. Only browsers have several. When another
   * takes over in turn, it waits for `handOver`.
   */
  takeOver(handOver: () => Promise<void>): Promise<void>;
}
