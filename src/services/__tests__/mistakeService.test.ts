import { readOpenMistakes } from "@/storage/mistakeRecords";

import { installFakeClock, launchApp, recordAnswer } from "../../../test/serviceHarness";
import { readStoredProgress } from "../../../test/storedProgress";

const ITEM_ID = "numbers-47";

installFakeClock();

let app;

beforeEach(async () => {
  app = await launchApp();
  await recordAnswer(app, { correct: false });
});

test("a removed mistake is stored as cleared", async () => {
  await app.mistakeService.removeMistake(ITEM_ID);

  expect((await readStoredProgress(app)).mistakes).toMatchObject([
    { status: "cleared", clearedAt: new Date().toISOString() },
  ]);
});

test("Undo restores the mistake with its progress", async () => {
  await recordAnswer(app, { mode: "review" });
  const mistakes = await readOpenMistakes(app.records);
  await app.mistakeService.removeMistake(ITEM_ID);
  await app.mistakeService.restoreMistake(ITEM_ID);

  expect((await readStoredProgress(app)).mistakes).toEqual(mistakes);
});

test("Undo after a Reset restores nothing", async () => {
  await app.mistakeService.removeMistake(ITEM_ID);
  await app.settingsService.resetProgress();
  await app.mistakeService.restoreMistake(ITEM_ID);

  expect((await readStoredProgress(app)).mistakes).toEqual([]);
});

test("the second correct review reports the mistake as cleared", async () => {
  const outcomes = [await recordAnswer(app, { mode: "review" }), await recordAnswer(app, { mode: "review" })];

  expect(outcomes.map((outcome) => outcome.isMistakeCleared)).toEqual([false, true]);
});
