import { createStore, delMany, get, setMany } from "idb-keyval";

import type { FileBackend, FileTable } from "./virtualFileStore";

const TABLE_KEY = "table";

/** Keeps files in IndexedDB, so that packs survive a reload. */
export function createBrowserFileBackend(): FileBackend {
  const store = createStore("halbacht-files", "files");
  const urisByPath = new Map<string, string>();
  let currentTable = get<FileTable>(TABLE_KEY, store).then((table) => table ?? {});

  return {
    readTable: () => currentTable,
    async readContent(contentId) {
      const content = await get<Uint8Array>(contentId, store);
      if (!content) throw new Error(`Content ${contentId} does not exist`);
      return content;
    },
    async commit(table, addedContents, removedContentIds) {
      await setMany([...addedContents, [TABLE_KEY, table]], store);
      currentTable = Promise.resolve(table);
      await delMany(removedContentIds, store);
    },
    createUri(path, content) {
      // The fragment tells a browser test which clip is playing.
      const uri =
        urisByPath.get(path) ?? `${URL.createObjectURL(new Blob([content.slice()], { type: "audio/mpeg" }))}#${path}`;
      urisByPath.set(path, uri);
      return uri;
    },
    async getFreeBytes() {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
  };
}
