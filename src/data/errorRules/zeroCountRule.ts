import { type AnswerFormat, normalizeAnswer } from "../answerFormats";
import { listAcceptedAnswers } from "../answers";
import { groupDigits } from "../digitGrouping";
import { isScaleSegment } from "../numberWords";
import { type ClipItem, getAnswerFormat } from "../packSchemas";
import { parseSpokenTokens } from "../spokenTokens";
import type { ErrorRule, Explanation } from "./errorRule";

/**
 * Captures the text before, in and after the one field whose zeros a learner has to count. A time has none, and
 * neither has a day or a month: "zwanzig Uhr" typed as 2:00 is a misheard word.
 */
const FIELD_PATTERNS: Record<AnswerFormat, RegExp | null> = {
  number: /^()([1-9]\d*)()$/,
  date: /^(\d+\.\d+\.)([1-9]\d*)()$/,
  time: null,
  money: /^()([1-9]\d*)(,\d\d)$/,
  digits: /^()(\d+)()$/,
};

/** Matches the normalized answers on which the error is likely. */
const ERROR_PRONE_PATTERNS: Record<AnswerFormat, RegExp | null> = {
  number: /\d{3}/,
  date: /\.\d00\d$/,
  time: null,
  money: /\d{3},|,0[1-9]/,
  digits: /00/,
};

const DIGIT_COUNT_WORDS: Record<number, string> = { 2: "two", 3: "three", 6: "six" };

export const zeroCountRule: ErrorRule = {
  diagnose(item, userAnswer) {
    const format = getAnswerFormat(item);
    const typed = normalizeTypedAnswer(format, userAnswer);
    for (const answer of listAcceptedAnswers(item)) {
      const expected = normalizeAnswer(format, answer) ?? "";
      const explanation = diagnoseCents(item, expected, typed) ?? diagnoseField(item, expected, typed);
      if (explanation) return explanation;
    }
    return undefined;
  },
  canOccur(item) {
    const format = getAnswerFormat(item);
    return ERROR_PRONE_PATTERNS[format]?.test(normalizeAnswer(format, item.answer) ?? "") ?? false;
  },
};

function normalizeTypedAnswer(format: AnswerFormat, userAnswer: string): string {
  // A year with the wrong number of zeros is invalid, so normalizeAnswer would reject the date.
  if (format === "date") return userAnswer.replace(/(^|\.)0(?=\d\.)/g, "$1");
  return normalizeAnswer(format, userAnswer) ?? "";
}

function diagnoseCents(item: ClipItem, expected: string, typed: string): Explanation | undefined {
  const [, euros, centDigit] = /^(\d+),0([1-9])$/.exec(expected) ?? [];
  if (!centDigit || typed !== `${euros},${centDigit}0`) return undefined;
  const word = findSpokenNumber(item, centDigit)?.text;
  return {
    title: "A zero is missing after the comma",
    body: `Cents take two digits, so ${word ? `“${word}”` : centDigit} is 0${centDigit}: ${expected}. Without that zero it means ${centDigit}0 cents.`,
  };
}

function diagnoseField(item: ClipItem, expected: string, typed: string): Explanation | undefined {
  const format = getAnswerFormat(item);
  const [, prefix, expectedDigits, suffix] = FIELD_PATTERNS[format]?.exec(expected) ?? [];
  const [, typedPrefix, typedDigits, typedSuffix] = FIELD_PATTERNS[format]?.exec(typed) ?? [];
  if (!expectedDigits || !typedDigits || prefix !== typedPrefix || suffix !== typedSuffix) return undefined;
  if (!hasOnlyExtraZeros(typedDigits, expectedDigits) && !hasOnlyExtraZeros(expectedDigits, typedDigits)) {
    return undefined;
  }
  return {
    title: describeZeroDifference(typedDigits.length - expectedDigits.length),
    body:
      (format === "digits" ? undefined : explainPlaceValue(item, expectedDigits, typedDigits)) ??
      explainZeroCounts(item, expectedDigits, typedDigits),
  };
}

/** Whether deleting one or more zeros from `longer` gives `shorter`. A zero that only moved does not count. */
function hasOnlyExtraZeros(longer: string, shorter: string): boolean {
  let matchedCount = 0;
  for (const digit of longer) {
    if (digit === shorter[matchedCount]) matchedCount++;
    else if (digit !== "0") return false;
  }
  return matchedCount === shorter.length && longer.length > shorter.length;
}

function describeZeroDifference(extraZeroCount: number): string {
  if (extraZeroCount > 0) return extraZeroCount === 1 ? "One zero too many" : `${extraZeroCount} zeros too many`;
  return extraZeroCount === -1 ? "A zero is missing" : `${-extraZeroCount} zeros are missing`;
}

function explainPlaceValue(item: ClipItem, expectedDigits: string, typedDigits: string): string | undefined {
  const token = findSpokenNumber(item, expectedDigits);
  if (!token?.segments) return undefined;
  const [largestScale] = token.segments.filter(isScaleSegment).sort((first, second) => second.value - first.value);
  if (!largestScale) return `“${token.text}” is ${expectedDigits}, not ${typedDigits}.`;
  const digitCount = String(largestScale.value).length - 1;
  return (
    `Exactly ${DIGIT_COUNT_WORDS[digitCount]} digits come after “${largestScale.text}”. ` +
    `Here ${expectedDigits.slice(0, -digitCount)} is followed by ${expectedDigits.slice(-digitCount)}, ` +
    `which makes ${groupDigits(Number(expectedDigits))}.`
  );
}

function explainZeroCounts(item: ClipItem, expectedDigits: string, typedDigits: string): string {
  const hint = findSpokenNumber(item, "0") ? " Write one 0 for each “null”." : "";
  return `The answer has ${describeZeroCount(expectedDigits)}, and you typed ${describeZeroCount(typedDigits)}.${hint}`;
}

function describeZeroCount(digits: string): string {
  const zeroCount = digits.replace(/[^0]/g, "").length;
  return zeroCount === 1 ? "1 zero" : `${zeroCount || "no"} zeros`;
}

function findSpokenNumber(item: ClipItem, digits: string) {
  return parseSpokenTokens(item.transcript).find((token) => token.value === Number(digits));
}
