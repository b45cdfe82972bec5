import { existsSync } from "node:fs";
import { mkdir, mkdtemp, readFile, rename, rm, writeFile } from "node:fs/promises";
import { basename, join } from "node:path";

import { CATEGORIES, type Category, type PackIndexEntry, packIndexEntrySchema } from "@/data/packSchemas";

import type { PackArchive } from "./packArchive";

const INDEX_FILE_NAME = "index.json";

/** Unlike the app, rejects an invalid entry: dropping it would reset that pack's version. */
export async function readIndex(directory: string): Promise<PackIndexEntry[]> {
  const indexPath = join(directory, INDEX_FILE_NAME);
  if (!existsSync(indexPath)) return [];
  return packIndexEntrySchema.array().parse(JSON.parse(await readFile(indexPath, "utf8")));
}

export async function readArchive(directory: string, category: Category): Promise<PackArchive | undefined> {
  const entry = (await readIndex(directory)).find((candidate) => candidate.category === category);
  return entry && { entry, bytes: await readFile(join(directory, basename(entry.url))) };
}

/** Replaces the packs of the categories in `archives` and keeps all others. */
export async function writeArchives(directory: string, archives: readonly PackArchive[]): Promise<void> {
  const previousIndex = await readIndex(directory);
  const entries = [...archives.map(({ entry }) => entry), ...previousIndex];
  const index = CATEGORIES.flatMap((category) => entries.find((entry) => entry.category === category) ?? []);

  await writeFilesInOrder(directory, [
    ...archives.map(({ entry, bytes }) => ({ name: basename(entry.url), content: bytes })),
    // Last, so that the index never lists a missing archive.
    { name: INDEX_FILE_NAME, content: `${JSON.stringify(index, null, 2)}\n` },
  ]);
  const supersededEntries = previousIndex.filter(({ url }) => !index.some((entry) => entry.url === url));
  await Promise.all(supersededEntries.map(({ url }) => rm(join(directory, basename(url)), { force: true })));
}

/** Stages all files before the first rename, so that a failed write changes nothing. */
async function writeFilesInOrder(directory: string, files: { name: string; content: string | Uint8Array }[]) {
  await mkdir(directory, { recursive: true });
  const stagingDirectory = await mkdtemp(join(directory, ".staging-"));
  try {
    for (const { name, content } of files) await writeFile(join(stagingDirectory, name), content);
    for (const { name } of files) await rename(join(stagingDirectory, name), join(directory, name));
  } finally {
    await rm(stagingDirectory, { recursive: true });
  }
}
