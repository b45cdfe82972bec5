import { createStore } from "zustand/vanilla";

import type { AudioEvent, AudioHandle, Dependencies } from "./dependencies";
import { loadAudio, type LoadedAudio } from "./loadedAudio";

/** Counts from the request to play: a preload can take any time, for example while the app is suspended. */
export const LOAD_TIMEOUT_MS = 5000;

/** How long after its expected end a play may go without a "finished" event. */
export const COMPLETION_GRACE_MS = 1500;

export type PlaybackOutcome = "completed" | "stopped" | "failed";

type Playback = {
  audio: LoadedAudio;
  resolve: (outcome: PlaybackOutcome) => void;
  started?: { handle: AudioHandle; timeoutMs: number };
};

/** Plays one clip at a time, and keeps at most the last played and one preloaded clip in memory. */
export function createClipPlayer(dependencies: Pick<Dependencies, "audioPlayer" | "fileStore" | "deviceState">) {
  const state = createStore<{ playingPath: string | null }>(() => ({ playingPath: null }));
  let currentAudio: LoadedAudio | undefined;
  let preloadedAudio: LoadedAudio | undefined;
  let playback: Playback | undefined;
  let timeoutTimer: ReturnType<typeof setTimeout> | undefined;

  function endPlayback(outcome: PlaybackOutcome) {
    if (!playback) return;
    const { started, resolve } = playback;
    playback = undefined;
    clearTimeout(timeoutTimer);
    started?.handle.pause();
    if (outcome === "failed") {
      currentAudio?.release();
      currentAudio = undefined;
    }
    state.setState({ playingPath: null });
    resolve(outcome);
  }

  function markPlaying(audioPath: string, timeoutMs: number) {
    clearTimeout(timeoutTimer);
    timeoutTimer = setTimeout(() => endPlayback("stopped"), timeoutMs);
    state.setState({ playingPath: audioPath });
  }

  function handleEvent(audio: LoadedAudio, { type }: AudioEvent) {
    if (playback?.audio !== audio || !playback.started) return;
    if (type === "finished") endPlayback("completed");
    else if (type === "error") endPlayback("failed");
    // A pause does not end the play: players also report one while they seek, and the system may resume.
    else if (type === "paused") state.setState({ playingPath: null });
    else if (type === "playing" && !state.getState().playingPath)
      markPlaying(audio.audioPath, playback.started.timeoutMs);
  }

  function createAudio(audioPath: string): LoadedAudio {
    const audio = loadAudio(dependencies, audioPath, (event) => handleEvent(audio, event));
    return audio;
  }

  function selectAudio(audioPath: string): LoadedAudio {
    if (currentAudio?.audioPath === audioPath) return currentAudio;
    currentAudio?.release();
    currentAudio = preloadedAudio?.audioPath === audioPath ? preloadedAudio : createAudio(audioPath);
    if (currentAudio === preloadedAudio) preloadedAudio = undefined;
    return currentAudio;
  }

  async function startPlayback(request: Playback, speed: number, onStart?: () => void) {
    timeoutTimer = setTimeout(() => endPlayback("failed"), LOAD_TIMEOUT_MS);
    // Without an await, a preloaded clip starts before React renders its question.
    const loadResult = request.audio.getPlayable() ?? (await request.audio.loadResult);
    if (playback !== request) return;
    if (!loadResult) return endPlayback("failed");
    request.started = { handle: loadResult.handle, timeoutMs: loadResult.durationMs / speed + COMPLETION_GRACE_MS };
    try {
      const playCall = loadResult.handle.play(speed);
      markPlaying(request.audio.audioPath, request.started.timeoutMs);
      onStart?.();
      await playCall;
    } catch {
      if (playback === request) endPlayback("failed");
    }
  }

  function releaseAll(): void {
    endPlayback("stopped");
    currentAudio?.release();
    preloadedAudio?.release();
    currentAudio = undefined;
    preloadedAudio = undefined;
  }

  // A clip must not continue mid-word on return.
  dependencies.deviceState.subscribe(({ isForeground }) => {
    if (!isForeground) endPlayback("stopped");
  });

  return {
    state,
    releaseAll,

    /** True from a request to play until the clip ends or is interrupted. */
    isBusy: (): boolean => playback !== undefined && (!playback.started || state.getState().playingPath !== null),

    /** Stops any other clip and plays `audioPath` from its start. */
    play(audioPath: string, speed: number, onStart?: () => void): Promise<PlaybackOutcome> {
      endPlayback("stopped");
      return new Promise((resolve) => {
        playback = { audio: selectAudio(audioPath), resolve };
        void startPlayback(playback, speed, onStart);
      });
    },

    preload(audioPath: string): void {
      if (preloadedAudio?.audioPath === audioPath || currentAudio?.audioPath === audioPath) return;
      preloadedAudio?.release();
      preloadedAudio = createAudio(audioPath);
    },

    stop: (): void => endPlayback("stopped"),

    releaseIfIdle(): void {
      if (!playback) releaseAll();
    },
  };
}
