import { z } from "zod/v3";

import { type PackIndexEntry, packIndexEntrySchema } from "./packSchemas";

export const packRecordSchema = packIndexEntrySchema.omit({ url: true }).extend({ updatedAt: z.string() });

/** `directory` is a FileStore path. */
export type InstalledPack = z.infer<typeof packRecordSchema> & { directory: string };

export type PackFailure = "network" | "timeout" | "diskFull" | "damaged" | "tooLarge" | "foreignUrl";

export type PackTransfer =
  | { status: "downloading"; downloadedBytes: number; sizeBytes: number }
  | { status: "installing" }
  | { status: "failed"; failure: PackFailure };

export type PackStatus =
  PackTransfer | { status: "absent" | "outdated"; sizeBytes: number } | { status: "ready" | "checking" | "offline" };

type PackStatusInput = {
  installed: InstalledPack | undefined;
  transfer: PackTransfer | undefined;
  /** Undefined while the index is unknown or unreachable. */
  entry: PackIndexEntry | undefined;
  isIndexPending: boolean;
};

/** An installed version stays usable in every status, so callers check `installed` separately. */
export function getPackStatus({ installed, transfer, entry, isIndexPending }: PackStatusInput): PackStatus {
  if (transfer) return transfer;
  if (installed) {
    return entry && entry.version > installed.version
      ? { status: "outdated", sizeBytes: entry.sizeBytes }
      : { status: "ready" };
  }
  if (entry) return { status: "absent", sizeBytes: entry.sizeBytes };
  return { status: isIndexPending ? "checking" : "offline" };
}

export function isTransferRunning({ status }: PackStatus): boolean {
  return status === "downloading" || status === "installing";
}
