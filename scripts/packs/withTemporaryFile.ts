import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

/** Calls `task` with a unique path that ends in `fileName`, and deletes the file afterwards. */
export async function withTemporaryFile<T>(fileName: string, task: (path: string) => Promise<T>): Promise<T> {
  const directory = await mkdtemp(join(tmpdir(), "halbacht-"));
  try {
    return await task(join(directory, fileName));
  } finally {
    await rm(directory, { recursive: true });
  }
}
