import type { Clip } from "@/data/clipQueue";
import type { ClipItem } from "@/data/packSchemas";

import { createItem } from "./createItem";

/** Returns items with the answers 1 to `count`. */
export function createItems(count: number, fields: Partial<ClipItem> = {}): ClipItem[] {
  return Array.from({ length: count }, (_, index) => createItem({ answer: String(index + 1), ...fields }));
}

export function createClips(items: ClipItem[]): Clip[] {
  return items.map((item) => ({ item, audioPath: item.audioKey }));
}
