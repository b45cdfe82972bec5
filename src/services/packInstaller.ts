import pLimit from "p-limit";
import { createStore } from "zustand/vanilla";

import { type Category, MAX_ARCHIVE_BYTES, MAX_ITEM_COUNT, type PackIndexEntry } from "@/data/packSchemas";
import type { PackFailure, PackTransfer } from "@/data/packStatus";

import type { Dependencies } from "./dependencies";
import type { MistakeService } from "./mistakeService";
import { extractPack } from "./packArchive";
import { PackError } from "./packError";
import type { PackLibrary } from "./packLibrary";

const TEMPORARY_DIRECTORY = "incoming";

/** Limits re-rendering, because a download reports progress for each chunk. */
const PROGRESS_STEP_COUNT = 50;

export function createPackInstaller(
  { fileStore, packSource, createId }: Dependencies,
  packLibrary: PackLibrary,
  mistakeService: MistakeService,
) {
  const transfers = createStore<Partial<Record<Category, PackTransfer>>>(() => ({}));
  const controllers = new Map<Category, AbortController>();
  const serializeExtraction = pLimit(1);

  /** Maps an error of `step` to `failure`. Native errors have no common code for a full disk, so space is measured. */
  async function runStep<T>(entry: PackIndexEntry, failure: PackFailure, step: () => Promise<T>): Promise<T> {
    try {
      return await step();
    } catch (error) {
      if (error instanceof PackError) throw error;
      const isDiskFull = (await fileStore.getFreeBytes()) < entry.sizeBytes;
      throw new PackError(isDiskFull ? "diskFull" : failure, String(error));
    }
  }

  async function fetchEntry(category: Category): Promise<PackIndexEntry> {
    const entry = (await packSource.fetchIndex()).find((candidate) => candidate.category === category);
    if (!entry) throw new PackError("network", `The index has no entry for category ${category}`);
    if (entry.sizeBytes > MAX_ARCHIVE_BYTES || entry.itemCount > MAX_ITEM_COUNT) {
      throw new PackError("tooLarge", `sizeBytes ${entry.sizeBytes} or itemCount ${entry.itemCount} exceeds the limit`);
    }
    // The archive and its extracted files exist at the same time.
    if ((await fileStore.getFreeBytes()) < 2 * entry.sizeBytes) {
      throw new PackError("diskFull", `Less than ${2 * entry.sizeBytes} bytes are free`);
    }
    return entry;
  }

  async function transferPack(category: Category, directory: string, signal: AbortSignal) {
    const setTransfer = (transfer: PackTransfer) => {
      if (!signal.aborted) transfers.setState({ [category]: transfer });
    };
    const archivePath = `${directory}/archive.zip`;
    const contentDirectory = `${directory}/content`;

    setTransfer({ status: "downloading", downloadedBytes: 0, sizeBytes: 0 });
    const entry = await fetchEntry(category);
    const { sizeBytes } = entry;
    let reportedBytes = -Infinity;
    const onProgress = (downloadedBytes: number) => {
      if (downloadedBytes - reportedBytes < sizeBytes / PROGRESS_STEP_COUNT) return;
      reportedBytes = downloadedBytes;
      setTransfer({ status: "downloading", downloadedBytes, sizeBytes });
    };
    onProgress(0);
    await runStep(entry, "network", async () => {
      await fileStore.createDirectory(directory);
      await packSource.downloadArchive(entry, archivePath, { signal, onProgress });
    });

    setTransfer({ status: "installing" });
    await serializeExtraction(() =>
      runStep(entry, "damaged", async () => {
        const items = await extractPack(fileStore, entry, archivePath, contentDirectory);
        if (signal.aborted) return;
        await packLibrary.addPack(entry, contentDirectory, items);
        void mistakeService.clearRemovedItems(items);
      }),
    );
  }

  /** A directory that cannot be deleted now is deleted at the next launch. */
  const removeTemporaryFiles = (directory: string) => fileStore.remove(directory).catch(() => undefined);

  /** Aborts a running transfer, or clears the status of a failed one. */
  function cancelTransfer(category: Category): void {
    controllers.get(category)?.abort();
    controllers.delete(category);
    transfers.setState({ [category]: undefined });
  }

  return {
    transfers,
    cancelTransfer,

    open: (): Promise<void> => removeTemporaryFiles(TEMPORARY_DIRECTORY),

    /** Installs the latest version and returns why that failed, if it did. A call during a transfer does nothing. */
    async installPack(category: Category): Promise<PackFailure | null> {
      if (controllers.has(category)) return null;
      const controller = new AbortController();
      controllers.set(category, controller);
      const directory = `${TEMPORARY_DIRECTORY}/${createId()}`;

      const failure = await transferPack(category, directory, controller.signal).then(
        () => null,
        (error: unknown): PackFailure => (error instanceof PackError ? error.failure : "network"),
      );
      await removeTemporaryFiles(directory);
      if (controller.signal.aborted) return null;
      controllers.delete(category);
      transfers.setState({ [category]: failure ? { status: "failed", failure } : undefined });
      return failure;
    },

    /** Deletes the installed version, and cancels a running update that would install the pack again. */
    uninstallPack(category: Category): Promise<void> {
      cancelTransfer(category);
      return packLibrary.deletePack(category);
    },
  };
}
