import { sortOldestFirst } from "@/data/mistakes";
import type { Category } from "@/data/packSchemas";
import { getMedianResponseMs, splitWeeks, STATS_DAY_COUNT } from "@/data/statistics";
import { getCurrentStreak } from "@/data/streak";
import { readDailyStat } from "@/storage/dailyStatRecords";
import { readOpenMistakes } from "@/storage/mistakeRecords";
import { readLog } from "@/storage/recordLog";
import { EXAM_LOG, getAttemptLog, getExamResultRecord, STREAK_RECORD, TOTALS_RECORD } from "@/storage/records";
import type { RecordReader } from "@/storage/recordStore";
import { listDatesUntil, type LocalDate } from "@/utils/localDate";

import { useInstalledCategories } from "./usePacks";
import { useRecordQuery } from "./useRecordQuery";
import { useToday } from "./useToday";

async function readProgress(reader: RecordReader, today: LocalDate) {
  const [streak, totals, days] = await Promise.all([
    reader.read(STREAK_RECORD),
    reader.read(TOTALS_RECORD),
    Promise.all(listDatesUntil(today, STATS_DAY_COUNT).map((localDate) => readDailyStat(reader, localDate))),
  ]);
  return { today, currentStreak: getCurrentStreak(streak, today), longestStreak: streak.longest, totals, days };
}

/** `days` holds the last 30 days, oldest first. */
export type Progress = Awaited<ReturnType<typeof readProgress>>;

export function useProgress(): Progress | undefined {
  const today = useToday();
  return useRecordQuery(["progress", today], (reader) => readProgress(reader, today));
}

async function readMedianResponseMs(reader: RecordReader, dates: LocalDate[]): Promise<number | null> {
  const attempts = await Promise.all(dates.map((localDate) => readLog(reader, getAttemptLog(localDate))));
  return getMedianResponseMs(attempts.flat());
}

export function useResponseTimes() {
  const today = useToday();
  return useRecordQuery(["responseTimes", today], async (reader) => {
    const { thisWeek, lastWeek } = splitWeeks(listDatesUntil(today, 14));
    return {
      thisWeekMs: await readMedianResponseMs(reader, thisWeek),
      lastWeekMs: await readMedianResponseMs(reader, lastWeek),
    };
  });
}

/** Oldest first. */
export function useOpenMistakes() {
  return useRecordQuery(["openMistakes"], async (reader) => sortOldestFirst(await readOpenMistakes(reader)));
}

/** Returns the installed categories that have an open mistake. */
export function useReviewableCategories(): Category[] {
  const mistakes = useOpenMistakes() ?? [];
  return useInstalledCategories().filter((category) => mistakes.some((mistake) => mistake.category === category));
}

/** Newest first. */
export function usePastExams(limit: number) {
  return useRecordQuery(["pastExams", limit], async (reader) => (await readLog(reader, EXAM_LOG, limit)).reverse());
}

/** Returns null if the result no longer exists. */
export function useExamResult(sessionId: string) {
  return useRecordQuery(["examResult", sessionId], (reader) => reader.read(getExamResultRecord(sessionId)));
}
