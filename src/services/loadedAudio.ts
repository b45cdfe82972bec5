import type { AudioEvent, AudioHandle, Dependencies } from "./dependencies";

type PlayableAudio = { handle: AudioHandle; durationMs: number };

export type LoadedAudio = {
  audioPath: string;
  /** Null if the file fails to load or is released first. */
  loadResult: Promise<PlayableAudio | null>;
  /** Undefined until the file has loaded. */
  getPlayable(): PlayableAudio | undefined;
  release(): void;
};

export function loadAudio(
  { audioPlayer, fileStore }: Pick<Dependencies, "audioPlayer" | "fileStore">,
  audioPath: string,
  onEvent: (event: AudioEvent) => void,
): LoadedAudio {
  let handle: AudioHandle | undefined;
  let playable: PlayableAudio | undefined;
  let isReleased = false;
  let resolveLoad: (result: PlayableAudio | null) => void;
  const loadResult: LoadedAudio["loadResult"] = new Promise((resolve) => (resolveLoad = resolve));

  function handleEvent(event: AudioEvent) {
    if (event.type === "loaded" && handle) {
      playable = { handle, durationMs: event.durationMs };
      resolveLoad(playable);
    }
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
    getPlayable: () => playable,
    release() {
      isReleased = true;
      resolveLoad(null);
      handle?.release();
    },
  };
}
