import { isAnswerCorrect } from "./answers";
import { dayMonthRule, juneJulyRule } from "./errorRules/dateRules";
import { distractorRule } from "./errorRules/distractorRule";
import type { ErrorRule, Explanation } from "./errorRules/errorRule";
import { invalidFormatRule } from "./errorRules/invalidFormatRule";
import { digitInversionRule, teenTenRule, twoThreeRule } from "./errorRules/numberWordRules";
import { beforeAfterRule, halfHourRule } from "./errorRules/timeRules";
import { zeroCountRule } from "./errorRules/zeroCountRule";
import type { ErrorCause, ErrorType } from "./errorTypes";
import type { ClipItem } from "./packSchemas";

/**
 * Where two causes explain an answer, the earlier one applies: a value that was really spoken is likelier than a
 * misheard one, and "1200" for 12,00 lacks a comma rather than having two extra zeros.
 */
const RULES: Record<ErrorCause, ErrorRule> = {
  distractor: distractorRule,
  halfHourOffset: halfHourRule,
  beforeAfterSwap: beforeAfterRule,
  dayMonthSwap: dayMonthRule,
  juneJulyConfusion: juneJulyRule,
  digitInversion: digitInversionRule,
  teenTenConfusion: teenTenRule,
  twoThreeConfusion: twoThreeRule,
  invalidFormat: invalidFormatRule,
  zeroCount: zeroCountRule,
};

export type ErrorDiagnosis = Explanation & { cause: ErrorCause };

/** Returns null for an empty or correct `userAnswer`, and if no single cause explains the whole difference. */
export function diagnoseError(item: ClipItem, userAnswer: string): ErrorDiagnosis | null {
  const compactAnswer = userAnswer.replace(/\s/g, "");
  if (compactAnswer === "" || isAnswerCorrect(item, compactAnswer)) return null;
  for (const cause of Object.keys(RULES) as ErrorCause[]) {
    const explanation = RULES[cause].diagnose(item, compactAnswer);
    if (explanation) return { cause, ...explanation };
  }
  return null;
}

export function classifyError(item: ClipItem, userAnswer: string): ErrorType {
  return diagnoseError(item, userAnswer)?.cause ?? "unclassified";
}

/** Whether `item` is suited to a drill on `cause`. */
export function canErrorOccur(item: ClipItem, cause: ErrorCause): boolean {
  return RULES[cause].canOccur(item);
}
