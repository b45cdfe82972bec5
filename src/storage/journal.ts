import pLimit from "p-limit";
import { z } from "zod/v3";

import { parseJson } from "@/utils/json";

import type { KeyValueStore } from "./keyValueStore";

export const JOURNAL_KEY = "journal";

/** Waiting batches are merged up to this many characters, which keeps the journal's value under 1 MB. */
const MAX_MERGED_LENGTH = 500_000;

/** The keys under `removedPrefix` are removed first. A null value removes its key. */
const batchSchema = z.object({
  removedPrefix: z.string().nullable(),
  entries: z.array(z.tuple([z.string(), z.string().nullable()])),
});
type Batch = z.infer<typeof batchSchema>;
type Entries = Batch["entries"];

function getLength(entries: Entries): number {
  return entries.reduce((length, [key, value]) => length + key.length + (value?.length ?? 0), 0);
}

/**
 * Makes writes of several keys atomic. A flush stores each staged batch under one key before it applies it, and the
 * next launch applies it again if the app was terminated in between. Reads see staged batches at once.
 */
export function createJournal(store: KeyValueStore) {
  const serialize = pLimit(1);
  /** Oldest first. The first batch may be partly applied, so it is never changed. */
  const batches: Batch[] = [];

  async function applyBatch({ removedPrefix, entries }: Batch) {
    const prefixKeys =
      removedPrefix === null ? [] : (await store.getAllKeys()).filter((key) => key.startsWith(removedPrefix));
    const removedKeys = [...prefixKeys, ...entries.filter(([, value]) => value === null).map(([key]) => key)];
    const writtenEntries = entries.filter((entry): entry is [string, string] => entry[1] !== null);
    if (removedKeys.length > 0) await store.multiRemove(removedKeys);
    if (writtenEntries.length > 0) await store.multiSet(writtenEntries);
  }

  async function writeBatches() {
    for (let batch = batches[0]; batch; batch = batches[0]) {
      await store.setItem(JOURNAL_KEY, JSON.stringify(batch));
      await applyBatch(batch);
      await store.multiRemove([JOURNAL_KEY]);
      batches.shift();
    }
  }

  return {
    /** Stages the batch of an interrupted flush. `onInvalid` receives a journal that cannot be parsed. */
    async recover(onInvalid: (text: string) => void): Promise<void> {
      const text = await store.getItem(JOURNAL_KEY);
      if (text === null) return;
      const batch = parseJson(text, batchSchema);
      if (batch) batches.push(batch);
      else onInvalid(text);
    },

    async read(key: string): Promise<string | null> {
      for (const { removedPrefix, entries } of [...batches].reverse()) {
        const entry = entries.find(([stagedKey]) => stagedKey === key);
        if (entry) return entry[1];
        if (removedPrefix !== null && key.startsWith(removedPrefix)) return null;
      }
      return store.getItem(key);
    },

    /** All of `entries` will be stored, or none. */
    stage(entries: Entries): void {
      const lastBatch = batches.length > 1 ? batches[batches.length - 1] : undefined;
      const mergedEntries = [...new Map([...(lastBatch?.entries ?? []), ...entries])];
      if (lastBatch && getLength(mergedEntries) <= MAX_MERGED_LENGTH) lastBatch.entries = mergedEntries;
      else batches.push({ removedPrefix: null, entries });
    },

    stageRemoval(prefix: string): void {
      batches.push({ removedPrefix: prefix, entries: [] });
    },

    /** Rejects if a write fails; the unwritten batches then stay staged. */
    flush: (): Promise<void> => serialize(writeBatches),
  };
}
