const MAXIMUM_ROW_BYTES = 2 * 1024 * 1024;

/** An in-memory AsyncStorage that, like Android's, cannot read a row over 2 MB. */
export function createMemoryStorage() {
  const rows = new Map();

  function readRow(key) {
    const value = rows.get(key) ?? null;
    if (new TextEncoder().encode(value ?? '').length > MAXIMUM_ROW_BYTES) {
      throw new Error(`Row "${key}" exceeds ${MAXIMUM_ROW_BYTES} bytes`);
    }
    return value;
  }

  return {
    rows,
    getAllKeys: async () => [...rows.keys()],
    getItem: async key => readRow(key),
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, readRow(key)])),
    setItem: async (key, value) => {
      rows.set(key, value);
    },
    setMany: async entries =>
      Object.entries(entries).forEach(([key, value]) => rows.set(key, value)),
    removeItem: async key => {
      rows.delete(key);
    },
    removeMany: async keys => keys.forEach(key => rows.delete(key)),
  };
}
