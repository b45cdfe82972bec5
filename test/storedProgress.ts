import type { Attempt, CategoryTallies, DailyStat, Mistake, Session, Streak } from "@/data/progressSchemas";

import type { TestApp } from "./serviceHarness";

/** Waits for pending writes, then parses the stored keys directly, without the code under test. */
export async function readStoredProgress({ records, fakes }: Pick<TestApp, "records" | "fakes">) {
  await records.waitUntilWritten();
  const readValues = <T>(keyPattern: RegExp): T[] =>
    [...fakes.keyValueStore.entries].filter(([key]) => keyPattern.test(key)).flatMap(([, text]) => JSON.parse(text));
  return {
    attempts: readValues<Attempt>(/^progress\/attempts\/[\d-]+\/\d+$/),
    sessions: readValues<Session>(/^progress\/sessions\/(active|[\d-]+\/\d+)$/),
    mistakes: readValues<Mistake>(/^progress\/mistakes\/\w+\/\d+$/),
    dailyStats: readValues<DailyStat>(/^progress\/daily-stats\/[\d-]+$/),
    streak: readValues<Streak>(/^progress\/streak$/)[0],
    totals: readValues<CategoryTallies>(/^progress\/totals$/)[0],
  };
}

export function listStoredKeys({ fakes }: Pick<TestApp, "fakes">, prefix: string): string[] {
  return [...fakes.keyValueStore.entries.keys()].filter((key) => key.startsWith(prefix));
}
