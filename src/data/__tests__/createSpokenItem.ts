import { createItem } from "../../../test/createItem";
import type { Category, ClipItem } from "../packSchemas";

/** `answers` lists the canonical answer and its alternatives: "7:30|19:30". */
export function createSpokenItem(category: Category, transcript: string, answers: string): ClipItem {
  const [answer = "", ...accepted] = answers.split("|");
  return createItem({ category, transcript, answer, accepted });
}
