import { normalizeAnswer, type AnswerFormat } from "./answerFormats";
import { groupDigits } from "./digitGrouping";

/** Returns a pack's answer as German print shows it: "25 300", "12,50 €". */
export function formatAnswer(format: AnswerFormat, answer: string): string {
  if (format === "number") return groupDigits(Number(normalizeAnswer(format, answer)));
  return format === "money" ? `${answer}\u00a0€` : answer;
}
