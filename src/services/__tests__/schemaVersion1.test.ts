import { readDailyStat } from "@/storage/dailyStatRecords";
import { readMistake } from "@/storage/mistakeRecords";
import { readLog } from "@/storage/recordLog";
import {
  EXAM_LOG,
  getAttemptLog,
  getExamResultRecord,
  getSessionLog,
  RECENT_ITEM_IDS_RECORD,
  SETTINGS_RECORD,
  STREAK_RECORD,
  TOTALS_RECORD,
} from "@/storage/records";

import { createFakes } from "../../../test/createFakes";
// Installed apps hold this data: a change of the format needs a migration, never an edit of the fixture.
import fixture from "../../../test/fixtures/schemaVersion1.json";
import { installFakeClock, launchApp } from "../../../test/serviceHarness";

const DATE = "2027-01-15";
const { entries, files } = fixture;

installFakeClock();

let app;

beforeEach(async () => {
  const fakes = createFakes();
  for (const [key, value] of Object.entries(entries)) await fakes.keyValueStore.setItem(key, JSON.stringify(value));
  for (const [path, value] of Object.entries(files)) await fakes.fileStore.writeText(path, JSON.stringify(value));
  app = await launchApp(fakes);
});

const readAsList = async (result) => [await result];

test.each([
  ["settings", (records) => records.read(SETTINGS_RECORD)],
  ["progress/totals", (records) => records.read(TOTALS_RECORD)],
  ["progress/recent-item-ids", (records) => records.read(RECENT_ITEM_IDS_RECORD)],
  [`progress/attempts/${DATE}/0`, (records) => readLog(records, getAttemptLog(DATE))],
  ["progress/daily-stats/2027-01", (records) => readAsList(readDailyStat(records, DATE))],
  ["progress/exams/0", (records) => readLog(records, EXAM_LOG)],
  ["progress/exam-results/id-1", (records) => records.read(getExamResultRecord("id-1"))],
  ["progress/mistakes/open/4", (records) => readAsList(readMistake(records, "numbers-47"))],
  ["progress/mistakes/cleared/0", (records) => readAsList(readMistake(records, "numbers-16"))],
])("%s of schema version 1 opens whole", async (key, readValue) => {
  expect(await readValue(app.records)).toMatchObject(entries[key]);
});

test("the journal of schema version 1 is replayed", async () => {
  expect(await app.records.read(STREAK_RECORD)).toMatchObject({ current: 1, longest: 1, lastActiveDate: DATE });
});

test("the ended and the active session of schema version 1 open whole", async () => {
  const [endedSession] = entries["progress/sessions/2027-01/0"];
  const [activeSession] = entries["progress/sessions/active"];

  expect(await readLog(app.records, getSessionLog(DATE))).toMatchObject([
    endedSession,
    { ...activeSession, status: "abandoned", endedAt: new Date().toISOString() },
  ]);
});

test("the installed pack of schema version 1 opens", async () => {
  expect(await app.packLibrary.loadClips("numbers")).toMatchObject([{ item: { answer: "47" } }]);
});
