import seedrandom from "seedrandom";

import type { Category } from "@/data/packSchemas";
import type { RandomSource } from "@/utils/random";

import type { ItemDraft } from "../itemDraft";
import { listDateDrafts } from "./dateDrafts";
import { listMoneyDrafts } from "./moneyDrafts";
import { listNumberDrafts } from "./numberDrafts";
import { listPhoneDrafts } from "./phoneDrafts";
import { listTimeDrafts } from "./timeDrafts";

const GENERATORS: Partial<Record<Category, (random: RandomSource) => ItemDraft[]>> = {
  numbers: listNumberDrafts,
  dates: listDateDrafts,
  times: listTimeDrafts,
  money: listMoneyDrafts,
  phone: listPhoneDrafts,
};

/** Returns the same drafts on every call. Each category has its own seed, so a change to one leaves the others alone. */
export function listDrafts(category: Category): ItemDraft[] {
  const generate = GENERATORS[category];
  if (!generate) throw new Error(`category "${category}" has no draft generator`);
  return generate(seedrandom(category));
}
