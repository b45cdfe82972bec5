import type { AudioEvent, AudioHandle, AudioPlayer } from "@/services/dependencies";

export const FAKE_DURATION_MS = 1000;

/** Plays each clip for FAKE_DURATION_MS at speed 1, on Jest's timers. */
export function createFakeAudioPlayer() {
  const player = {
    plays: [] as { uri: string; speed: number }[],
    /** The `onEvent` of each handle that is playing. */
    playingListeners: new Set<(event: AudioEvent) => void>(),
    maxConcurrentPlayCount: 0,
    openHandleCount: 0,
    getLoadResult: (_uri: string): "loaded" | "error" | "noEvent" => "loaded",
    reportsCompletion: true,

    /** Sends `event`, such as an interruption, from the clip that is playing. */
    emitEvent(event: AudioEvent): void {
      for (const onEvent of [...player.playingListeners]) onEvent(event);
    },

    load(uri: string, onEvent: (event: AudioEvent) => void): AudioHandle {
      let timer: ReturnType<typeof setTimeout> | undefined;
      const pause = () => {
        clearTimeout(timer);
        player.playingListeners.delete(onEvent);
      };
      player.openHandleCount += 1;
      const loadResult = player.getLoadResult(uri);
      void Promise.resolve().then(() => {
        if (loadResult === "loaded") onEvent({ type: "loaded", durationMs: FAKE_DURATION_MS });
        if (loadResult === "error") onEvent({ type: "error" });
      });

      return {
        async play(speed) {
          pause();
          player.plays.push({ uri, speed });
          player.playingListeners.add(onEvent);
          player.maxConcurrentPlayCount = Math.max(player.maxConcurrentPlayCount, player.playingListeners.size);
          timer = setTimeout(() => {
            pause();
            if (player.reportsCompletion) onEvent({ type: "finished" });
          }, FAKE_DURATION_MS / speed);
        },
        pause,
        release() {
          pause();
          player.openHandleCount -= 1;
        },
      };
    },
  };
  return player satisfies AudioPlayer;
}
