import { markCleared } from "@/data/mistakes";
import type { ClipItem } from "@/data/packSchemas";
import type { Mistake } from "@/data/progressSchemas";
import { readMistake, readOpenMistakes, writeMistake } from "@/storage/mistakeRecords";
import type { RecordStore } from "@/storage/recordStore";

import type { Clock } from "./dependencies";

export type MistakeService = ReturnType<typeof createMistakeService>;

export function createMistakeService(records: RecordStore, clock: Clock) {
  const updateMistake = (itemId: string, update: (mistake: Mistake) => Mistake) =>
    records.transact(async (transaction) => {
      const mistake = await readMistake(transaction, itemId);
      if (mistake) await writeMistake(transaction, update(mistake));
    });

  const removeMistake = (itemId: string) =>
    updateMistake(itemId, (mistake) => markCleared(mistake, clock.getNow().toISOString()));

  return {
    removeMistake,

    restoreMistake: (itemId: string) =>
      updateMistake(itemId, (mistake) => ({ ...mistake, status: "open", clearedAt: null })),

    /** Clears the mistakes whose item is gone from its pack. `packItems` holds all items of one or more packs. */
    async clearRemovedItems(packItems: ClipItem[]): Promise<void> {
      const categories = new Set(packItems.map((item) => item.category));
      const itemIds = new Set(packItems.map((item) => item.id));
      // One transaction each, because one that rewrote every shard could exceed the size limit of the journal.
      for (const { category, itemId } of await records.transact(readOpenMistakes)) {
        if (categories.has(category) && !itemIds.has(itemId)) await removeMistake(itemId);
      }
    },
  };
}
