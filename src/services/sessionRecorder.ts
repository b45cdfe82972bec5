import { RECENT_ATTEMPT_COUNT } from "@/data/clipSelection";
import { classifyError } from "@/data/errorClassification";
import { applyAttemptToMistake } from "@/data/mistakes";
import type { ClipItem } from "@/data/packSchemas";
import type { AnsweredItem, Attempt, CategoryTallies, Session } from "@/data/progressSchemas";
import { addToCategoryTallies, addToDailyStat } from "@/data/statistics";
import { extendStreak } from "@/data/streak";
import { readDailyStat, writeDailyStat } from "@/storage/dailyStatRecords";
import { readMistake, writeMistake } from "@/storage/mistakeRecords";
import { appendToLog } from "@/storage/recordLog";
import {
  ACTIVE_SESSIONS_RECORD,
  EXAM_LOG,
  getAttemptLog,
  getExamResultRecord,
  getSessionLog,
  RECENT_ITEM_IDS_RECORD,
  SETTINGS_RECORD,
  STREAK_RECORD,
  TOTALS_RECORD,
} from "@/storage/records";
import type { RecordDefinition, RecordStore, Transaction } from "@/storage/recordStore";
import { toLocalDate } from "@/utils/localDate";

import type { Dependencies } from "./dependencies";

type SessionOptions = Pick<Session, "mode" | "categories" | "examSecondsPerQ" | "examMaxReplays">;
export type PlaybackMetrics = Pick<Attempt, "replays" | "speed" | "responseMs">;
export type AttemptOutcome = { isNewMistake: boolean; isMistakeCleared: boolean; isGoalReached: boolean };

async function updateRecord<T>(transaction: Transaction, record: RecordDefinition<T>, update: (value: T) => T) {
  transaction.write(record, update(await transaction.read(record)));
}

async function writeAttempt(transaction: Transaction, attempt: Attempt, item: ClipItem): Promise<AttemptOutcome> {
  const { localDate, correct, sessionId } = attempt;
  await appendToLog(transaction, getAttemptLog(localDate), attempt);
  await updateRecord(transaction, STREAK_RECORD, (streak) => extendStreak(streak, localDate));
  await updateRecord(transaction, TOTALS_RECORD, (totals) => addToCategoryTallies(totals, item.category, correct));
  await updateRecord(transaction, RECENT_ITEM_IDS_RECORD, (ids) => [...ids, item.id].slice(-RECENT_ATTEMPT_COUNT));
  await updateRecord(transaction, ACTIVE_SESSIONS_RECORD, (sessions) =>
    sessions.map((session) =>
      session.id === sessionId
        ? { ...session, total: session.total + 1, correct: session.correct + Number(correct) }
        : session,
    ),
  );

  const { dailyGoal } = await transaction.read(SETTINGS_RECORD);
  const previousStat = await readDailyStat(transaction, localDate);
  const stat = addToDailyStat(previousStat, attempt, dailyGoal);
  await writeDailyStat(transaction, stat);

  const previousMistake = await readMistake(transaction, item.id);
  const mistake = applyAttemptToMistake(previousMistake, item, attempt);
  if (mistake && mistake !== previousMistake) await writeMistake(transaction, mistake);

  return {
    isNewMistake: mistake?.status === "open" && previousMistake?.status !== "open",
    isMistakeCleared: mistake?.status === "cleared" && previousMistake?.status === "open",
    isGoalReached: stat.goalMet && !previousStat.goalMet,
  };
}

async function archiveSession(transaction: Transaction, session: Session) {
  await updateRecord(transaction, ACTIVE_SESSIONS_RECORD, (sessions) => sessions.filter(({ id }) => id !== session.id));
  await appendToLog(transaction, getSessionLog(toLocalDate(new Date(session.startedAt))), session);
}

async function writeExamResult(transaction: Transaction, session: Session, answers: AnsweredItem[]) {
  const tallies = answers.reduce<CategoryTallies>(
    (sum, { item, correct }) => addToCategoryTallies(sum, item.category, correct),
    {},
  );
  const wrongAnswers = answers.filter(({ correct }) => !correct);
  transaction.write(getExamResultRecord(session.id), { session, tallies, wrongAnswers });
  await appendToLog(transaction, EXAM_LOG, session);
}

export function createSessionRecorder(
  records: RecordStore,
  { clock, createId }: Pick<Dependencies, "clock" | "createId">,
) {
  return {
    /** For launch: a session that is still active belongs to a terminated run of the app. */
    abandonActiveSessions: (): Promise<void> =>
      records.transact(async (transaction) => {
        const endedAt = clock.getNow().toISOString();
        for (const session of await transaction.read(ACTIVE_SESSIONS_RECORD)) {
          await archiveSession(transaction, { ...session, status: "abandoned", endedAt });
        }
      }),

    /** Returns the session id. */
    startSession(options: SessionOptions): string {
      const startedAt = clock.getNow().toISOString();
      const session: Session = {
        ...options,
        id: createId(),
        total: 0,
        correct: 0,
        startedAt,
        endedAt: null,
        status: "active",
      };
      void records.transact((transaction) =>
        updateRecord(transaction, ACTIVE_SESSIONS_RECORD, (sessions) => [...sessions, session]),
      );
      return session.id;
    },

    recordAttempt(
      { sessionId, mode }: Pick<Attempt, "sessionId" | "mode">,
      { item, userAnswer, correct }: AnsweredItem,
      playbackMetrics: PlaybackMetrics,
    ): Promise<AttemptOutcome> {
      const now = clock.getNow();
      const attempt: Attempt = {
        id: createId(),
        itemId: item.id,
        category: item.category,
        mode,
        sessionId,
        userAnswer,
        correct,
        errorType: correct ? null : classifyError(item, userAnswer),
        ...playbackMetrics,
        createdAt: now.toISOString(),
        localDate: toLocalDate(now),
      };
      return records.transact((transaction) => writeAttempt(transaction, attempt, item));
    },

    /** Does nothing if the session has already ended. */
    endSession(sessionId: string, status: "completed" | "abandoned", answers: AnsweredItem[]): Promise<void> {
      const endedAt = clock.getNow().toISOString();
      return records.transact(async (transaction) => {
        const activeSession = (await transaction.read(ACTIVE_SESSIONS_RECORD)).find(({ id }) => id === sessionId);
        if (!activeSession) return;
        const session = { ...activeSession, status, endedAt };
        await archiveSession(transaction, session);
        if (session.mode === "exam" && status === "completed") await writeExamResult(transaction, session, answers);
      });
    },
  };
}
