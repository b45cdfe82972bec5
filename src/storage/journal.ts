import pLimit from "p-limit";
import { z } from "zod/v3";

import { parseJson } from "@/utils/json";

import type { KeyValueStore } from "./keyValueStore";

const JOURNAL_KEY = "journal";

/** The keys under `removedPrefix` are removed first. A null value removes its key. */
const batchSchema = z.object({
  removedPrefix: z.string().nullable(),
  entries: z.array(z.tuple([z.string(), z.string().nullable()])),
});
type Batch = z.infer<typeof batchSchema>;

/**
 * Makes writes of several keys atomic. A flush stores all staged changes under one key before it applies them, and the
 * next launch applies them again if the app was terminated in between. Reads see staged changes at once.
 */
export function createJournal(store: KeyValueStore) {
  const serialize = pLimit(1);
  const stagedEntries = new Map<string, string | null>();
  // An object, so that a flush can tell its own removal from one that was staged while it ran.
  let stagedRemoval: { prefix: string } | null = null;

  async function applyBatch({ removedPrefix, entries }: Batch) {
    const prefixKeys =
      removedPrefix === null ? [] : (await store.getAllKeys()).filter((key) => key.startsWith(removedPrefix));
    const removedKeys = [...prefixKeys, ...entries.filter(([, value]) => value === null).map(([key]) => key)];
    const writtenEntries = entries.filter((entry): entry is [string, string] => entry[1] !== null);
    if (removedKeys.length > 0) await store.multiRemove(removedKeys);
    if (writtenEntries.length > 0) await store.multiSet(writtenEntries);
  }

  async function writeStagedChanges() {
    const removal = stagedRemoval;
    const batch = { removedPrefix: removal?.prefix ?? null, entries: [...stagedEntries] };
    if (!removal && batch.entries.length === 0) return;
    await store.setItem(JOURNAL_KEY, JSON.stringify(batch));
    await applyBatch(batch);
    await store.multiRemove([JOURNAL_KEY]);
    if (stagedRemoval === removal) stagedRemoval = null;
    for (const [key, value] of batch.entries) {
      if (stagedEntries.get(key) === value) stagedEntries.delete(key);
    }
  }

  return {
    /** Stages the batch of an interrupted flush. `onInvalid` receives a journal that cannot be parsed. */
    async recover(onInvalid: (key: string, text: string) => void): Promise<void> {
      const text = await store.getItem(JOURNAL_KEY);
      if (text === null) return;
      const batch = parseJson(text, batchSchema);
      if (!batch) return onInvalid(JOURNAL_KEY, text);
      stagedRemoval = batch.removedPrefix === null ? null : { prefix: batch.removedPrefix };
      for (const [key, value] of batch.entries) stagedEntries.set(key, value);
    },

    async read(key: string): Promise<string | null> {
      const stagedValue = stagedEntries.get(key);
      if (stagedValue !== undefined) return stagedValue;
      return stagedRemoval && key.startsWith(stagedRemoval.prefix) ? null : store.getItem(key);
    },

    stage(key: string, value: string | null): void {
      stagedEntries.set(key, value);
    },

    stageRemoval(prefix: string): void {
      stagedRemoval = { prefix };
      for (const key of stagedEntries.keys()) {
        if (key.startsWith(prefix)) stagedEntries.delete(key);
      }
    },

    /** Rejects if a write fails; the changes then stay staged. */
    flush: (): Promise<void> => serialize(writeStagedChanges),
  };
}
