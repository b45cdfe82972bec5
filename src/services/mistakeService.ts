import { markCleared } from "@/data/mistakes";
import type { ClipItem } from "@/data/packSchemas";
import type { Mistake } from "@/data/progressSchemas";
import { readMistake, readOpenMistakes, writeMistake } from "@/storage/mistakeRecords";
import type { RecordStore } from "@/storage/recordStore";

import type { Clock } from "./dependencies";

export type MistakeService = ReturnType<typeof createMistakeService>;

export function createMistakeService(records: RecordStore, clock: Clock) {
  const clearMistake = (mistake: Mistake) => markCleared(mistake, clock.getNow().toISOString());

  const updateMistake = (itemId: string, update: (mistake: Mistake) => Mistake) =>
    records.transact(async (transaction) => {
      const mistake = await readMistake(transaction, itemId);
      if (mistake) await writeMistake(transaction, update(mistake));
    });

  return {
    removeMistake: (itemId: string) => updateMistake(itemId, clearMistake),

    restoreMistake: (itemId: string) =>
      updateMistake(itemId, (mistake) => ({ ...mistake, status: "open", clearedAt: null })),

    /** Clears the mistakes whose item is gone from its pack. `packItems` holds all items of one or more packs. */
    clearRemovedItems(packItems: ClipItem[]): Promise<void> {
      const categories = new Set(packItems.map((item) => item.category));
      const itemIds = new Set(packItems.map((item) => item.id));
      return records.transact(async (transaction) => {
        for (const mistake of await readOpenMistakes(transaction)) {
          if (categories.has(mistake.category) && !itemIds.has(mistake.itemId)) {
            await writeMistake(transaction, clearMistake(mistake));
          }
        }
      });
    },
  };
}
