import { CATEGORIES, type Category, type ClipItem } from "./packSchemas";

/** An item with the FileStore path of its audio. */
export type Clip = { item: ClipItem; audioPath: string };

export type ClipQueue = {
  /** The clips still to be asked, starting with the current one. */
  remaining: Clip[];
  /** Used instead of unplayable clips, best first. */
  replacements: Clip[];
  consecutiveFailureCount: number;
};

/** After this many unplayable clips in a row, the pack counts as damaged. */
const MAX_CONSECUTIVE_FAILURES = 5;

export function createClipQueue(rankedClips: Clip[], length: number): ClipQueue {
  return {
    remaining: rankedClips.slice(0, length),
    replacements: rankedClips.slice(length),
    consecutiveFailureCount: 0,
  };
}

export function advanceQueue(queue: ClipQueue): ClipQueue {
  return { ...queue, remaining: queue.remaining.slice(1), consecutiveFailureCount: 0 };
}

/** Replaces the current clip with the first of `replacements`, or drops it if there is none. */
export function skipUnplayableClip({ remaining, replacements, consecutiveFailureCount }: ClipQueue): ClipQueue {
  return {
    remaining: [...replacements.slice(0, 1), ...remaining.slice(1)],
    replacements: replacements.slice(1),
    consecutiveFailureCount: consecutiveFailureCount + 1,
  };
}

/** Returns the clip to ask next, or how the run ends. */
export function getQueueStatus(
  queue: ClipQueue,
  answerCount: number,
): { type: "question"; clip: Clip } | { type: "finished" } | { type: "unplayable" } {
  const [clip] = queue.remaining;
  if (queue.consecutiveFailureCount >= MAX_CONSECUTIVE_FAILURES) return { type: "unplayable" };
  if (clip) return { type: "question", clip };
  return { type: answerCount > 0 ? "finished" : "unplayable" };
}

export function listCategories(queue: ClipQueue): Category[] {
  return CATEGORIES.filter((category) => queue.remaining.some((clip) => clip.item.category === category));
}
