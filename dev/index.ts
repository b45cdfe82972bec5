import "@expo/metro-runtime";

import { CATEGORIES } from "@/data/packSchemas";
import { createExpoAudioPlayer } from "@/platform/expoAudioPlayer";
import { systemClock } from "@/platform/systemClock";
import { registerApp } from "@/registerApp";
import type { Dependencies } from "@/services/dependencies";
import { createHttpPackSource } from "@/services/packSource";
import { openServices } from "@/services/services";

import { observeBrowserDeviceState } from "./browserDeviceState";
import { createBrowserFileBackend } from "./browserFileBackend";
import { createBrowserKeyValueStore } from "./browserKeyValueStore";
import { createBrowserScreenReader } from "./browserScreenReader";
import { recordSampleHistory, SAMPLE_HISTORY_SIZE } from "./sampleHistory";
import { createVirtualFileStore } from "./virtualFileStore";

const query = new URLSearchParams(location.search);

// A browser bypasses its cache through `cache`; the Cache-Control header would cause a CORS preflight.
const fetchUncached = (url: string, init: RequestInit) => fetch(url, { ...init, headers: {}, cache: "no-store" });

const fileStore = createVirtualFileStore(createBrowserFileBackend(), fetchUncached);
const deviceState = observeBrowserDeviceState(query);
const hostUrl = process.env.EXPO_PUBLIC_PACK_HOST_URL || location.origin;

const dependencies: Dependencies = {
  keyValueStore: createBrowserKeyValueStore(),
  fileStore,
  packSource: createHttpPackSource({ hostUrl, fetch: fetchUncached, fileStore, deviceState }),
  audioPlayer: createExpoAudioPlayer(),
  haptics: { play: () => navigator.vibrate?.(10) },
  screenReader: createBrowserScreenReader(),
  deviceState,
  clock: systemClock,
  random: Math.random,
  createId: () => crypto.randomUUID(),
};

/** Installs all packs and records 30 days of answers, unless this browser already has a pack. */
async function installSampleData() {
  const { packInstaller, packLibrary, records } = await openServices(dependencies);
  if (CATEGORIES.some((category) => packLibrary.state.getState()[category])) return;
  await Promise.all(CATEGORIES.map(packInstaller.installPack));
  await records.waitUntilWritten();
  const clips = (await Promise.all(CATEGORIES.map(packLibrary.loadClips))).flat();
  await recordSampleHistory(
    dependencies,
    clips.map((clip) => clip.item),
    SAMPLE_HISTORY_SIZE,
  );
}

if (query.has("sample")) void installSampleData().then(() => registerApp(dependencies));
else registerApp(dependencies);
