import { type PackIndexEntry, packIndexSchema } from "@/data/packSchemas";

import type { Dependencies, DownloadOptions, FileStore } from "./dependencies";
import { PackError } from "./packError";

export const INDEX_TIMEOUT_MS = 10_000;
export const STALL_TIMEOUT_MS = 30_000;

export interface PackSource {
  fetchIndex(): Promise<PackIndexEntry[]>;
  downloadArchive(entry: PackIndexEntry, path: string, options: DownloadOptions): Promise<void>;
}

type HttpPackSourceOptions = {
  hostUrl: string;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  fileStore: Pick<FileStore, "downloadFile">;
  deviceState: Dependencies["deviceState"];
};

export function createHttpPackSource({ hostUrl, fetch, fileStore, deviceState }: HttpPackSourceOptions): PackSource {
  const indexUrl = new URL("/packs/index.json", hostUrl);

  return {
    async fetchIndex() {
      const controller = new AbortController();
      const timer = setTimeout(() => controller.abort(), INDEX_TIMEOUT_MS);
      try {
        const response = await fetch(indexUrl.href, {
          signal: controller.signal,
          credentials: "omit",
          headers: { "Cache-Control": "no-cache" },
        });
        if (response.status !== 200) throw new Error(`GET ${indexUrl.href} returned status ${response.status}`);
        return packIndexSchema.parse(await response.json());
      } finally {
        clearTimeout(timer);
      }
    },

    async downloadArchive(entry, path, { signal, onProgress }) {
      const url = new URL(entry.url, indexUrl);
      if (url.origin !== indexUrl.origin)
        throw new PackError("foreignUrl", `url ${entry.url} is not on ${indexUrl.origin}`);
      if (signal.aborted) throw new Error(`Download of ${url.href} was aborted before its start`);

      const controller = new AbortController();
      let abortError: PackError | undefined;
      const abortDownload = (error?: PackError) => {
        abortError ??= error;
        controller.abort();
      };
      let stallTimer: ReturnType<typeof setTimeout> | undefined;
      const restartStallTimer = () => {
        clearTimeout(stallTimer);
        // A suspended app receives no progress, although its download may continue.
        if (!deviceState.getState().isForeground) return;
        stallTimer = setTimeout(
          () => abortDownload(new PackError("timeout", `No progress for ${STALL_TIMEOUT_MS} ms`)),
          STALL_TIMEOUT_MS,
        );
      };
      restartStallTimer();
      const unsubscribe = deviceState.subscribe(({ isForeground }, previous) => {
        if (isForeground !== previous.isForeground) restartStallTimer();
      });
      signal.addEventListener("abort", () => abortDownload());

      let receivedBytes = 0;
      let isSettled = false;
      const reportProgress = (downloadedBytes: number) => {
        // Native progress events can repeat a count, and can arrive after the result.
        if (isSettled || downloadedBytes <= receivedBytes) return;
        receivedBytes = downloadedBytes;
        restartStallTimer();
        if (downloadedBytes <= entry.sizeBytes) onProgress(downloadedBytes);
        else abortDownload(new PackError("damaged", `Archive is larger than sizeBytes ${entry.sizeBytes}`));
      };

      try {
        await fileStore.downloadFile(url.href, path, { signal: controller.signal, onProgress: reportProgress });
      } catch (error) {
        throw abortError ?? error;
      } finally {
        isSettled = true;
        unsubscribe();
        clearTimeout(stallTimer);
      }
    },
  };
}
