import type { LocalDate } from "@/utils/localDate";

import { ERROR_CAUSES, type ErrorCause } from "./errorTypes";
import type { Category } from "./packSchemas";
import type { Attempt, CategoryTallies, DailyStat, Tally } from "./progressSchemas";

export const STATS_DAY_COUNT = 30;

/** Below this count, a cause is too rare to suggest a drill for it. */
const MIN_SUGGESTED_CAUSE_COUNT = 3;

type CauseCount = { cause: ErrorCause; count: number };

export function sumTallies(tallies: Tally[]): Tally {
  return tallies.reduce(
    (sum, tally) => ({ answered: sum.answered + tally.answered, correct: sum.correct + tally.correct }),
    { answered: 0, correct: 0 },
  );
}

function addToTally(tally: Tally | undefined, isCorrect: boolean): Tally {
  return { answered: (tally?.answered ?? 0) + 1, correct: (tally?.correct ?? 0) + Number(isCorrect) };
}

export function addToCategoryTallies(
  tallies: CategoryTallies,
  category: Category,
  isCorrect: boolean,
): CategoryTallies {
  return { ...tallies, [category]: addToTally(tallies[category], isCorrect) };
}

/** Returns whole percent, or null without answers. */
export function getAccuracy(tally: Tally | undefined): number | null {
  return tally?.answered ? Math.round((tally.correct * 100) / tally.answered) : null;
}

export function createDailyStat(localDate: LocalDate): DailyStat {
  return { localDate, answered: 0, correct: 0, goalMet: false, errorCounts: {} };
}

export function addToDailyStat(stat: DailyStat, { correct, errorType }: Attempt, dailyGoal: number): DailyStat {
  const tally = addToTally(stat, correct);
  const errorCounts = { ...stat.errorCounts };
  if (errorType !== null && errorType !== "unclassified") errorCounts[errorType] = (errorCounts[errorType] ?? 0) + 1;
  return { ...stat, ...tally, errorCounts, goalMet: tally.answered >= dailyGoal };
}

/** Splits consecutive days that end today into the last seven and the seven before. */
export function splitWeeks<T>(days: T[]): { thisWeek: T[]; lastWeek: T[] } {
  return { thisWeek: days.slice(-7), lastWeek: days.slice(-14, -7) };
}

/** Returns this week's accuracy minus last week's in points, or null if either week is empty. */
export function getMomentum(days: DailyStat[]): number | null {
  const { thisWeek, lastWeek } = splitWeeks(days);
  const current = getAccuracy(sumTallies(thisWeek));
  const previous = getAccuracy(sumTallies(lastWeek));
  return current === null || previous === null ? null : current - previous;
}

/** Returns the causes that occurred, commonest first. */
export function countErrorCauses(days: DailyStat[]): CauseCount[] {
  return ERROR_CAUSES.map((cause) => ({
    cause,
    count: days.reduce((sum, day) => sum + (day.errorCounts[cause] ?? 0), 0),
  }))
    .filter(({ count }) => count > 0)
    .sort((left, right) => right.count - left.count);
}

export function findSuggestedCause(days: DailyStat[]): CauseCount | undefined {
  return countErrorCauses(days).find(({ count }) => count >= MIN_SUGGESTED_CAUSE_COUNT);
}

/** Returns the median responseMs of the correct attempts, or null if there is none. */
export function getMedianResponseMs(attempts: Attempt[]): number | null {
  const sorted = attempts
    .filter((attempt) => attempt.correct)
    .map((attempt) => attempt.responseMs)
    .sort((left, right) => left - right);
  const lower = sorted[Math.ceil(sorted.length / 2) - 1];
  const upper = sorted[Math.floor(sorted.length / 2)];
  return lower === undefined || upper === undefined ? null : (lower + upper) / 2;
}
