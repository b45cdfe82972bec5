import type { Difficulty } from "@/data/packSchemas";
import type { RandomSource } from "@/utils/random";

import { type DigitGroup, hasMergingGroups, spellDigitGroups } from "../german/digitGroups";
import type { ItemDraft } from "../itemDraft";
import { collectUnique, sampleDigits, sampleElement, sampleInteger } from "./sampling";
import { assignVoices, type Utterance } from "./utterances";

const PHONE_NUMBER_COUNT = 160;
const COUNT_PER_OTHER_KIND = 30;
const ZWO_PROBABILITY = 0.35;

/** The Bundesnetzagentur reserves these ranges for media use (Mitteilung 148/2021), so no subscriber has them. */
const MEDIA_RANGES = [
  { areaCode: "030", prefix: "23125", freeDigitCount: 3 },
  { areaCode: "069", prefix: "90009", freeDigitCount: 3 },
  { areaCode: "040", prefix: "66969", freeDigitCount: 3 },
  { areaCode: "0221", prefix: "4710", freeDigitCount: 3 },
  { areaCode: "089", prefix: "99998", freeDigitCount: 3 },
  { areaCode: "0171", prefix: "39200", freeDigitCount: 2 },
  { areaCode: "0176", prefix: "040690", freeDigitCount: 2 },
];

/** Postcodes of city centers in all ten postal zones. */
const POSTCODES = `01067 04109 06108 10115 14467 18055 20095 23552 24103 28195 30159 34117 39104 40213 44135 45127
  48143 50667 53111 55116 60311 65183 66111 68159 70173 76133 79098 80331 86150 90402 93047 99084`.split(/\s+/);

/** Easy reads single digits, medium reads pairs, and hard mixes digits, pairs and hundreds. */
const DIFFICULTY_CYCLE = ["easy", "medium", "hard"] as const;

type DigitSequence = { digits: string; areaCode?: string; promptText?: string };

export function listPhoneDrafts(random: RandomSource): ItemDraft[] {
  const sampleWithoutLeadingZero = (minLength: number, maxLength: number) =>
    sampleInteger(random, 1, 9) + sampleDigits(random, sampleInteger(random, minLength, maxLength) - 1);
  const collect = (count: number, sampleSequence: () => DigitSequence) => {
    const samplers = DIFFICULTY_CYCLE.map((difficulty) => () => sampleUtterance(random, sampleSequence(), difficulty));
    return collectUnique(count, [], samplers);
  };
  const utterances = [
    ...collect(PHONE_NUMBER_COUNT, () => {
      const { areaCode, prefix, freeDigitCount } = sampleElement(random, MEDIA_RANGES);
      return { areaCode, digits: prefix + sampleDigits(random, freeDigitCount) };
    }),
    ...collect(COUNT_PER_OTHER_KIND, () => ({
      digits: sampleWithoutLeadingZero(3, 4),
      promptText: "Wie lautet die Durchwahl?",
    })),
    ...collect(COUNT_PER_OTHER_KIND, () => ({
      digits: sampleWithoutLeadingZero(6, 8),
      promptText: "Wie lautet die Kundennummer?",
    })),
    ...collect(COUNT_PER_OTHER_KIND, () => ({
      digits: sampleElement(random, POSTCODES),
      promptText: "Wie lautet die Postleitzahl?",
    })),
  ];
  return assignVoices({ category: "phone", answerFormat: "digits" }, utterances, random);
}

/** Returns no utterance if the sampled groups could be heard as one number. */
function sampleUtterance(random: RandomSource, sequence: DigitSequence, difficulty: Difficulty): Utterance[] {
  const areaGroups: DigitGroup[] = sequence.areaCode ? [{ digits: sequence.areaCode, reading: "digits" }] : [];
  const groups = [...areaGroups, ...splitIntoGroups(random, sequence.digits, difficulty)];
  if (hasMergingGroups(groups)) return [];
  const text = spellDigitGroups(groups, random() < ZWO_PROBABILITY ? "zwo" : "zwei");
  return [{ text, answer: groups.map((group) => group.digits).join(" "), difficulty, promptText: sequence.promptText }];
}

function splitIntoGroups(random: RandomSource, digits: string, difficulty: Difficulty): DigitGroup[] {
  if (digits === "") return [];
  const { length, reading } = chooseGroupShape(random, digits.length, difficulty);
  return [{ digits: digits.slice(0, length), reading }, ...splitIntoGroups(random, digits.slice(length), difficulty)];
}

function chooseGroupShape(
  random: RandomSource,
  remainingLength: number,
  difficulty: Difficulty,
): { length: number; reading: DigitGroup["reading"] } {
  // Pairs are counted from the right, so an odd digit comes first.
  if (difficulty === "medium") return { length: 2 - (remainingLength % 2), reading: "number" };
  // No length leaves a single digit for the last group.
  const lengths = (difficulty === "easy" ? [3, 4] : [2, 3]).filter((length) => remainingLength - length !== 1);
  const length = sampleElement(random, lengths);
  return { length, reading: difficulty === "hard" && random() < 0.75 ? "number" : "digits" };
}
