import type { FileBackend, FileTable } from "../dev/virtualFileStore";

export function createFakeFileBackend() {
  const contents = new Map<string, Uint8Array>();
  const countBytes = (values: Iterable<Uint8Array>) => [...values].reduce((sum, content) => sum + content.length, 0);

  const backend = {
    table: {} as FileTable,
    capacityBytes: 1e9,
    /** Each change of the file system lowers it; at 0, changes fail. */
    remainingCommitCount: Infinity,

    readTable: async (): Promise<FileTable> => backend.table,
    readContent: async (contentId: string) => contents.get(contentId) ?? new Uint8Array(),
    async commit(table: FileTable, addedContents: [string, Uint8Array][], removedContentIds: string[]): Promise<void> {
      if (backend.remainingCommitCount <= 0) throw new Error("File system is unavailable");
      const addedBytes = countBytes(addedContents.map(([, content]) => content));
      if (addedBytes > (await backend.getFreeBytes())) throw new Error("No space left on device");
      backend.remainingCommitCount -= 1;
      backend.table = table;
      for (const [contentId, content] of addedContents) contents.set(contentId, content);
      for (const contentId of removedContentIds) contents.delete(contentId);
    },
    createUri: (path: string) => `file:///${path}`,
    getFreeBytes: async (): Promise<number> => Math.max(0, backend.capacityBytes - countBytes(contents.values())),
  };
  return backend satisfies FileBackend;
}
