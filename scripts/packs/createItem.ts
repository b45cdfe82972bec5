import { createHash } from "node:crypto";

import { isAnswerCorrect, listAcceptedAnswers } from "@/data/answers";
import { type ClipItem, clipItemSchema, getAnswerFormat } from "@/data/packSchemas";
import { typeOnPad } from "@/data/padInput";

import type { ItemDraft } from "./itemDraft";

const ID_HASH_LENGTH = 10;

/** Depends only on what the learner hears and is asked, so stored mistakes survive a rebuild. */
export function createItemId({ category, turns, promptText }: ItemDraft): string {
  const content = JSON.stringify([turns.map(({ voice, text }) => [voice, text]), promptText]);
  return `${category}-${createHash("sha256").update(content).digest("hex").slice(0, ID_HASH_LENGTH)}`;
}

/** Throws if the app could not use the resulting item. */
export function createItem(draft: ItemDraft, durationMs: number, packVersion: number): ClipItem {
  const { turns, ...fields } = draft;
  const id = createItemId(draft);
  const transcript = turns.map((turn) => turn.text).join("\n");
  const result = clipItemSchema.safeParse({
    ...fields,
    id,
    transcript,
    audioKey: `${id}.mp3`,
    durationMs,
    packVersion,
  });
  const errors = result.success
    ? listContentErrors(result.data)
    : result.error.issues.map((issue) => `${issue.path.join(".")}: ${issue.message}`);
  if (!result.success || errors.length > 0) throw new Error(`Item "${transcript}" is invalid: ${errors.join("; ")}`);
  return result.data;
}

function listContentErrors(item: ClipItem): string[] {
  const isTypable = (answer: string) =>
    typeOnPad(getAnswerFormat(item), answer) === answer && isAnswerCorrect(item, answer);
  return [
    ...(/\d/.test(item.transcript) ? ["transcript has a digit"] : []),
    ...listAcceptedAnswers(item)
      .filter((answer) => !isTypable(answer))
      .map((answer) => `answer "${answer}" cannot be typed on the pad`),
    ...(item.distractors ?? [])
      .filter((distractor) => isAnswerCorrect(item, distractor))
      .map((distractor) => `distractor "${distractor}" is a correct answer`),
  ];
}
