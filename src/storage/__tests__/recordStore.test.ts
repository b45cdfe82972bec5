import { z } from "zod/v3";

import { createFakeKeyValueStore } from "../../../test/fakeKeyValueStore";
import { appendToLog, readLog } from "../recordLog";
import { createRecordStore } from "../recordStore";

const COUNTER = { key: "counter", schema: z.number(), defaultValue: 0 };
const LOG = { key: "log", pageSchema: z.array(z.number()) };

const incrementCounter = async (transaction) => transaction.write(COUNTER, (await transaction.read(COUNTER)) + 1);

let keyValueStore;
let records;

beforeEach(async () => {
  keyValueStore = createFakeKeyValueStore();
  records = createRecordStore(keyValueStore, () => new Date());
  await records.open();
});

test("the first launch stores the schema version", async () => {
  await records.waitUntilWritten();

  expect(Object.fromEntries(keyValueStore.entries)).toEqual({ "schema-version": "1" });
});

test("simultaneous transactions lose no update", async () => {
  for (let index = 0; index < 20; index++) void records.transact(incrementCounter);
  await records.waitUntilWritten();

  expect(keyValueStore.entries.get("counter")).toBe("20");
});

test("a transaction that throws writes nothing and does not block the next", async () => {
  const result = records.transact(async (transaction) => {
    transaction.write(COUNTER, 100);
    throw new Error("Invalid input");
  });
  await expect(result).rejects.toThrow("Invalid input");
  await records.transact(incrementCounter);

  expect(await records.read(COUNTER)).toBe(1);
});

test.each([
  [0, undefined],
  [200, undefined],
  [250, 3],
  [201, 3],
  [2, 3],
])("a log of %i entries with the limit %s reads its last entries in order", async (length, limit) => {
  const entries = Array.from({ length }, (_, index) => index);
  for (const entry of entries) await records.transact((transaction) => appendToLog(transaction, LOG, entry));

  expect(await readLog(records, LOG, limit)).toEqual(entries.slice(-(limit ?? length)));
});
