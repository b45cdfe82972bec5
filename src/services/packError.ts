import type { PackFailure } from "@/data/packStatus";

export class PackError extends Error {
  constructor(
    readonly failure: PackFailure,
    message: string,
  ) {
    super(message);
  }
}
