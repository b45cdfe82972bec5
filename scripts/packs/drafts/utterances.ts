import type { AnswerFormat } from "@/data/answerFormats";
import { type Category, DIFFICULTIES, type Difficulty, type Voice } from "@/data/packSchemas";
import { type RandomSource, shuffle } from "@/utils/random";

import type { ItemDraft } from "../itemDraft";

/** The content of a single-turn item before it has a voice. */
export type Utterance = {
  text: string;
  answer: string;
  difficulty: Difficulty;
  accepted?: string[];
  promptText?: string;
};

export type DraftKind = { category: Category; answerFormat: AnswerFormat };

export function createDraft(kind: DraftKind, utterance: Utterance, voice: Voice): ItemDraft {
  const { text, answer, difficulty, accepted = [], promptText = null } = utterance;
  return { ...kind, difficulty, answer, accepted, promptText, voice, turns: [{ voice, text }] };
}

/** Splits each difficulty evenly between the voices, in random order so that the voice never hints at the answer. */
export function assignVoices(kind: DraftKind, utterances: readonly Utterance[], random: RandomSource): ItemDraft[] {
  const shuffled = shuffle(utterances, random);
  return DIFFICULTIES.flatMap((difficulty) => shuffled.filter((utterance) => utterance.difficulty === difficulty)).map(
    (utterance, index) => createDraft(kind, utterance, index % 2 === 0 ? "female" : "male"),
  );
}
