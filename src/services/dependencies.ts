import type { StoreApi } from "zustand/vanilla";

import type { KeyValueStore } from "@/storage/keyValueStore";
import type { RandomSource } from "@/utils/random";

import type { PackSource } from "./packSource";

export interface Clock {
  getNow(): Date;
  /** Ignores changes of the system time, but may stand still while the device sleeps. */
  getMonotonicMs(): number;
}

export type AudioEvent =
  | { type: "loaded"; durationMs: number }
  /** "playing" and "paused" can repeat. A pause that the app did not request is an interruption. */
  | { type: "playing" | "paused" | "finished" | "error" };

export interface AudioHandle {
  /** Plays from the start, with the pitch preserved. Valid after the "loaded" event. */
  play(speed: number): Promise<void>;
  pause(): void;
  release(): void;
}

export interface AudioPlayer {
  /** Reports events asynchronously, until the handle is released. */
  load(uri: string, onEvent: (event: AudioEvent) => void): AudioHandle;
}

export type DownloadOptions = { signal: AbortSignal; onProgress: (downloadedBytes: number) => void };

/** Paths use "/" and are relative to the document directory, whose location changes between iOS app updates. */
export interface FileStore {
  /** Returns the entry names, or none if the directory does not exist. */
  listDirectory(path: string): Promise<string[]>;
  createDirectory(path: string): Promise<void>;
  /** One atomic rename. `targetPath` must not exist. */
  moveDirectory(sourcePath: string, targetPath: string): Promise<void>;
  /** Removes a file or a directory, if it exists. */
  remove(path: string): Promise<void>;
  readText(path: string): Promise<string>;
  writeText(path: string, text: string): Promise<void>;
  getFileSize(path: string): Promise<number>;
  getFreeBytes(): Promise<number>;
  getUri(path: string): Promise<string>;
  /** Rejects on a network error, an error status or an abort, and can leave a partial file. */
  downloadFile(url: string, path: string, options: DownloadOptions): Promise<void>;
  getUnzippedSize(archivePath: string): Promise<number>;
  /** Must not run concurrently, and can leave partial output. */
  unzip(archivePath: string, directory: string): Promise<void>;
}

export type HapticEffect = "tick" | "success" | "error";

export interface Haptics {
  play(effect: HapticEffect): void;
}

export interface ScreenReader {
  announce(message: string): void;
}

export type DeviceState = { isForeground: boolean; isScreenReaderOn: boolean; isMuted: boolean; fontScale: number };

/** Everything that an entry point hands to the app. */
export type Dependencies = {
  keyValueStore: KeyValueStore;
  fileStore: FileStore;
  packSource: PackSource;
  audioPlayer: AudioPlayer;
  haptics: Haptics;
  screenReader: ScreenReader;
  deviceState: StoreApi<DeviceState>;
  clock: Clock;
  random: RandomSource;
  createId: () => string;
};
