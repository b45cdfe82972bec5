import { addDays } from "date-fns/addDays";
import seedrandom from "seedrandom";

import { isAnswerCorrect } from "@/data/answers";
import { DRILL_LENGTH } from "@/data/clipSelection";
import { classifyError } from "@/data/errorClassification";
import { CATEGORIES, type ClipItem } from "@/data/packSchemas";
import type { AnsweredItem, Mode } from "@/data/progressSchemas";
import type { Dependencies } from "@/services/dependencies";
import { createMistakeService } from "@/services/mistakeService";
import { createSessionRecorder } from "@/services/sessionRecorder";
import { readOpenMistakes } from "@/storage/mistakeRecords";
import { createRecordStore } from "@/storage/recordStore";
import { type RandomSource, shuffle } from "@/utils/random";

export type HistorySize = { dayCount: number; attemptsPerDay: number; openMistakeCount: number };

export const SAMPLE_HISTORY_SIZE: HistorySize = { dayCount: 30, attemptsPerDay: 24, openMistakeCount: 7 };

const IDLE_DAYS_AGO = [12, 13, 24];
const EXAM_INTERVAL_DAYS = 5;

/** Returns a typical mishearing of `item` where one exists. */
export function createWrongAnswer(item: ClipItem): string {
  const candidates = [
    ...(item.distractors ?? []),
    item.answer.replace(/^\d+(?=:30)/, (hour) => String(Number(hour) + 1)),
    item.answer.replace(/(\d)(\d)$/, "$2$1"),
    item.answer.replace(/1(\d)$/, (_, digit) => `${digit}0`),
    item.answer.replace(/2/, "3"),
  ];
  const unexplainedAnswer = item.answer.replace(/\d$/, (digit) => String((Number(digit) + 1) % 10));
  return (
    candidates.find((answer) => !isAnswerCorrect(item, answer) && classifyError(item, answer) !== "unclassified") ??
    unexplainedAnswer
  );
}

function createAnswers(items: ClipItem[], count: number, accuracy: number, random: RandomSource): AnsweredItem[] {
  return Array.from({ length: count }, () => items[Math.floor(random() * items.length)]).flatMap((item) => {
    const correct = random() < accuracy;
    return item ? [{ item, correct, userAnswer: correct ? item.answer : createWrongAnswer(item) }] : [];
  });
}

/** Records a learner who improves until today, through the app's own services. */
export async function recordSampleHistory(
  { keyValueStore, createId, clock: realClock }: Pick<Dependencies, "keyValueStore" | "createId" | "clock">,
  items: ClipItem[],
  { dayCount, attemptsPerDay, openMistakeCount }: HistorySize,
): Promise<void> {
  const random = seedrandom("sample-history");
  const today = realClock.getNow();
  let now = today;
  const clock = { ...realClock, getNow: () => now };
  const records = createRecordStore(keyValueStore, clock.getNow);
  const sessionRecorder = createSessionRecorder(records, { clock, createId });
  const itemGroups = CATEGORIES.map((category) => items.filter((item) => item.category === category)).filter(
    (group) => group.length > 0,
  );
  await records.open();

  async function recordSession(mode: Mode, answers: AnsweredItem[], typicalResponseMs: number) {
    const categories = [...new Set(answers.map(({ item }) => item.category))];
    const [examSecondsPerQ, examMaxReplays] = mode === "exam" ? [30, 2] : [null, null];
    const sessionId = sessionRecorder.startSession({ mode, categories, examSecondsPerQ, examMaxReplays });
    for (const answer of answers) {
      const responseMs = Math.round(typicalResponseMs * (0.5 + random()));
      await sessionRecorder.recordAttempt({ sessionId, mode }, answer, { replays: 0, speed: 1, responseMs });
    }
    await sessionRecorder.endSession(sessionId, "completed", answers);
  }

  for (let daysAgo = dayCount - 1; daysAgo >= 0; daysAgo--) {
    if (IDLE_DAYS_AGO.includes(daysAgo)) continue;
    now = addDays(today, -daysAgo);
    const progress = 1 - daysAgo / dayCount;
    const accuracy = 0.55 + 0.35 * progress;
    const responseMs = 6000 - 3000 * progress;
    let remainingCount = Math.round(attemptsPerDay * (daysAgo === 0 ? 0.6 : 0.5 + random()));
    if (daysAgo % EXAM_INTERVAL_DAYS === 1) {
      await recordSession("exam", createAnswers(items, DRILL_LENGTH, accuracy - 0.1, random), responseMs);
      remainingCount -= DRILL_LENGTH;
    }
    for (; remainingCount > 0; remainingCount -= DRILL_LENGTH) {
      const [group = []] = shuffle(itemGroups, random);
      await recordSession(
        "practice",
        createAnswers(group, Math.min(DRILL_LENGTH, remainingCount), accuracy, random),
        responseMs,
      );
    }
  }

  const mistakeService = createMistakeService(records, clock);
  const surplusMistakes = shuffle(await readOpenMistakes(records), random).slice(openMistakeCount);
  await Promise.all(surplusMistakes.map(({ itemId }) => mistakeService.removeMistake(itemId)));
  await records.waitUntilWritten();
}
