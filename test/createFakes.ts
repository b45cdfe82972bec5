import { randomUUID } from "node:crypto";

import seedrandom from "seedrandom";
import { createStore } from "zustand/vanilla";

import type { ClipItem } from "@/data/packSchemas";
import type { Dependencies, DeviceState, HapticEffect } from "@/services/dependencies";
import { createHttpPackSource } from "@/services/packSource";

import { createFakePackServer, FAKE_HOST_URL } from "../dev/fakePackServer";
import { createVirtualFileStore } from "../dev/virtualFileStore";
import { createFakeAudioPlayer } from "./fakeAudioPlayer";
import { createFakeFileBackend } from "./fakeFileBackend";
import { createFakeKeyValueStore } from "./fakeKeyValueStore";

export type Fakes = ReturnType<typeof createFakes>;

/** Returns the app's dependencies with a host that serves `packs`. The clock follows Jest's timers. */
export function createFakes(packs?: ClipItem[][]) {
  const server = createFakePackServer(packs);
  const fileBackend = createFakeFileBackend();
  const fileStore = createVirtualFileStore(fileBackend, server.fetch);
  const deviceState = createStore<DeviceState>(() => ({
    isForeground: true,
    isScreenReaderOn: false,
    isMuted: false,
    fontScale: 1,
  }));
  const announcements: string[] = [];
  const hapticEffects: HapticEffect[] = [];

  const dependencies = {
    keyValueStore: createFakeKeyValueStore(),
    fileStore,
    packSource: createHttpPackSource({ hostUrl: FAKE_HOST_URL, fetch: server.fetch, fileStore, deviceState }),
    audioPlayer: createFakeAudioPlayer(),
    haptics: { play: (effect) => void hapticEffects.push(effect) },
    screenReader: { announce: (message) => void announcements.push(message) },
    deviceState,
    clock: { getNow: () => new Date(), getMonotonicMs: () => performance.now() },
    random: seedrandom("test"),
    createId: randomUUID,
  } satisfies Dependencies;

  return { ...dependencies, server, fileBackend, hapticEffects, announcements };
}
