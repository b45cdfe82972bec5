import * as fc from "fast-check";

import { createItems } from "../../../test/createClips";
import { createItem } from "../../../test/createItem";
import { installFakeClock, launchApp, recordAnswer, relaunchApp } from "../../../test/serviceHarness";
import { readStoredProgress } from "../../../test/storedProgress";

const HOUR_MS = 3_600_000;
const ITEMS = [...createItems(2), createItem({ category: "times", answer: "7:30" })];

const stepArbitrary = fc.record({
  item: fc.constantFrom(...ITEMS),
  correct: fc.boolean(),
  mode: fc.constantFrom("practice", "review", "review", "exam"),
  pauseHours: fc.constantFrom(0, 0, 1, 13, 24, 24, 49),
  fault: fc.constantFrom("none", "none", "none", "failingWrite", "relaunch"),
});

installFakeClock();

/** Starts a few days before the clocks go forward. */
async function recordSteps(steps) {
  jest.setSystemTime(new Date("2027-03-24T22:30"));
  let app = await launchApp();
  for (const { pauseHours, fault, ...answer } of steps) {
    jest.setSystemTime(Date.now() + pauseHours * HOUR_MS + 1);
    app.fakes.keyValueStore.remainingWriteCount = fault === "failingWrite" ? 3 : Infinity;
    await recordAnswer(app, answer);
    await app.records.waitUntilWritten();
    if (fault === "relaunch") app = await relaunchApp(app);
  }
  app.fakes.keyValueStore.remainingWriteCount = Infinity;
  return readStoredProgress(app);
}

function checkProperty(expectRecomputed) {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 1, maxLength: 40, size: "max" }),
    async (steps) => {
      const progress = await recordSteps(steps);
      expect(progress.attempts).toHaveLength(steps.length);
      expectRecomputed(progress);
    },
  );
  return fc.assert(property, { seed: 730, numRuns: 60 });
}

const listDistinct = (attempts, field) => [...new Set(attempts.map((attempt) => attempt[field]))];

function countAttempts(attempts, field, value) {
  const matching = attempts.filter((attempt) => attempt[field] === value);
  return { answered: matching.length, correct: matching.filter((attempt) => attempt.correct).length };
}

test("the streak equals the runs of consecutive dates in the attempts", () =>
  checkProperty(({ attempts, streak }) => {
    const dates = listDistinct(attempts, "localDate").sort();
    const runLengths = [];
    dates.forEach((date, index) => {
      const isConsecutive = Date.parse(date) - Date.parse(dates[index - 1]) === 24 * HOUR_MS;
      runLengths.push(isConsecutive ? runLengths.pop() + 1 : 1);
    });

    expect(streak).toEqual({
      current: runLengths.at(-1),
      longest: Math.max(...runLengths),
      lastActiveDate: dates.at(-1),
    });
  }));

test("the totals equal the attempts of each category", () =>
  checkProperty(({ attempts, totals }) => {
    const categories = listDistinct(attempts, "category");

    expect(totals).toEqual(
      Object.fromEntries(categories.map((category) => [category, countAttempts(attempts, "category", category)])),
    );
  }));

test("the daily stats equal the attempts of each date", () =>
  checkProperty(({ attempts, dailyStats }) => {
    const dates = listDistinct(attempts, "localDate");

    expect(dailyStats).toMatchObject(
      dates.map((localDate) => ({ localDate, ...countAttempts(attempts, "localDate", localDate) })),
    );
  }));

test("the mistakes equal the misses of each item and the reviews since its last miss", () =>
  checkProperty(({ attempts, mistakes }) => {
    const expectedMistakes = ITEMS.flatMap(({ id }) => {
      const itemAttempts = attempts.filter((attempt) => attempt.itemId === id);
      const misses = itemAttempts.filter((attempt) => !attempt.correct);
      if (misses.length === 0) return [];
      const lastMissedAt = misses.at(-1).createdAt;
      const reviews = itemAttempts.filter(({ mode, createdAt }) => mode === "review" && createdAt > lastMissedAt);
      return {
        itemId: id,
        missCount: misses.length,
        lastMissedAt,
        correctStreak: Math.min(2, reviews.length),
        status: reviews.length >= 2 ? "cleared" : "open",
        clearedAt: reviews[1]?.createdAt ?? null,
      };
    });

    expect(mistakes.sort((left, right) => left.itemId.localeCompare(right.itemId))).toMatchObject(expectedMistakes);
  }));
