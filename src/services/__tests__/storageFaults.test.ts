import { DEFAULT_SETTINGS } from "@/data/settings";
import { readLog } from "@/storage/recordLog";
import { getAttemptLog, SETTINGS_RECORD, STREAK_RECORD, TOTALS_RECORD } from "@/storage/records";
import { RETRY_DELAY_MS } from "@/storage/recordStore";
import { NewerSchemaError } from "@/storage/schemaVersion";

import { createFakes } from "../../../test/createFakes";
import { createFakeKeyValueStore } from "../../../test/fakeKeyValueStore";
import {
  advanceTime,
  blockNextCall,
  installFakeClock,
  launchApp,
  recordAnswer,
  relaunchApp,
  startSession,
} from "../../../test/serviceHarness";
import { listStoredKeys, readStoredProgress } from "../../../test/storedProgress";

const TODAY = "2027-01-15";

installFakeClock();

/** Has one wrong answer in an active session. */
async function launchWithOneAnswer() {
  const app = await launchApp();
  const sessionId = startSession(app);
  await recordAnswer(app, { sessionId, correct: false });
  await app.records.waitUntilWritten();
  return { ...app, sessionId };
}

/** Relaunches, so that no record is cached, after `injectFault` has changed the stored data. */
async function launchWithStorageFault(injectFault) {
  const { fakes } = await launchWithOneAnswer();
  const keyValueStore = createFakeKeyValueStore(fakes.keyValueStore.entries);
  injectFault(keyValueStore);
  return launchApp({ ...fakes, keyValueStore });
}

/** Returns the number of answers according to each kind of record. */
async function countAnswers(app) {
  const { attempts, sessions, mistakes, dailyStats, totals } = await readStoredProgress(app);
  return [
    attempts.length,
    sessions[0]?.total ?? 0,
    mistakes[0]?.missCount ?? 0,
    dailyStats[0]?.answered ?? 0,
    totals?.numbers.answered ?? 0,
  ];
}

/** Terminates `action` after 0, 1, 2… writes until it completes, and returns the app after each relaunch. */
async function terminateAfterEachWrite(action) {
  const relaunchedApps = [];
  for (let writeCount = 0, isComplete = false; !isComplete; writeCount++) {
    const app = await launchWithOneAnswer();
    app.fakes.keyValueStore.remainingWriteCount = writeCount;
    await action(app);
    await app.records.waitUntilWritten();
    isComplete = !app.records.state.getState().hasFailedWrite;
    relaunchedApps.push(await relaunchApp(app));
  }
  expect(relaunchedApps.length).toBeGreaterThan(8);
  return relaunchedApps;
}

describe("termination", () => {
  const recordWrongAnswer = (app) => recordAnswer(app, { sessionId: app.sessionId, correct: false });

  test("an answer is missing from all records before its first write, and in all records after it", async () => {
    const [beforeFirstWrite, ...afterFirstWrite] = await terminateAfterEachWrite(recordWrongAnswer);

    expect(await countAnswers(beforeFirstWrite)).toEqual([1, 1, 1, 1, 1]);
    for (const app of afterFirstWrite) expect(await countAnswers(app)).toEqual([2, 2, 2, 2, 2]);
  });

  test("a Reset removes nothing before its first write, and everything after it", async () => {
    const [beforeFirstWrite, ...afterFirstWrite] = await terminateAfterEachWrite((app) =>
      app.settingsService.resetProgress(),
    );

    expect(await countAnswers(beforeFirstWrite)).toEqual([1, 1, 1, 1, 1]);
    for (const app of afterFirstWrite) expect(listStoredKeys(app, "progress/")).toEqual([]);
  });

  test.each([0, 1, 2, 5, 9, 10, 11, 12])(
    "a second termination after %i writes of the replay loses no answer",
    async (writeCount) => {
      const app = await launchWithOneAnswer();
      app.fakes.keyValueStore.remainingWriteCount = 3;
      await recordWrongAnswer(app);
      await app.records.waitUntilWritten();
      const keyValueStore = createFakeKeyValueStore(app.fakes.keyValueStore.entries);
      keyValueStore.remainingWriteCount = writeCount;
      const replayingApp = await launchApp({ ...app.fakes, keyValueStore });

      expect(await countAnswers(await relaunchApp(replayingApp))).toEqual([2, 2, 2, 2, 2]);
    },
  );

  test("a session that is active at launch becomes abandoned", async () => {
    const { sessions } = await readStoredProgress(await relaunchApp(await launchWithOneAnswer()));

    expect(sessions).toMatchObject([{ status: "abandoned", total: 1 }]);
  });
});

describe("a failing write", () => {
  async function answerDuringWriteFailure() {
    const app = await launchWithOneAnswer();
    app.fakes.keyValueStore.remainingWriteCount = 2;
    await recordAnswer(app, { sessionId: app.sessionId, correct: false });
    await recordAnswer(app, { sessionId: app.sessionId, correct: false });
    await advanceTime();
    return app;
  }

  test("is reported", async () => {
    const app = await answerDuringWriteFailure();

    expect(app.records.state.getState().hasFailedWrite).toBe(true);
  });

  test("does not hide the answers from the screens", async () => {
    const app = await answerDuringWriteFailure();

    expect(await app.records.read(TOTALS_RECORD)).toEqual({ numbers: { answered: 3, correct: 0 } });
  });

  test("is retried until it succeeds", async () => {
    const app = await answerDuringWriteFailure();
    await advanceTime(3 * RETRY_DELAY_MS);
    app.fakes.keyValueStore.remainingWriteCount = Infinity;
    await advanceTime(RETRY_DELAY_MS);

    expect(app.records.state.getState().hasFailedWrite).toBe(false);
    expect(await countAnswers(await relaunchApp(app))).toEqual([3, 3, 3, 3, 3]);
  });
});

test("an answer does not wait for a write", async () => {
  const app = await launchApp();
  blockNextCall(app.fakes.keyValueStore, "setItem");

  expect(await recordAnswer(app, { correct: false })).toMatchObject({ isNewMistake: true });
});

describe("a failing read", () => {
  const launchWithUnreadableStreak = () =>
    launchWithStorageFault((store) => store.unreadableKeys.add(STREAK_RECORD.key));

  async function restoreReads(app) {
    app.fakes.keyValueStore.unreadableKeys.clear();
    await advanceTime(RETRY_DELAY_MS);
  }

  test("is reported, and the other records load", async () => {
    const { records } = await launchWithUnreadableStreak();

    expect(await records.read(STREAK_RECORD)).toEqual(STREAK_RECORD.defaultValue);
    expect(await records.read(TOTALS_RECORD)).toEqual({ numbers: { answered: 1, correct: 0 } });
    expect(records.state.getState().hasFailedRead).toBe(true);
  });

  test("stays reported while retries fail", async () => {
    const { records } = await launchWithUnreadableStreak();
    await records.read(STREAK_RECORD);
    await advanceTime(RETRY_DELAY_MS);

    expect(records.state.getState().hasFailedRead).toBe(true);
  });

  test("refreshes the screens once the record is readable", async () => {
    const app = await launchWithUnreadableStreak();
    await app.records.read(STREAK_RECORD);
    const { revision } = app.records.state.getState();
    await restoreReads(app);

    expect(app.records.state.getState()).toMatchObject({ hasFailedRead: false, revision: revision + 1 });
  });

  test("postpones an answer instead of overwriting the record", async () => {
    const app = await launchWithUnreadableStreak();
    jest.setSystemTime(new Date("2027-01-16T12:00"));
    void recordAnswer(app);
    expect((await readStoredProgress(app)).streak).toMatchObject({ current: 1, lastActiveDate: TODAY });

    await restoreReads(app);
    expect((await readStoredProgress(app)).streak).toMatchObject({ current: 2 });
  });

  test("does not let the end of a session overtake its answer", async () => {
    const app = await launchWithUnreadableStreak();
    const sessionId = startSession(app);
    void recordAnswer(app, { sessionId });
    void app.sessionRecorder.endSession(sessionId, "completed", []);
    await advanceTime();
    await restoreReads(app);

    const { sessions } = await readStoredProgress(app);
    expect(sessions.find(({ id }) => id === sessionId)).toMatchObject({ status: "completed", total: 1 });
  });

  test("is ended by a Reset, which also settles and removes the postponed answer", async () => {
    const app = await launchWithUnreadableStreak();
    const onOutcome = jest.fn();
    void recordAnswer(app).then(onOutcome);
    await advanceTime();
    await app.settingsService.resetProgress();

    expect(onOutcome).toHaveBeenCalled();
    expect(listStoredKeys(app, "progress/")).toEqual([]);
    expect(app.records.state.getState().hasFailedRead).toBe(false);
  });

  test("does not lose a postponed setting to a Reset", async () => {
    const app = await launchWithStorageFault((store) => store.unreadableKeys.add("progress/daily-stats/2027-01"));
    void app.settingsService.updateSettings({ dailyGoal: 50 });
    await advanceTime();
    await app.settingsService.resetProgress();

    expect(await app.records.read(SETTINGS_RECORD)).toMatchObject({ dailyGoal: 50 });
  });

  test.each(["schema-version", "journal"])("of %s stops the launch", async (key) => {
    await expect(launchWithStorageFault((store) => store.unreadableKeys.add(key))).rejects.toThrow(key);
  });
});

describe.each([
  ["is not JSON", '{"current":'],
  ["does not match its schema", '{"current":"three"}'],
])("a value that %s", (_, text) => {
  const launchWithInvalidStreak = () => launchWithStorageFault((store) => store.entries.set(STREAK_RECORD.key, text));

  test("is kept under a backup key when an answer replaces it", async () => {
    const app = await launchWithInvalidStreak();
    await recordAnswer(app);
    await app.records.waitUntilWritten();

    const backupKeys = listStoredKeys(app, "progress/streak/backup/");
    expect(backupKeys.map((key) => app.fakes.keyValueStore.entries.get(key))).toEqual([text]);
  });

  test("is reported, and the other records load", async () => {
    const { records } = await launchWithInvalidStreak();
    await records.read(STREAK_RECORD);

    expect(records.state.getState().hasInvalidValue).toBe(true);
    expect(await records.read(TOTALS_RECORD)).toEqual({ numbers: { answered: 1, correct: 0 } });
  });
});

test("an invalid log length hides no attempt", async () => {
  const app = await launchApp();
  for (let index = 0; index < 250; index++) await recordAnswer(app);
  await app.records.waitUntilWritten();
  app.fakes.keyValueStore.entries.set(`progress/attempts/${TODAY}/length`, "invalid");
  const relaunchedApp = await relaunchApp(app);
  await recordAnswer(relaunchedApp);

  expect(await readLog(relaunchedApp.records, getAttemptLog(TODAY))).toHaveLength(251);
});

describe("an invalid journal", () => {
  const TEXT = '{"entries":[["progress/str';

  test("is reported, and the records load", async () => {
    const app = await launchWithStorageFault((store) => store.entries.set("journal", TEXT));

    expect(app.records.state.getState().hasInvalidValue).toBe(true);
    expect(await countAnswers(app)).toEqual([1, 1, 1, 1, 1]);
  });

  test.each([0, 1, 2, 3])("is kept under a backup key despite a termination after %i writes", async (writeCount) => {
    const app = await relaunchApp(
      await launchWithStorageFault((store) => {
        store.entries.set("journal", TEXT);
        store.remainingWriteCount = writeCount;
      }),
    );

    expect(listStoredKeys(app, "journal").map((key) => app.fakes.keyValueStore.entries.get(key))).toEqual([TEXT]);
  });
});

test("a newer schema version stops the launch and changes no key or file", async () => {
  const fakes = createFakes();
  await fakes.fileStore.writeText("incoming/archive.zip", "content");
  fakes.keyValueStore.entries.set("schema-version", "2").set("journal", "a later format");

  await expect(launchApp(fakes)).rejects.toThrow(NewerSchemaError);
  await advanceTime();
  expect(Object.fromEntries(fakes.keyValueStore.entries)).toEqual({ "schema-version": "2", journal: "a later format" });
  expect(await fakes.fileStore.listDirectory("incoming")).toEqual(["archive.zip"]);
});

describe("Reset", () => {
  async function resetDuringWrite(actAfterReset = async (_app) => undefined) {
    const app = await launchApp();
    const releaseWrite = blockNextCall(app.fakes.keyValueStore, "multiSet");
    await recordAnswer(app, { correct: false });
    await advanceTime();
    void app.settingsService.resetProgress();
    await actAfterReset(app);
    await releaseWrite();
    return relaunchApp(app);
  }

  test("removes an answer that is being written", async () => {
    expect(listStoredKeys(await resetDuringWrite(), "progress/")).toEqual([]);
  });

  test("keeps a later answer that has the same values as the one being written", async () => {
    const app = await resetDuringWrite((app) => recordAnswer(app, { sessionId: startSession(app), correct: false }));

    expect(await countAnswers(app)).toEqual([1, 1, 1, 1, 1]);
  });

  test("keeps the settings and the packs", async () => {
    const app = await launchApp();
    await app.packInstaller.installPack("times");
    await app.settingsService.updateSettings({ haptics: false });
    await app.settingsService.resetProgress();
    const { records, packLibrary } = await relaunchApp(app);

    expect(await records.read(SETTINGS_RECORD)).toEqual({ ...DEFAULT_SETTINGS, haptics: false });
    expect(await packLibrary.loadClips("times")).toHaveLength(3);
  });
});
