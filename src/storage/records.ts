import { z } from "zod/v3";

import {
  type Attempt,
  attemptSchema,
  categoryTalliesSchema,
  type DailyStat,
  dailyStatSchema,
  type ExamResult,
  examResultSchema,
  type Mistake,
  mistakeSchema,
  type Session,
  sessionSchema,
  streakSchema,
} from "@/data/progressSchemas";
import { DEFAULT_SETTINGS, settingsSchema } from "@/data/settings";
import { EMPTY_STREAK } from "@/data/streak";
import { getMonth, type LocalDate } from "@/utils/localDate";

import type { RecordLog } from "./recordLog";
import type { RecordDefinition } from "./recordStore";

/** Reset removes every key with this prefix. */
export const PROGRESS_PREFIX = "progress/";

const attemptListSchema = z.array(attemptSchema);
const sessionListSchema = z.array(sessionSchema);
const dailyStatListSchema = z.array(dailyStatSchema);
const mistakeListSchema = z.array(mistakeSchema);

function defineProgressRecord<T>(
  name: string,
  schema: RecordDefinition<T>["schema"],
  defaultValue: NoInfer<T>,
): RecordDefinition<T> {
  return { key: PROGRESS_PREFIX + name, schema, defaultValue };
}

export const SETTINGS_RECORD = { key: "settings", schema: settingsSchema, defaultValue: DEFAULT_SETTINGS };
export const STREAK_RECORD = defineProgressRecord("streak", streakSchema, EMPTY_STREAK);
export const TOTALS_RECORD = defineProgressRecord("totals", categoryTalliesSchema, {});
export const RECENT_ITEM_IDS_RECORD = defineProgressRecord("recent-item-ids", z.array(z.string()), []);
export const ACTIVE_SESSIONS_RECORD = defineProgressRecord("sessions/active", sessionListSchema, []);

/** The sessions of completed exams. */
export const EXAM_LOG: RecordLog<Session> = { key: `${PROGRESS_PREFIX}exams`, pageSchema: sessionListSchema };

export function getAttemptLog(localDate: LocalDate): RecordLog<Attempt> {
  return { key: `${PROGRESS_PREFIX}attempts/${localDate}`, pageSchema: attemptListSchema };
}

// Sessions and daily stats are grouped by month: iOS keeps all values under 1 kB in one file that each write rewrites.
export function getSessionLog(localDate: LocalDate): RecordLog<Session> {
  return { key: `${PROGRESS_PREFIX}sessions/${getMonth(localDate)}`, pageSchema: sessionListSchema };
}

export function getDailyStatsRecord(localDate: LocalDate): RecordDefinition<DailyStat[]> {
  return defineProgressRecord(`daily-stats/${getMonth(localDate)}`, dailyStatListSchema, []);
}

export function getMistakeShardRecord(status: Mistake["status"], shardIndex: number): RecordDefinition<Mistake[]> {
  return defineProgressRecord(`mistakes/${status}/${shardIndex}`, mistakeListSchema, []);
}

export function getExamResultRecord(sessionId: string): RecordDefinition<ExamResult | null> {
  return defineProgressRecord<ExamResult | null>(`exam-results/${sessionId}`, examResultSchema, null);
}
