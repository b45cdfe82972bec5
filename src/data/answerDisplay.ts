import { type AnswerFormat, normalizeAnswer } from "./answerFormats";
import { groupDigits } from "./digitGrouping";

/** Returns a pack's answer as German print shows it: "25 300", "12,50 €". */
export function formatAnswer(format: AnswerFormat, answer: string): string {
  if (format !== "number" && format !== "money") return answer;
  const amount = (normalizeAnswer(format, answer) ?? answer).replace(/^\d+/, (digits) => groupDigits(Number(digits)));
  return format === "money" ? `${amount}\u00a0€` : amount;
}
