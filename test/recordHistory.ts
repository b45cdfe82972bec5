import { subDays } from "date-fns/subDays";

import { isAnswerCorrect } from "@/data/answers";
import type { ClipItem } from "@/data/packSchemas";

import { NUMBER_ITEM } from "./sampleItems";
import type { TestApp } from "./serviceHarness";

type Answers = { item?: ClipItem; userAnswer?: string; count?: number; daysAgo?: number; responseMs?: number };

/** Records `count` equal practice answers, which are correct unless `userAnswer` is given. Call it oldest first. */
export async function recordAnswers(
  { sessionRecorder }: TestApp,
  { item = NUMBER_ITEM, userAnswer = item.answer, count = 1, daysAgo = 0, responseMs = 0 }: Answers = {},
): Promise<void> {
  const now = new Date();
  jest.setSystemTime(subDays(now, daysAgo));
  for (let index = 0; index < count; index++) {
    await sessionRecorder.recordAttempt(
      { sessionId: "history", mode: "practice" },
      { item, userAnswer, correct: isAnswerCorrect(item, userAnswer) },
      { replays: 0, speed: 1, responseMs },
    );
  }
  jest.setSystemTime(now);
}
