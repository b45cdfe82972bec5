import { PASS_PERCENT } from "@/data/examState";
import type { Session } from "@/data/progressSchemas";
import { getAccuracy } from "@/data/statistics";
import { capitalize, formatCount, formatDay } from "@/utils/formatting";
import { type LocalDate, toLocalDate } from "@/utils/localDate";

export function summarizeExam(
  { total, correct, startedAt, examSecondsPerQ, examMaxReplays }: Session,
  today: LocalDate,
) {
  const score = getAccuracy({ answered: total, correct }) ?? 0;
  return {
    score,
    isPassed: score >= PASS_PERCENT,
    day: capitalize(formatDay(toLocalDate(new Date(startedAt)), today)),
    conditions: [formatCount(total, "question"), `${examSecondsPerQ} s`, formatCount(examMaxReplays ?? 0, "replay")]
      .map((condition) => condition.replace(" ", "\u00a0"))
      .join(" · "),
  };
}
