import type { z } from "zod/v3";
import { createStore } from "zustand/vanilla";

import { parseJson } from "@/utils/json";

import { createJobQueue } from "./jobQueue";
import { createJournal, JOURNAL_KEY } from "./journal";
import type { KeyValueStore } from "./keyValueStore";
import { readSchemaVersion, SCHEMA_VERSION, SCHEMA_VERSION_KEY } from "./schemaVersion";

export const RETRY_DELAY_MS = 5000;

export type RecordDefinition<T> = { key: string; schema: z.ZodType<T, z.ZodTypeDef, unknown>; defaultValue: T };

export interface RecordReader {
  read<T>(record: RecordDefinition<T>): Promise<T>;
}

export interface Transaction extends RecordReader {
  write<T>(record: RecordDefinition<T>, value: T): void;
}

export type StorageState = {
  /** Incremented whenever the value of a record may have changed. */
  revision: number;
  hasFailedWrite: boolean;
  hasFailedRead: boolean;
  hasInvalidValue: boolean;
};

class UnreadableRecordError extends Error {}

export type RecordStore = ReturnType<typeof createRecordStore>;

/** Validated, cached records over a journal. Callers never wait for a write, and failures are retried. */
export function createRecordStore(keyValueStore: KeyValueStore, getNow: () => Date) {
  const journal = createJournal(keyValueStore);
  const jobQueue = createJobQueue((error) => error instanceof UnreadableRecordError);
  const cache = new Map<string, Promise<unknown>>();
  const unreadableRecords = new Map<string, RecordDefinition<unknown>>();
  const state = createStore<StorageState>(() => ({
    revision: 0,
    hasFailedWrite: false,
    hasFailedRead: false,
    hasInvalidValue: false,
  }));
  let pendingRemovalPrefix: string | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function publishChange() {
    state.setState(({ revision }) => ({ revision: revision + 1, hasFailedRead: unreadableRecords.size > 0 }));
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

  /** Resolves when all earlier transactions have been written, or have failed to be. */
  async function waitUntilWritten(): Promise<void> {
    await jobQueue.runJobs();
    await flushJournal();
  }

  async function retryFailures(): Promise<void> {
    clearTimeout(retryTimer);
    retryTimer = undefined;
    await Promise.allSettled([...unreadableRecords.values()].map(readCached));
    await waitUntilWritten();
  }

  function moveToBackup(key: string, text: string) {
    const backupEntry: [string, string] = [`${key}/backup/${getNow().toISOString()}`, text];
    // The flush replaces the journal; removing it within a batch would end that batch's protection early.
    journal.stage(key === JOURNAL_KEY ? [backupEntry] : [backupEntry, [key, null]]);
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
    const { key } = record;
    if (!cache.has(key)) cache.set(key, loadRecord(record));
    try {
      const value = (await cache.get(key)) as T;
      if (unreadableRecords.delete(key)) publishChange();
      return value;
    } catch (error) {
      cache.delete(key);
      // A record that is about to be removed must not block its own removal.
      if (pendingRemovalPrefix !== null && key.startsWith(pendingRemovalPrefix)) return record.defaultValue;
      unreadableRecords.set(key, record);
      state.setState({ hasFailedRead: true });
      scheduleRetry();
      throw new UnreadableRecordError(`Cannot read key ${key}: ${String(error)}`);
    }
  }

  async function commitTransaction<R>(body: (transaction: Transaction) => Promise<R>): Promise<R> {
    const writes = new Map<string, unknown>();
    const result = await body({
      read: async <T>(record: RecordDefinition<T>) =>
        writes.has(record.key) ? (writes.get(record.key) as T) : readCached(record),
      write: (record, value) => void writes.set(record.key, value),
    });
    if (writes.size === 0) return result;
    journal.stage([...writes].map(([key, value]) => [key, JSON.stringify(value)]));
    for (const [key, value] of writes) cache.set(key, Promise.resolve(value));
    publishChange();
    void flushJournal();
    return result;
  }

  return {
    state,
    retryFailures,
    waitUntilWritten,

    /** Rejects if the store cannot be read or belongs to a later release. */
    async open(): Promise<void> {
      const version = await readSchemaVersion(keyValueStore);
      await journal.recover((text) => moveToBackup(JOURNAL_KEY, text));
      if (version === null) journal.stage([[SCHEMA_VERSION_KEY, String(SCHEMA_VERSION)]]);
      void flushJournal();
    },

    /** For display: an unreadable record reads as its default, so that the other records still show. */
    read: <T>(record: RecordDefinition<T>): Promise<T> => readCached(record).catch(() => record.defaultValue),

    /**
     * Runs `body` after all earlier transactions and applies all of its writes or none. If a record is unreadable,
     * `body` runs again later instead of overwriting it; this and all later transactions are pending until then.
     */
    transact: <R>(body: (transaction: Transaction) => Promise<R>): Promise<R> =>
      jobQueue.enqueue(() => commitTransaction(body)),

    /** Removes every record under `prefix`, after all earlier transactions. */
    async removeRecords(prefix: string): Promise<void> {
      pendingRemovalPrefix = prefix;
      await jobQueue.enqueue(async () => {
        pendingRemovalPrefix = null;
        journal.stageRemoval(prefix);
        unreadableRecords.clear();
        cache.clear();
        publishChange();
      });
      await flushJournal();
    },

    dismissInvalidValue: () => state.setState({ hasInvalidValue: false }),
  };
}
