import { type AnswerFormat, normalizeAnswer } from "./answerFormats";

const MINUTES_PER_DAY = 24 * 60;

/** Returns [value], [day, month, year], [hour, minute] or [euros, cents], or null if `answer` is invalid. */
export function parseAnswerFields(format: Exclude<AnswerFormat, "digits">, answer: string): number[] | null {
  return normalizeAnswer(format, answer)?.split(/\D/).map(Number) ?? null;
}

/** Does not check ranges, because a misheard answer such as "7:60" has fields too. */
export function formatAnswerFields(format: AnswerFormat, fields: number[]): string {
  const [first = 0, second = 0] = fields;
  if (format === "time") return `${first}:${String(second).padStart(2, "0")}`;
  if (format === "money") return `${first},${String(second).padStart(2, "0")}`;
  return fields.join(format === "date" ? "." : "");
}

export function getClockMinutes([hour = 0, minute = 0]: number[]): number {
  return hour * 60 + minute;
}

/** Wraps around midnight in both directions. */
export function formatClockMinutes(minutes: number): string {
  const minuteOfDay = (minutes + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  return formatAnswerFields("time", [Math.floor(minuteOfDay / 60), minuteOfDay % 60]);
}

export function getClockDistance(firstFields: number[], secondFields: number[]): number {
  const difference = Math.abs(getClockMinutes(firstFields) - getClockMinutes(secondFields));
  return Math.min(difference, MINUTES_PER_DAY - difference);
}
