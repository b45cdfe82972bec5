import { availableParallelism } from "node:os";

import pLimit from "p-limit";

import type { Category, PackIndexEntry } from "@/data/packSchemas";

import { createItem } from "./createItem";
import type { ItemDraft, Turn } from "./itemDraft";
import { createVersionedArchive, type PackArchive, type RenderedDraft } from "./packArchive";
import { readArchive, writeArchives } from "./packDirectory";
import type { Clip } from "./renderClip";

export type BuildProgress = { category: Category; completedCount: number; totalCount: number };

export type BuildOptions = {
  outputDirectory: string;
  categories: readonly Category[];
  listDrafts: (category: Category) => ItemDraft[];
  renderClip: (turns: readonly Turn[]) => Promise<Clip>;
  onProgress: (progress: BuildProgress) => void;
};

/** Writes to `outputDirectory` only after every category is built, so a failure leaves it untouched. */
export async function buildPacks(options: BuildOptions): Promise<PackIndexEntry[]> {
  const { outputDirectory, categories, listDrafts } = options;
  const packs = categories.map((category) => ({ category, drafts: listDrafts(category) }));
  // Reports invalid content before minutes of synthesis. Duration and version do not affect the checks.
  for (const draft of packs.flatMap(({ drafts }) => drafts)) createItem(draft, 1, 1);

  const archives: PackArchive[] = [];
  for (const { category, drafts } of packs) {
    const previous = await readArchive(outputDirectory, category);
    archives.push(createVersionedArchive(category, await renderDrafts(category, drafts, options), previous));
  }
  await writeArchives(outputDirectory, archives);
  return archives.map(({ entry }) => entry);
}

async function renderDrafts(
  category: Category,
  drafts: readonly ItemDraft[],
  { renderClip, onProgress }: BuildOptions,
): Promise<RenderedDraft[]> {
  const limit = pLimit(availableParallelism());
  let completedCount = 0;
  try {
    return await limit.map(drafts, async (draft) => {
      const clip = await renderClip(draft.turns);
      onProgress({ category, completedCount: ++completedCount, totalCount: drafts.length });
      return { draft, clip };
    });
  } finally {
    // After a failure, the queued drafts would otherwise still be synthesized.
    limit.clearQueue();
  }
}
