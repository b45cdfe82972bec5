import pLimit from "p-limit";
import { createStore } from "zustand/vanilla";

import type { Clip } from "@/data/clipQueue";
import type { Category, ClipItem, PackIndexEntry } from "@/data/packSchemas";
import { type InstalledPack, packRecordSchema } from "@/data/packStatus";
import { parseJson } from "@/utils/json";

import type { Dependencies } from "./dependencies";
import { readManifest } from "./packArchive";

const PACKS_DIRECTORY = "packs";
const RECORD_FILE_NAME = "installation.json";

export type PackLibrary = ReturnType<typeof createPackLibrary>;

/**
 * The installed packs. A pack's record is a file in its directory, so one move installs both and the record cannot
 * disagree with the disk. A directory without a record is obsolete and is deleted.
 */
export function createPackLibrary({ fileStore, clock, createId }: Dependencies) {
  const state = createStore<Partial<Record<Category, InstalledPack>>>(() => ({}));
  const clipsByDirectory = new Map<string, Promise<Clip[]>>();
  const obsoleteDirectories: string[] = [];
  const leases = new Set<symbol>();
  const serializeChange = pLimit(1);

  const toClips = (items: ClipItem[], directory: string) =>
    items.map((item) => ({ item, audioPath: `${directory}/${item.audioKey}` }));

  async function deleteObsoleteDirectories() {
    if (leases.size > 0) return;
    // A directory that cannot be deleted now is found again at the next launch.
    await Promise.allSettled(obsoleteDirectories.splice(0).map((directory) => fileStore.remove(directory)));
  }

  async function uninstallDirectory(directory: string) {
    await fileStore.remove(`${directory}/${RECORD_FILE_NAME}`);
    clipsByDirectory.delete(directory);
    obsoleteDirectories.push(directory);
  }

  /** Makes `pack` the installed version of its category, and uninstalls the previous one. */
  async function activatePack(pack: InstalledPack) {
    const previous = state.getState()[pack.category];
    state.setState({ [pack.category]: pack });
    // A previous version that cannot be removed now is replaced again at the next launch.
    if (previous) await uninstallDirectory(previous.directory).catch(() => undefined);
  }

  async function readInstalledPack(directory: string): Promise<InstalledPack[]> {
    try {
      const record = parseJson(await fileStore.readText(`${directory}/${RECORD_FILE_NAME}`), packRecordSchema);
      if (record) return [{ ...record, directory }];
      obsoleteDirectories.push(directory);
    } catch {
      // The directory is listed only now, because listing a pack's audio files would slow each launch.
      if (!(await fileStore.listDirectory(directory)).includes(RECORD_FILE_NAME)) obsoleteDirectories.push(directory);
    }
    return [];
  }

  return {
    state,

    async open(): Promise<void> {
      const names = await fileStore.listDirectory(PACKS_DIRECTORY);
      const packs = (await Promise.all(names.map((name) => readInstalledPack(`${PACKS_DIRECTORY}/${name}`)))).flat();
      packs.sort((left, right) => left.version - right.version || left.updatedAt.localeCompare(right.updatedAt));
      for (const pack of packs) await activatePack(pack);
      await deleteObsoleteDirectories();
    },

    /** Moves a verified pack out of `sourceDirectory` and replaces the installed version. */
    addPack: (entry: PackIndexEntry, sourceDirectory: string, items: ClipItem[]): Promise<void> =>
      serializeChange(async () => {
        const { category, version, itemCount, sizeBytes } = entry;
        const record = { category, version, itemCount, sizeBytes, updatedAt: clock.getNow().toISOString() };
        // The id lets a damaged pack be replaced by the same version.
        const directory = `${PACKS_DIRECTORY}/${category}-v${version}-${createId()}`;
        await fileStore.writeText(`${sourceDirectory}/${RECORD_FILE_NAME}`, JSON.stringify(record));
        await fileStore.createDirectory(PACKS_DIRECTORY);
        await fileStore.moveDirectory(sourceDirectory, directory);
        clipsByDirectory.set(directory, Promise.resolve(toClips(items, directory)));
        await activatePack({ ...record, directory });
        await deleteObsoleteDirectories();
      }),

    /** Rejects, and keeps the pack, if its record cannot be removed. Does not stop an update: see packInstaller. */
    deletePack: (category: Category): Promise<void> =>
      serializeChange(async () => {
        const pack = state.getState()[category];
        if (!pack) return;
        await uninstallDirectory(pack.directory);
        state.setState({ [category]: undefined });
        await deleteObsoleteDirectories();
      }),

    /** Returns no clips if the pack is not installed or its manifest is damaged. */
    async loadClips(category: Category): Promise<Clip[]> {
      const pack = state.getState()[category];
      if (!pack) return [];
      const { directory, itemCount } = pack;
      const clips =
        clipsByDirectory.get(directory) ??
        readManifest(fileStore, directory, itemCount).then((items) => toClips(items, directory));
      clipsByDirectory.set(directory, clips);
      return clips.catch(() => {
        clipsByDirectory.delete(directory);
        return [];
      });
    },

    /** Keeps the audio files of replaced and deleted packs until the returned function is called. */
    acquireLease(): () => void {
      const lease = Symbol();
      leases.add(lease);
      return () => {
        leases.delete(lease);
        void deleteObsoleteDirectories();
      };
    },
  };
}
