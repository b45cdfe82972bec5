import { type AnswerFormat, normalizeAnswer } from "../answerFormats";
import { isAnswerCorrect } from "../answers";
import { type ClipItem, getAnswerFormat } from "../packSchemas";

/** Text for the learner. Curly quotes enclose German and nothing else. */
export type Explanation = { title: string; body: string };

export type ErrorRule = {
  /** Returns an explanation only if the cause accounts for the whole difference. `userAnswer` is wrong and not empty. */
  diagnose: (item: ClipItem, userAnswer: string) => Explanation | undefined;
  /** Whether a learner is likely to make this error on `item`. Stricter than `diagnose`. */
  canOccur: (item: ClipItem) => boolean;
};

/** What a learner who makes an error would type. */
export type PredictedError = { answer: string; explain: () => Explanation };

/** Derives a rule from the answers that its cause produces. */
export function createPredictionRule(predictErrors: (item: ClipItem) => Iterable<PredictedError>): ErrorRule {
  function findError(item: ClipItem, predicate: (answer: string) => boolean): PredictedError | undefined {
    for (const error of predictErrors(item)) {
      if (predicate(error.answer)) return error;
    }
    return undefined;
  }

  return {
    diagnose(item, userAnswer) {
      const format = getAnswerFormat(item);
      const normalizedAnswer = normalizeIgnoringRanges(format, userAnswer);
      return findError(item, (answer) => normalizeIgnoringRanges(format, answer) === normalizedAnswer)?.explain();
    },
    canOccur: (item) => findError(item, (answer) => isPlausibleError(item, answer)) !== undefined,
  };
}

/** Day 23 typed as "32.07.2024" is invalid, but it is still an inversion. */
function normalizeIgnoringRanges(format: AnswerFormat, text: string): string {
  const normalized = normalizeAnswer(format, text);
  if (normalized !== null) return normalized;
  return format === "date" || format === "time" ? text.replace(/(^|\.)0(?=\d)/g, "$1") : text;
}

/** Most learners notice that "7:74" or the year 3024 cannot be right, so such errors are not worth a drill. */
function isPlausibleError(item: ClipItem, answer: string): boolean {
  const format = getAnswerFormat(item);
  if (format === "date" && !/(19|20)\d\d$/.test(answer)) return false;
  return normalizeAnswer(format, answer) !== null && !isAnswerCorrect(item, answer);
}
