import { type RandomSource, shuffle } from "@/utils/random";

import type { Clip } from "./clipQueue";
import { CATEGORIES } from "./packSchemas";
import type { Settings } from "./settings";

export const DRILL_LENGTH = 10;
export const MAX_REVIEW_LENGTH = 20;
export const RECENT_ATTEMPT_COUNT = 50;

const OTHER_VOICE_PENALTY = 4;
const RECENT_ITEM_PENALTY = 2;
const REPEATED_ANSWER_PENALTY = 1;

type SelectionPreferences = { voicePref: Settings["voicePref"]; recentItemIds: string[] };

/** Orders `clips` at random, best first. Recency is relaxed before voice, and a repeated answer before either. */
export function rankClips(
  clips: Clip[],
  { voicePref, recentItemIds }: SelectionPreferences,
  random: RandomSource,
): Clip[] {
  const recentIds = new Set(recentItemIds);
  const seenAnswers = new Set<string>();
  return shuffle(clips, random)
    .map((clip) => {
      const { id, voice, answer } = clip.item;
      const isOtherVoice = voicePref !== "any" && voice !== voicePref;
      const penalty = (isOtherVoice ? OTHER_VOICE_PENALTY : 0) + (recentIds.has(id) ? RECENT_ITEM_PENALTY : 0);
      // Both voices speak 0–100, and one drill should not ask a number twice.
      const answerKey = `${penalty} ${answer}`;
      const isRepeat = seenAnswers.has(answerKey);
      seenAnswers.add(answerKey);
      return { clip, penalty: penalty + (isRepeat ? REPEATED_ANSWER_PENALTY : 0) };
    })
    .sort((left, right) => left.penalty - right.penalty)
    .map(({ clip }) => clip);
}

/** Takes one clip from each category in turn, so that each prefix of the result is balanced. */
export function balanceCategories(rankedClips: Clip[], random: RandomSource): Clip[] {
  const groups = CATEGORIES.map((category) => rankedClips.filter((clip) => clip.item.category === category));
  const roundCount = Math.max(...groups.map((group) => group.length));
  return Array.from({ length: roundCount }, (_, round) =>
    shuffle(
      groups.flatMap((group) => group[round] ?? []),
      random,
    ),
  ).flat();
}
