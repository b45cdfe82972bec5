import seedrandom from "seedrandom";

import type { Category } from "@/data/packSchemas";
import type { RandomSource } from "@/utils/random";

import { listConversationDrafts } from "../conversations/conversationDrafts";
import type { ItemDraft } from "../itemDraft";
import { listDateDrafts } from "./dateDrafts";
import { listMoneyDrafts } from "./moneyDrafts";
import { listNumberDrafts } from "./numberDrafts";
import { listPhoneDrafts } from "./phoneDrafts";
import { listTimeDrafts } from "./timeDrafts";

const GENERATORS: Record<Category, (random: RandomSource) => ItemDraft[]> = {
  numbers: listNumberDrafts,
  dates: listDateDrafts,
  times: listTimeDrafts,
  money: listMoneyDrafts,
  phone: listPhoneDrafts,
  conversation: listConversationDrafts,
};

/** Returns the same drafts on every call. Each category has its own seed, so a change to one leaves the others alone. */
export function listDrafts(category: Category): ItemDraft[] {
  return GENERATORS[category](seedrandom(category));
}
