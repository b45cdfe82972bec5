import type { AudioEvent, AudioHandle, Dependencies } from "./dependencies";

export const LOAD_TIMEOUT_MS = 5000;

export type LoadedAudio = {
  audioPath: string;
  /** Null if the file fails to load in time or is released first. */
  loadResult: Promise<{ handle: AudioHandle; durationMs: number } | null>;
  release(): void;
};

export function loadAudio(
  { audioPlayer, fileStore }: Pick<Dependencies, "audioPlayer" | "fileStore">,
  audioPath: string,
  onEvent: (event: AudioEvent) => void,
): LoadedAudio {
  let handle: AudioHandle | undefined;
  let isReleased = false;
  let resolveLoad: (result: Awaited<LoadedAudio["loadResult"]>) => void;
  const loadResult: LoadedAudio["loadResult"] = new Promise((resolve) => (resolveLoad = resolve));
  const timer = setTimeout(() => resolveLoad(null), LOAD_TIMEOUT_MS);
  void loadResult.then(() => clearTimeout(timer));

  function handleEvent(event: AudioEvent) {
    if (event.type === "loaded" && handle) resolveLoad({ handle, durationMs: event.durationMs });
    if (event.type === "error") resolveLoad(null);
    onEvent(event);
  }

  fileStore
    .getUri(audioPath)
    .then((uri) => {
      if (!isReleased) handle = audioPlayer.load(uri, handleEvent);
    })
    .catch(() => resolveLoad(null));

  return {
    audioPath,
    loadResult,
    release() {
      isReleased = true;
      resolveLoad(null);
      handle?.release();
    },
  };
}
