import type { Page } from "@playwright/test";
import { strToU8, zipSync } from "fflate";

import { type Category, type ClipItem, MANIFEST_FILE_NAME, type PackIndexEntry } from "@/data/packSchemas";

import { readCommittedFile, readCommittedItems } from "../../test/readCommittedItems";

const CORS_HEADERS = { "Access-Control-Allow-Origin": "*" };

export function findItem(category: Category, isMatch: (item: ClipItem) => boolean): ClipItem {
  const item = readCommittedItems(category).find(isMatch);
  if (!item) throw new Error(`No item of category ${category} matches`);
  return item;
}

/** Replaces the host with packs that hold ten copies of one item, so that a drill shows exactly that item. */
export async function serveSingleItemPacks(
  page: Page,
  items: ClipItem[],
  { isAudioCorrupt = false } = {},
): Promise<void> {
  const index: PackIndexEntry[] = [];
  for (const item of items) {
    const { category, packVersion: version, audioKey } = item;
    const copies = Array.from({ length: 10 }, (_, copyIndex) => ({
      ...item,
      id: `${category}-${copyIndex}`,
      difficulty: "easy",
    }));
    const audio = isAudioCorrupt ? strToU8("corrupt") : readCommittedFile(category, audioKey);
    const archive = zipSync({ [MANIFEST_FILE_NAME]: strToU8(JSON.stringify(copies)), [audioKey]: audio });
    const url = `/packs/${category}-v${version}.zip`;
    index.push({ category, version, itemCount: copies.length, sizeBytes: archive.length, url });
    await page.route(`**${url}`, (route) => route.fulfill({ body: Buffer.from(archive), headers: CORS_HEADERS }));
  }
  await page.route("**/packs/index.json", (route) => route.fulfill({ json: index, headers: CORS_HEADERS }));
}

/** Makes the index list a later version of each pack, whose archive the host does not have. */
export async function announceUpdates(page: Page): Promise<void> {
  await page.route("**/packs/index.json", async (route) => {
    const index: PackIndexEntry[] = await (await route.fetch()).json();
    const json = index.map((entry) => ({ ...entry, version: entry.version + 1, url: "/packs/missing.zip" }));
    await route.fulfill({ json, headers: CORS_HEADERS });
  });
}
