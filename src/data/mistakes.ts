import { type ClipItem, getAnswerFormat } from "./packSchemas";
import type { Attempt, Mistake } from "./progressSchemas";

export const CORRECT_REVIEWS_TO_CLEAR = 2;

/** Returns the item's mistake after `attempt`; `mistake` itself if the attempt does not affect it. */
export function applyAttemptToMistake(
  mistake: Mistake | undefined,
  item: ClipItem,
  attempt: Attempt,
): Mistake | undefined {
  if (!attempt.correct) {
    return {
      itemId: item.id,
      category: item.category,
      answer: item.answer,
      answerFormat: getAnswerFormat(item),
      missCount: (mistake?.missCount ?? 0) + 1,
      correctStreak: 0,
      status: "open",
      lastMissedAt: attempt.createdAt,
      clearedAt: null,
    };
  }
  if (attempt.mode !== "review" || mistake?.status !== "open") return mistake;
  const reviewed = { ...mistake, correctStreak: mistake.correctStreak + 1 };
  return reviewed.correctStreak >= CORRECT_REVIEWS_TO_CLEAR ? markCleared(reviewed, attempt.createdAt) : reviewed;
}

export function markCleared(mistake: Mistake, clearedAt: string): Mistake {
  return { ...mistake, status: "cleared", clearedAt };
}

export function sortOldestFirst(mistakes: Mistake[]): Mistake[] {
  // Not localeCompare, which is slow on Hermes.
  return [...mistakes].sort(
    (left, right) => Number(left.lastMissedAt > right.lastMissedAt) - Number(left.lastMissedAt < right.lastMissedAt),
  );
}
