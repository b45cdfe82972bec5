import { DEFAULT_SETTINGS } from "@/data/settings";
import { SETTINGS_RECORD } from "@/storage/records";

import { installFakeClock, launchApp, recordAnswer, relaunchApp } from "../../../test/serviceHarness";
import { readStoredProgress } from "../../../test/storedProgress";

installFakeClock();

async function recordAnswers(app, count) {
  const outcomes = [];
  for (let index = 0; index < count; index++) outcomes.push(await recordAnswer(app));
  return outcomes;
}

test("simultaneous changes of two settings both survive a relaunch", async () => {
  const app = await launchApp();
  void app.settingsService.updateSettings({ haptics: false });
  void app.settingsService.updateSettings({ defaultSpeed: 0.75 });
  await app.records.waitUntilWritten();
  const { records } = await relaunchApp(app);

  expect(await records.read(SETTINGS_RECORD)).toEqual({ ...DEFAULT_SETTINGS, haptics: false, defaultSpeed: 0.75 });
});

test("an invalid setting is refused", async () => {
  const { settingsService, records } = await launchApp();

  await expect(settingsService.updateSettings({ dailyGoal: 5 })).rejects.toThrow("dailyGoal");
  expect(await records.read(SETTINGS_RECORD)).toEqual(DEFAULT_SETTINGS);
});

test("only the answer that meets the daily goal reports it", async () => {
  const outcomes = await recordAnswers(await launchApp(), 22);

  expect(outcomes.flatMap(({ isGoalReached }, index) => (isGoalReached ? index + 1 : []))).toEqual([20]);
});

test("a new daily goal applies to today and not to past days", async () => {
  const app = await launchApp();
  await recordAnswers(app, 10);
  jest.setSystemTime(new Date("2027-01-16T12:00"));
  await recordAnswers(app, 10);
  await app.settingsService.updateSettings({ dailyGoal: 10 });

  expect((await readStoredProgress(app)).dailyStats.map((stat) => stat.goalMet)).toEqual([false, true]);
});
