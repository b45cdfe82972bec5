import {
  MANIFEST_FILE_NAME,
  manifestSchema,
  MAX_ARCHIVE_BYTES,
  type ClipItem,
  type PackIndexEntry,
} from "@/data/packSchemas";

import type { FileStore } from "./dependencies";
import { PackError } from "./packError";

export async function readManifest(
  fileStore: FileStore,
  directory: string,
  expectedItemCount: number,
): Promise<ClipItem[]> {
  const manifest: unknown = JSON.parse(await fileStore.readText(`${directory}/${MANIFEST_FILE_NAME}`));
  // Counted first, so that an oversized manifest is refused without validating each item.
  if (!Array.isArray(manifest) || manifest.length !== expectedItemCount) {
    throw new Error(`${MANIFEST_FILE_NAME} is not an array of ${expectedItemCount} items`);
  }
  return manifestSchema.parse(manifest);
}

/** Unzips the archive into `directory` and returns its items. Throws unless it is the pack that `entry` describes. */
export async function extractPack(
  fileStore: FileStore,
  entry: PackIndexEntry,
  archivePath: string,
  directory: string,
): Promise<ClipItem[]> {
  const archiveSize = await fileStore.getFileSize(archivePath);
  if (archiveSize !== entry.sizeBytes) throw new Error(`Archive has ${archiveSize} bytes, expected ${entry.sizeBytes}`);

  const unzippedSize = await fileStore.getUnzippedSize(archivePath);
  if (unzippedSize > MAX_ARCHIVE_BYTES) throw new PackError("tooLarge", `Archive expands to ${unzippedSize} bytes`);

  await fileStore.unzip(archivePath, directory);
  const items = await readManifest(fileStore, directory, entry.itemCount);
  const fileNames = new Set(await fileStore.listDirectory(directory));
  for (const { id, category, packVersion, audioKey } of items) {
    if (category !== entry.category || packVersion !== entry.version) {
      throw new Error(
        `Item ${id} belongs to ${category} v${packVersion}, expected ${entry.category} v${entry.version}`,
      );
    }
    if (!fileNames.has(audioKey)) throw new Error(`Audio file ${audioKey} of item ${id} is missing`);
  }
  return items;
}
