import type { Difficulty } from "@/data/packSchemas";
import type { RandomSource } from "@/utils/random";

import {
  type ClockTime,
  type ColloquialStyle,
  spellColloquialTime,
  spellDayPart,
  spellOfficialTime,
} from "../german/times";
import type { ItemDraft } from "../itemDraft";
import { collectUnique, listRange, sampleElement } from "./sampling";
import { assignVoices, type Utterance } from "./utterances";

const COLLOQUIAL_ITEM_COUNT = 300;
const ALL_HOURS = listRange(0, 23);
const CLOCK_FACE_HOURS = listRange(1, 12);
const QUARTER_MINUTES = [0, 15, 30, 45];
const OTHER_MINUTES = [5, 10, 20, 25, 35, 40, 50, 55];

export function listTimeDrafts(random: RandomSource): ItemDraft[] {
  const official = listTimes(ALL_HOURS, listRange(0, 59)).map(createOfficial);
  const required = [
    ...listTimes(CLOCK_FACE_HOURS, [15, 30, 45, ...OTHER_MINUTES]).map((time) => createColloquial(time, "standard")),
    ...listTimes(CLOCK_FACE_HOURS, [20, 40]).map((time) => createColloquial(time, "half")),
    ...listTimes([2, 5, 7, 8, 11, 12], [15, 45]).map((time) => createColloquial(time, "regional")),
    ...listTimes(ALL_HOURS, QUARTER_MINUTES).map(createWithDayPart),
  ];
  const sampleWithDayPart = () => [createWithDayPart(sampleElement(random, listTimes(ALL_HOURS, OTHER_MINUTES)))];
  const colloquial = collectUnique(COLLOQUIAL_ITEM_COUNT, required, [sampleWithDayPart]);
  return assignVoices({ category: "times", answerFormat: "time" }, [...official, ...colloquial], random);
}

function listTimes(hours: readonly number[], minutes: readonly number[]): ClockTime[] {
  return hours.flatMap((hour) => minutes.map((minute) => ({ hour, minute })));
}

function createOfficial(time: ClockTime): Utterance {
  return {
    text: spellOfficialTime(time),
    answer: formatTime(time),
    accepted: CLOCK_FACE_HOURS.includes(time.hour) ? [formatOtherHalfOfDay(time)] : [],
    difficulty: time.minute % 5 === 0 ? "easy" : "medium",
  };
}

function createColloquial(time: ClockTime, style: ColloquialStyle): Utterance {
  return {
    text: spellColloquialTime(time, style),
    answer: formatTime(time),
    accepted: [formatOtherHalfOfDay(time)],
    difficulty: style === "standard" ? getColloquialDifficulty(time) : "hard",
  };
}

function createWithDayPart(time: ClockTime): Utterance {
  return {
    text: `${spellColloquialTime(time)} ${spellDayPart(time)}`,
    answer: formatTime(time),
    difficulty: getColloquialDifficulty(time),
  };
}

/** "fünf vor halb acht" takes two steps of arithmetic. */
function getColloquialDifficulty({ minute }: ClockTime): Difficulty {
  return minute === 25 || minute === 35 ? "hard" : "medium";
}

function formatTime({ hour, minute }: ClockTime): string {
  return `${hour}:${String(minute).padStart(2, "0")}`;
}

function formatOtherHalfOfDay({ hour, minute }: ClockTime): string {
  return formatTime({ hour: (hour + 12) % 24, minute });
}
