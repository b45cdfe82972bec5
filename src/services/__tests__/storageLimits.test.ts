import { readOpenMistakes, writeMistake } from "@/storage/mistakeRecords";

import { createItems } from "../../../test/createClips";
import { createItem } from "../../../test/createItem";
import { installFakeClock, launchApp, recordAnswer, relaunchApp, startSession } from "../../../test/serviceHarness";
import { readStoredProgress } from "../../../test/storedProgress";

const MAX_VALUE_BYTES = 1_000_000;
const DAY_MS = 86_400_000;

installFakeClock();

async function expectAttemptsInBoundedValues(app, attemptCount) {
  expect((await readStoredProgress(app)).attempts).toHaveLength(attemptCount);
  expect(app.fakes.keyValueStore.maxValueBytes).toBeLessThan(MAX_VALUE_BYTES);
}

test("no value exceeds 1 MB after five years of two exams a day", async () => {
  const app = await launchApp();
  const sessionCount = 2 * 5 * 365;
  for (let index = 0; index < sessionCount; index++) {
    jest.setSystemTime(Date.now() + DAY_MS / 2);
    const sessionId = startSession(app, "exam");
    await recordAnswer(app, { sessionId, mode: "exam" });
    await app.sessionRecorder.endSession(sessionId, "completed", []);
  }

  await expectAttemptsInBoundedValues(app, sessionCount);
});

test("no value exceeds 1 MB after 5,000 answers in a day whose writes all had to wait", async () => {
  const app = await launchApp();
  app.fakes.keyValueStore.remainingWriteCount = 0;
  for (let index = 0; index < 5000; index++) await recordAnswer(app);
  app.fakes.keyValueStore.remainingWriteCount = Infinity;

  await expectAttemptsInBoundedValues(app, 5000);
});

test("no value exceeds 1 MB when a pack update clears mistakes in all shards of a large history", async () => {
  const app = await launchApp();
  await recordAnswer(app, { correct: false });
  const [mistake] = await readOpenMistakes(app.records);
  const items = createItems(6000);
  await app.records.transact(async (transaction) => {
    for (const { id } of items) await writeMistake(transaction, { ...mistake, itemId: id });
  });
  await app.records.waitUntilWritten();
  const relaunchedApp = await relaunchApp(app);

  await relaunchedApp.mistakeService.clearRemovedItems([createItem(), ...items.slice(100)]);

  await expectAttemptsInBoundedValues(relaunchedApp, 1);
  expect(await readOpenMistakes(relaunchedApp.records)).toHaveLength(5901);
});
