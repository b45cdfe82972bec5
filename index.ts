import "react-native-get-random-values";

import AsyncStorage from "@react-native-async-storage/async-storage";
import { v4 as createUuid } from "uuid";

import { observeDeviceState } from "@/platform/deviceState";
import { createExpoAudioPlayer } from "@/platform/expoAudioPlayer";
import { expoFileStore } from "@/platform/expoFileStore";
import { expoHaptics } from "@/platform/expoHaptics";
import { systemScreenReader } from "@/platform/screenReader";
import { systemClock } from "@/platform/systemClock";
import { registerApp } from "@/registerApp";
import { createHttpPackSource } from "@/services/packSource";

const hostUrl = process.env.EXPO_PUBLIC_PACK_HOST_URL;
if (!hostUrl) throw new Error("EXPO_PUBLIC_PACK_HOST_URL was not set at build time. See docs/release.md.");

const deviceState = observeDeviceState();

registerApp({
  keyValueStore: AsyncStorage,
  fileStore: expoFileStore,
  packSource: createHttpPackSource({ hostUrl, fetch, fileStore: expoFileStore, deviceState }),
  audioPlayer: createExpoAudioPlayer(),
  haptics: expoHaptics,
  screenReader: systemScreenReader,
  deviceState,
  clock: systemClock,
  random: Math.random,
  createId: () => createUuid(),
});
