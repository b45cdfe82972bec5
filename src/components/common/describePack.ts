import type { PackStatus } from "@/data/packStatus";
import { formatSize } from "@/utils/formatting";

/** Returns the status text of `pack`, or undefined if it is absent, outdated or ready. */
export function describePack(pack: PackStatus, isInstalled: boolean): string | undefined {
  switch (pack.status) {
    case "checking":
      return "Checking…";
    case "offline":
      return "Connect to download";
    case "downloading":
      if (pack.sizeBytes === 0) return "Connecting…";
      return `${Math.floor((pack.downloadedBytes * 100) / pack.sizeBytes)}% of ${formatSize(pack.sizeBytes)}`;
    case "installing":
      return "Installing…";
    case "failed":
      if (pack.failure === "diskFull") return "Not enough space";
      return isInstalled ? "Update failed" : "Download failed";
    default:
      return undefined;
  }
}
