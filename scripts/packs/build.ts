import prettyBytes from "pretty-bytes";

import { buildPacks, type BuildProgress } from "./buildPacks";
import { listDrafts } from "./drafts/listDrafts";
import { parseBuildArguments } from "./parseBuildArguments";
import { renderClip } from "./renderClip";
import { SYNTHESIZERS } from "./speech/voices";

const PROGRESS_INTERVAL = 100;

function printProgress({ category, completedCount, totalCount }: BuildProgress): void {
  if (completedCount % PROGRESS_INTERVAL === 0 || completedCount === totalCount) {
    console.log(`${category}: ${completedCount}/${totalCount} clips`);
  }
}

async function main(): Promise<void> {
  const entries = await buildPacks({
    ...parseBuildArguments(process.argv.slice(2)),
    listDrafts,
    renderClip: (turns) => renderClip(turns, SYNTHESIZERS),
    onProgress: printProgress,
  });
  for (const { url, itemCount, sizeBytes } of entries)
    console.log(`${url}: ${itemCount} items, ${prettyBytes(sizeBytes)}`);
}

main().catch((error: unknown) => {
  console.error(`Pack build failed: ${error instanceof Error ? error.message : String(error)}`);
  process.exitCode = 1;
});
