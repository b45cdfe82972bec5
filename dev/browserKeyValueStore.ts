import { createStore, delMany, get, keys, set, setMany } from "idb-keyval";

import type { KeyValueStore } from "@/storage/keyValueStore";

/** IndexedDB, because AsyncStorage's browser build uses localStorage, which cannot hold years of history. */
export function createBrowserKeyValueStore(): KeyValueStore {
  const store = createStore("halbacht-records", "records");
  return {
    getItem: async (key) => (await get<string>(key, store)) ?? null,
    setItem: (key, value) => set(key, value, store),
    getAllKeys: () => keys<string>(store),
    multiSet: (entries) => setMany(entries, store),
    multiRemove: (removedKeys) => delMany(removedKeys, store),
  };
}
