import type { ItemDraft } from "../itemDraft";

export function createDraft(overrides: Partial<ItemDraft> = {}): ItemDraft {
  return {
    category: "numbers",
    answerFormat: "number",
    difficulty: "easy",
    answer: "7",
    accepted: [],
    promptText: null,
    voice: "female",
    turns: [{ voice: "female", text: "sieben" }],
    ...overrides,
  };
}
