import type { KeyValueStore } from "@/storage/keyValueStore";

/** Android's SQLite cursor window cannot hold a larger row. */
const ANDROID_ROW_LIMIT_BYTES = 2 * 1024 * 1024;

/** Has the limits of both platforms: Android's row limit, and iOS's key-by-key multiSet and multiRemove. */
export function createFakeKeyValueStore(initialEntries: Iterable<[string, string]> = []) {
  function writeKey(key: string, value: string | null) {
    if (store.remainingWriteCount <= 0) throw new Error(`Cannot write key ${key}`);
    store.remainingWriteCount -= 1;
    const byteCount = Buffer.byteLength(value ?? "");
    store.writtenByteCount += byteCount;
    store.maxValueBytes = Math.max(store.maxValueBytes, byteCount);
    if (value === null) store.entries.delete(key);
    else store.entries.set(key, value);
  }

  const store = {
    entries: new Map(initialEntries),
    /** Each write of one key lowers it; at 0, writes fail. */
    remainingWriteCount: Infinity,
    writtenByteCount: 0,
    /** The largest value ever written, including those removed since. */
    maxValueBytes: 0,
    unreadableKeys: new Set<string>(),

    async getItem(key: string) {
      const value = store.entries.get(key) ?? null;
      if (store.unreadableKeys.has(key)) throw new Error(`Cannot read key ${key}`);
      if (Buffer.byteLength(value ?? "") > ANDROID_ROW_LIMIT_BYTES)
        throw new Error("Row too big to fit into CursorWindow");
      return value;
    },
    setItem: async (key: string, value: string) => writeKey(key, value),
    getAllKeys: async (): Promise<string[]> => [...store.entries.keys()],
    multiSet: async (entries: [string, string][]) => entries.forEach(([key, value]) => writeKey(key, value)),
    multiRemove: async (keys: string[]) => keys.forEach((key) => writeKey(key, null)),
  };
  return store satisfies KeyValueStore;
}
