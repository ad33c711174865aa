/** Device storage in memory, with the faults of a real phone at hand. */
export function fakeStorage(initialRows = {}) {
  const device = {
    data: new Map(Object.entries(initialRows)),
    lastGoodText: undefined,
    /** Characters written to rows so far. */
    written: 0,
    capacity: Infinity,
    /** Called before each operation, to throw or to delay it. */
    before: async () => undefined,
    /** Called after a row has landed, to throw all the same. */
    afterSet: () => undefined,
    rows: {
      keys: async () => (await device.before('read'), [...device.data.keys()]),
      async getMany(keys) {
        await device.before('read');
        const values = keys.map((key) => device.data.get(key) ?? null);
        if (values.some((value) => Buffer.byteLength(value ?? '') > 2_000_000)) {
          throw new Error('Row too big to fit into CursorWindow');
        }
        return values;
      },
      async set(key, value) {
        await device.before('write');
        const used = [...device.data.values()].reduce((sum, text) => sum + text.length, 0);
        if (used + value.length > device.capacity) throw new Error('database or disk is full');
        // Through UTF-8, as on a phone.
        device.data.set(key, Buffer.from(value).toString());
        device.written += value.length;
        device.afterSet(key);
      },
      async removeMany(keys) {
        await device.before('write');
        keys.forEach((key) => device.data.delete(key));
      },
    },
    lastGoodCopy: {
      read: async () => (await device.before('read'), device.lastGoodText),
      write: async (text) => void (await device.before('write'), (device.lastGoodText = text)),
      remove: async () => void (await device.before('write'), (device.lastGoodText = undefined)),
    },
    takeOver: async () => undefined,
  };
  return device;
}
