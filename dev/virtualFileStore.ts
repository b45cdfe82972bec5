import { strFromU8, strToU8, unzipSync } from "fflate";
import pLimit from "p-limit";

import type { FileStore } from "@/services/dependencies";

/** Maps each file path to the id of its content, so that moving a directory is one write. */
export type FileTable = Record<string, string>;

export interface FileBackend {
  readTable(): Promise<FileTable>;
  readContent(contentId: string): Promise<Uint8Array>;
  /** Applies the table and the added contents atomically. */
  commit(table: FileTable, addedContents: [string, Uint8Array][], removedContentIds: string[]): Promise<void>;
  createUri(path: string, content: Uint8Array): string;
  getFreeBytes(): Promise<number>;
}

const isWithin = (path: string, directory: string) => path === directory || path.startsWith(`${directory}/`);

function concatenateBytes(chunks: Uint8Array[]): Uint8Array {
  const content = new Uint8Array(chunks.reduce((length, chunk) => length + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    content.set(chunk, offset);
    offset += chunk.length;
  }
  return content;
}

/** A FileStore for the browser preview and the tests, where expo-file-system does not run. */
export function createVirtualFileStore(
  backend: FileBackend,
  fetch: (url: string, init: RequestInit) => Promise<Response>,
): FileStore {
  const serialize = pLimit(1);

  async function readFile(path: string): Promise<Uint8Array> {
    const contentId = (await backend.readTable())[path];
    if (contentId === undefined) throw new Error(`File ${path} does not exist`);
    return backend.readContent(contentId);
  }

  function writeFiles(files: [path: string, content: Uint8Array][]): Promise<void> {
    return serialize(async () => {
      const table = { ...(await backend.readTable()) };
      const contents = files.map(([path, content]): [string, Uint8Array] => [
        (table[path] ??= crypto.randomUUID()),
        content,
      ]);
      await backend.commit(table, contents, []);
    });
  }

  /** `getTargetPath` returns null to delete the file. */
  function relocateFiles(directory: string, getTargetPath: (path: string) => string | null): Promise<void> {
    return serialize(async () => {
      const table = { ...(await backend.readTable()) };
      const entries = Object.entries(table).filter(([path]) => isWithin(path, directory));
      const removedContentIds: string[] = [];
      for (const [path, contentId] of entries) {
        const targetPath = getTargetPath(path);
        delete table[path];
        if (targetPath === null) removedContentIds.push(contentId);
        else table[targetPath] = contentId;
      }
      if (entries.length > 0) await backend.commit(table, [], removedContentIds);
    });
  }

  return {
    async listDirectory(directory) {
      const paths = Object.keys(await backend.readTable()).filter((path) => path.startsWith(`${directory}/`));
      return [...new Set(paths.flatMap((path) => path.slice(directory.length + 1).split("/", 1)))];
    },
    // Directories exist only as path prefixes.
    createDirectory: async () => undefined,
    moveDirectory: (sourcePath, targetPath) =>
      relocateFiles(sourcePath, (path) => targetPath + path.slice(sourcePath.length)),
    remove: (path) => relocateFiles(path, () => null),
    readText: async (path) => strFromU8(await readFile(path)),
    writeText: (path, text) => writeFiles([[path, strToU8(text)]]),
    getFileSize: async (path) => (await readFile(path)).length,
    getFreeBytes: () => backend.getFreeBytes(),
    getUri: async (path) => backend.createUri(path, await readFile(path)),

    async downloadFile(url, path, { signal, onProgress }) {
      const response = await fetch(url, { signal });
      if (!response.ok || !response.body) throw new Error(`GET ${url} returned status ${response.status}`);
      const reader = response.body.getReader();
      const chunks: Uint8Array[] = [];
      let byteCount = 0;
      try {
        for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
          chunks.push(chunk.value);
          onProgress((byteCount += chunk.value.length));
        }
      } finally {
        // Like Android, a failed download leaves a partial file.
        await writeFiles([[path, concatenateBytes(chunks)]]);
      }
    },

    async getUnzippedSize(archivePath) {
      let byteCount = 0;
      unzipSync(await readFile(archivePath), {
        filter({ originalSize }) {
          byteCount += originalSize;
          return false;
        },
      });
      return byteCount;
    },

    async unzip(archivePath, directory) {
      const files = Object.entries(unzipSync(await readFile(archivePath)));
      await writeFiles(files.map(([name, content]) => [`${directory}/${name}`, content]));
    },
  };
}
