import pLimit from "p-limit";
import type { z } from "zod/v3";
import { createStore } from "zustand/vanilla";

import { parseJson } from "@/utils/json";

import { createJournal } from "./journal";
import type { KeyValueStore } from "./keyValueStore";
import { readSchemaVersion, SCHEMA_VERSION, SCHEMA_VERSION_KEY } from "./schemaVersion";

const RETRY_DELAY_MS = 5000;

export type RecordDefinition<T> = { key: string; schema: z.ZodType<T, z.ZodTypeDef, unknown>; defaultValue: T };

export interface RecordReader {
  read<T>(record: RecordDefinition<T>): Promise<T>;
}

export interface Transaction extends RecordReader {
  write<T>(record: RecordDefinition<T>, value: T): void;
}

export type StorageState = {
  /** Rises whenever a record may read differently. */
  revision: number;
  hasFailedWrite: boolean;
  hasFailedRead: boolean;
  hasInvalidValue: boolean;
};

export type RecordStore = ReturnType<typeof createRecordStore>;

/** Validated, cached records over a journal. Callers never wait for a write, and failures are retried. */
export function createRecordStore(keyValueStore: KeyValueStore, getNow: () => Date) {
  const journal = createJournal(keyValueStore);
  const serialize = pLimit(1);
  const cache = new Map<string, Promise<unknown>>();
  const unreadableKeys = new Set<string>();
  const state = createStore<StorageState>(() => ({
    revision: 0,
    hasFailedWrite: false,
    hasFailedRead: false,
    hasInvalidValue: false,
  }));
  let blockedTransactions: (() => Promise<void>)[] = [];
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function publishChange() {
    state.setState(({ revision }) => ({ revision: revision + 1, hasFailedRead: unreadableKeys.size > 0 }));
  }

  function scheduleRetry() {
    retryTimer ??= setTimeout(() => void retryFailures(), RETRY_DELAY_MS);
  }

  async function flushJournal() {
    try {
      await journal.flush();
      state.setState({ hasFailedWrite: false });
    } catch {
      state.setState({ hasFailedWrite: true });
      scheduleRetry();
    }
  }

  async function retryFailures() {
    clearTimeout(retryTimer);
    retryTimer = undefined;
    await serialize(async () => {
      unreadableKeys.clear();
      for (const runTransaction of blockedTransactions.splice(0)) await runTransaction();
      publishChange();
    });
    await flushJournal();
  }

  function moveToBackup(key: string, text: string) {
    journal.stage(`${key}/backup/${getNow().toISOString()}`, text);
    journal.stage(key, null);
    state.setState({ hasInvalidValue: true });
    void flushJournal();
  }

  async function loadRecord<T>({ key, schema, defaultValue }: RecordDefinition<T>): Promise<T> {
    const text = await journal.read(key);
    if (text === null) return defaultValue;
    const value = parseJson(text, schema);
    if (value === undefined) moveToBackup(key, text);
    return value ?? defaultValue;
  }

  async function readCached<T>(record: RecordDefinition<T>): Promise<T> {
    if (!cache.has(record.key)) cache.set(record.key, loadRecord(record));
    try {
      return (await cache.get(record.key)) as T;
    } catch (error) {
      cache.delete(record.key);
      unreadableKeys.add(record.key);
      state.setState({ hasFailedRead: true });
      scheduleRetry();
      throw error;
    }
  }

  async function commitTransaction<R>(body: (transaction: Transaction) => Promise<R>): Promise<R> {
    const writes = new Map<string, unknown>();
    const result = await body({
      read: async <T>(record: RecordDefinition<T>) =>
        writes.has(record.key) ? (writes.get(record.key) as T) : readCached(record),
      write: (record, value) => void writes.set(record.key, value),
    });
    for (const [key, value] of writes) {
      cache.set(key, Promise.resolve(value));
      journal.stage(key, JSON.stringify(value));
    }
    if (writes.size > 0) {
      publishChange();
      void flushJournal();
    }
    return result;
  }

  return {
    state,
    retryFailures,

    /** Rejects if the store cannot be read or belongs to a later release. */
    async open(): Promise<void> {
      const version = await readSchemaVersion(keyValueStore);
      await journal.recover(moveToBackup);
      if (version === null) journal.stage(SCHEMA_VERSION_KEY, String(SCHEMA_VERSION));
      void flushJournal();
    },

    /** For display: an unreadable record reads as its default, so that the other records still show. */
    read: <T>(record: RecordDefinition<T>): Promise<T> => readCached(record).catch(() => record.defaultValue),

    /**
     * Runs `body` after all earlier transactions and applies all of its writes or none. If a record is unreadable,
     * `body` runs again later instead of overwriting it, and the result is pending until then.
     */
    transact<R>(body: (transaction: Transaction) => Promise<R>): Promise<R> {
      return new Promise((resolve, reject) => {
        const runTransaction = (): Promise<void> =>
          commitTransaction(body).then(resolve, (error) => {
            if (unreadableKeys.size > 0) blockedTransactions.push(runTransaction);
            else reject(error);
          });
        void serialize(runTransaction);
      });
    },

    /** Removes every record under `prefix`, after all earlier transactions. */
    async removeRecords(prefix: string): Promise<void> {
      await serialize(() => {
        blockedTransactions = [];
        unreadableKeys.clear();
        cache.clear();
        journal.stageRemoval(prefix);
        publishChange();
      });
      await flushJournal();
    },

    /** Resolves when all earlier transactions have been written, or have failed to be. */
    async waitUntilWritten(): Promise<void> {
      await serialize(flushJournal);
    },

    dismissInvalidValue: () => state.setState({ hasInvalidValue: false }),
  };
}
