import type { Difficulty } from "@/data/packSchemas";

import type { Turn } from "../itemDraft";
import type { SpokenFormName } from "./spokenForms";

export const VARIANT_INDEXES = [0, 1] as const;
export type VariantIndex = (typeof VARIANT_INDEXES)[number];

export type Slot = {
  form: SpokenFormName;
  /** One value per variant, written as an answer: "42", "03.07.2024", "19:30", "3,99" or "030 23 12". */
  values: [string, string];
};

/** One scene, which is rendered once per variant. */
export type ConversationScript = {
  difficulty: Difficulty;
  /** A German question whose only right answer is the `answer` slot. */
  promptText: string;
  /** Set if the scene fixes the half of the day ("morgen früh"), so that "halb acht" has one reading. */
  hasUnambiguousHours?: true;
  /** `{name}` in a text is replaced by the slot of that name. Every spoken value must be a slot. */
  turns: Turn[];
  /** Each other slot in the answer format of `answer` becomes a distractor. */
  slots: { answer: Slot; [name: string]: Slot };
};
