import { type Clip, type ClipQueue, createClipQueue } from "@/data/clipQueue";
import { balanceCategories, DRILL_LENGTH, MAX_REVIEW_LENGTH, rankClips } from "@/data/clipSelection";
import { canErrorOccur } from "@/data/errorClassification";
import type { ErrorCause } from "@/data/errorTypes";
import { sortOldestFirst } from "@/data/mistakes";
import { CATEGORIES, type Category } from "@/data/packSchemas";
import { readOpenMistakes } from "@/storage/mistakeRecords";
import { RECENT_ITEM_IDS_RECORD, SETTINGS_RECORD } from "@/storage/records";

import type { Services } from "./services";

export type DrillRequest =
  { type: "category"; category: Category } | { type: "cause"; cause: ErrorCause } | { type: "review" };

/** Enough replacements for unplayable clips; bounds the search for items of an error cause. */
const CAUSE_CANDIDATE_COUNT = 2 * DRILL_LENGTH;

async function loadClips({ packLibrary }: Services, categories: readonly Category[]): Promise<Clip[]> {
  return (await Promise.all(categories.map(packLibrary.loadClips))).flat();
}

async function rankByPreferences({ records, random }: Services, clips: Clip[]): Promise<Clip[]> {
  const { voicePref } = await records.read(SETTINGS_RECORD);
  return rankClips(clips, { voicePref, recentItemIds: await records.read(RECENT_ITEM_IDS_RECORD) }, random);
}

async function selectCategoryClips(services: Services, category: Category): Promise<Clip[]> {
  const { numbersDifficulty } = await services.records.read(SETTINGS_RECORD);
  const clips = await loadClips(services, [category]);
  return rankByPreferences(
    services,
    clips.filter(({ item }) => category !== "numbers" || item.difficulty === numbersDifficulty),
  );
}

async function selectMixedClips(services: Services): Promise<Clip[]> {
  return balanceCategories(await rankByPreferences(services, await loadClips(services, CATEGORIES)), services.random);
}

async function selectCauseClips(services: Services, cause: ErrorCause): Promise<Clip[]> {
  const selected: Clip[] = [];
  for (const clip of await selectMixedClips(services)) {
    if (canErrorOccur(clip.item, cause)) selected.push(clip);
    if (selected.length === CAUSE_CANDIDATE_COUNT) break;
  }
  return selected;
}

async function selectReviewClips(services: Services): Promise<Clip[]> {
  const mistakes = sortOldestFirst(await readOpenMistakes(services.records));
  const clips = await loadClips(services, [...new Set(mistakes.map((mistake) => mistake.category))]);
  // The app may have been terminated between a pack update and its own call of clearRemovedItems.
  void services.mistakeService.clearRemovedItems(clips.map((clip) => clip.item));
  const clipsById = new Map(clips.map((clip) => [clip.item.id, clip]));
  return mistakes.flatMap((mistake) => clipsById.get(mistake.itemId) ?? []);
}

export async function planDrill(services: Services, request: DrillRequest): Promise<ClipQueue> {
  switch (request.type) {
    case "category":
      return createClipQueue(await selectCategoryClips(services, request.category), DRILL_LENGTH);
    case "cause":
      return createClipQueue(await selectCauseClips(services, request.cause), DRILL_LENGTH);
    case "review":
      return createClipQueue(await selectReviewClips(services), MAX_REVIEW_LENGTH);
  }
}

export async function planExam(services: Services, questionCount: number): Promise<ClipQueue> {
  return createClipQueue(await selectMixedClips(services), questionCount);
}
