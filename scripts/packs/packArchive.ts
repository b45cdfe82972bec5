import { strToU8, zipSync } from "fflate";

import { type Category, MANIFEST_FILE_NAME, manifestSchema, type PackIndexEntry } from "@/data/packSchemas";

import { createItem } from "./createItem";
import type { ItemDraft } from "./itemDraft";
import type { Clip } from "./renderClip";

export type RenderedDraft = { draft: ItemDraft; clip: Clip };

export type PackArchive = { entry: PackIndexEntry; bytes: Uint8Array };

/** ZIP stores local time, so a local date gives the same bytes in every time zone. */
const MODIFICATION_TIME = new Date(2024, 0, 1, 12);

/** Returns `previous` again if the content has not changed, and else the next version. */
export function createVersionedArchive(
  category: Category,
  renderedDrafts: readonly RenderedDraft[],
  previous: PackArchive | undefined,
): PackArchive {
  // The manifest contains the version, so only archives of the same version can be compared.
  const archive = createArchive(category, renderedDrafts, previous?.entry.version ?? 1);
  if (!previous || Buffer.compare(archive.bytes, previous.bytes) === 0) return archive;
  return createArchive(category, renderedDrafts, previous.entry.version + 1);
}

function createArchive(category: Category, renderedDrafts: readonly RenderedDraft[], version: number): PackArchive {
  const files = renderedDrafts.map(({ draft, clip }) => ({ item: createItem(draft, clip.durationMs, version), clip }));
  const items = manifestSchema.parse(files.map(({ item }) => item));
  const audioFiles = Object.fromEntries(files.map(({ item, clip }) => [item.audioKey, clip.mp3]));
  const bytes = zipSync(
    { [MANIFEST_FILE_NAME]: strToU8(JSON.stringify(items)), ...audioFiles },
    { level: 0, mtime: MODIFICATION_TIME },
  );
  const url = `/packs/${category}-v${version}.zip`;
  return { entry: { category, version, itemCount: items.length, sizeBytes: bytes.length, url }, bytes };
}
