import { type Difficulty, VOICES } from "@/data/packSchemas";
import type { RandomSource } from "@/utils/random";

import { spellCardinal } from "../german/cardinals";
import type { ItemDraft } from "../itemDraft";
import { collectUnique, listRange, sampleInteger } from "./sampling";
import { assignVoices, createDraft, type DraftKind, type Utterance } from "./utterances";

const KIND: DraftKind = { category: "numbers", answerFormat: "number" };

/** `required` holds the boundaries and the values whose spelling is irregular or that the app uses as examples. */
const VALUE_GROUPS = [
  { difficulty: "medium", digitCount: 3, count: 150, required: [101, 111, 123, 200, 347, 999] },
  { difficulty: "medium", digitCount: 4, count: 150, required: [1000, 1001, 1005, 1100, 2068, 9999] },
  { difficulty: "hard", digitCount: 5, count: 100, required: [10_000, 20_030, 25_300] },
  { difficulty: "hard", digitCount: 6, count: 100, required: [100_000, 101_000] },
  { difficulty: "hard", digitCount: 7, count: 100, required: [1_000_000, 2_000_000, 9_999_999] },
] as const;

export function listNumberDrafts(random: RandomSource): ItemDraft[] {
  const easyDrafts = listRange(0, 100).flatMap((value) =>
    VOICES.map((voice) => createDraft(KIND, createUtterance(value, "easy"), voice)),
  );
  const utterances = VALUE_GROUPS.flatMap(({ difficulty, digitCount, count, required }) =>
    collectUnique<number>(count, required, createSamplers(random, digitCount)).map((value) =>
      createUtterance(value, difficulty),
    ),
  );
  return [...easyDrafts, ...assignVoices(KIND, utterances, random)];
}

function createUtterance(value: number, difficulty: Difficulty): Utterance {
  return { text: spellCardinal(value), answer: String(value), difficulty };
}

function createSamplers(random: RandomSource, digitCount: number): (() => number[])[] {
  const sampleValue = () => sampleInteger(random, 10 ** (digitCount - 1) + 1, 10 ** digitCount - 1);
  const sampleHundreds = () => truncate(sampleValue(), 2);

  const sampleAny = () => [sampleValue()];
  const sampleRound = () => [
    truncate(sampleValue(), sampleInteger(random, Math.floor(digitCount / 2), digitCount - 1)),
  ];
  const sampleInnerZero = () => {
    const digits = [...String(sampleValue())];
    const start = sampleInteger(random, 1, digitCount - 2);
    return [Number(digits.fill("0", start, sampleInteger(random, start + 1, digitCount - 1)).join(""))];
  };
  const sampleTeenAndTen = () => {
    const [hundreds, digit] = [sampleHundreds(), sampleInteger(random, 3, 9)];
    return [hundreds + 10 + digit, hundreds + 10 * digit];
  };
  const sampleInvertedPair = () => {
    const [hundreds, tens, units] = [sampleHundreds(), sampleInteger(random, 2, 9), sampleInteger(random, 2, 9)];
    return [hundreds + 10 * tens + units, hundreds + 10 * units + tens];
  };

  const samplers = [sampleAny, sampleRound, sampleInnerZero, sampleTeenAndTen, sampleRound, sampleInvertedPair];
  // 100 has three digits but belongs to the easy range.
  return samplers.map((sample) => () => sample().filter((value) => value > 100));
}

function truncate(value: number, zeroCount: number): number {
  return value - (value % 10 ** zeroCount);
}
