import { formatClockMinutes, getClockMinutes } from "../answerFields";
import { type ClipItem, getAnswerFormat } from "../packSchemas";
import { listSpokenAnswers } from "../spokenAnswers";
import type { SpokenTime } from "../spokenTimes";
import { createPredictionRule, type Explanation } from "./errorRule";

export const halfHourRule = createPredictionRule((item) =>
  listAcceptedTimes(item)
    .filter(({ time }) => time.fractionToken)
    .map(({ time, minutes }) => ({
      answer: formatClockMinutes(minutes + 60),
      explain: () => explainHourFraction(time, minutes),
    })),
);

export const beforeAfterRule = createPredictionRule((item) =>
  listAcceptedTimes(item)
    .filter(({ time }) => time.relativePhrase)
    .map(({ time, minutes }) => ({
      answer: formatClockMinutes(minutes - 2 * time.offsetMinutes),
      explain: () => explainDirection(time, minutes),
    })),
);

/** Pairs each accepted answer, in minutes after midnight, with the phrase that speaks it. */
function listAcceptedTimes(item: ClipItem): { time: SpokenTime; minutes: number }[] {
  if (getAnswerFormat(item) !== "time") return [];
  return listSpokenAnswers(item).flatMap(({ time, fields }) =>
    time ? [{ time, minutes: getClockMinutes(fields) }] : [],
  );
}

function explainHourFraction(time: SpokenTime, minutes: number): Explanation {
  const fractionWord = time.fractionToken?.lowercaseText;
  const fractionTime = minutes - time.offsetMinutes;
  const distance = time.fractionMinutes === 30 ? "half an hour" : `${time.fractionMinutes} minutes`;
  const rule =
    `“${fractionWord} ${time.hourToken.text}” is ${distance} before ` +
    `${formatClockMinutes(fractionTime + time.fractionMinutes)}, so ${formatClockMinutes(fractionTime)}`;
  return {
    title: `“${fractionWord}” names the next hour`,
    body: time.relativePhrase
      ? `${rule}. That makes “${time.relativePhrase}” ${formatClockMinutes(minutes)}.`
      : `${rule}, not ${formatClockMinutes(minutes + 60)}.`,
  };
}

function explainDirection({ relativePhrase, offsetMinutes }: SpokenTime, minutes: number): Explanation {
  const [germanWord, meaning, opposite] = offsetMinutes < 0 ? ["vor", "before", "after"] : ["nach", "after", "before"];
  const distance = Math.abs(offsetMinutes) === 1 ? "1 minute" : `${Math.abs(offsetMinutes)} minutes`;
  return {
    title: `“${germanWord}” means ${meaning}, not ${opposite}`,
    body:
      `“${relativePhrase}” is ${distance} ${meaning} ${formatClockMinutes(minutes - offsetMinutes)}, ` +
      `so ${formatClockMinutes(minutes)}, not ${formatClockMinutes(minutes - 2 * offsetMinutes)}.`,
  };
}
