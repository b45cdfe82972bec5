import type { ClipItem } from "@/data/packSchemas";

/** Returns a valid item; the id and audioKey follow from the category and the answer. */
export function createItem(fields: Partial<ClipItem> = {}): ClipItem {
  const { category = "numbers", answer = "47" } = fields;
  const id = fields.id ?? `${category}-${answer.replace(/\D/g, "_")}`;
  return {
    id,
    category,
    difficulty: "easy",
    answer,
    accepted: [],
    promptText: null,
    transcript: "siebenundvierzig",
    voice: "female",
    audioKey: `${id}.mp3`,
    durationMs: 1000,
    packVersion: 1,
    ...fields,
  };
}
