import { listAcceptedAnswers } from "../answers";
import type { ErrorCause } from "../errorTypes";
import { type ClipItem, getAnswerFormat } from "../packSchemas";

// These generators edit the digits of the answer and share no code with the transcript parser that they test.

/** The characters of `item.answer` that one word for 0–99 speaks. */
type DigitSpan = { start: number; end: number; isOrdinal?: boolean };

const GENERATORS: Record<ErrorCause, (item: ClipItem) => string[]> = {
  digitInversion: (item) =>
    replaceSpans(item, (digits) => (/^([2-9])(?!\1)[1-9]$/.test(digits) ? [...digits].reverse().join("") : null)),
  teenTenConfusion: (item) =>
    replaceSpans(item, (digits) => {
      if (/^1[3-9]$/.test(digits)) return `${digits[1]}0`;
      return /^[3-9]0$/.test(digits) ? `1${digits[0]}` : null;
    }),
  twoThreeConfusion: (item) =>
    replaceSpans(item, (digits, isOrdinal) => {
      const pattern = isOrdinal ? /^[23][23]$/ : /^[02-9]?[23]$/;
      if (!pattern.test(digits) || (item.transcript.includes("zwo") && digits.endsWith("2"))) return null;
      return digits.slice(0, -1) + (digits.endsWith("2") ? "3" : "2");
    }),
  halfHourOffset: (item) =>
    /(halb|dreiviertel) |^viertel (?!vor|nach)/.test(item.transcript) ? shiftTimes(item, 60) : [],
  beforeAfterSwap(item) {
    const [, word = "", direction] = /^(\S+) (vor|nach) /.exec(item.transcript) ?? [];
    const minutes = { fünf: 5, zehn: 10, Viertel: 15, zwanzig: 20 }[word];
    return minutes ? shiftTimes(item, direction === "vor" ? 2 * minutes : -2 * minutes) : [];
  },
  juneJulyConfusion: (item) =>
    item.category === "dates" && /Ju[nl]i/.test(item.transcript)
      ? [item.answer.replace(/\.0[67]\./, item.transcript.includes("Juni") ? ".7." : ".6.")]
      : [],
  dayMonthSwap: (item) => (getAnswerFormat(item) === "date" ? [item.answer.replace(/^(\d+)\.(\d+)/, "$2.$1")] : []),
  zeroCount(item) {
    const { answer } = item;
    if (getAnswerFormat(item) === "time") return [];
    if (getAnswerFormat(item) === "date") return [answer.replace(/\.20(\d\d)$/, ".2000$1")];
    return [
      answer.replace(/^([1-9]\d*?)0/, "$1"),
      answer.replace(/^([1-9])(\d\d)$/, "$100$2"),
      answer.replace(",0", ","),
    ];
  },
  invalidFormat(item) {
    const withoutSeparators = item.answer.replace(/[.:,]/g, "");
    return [withoutSeparators, item.answer.replace(/\.\d\d(\d\d)$/, ".$1"), item.answer.replace(/:0/, ":")];
  },
  distractor: (item) => item.distractors ?? [],
};

/** Returns what a learner would type for `item` after making the error `cause`. Some results may be correct answers. */
export function generateErrors(item: ClipItem, cause: ErrorCause): string[] {
  return GENERATORS[cause](item);
}

function replaceSpans(item: ClipItem, replace: (digits: string, isOrdinal: boolean) => string | null): string[] {
  return listDigitSpans(item).flatMap(({ start, end, isOrdinal = false }) => {
    const replacement = replace(item.answer.slice(start, end), isOrdinal);
    return replacement === null ? [] : [item.answer.slice(0, start) + replacement + item.answer.slice(end)];
  });
}

function listDigitSpans(item: ClipItem): DigitSpan[] {
  const { answer, transcript, category } = item;
  const lastPair = { start: answer.length - 2, end: answer.length };
  switch (getAnswerFormat(item)) {
    case "number":
      return listIntegerSpans(0, answer.length).map((span) => ({ ...span, isOrdinal: transcript.includes("Stock") }));
    case "money":
      return [...listIntegerSpans(0, answer.indexOf(",")), lastPair];
    case "date":
      return [{ start: 0, end: 2, isOrdinal: true }, lastPair];
    case "time":
      return category === "times" && /Uhr( \S+)?$/.test(transcript) && !transcript.endsWith("s")
        ? [{ start: 0, end: answer.indexOf(":") }, lastPair]
        : [];
    case "digits":
      return category === "phone" ? listPhoneSpans(item) : [];
  }
}

/** Each group of three digits is spoken as a hundreds digit and a pair. */
function listIntegerSpans(start: number, end: number): DigitSpan[] {
  if (end <= start) return [];
  const hundreds = end - start >= 3 ? [{ start: end - 3, end: end - 2 }] : [];
  return [{ start: Math.max(start, end - 2), end }, ...hundreds, ...listIntegerSpans(start, end - 3)];
}

function listPhoneSpans({ answer, transcript }: ClipItem): DigitSpan[] {
  const spokenGroups = transcript.split(", ");
  return [...answer.matchAll(/\d+/g)].flatMap(({ 0: digits, index: start }, groupIndex) =>
    spokenGroups[groupIndex]?.includes(" ")
      ? [...digits].map((_, offset) => ({ start: start + offset, end: start + offset + 1 }))
      : listIntegerSpans(start, start + digits.length),
  );
}

function shiftTimes(item: ClipItem, offsetMinutes: number): string[] {
  if (item.category !== "times") return [];
  return listAcceptedAnswers(item).map((answer) => {
    const [hour = 0, minute = 0] = answer.split(":").map(Number);
    return new Date(Date.UTC(2000, 0, 1, hour, minute + offsetMinutes)).toISOString().slice(11, 16);
  });
}
