import { readFileSync } from "node:fs";
import { basename, join } from "node:path";

import { strFromU8, unzipSync } from "fflate";

import { type Category, type ClipItem, MANIFEST_FILE_NAME, manifestSchema, packIndexSchema } from "@/data/packSchemas";

const PACKS_DIRECTORY = process.env.PACKS_DIRECTORY ?? join(__dirname, "..", "packs");

/** Returns a file of the archive that packs/index.json lists for `category`. */
export function readCommittedFile(category: Category, fileName: string): Uint8Array {
  const index = packIndexSchema.parse(JSON.parse(readFileSync(join(PACKS_DIRECTORY, "index.json"), "utf8")));
  const entry = index.find((candidate) => candidate.category === category);
  if (!entry) throw new Error(`packs/index.json has no entry for category "${category}"`);
  const archive = readFileSync(join(PACKS_DIRECTORY, basename(entry.url)));
  const content = unzipSync(archive, { filter: (file) => file.name === fileName })[fileName];
  if (!content) throw new Error(`${entry.url} has no ${fileName}`);
  return content;
}

export function readCommittedItems(category: Category): ClipItem[] {
  return manifestSchema.parse(JSON.parse(strFromU8(readCommittedFile(category, MANIFEST_FILE_NAME))));
}
