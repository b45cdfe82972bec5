import type { Difficulty } from "@/data/packSchemas";
import type { RandomSource } from "@/utils/random";

import { hasShortForm, type PriceStyle, spellPrice } from "../german/prices";
import type { ItemDraft } from "../itemDraft";
import { collectUnique, sampleElement, sampleInteger } from "./sampling";
import { assignVoices, type Utterance } from "./utterances";

const ITEM_COUNT = 450;
const SHOP_CENTS = [10, 19, 20, 29, 30, 39, 40, 45, 49, 50, 59, 60, 69, 70, 75, 79, 80, 89, 90, 95, 99];

/** The boundaries, "ein Euro", and the amounts that differ only in the position of a zero. */
const REQUIRED_PRICES: [totalCents: number, style: PriceStyle][] = [
  [5, "standard"],
  [100, "standard"],
  [150, "short"],
  [399, "standard"],
  [399, "short"],
  [1205, "standard"],
  [1205, "full"],
  [1250, "standard"],
  [1250, "short"],
  [99_999_900, "standard"],
];

export function listMoneyDrafts(random: RandomSource): ItemDraft[] {
  const sampleEuros = (min: number, max: number, step = 1) =>
    100 * step * sampleInteger(random, min / step, max / step);
  const sampleShopPrice = (maxEuros: number) => sampleEuros(1, maxEuros) + sampleElement(random, SHOP_CENTS);
  const samplers = [
    () => [createUtterance(sampleInteger(random, 5, 99), "standard")],
    () => [createUtterance(sampleShopPrice(9), "standard")],
    () => [createUtterance(sampleShopPrice(30), "standard")],
    () => [createUtterance(sampleShopPrice(199), "standard")],
    () => [sampleShopPrice(9)].filter(hasShortForm).map((totalCents) => createUtterance(totalCents, "short")),
    () => [sampleShopPrice(99)].filter(hasShortForm).map((totalCents) => createUtterance(totalCents, "short")),
    () => [createUtterance(sampleEuros(1, 99) + sampleInteger(random, 1, 99), "full")],
    () => [createUtterance(sampleEuros(1, 60) + sampleInteger(random, 1, 9), "full")],
    () => [createUtterance(sampleEuros(2, 199), "standard")],
    () => [createUtterance(sampleEuros(250, 2500, 5), "standard")],
    () => [createUtterance(sampleEuros(200, 1999) + sampleInteger(random, 0, 99), "standard")],
    () => [createUtterance(sampleEuros(2500, sampleElement(random, [9900, 99_900, 999_900]), 100), "standard")],
  ];
  const required = REQUIRED_PRICES.map(([totalCents, style]) => createUtterance(totalCents, style));
  const utterances = collectUnique(ITEM_COUNT, required, samplers);
  return assignVoices({ category: "money", answerFormat: "money" }, utterances, random);
}

function createUtterance(totalCents: number, style: PriceStyle): Utterance {
  return {
    text: spellPrice(totalCents, style),
    answer: `${Math.floor(totalCents / 100)},${String(totalCents % 100).padStart(2, "0")}`,
    difficulty: getDifficulty(totalCents, style),
  };
}

function getDifficulty(totalCents: number, style: PriceStyle): Difficulty {
  if (totalCents >= 100_000) return "hard";
  return totalCents >= 2000 || style === "short" ? "medium" : "easy";
}
