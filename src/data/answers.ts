import { normalizeAnswer } from "./answerFormats";
import { type ClipItem, getAnswerFormat } from "./packSchemas";

/** Returns the canonical answer followed by its alternatives. */
export function listAcceptedAnswers(item: ClipItem): string[] {
  return [item.answer, ...item.accepted];
}

/** Returns the accepted answer that equals `userAnswer`, in the pack's spelling. */
export function findMatchingAnswer(item: ClipItem, userAnswer: string): string | undefined {
  const format = getAnswerFormat(item);
  const normalized = normalizeAnswer(format, userAnswer);
  if (normalized === null) return undefined;
  return listAcceptedAnswers(item).find((answer) => normalizeAnswer(format, answer) === normalized);
}

export function isAnswerCorrect(item: ClipItem, userAnswer: string): boolean {
  return findMatchingAnswer(item, userAnswer) !== undefined;
}
