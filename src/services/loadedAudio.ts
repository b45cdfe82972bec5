import type { AudioEvent, AudioHandle, Dependencies } from "./dependencies";

export type LoadedAudio = {
  audioPath: string;
  /** Null if the file fails to load or is released first. */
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
