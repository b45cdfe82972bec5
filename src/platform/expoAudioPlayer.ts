import { type AudioStatus, createAudioPlayer, setAudioModeAsync } from "expo-audio";

import type { AudioEvent, AudioPlayer } from "@/services/dependencies";

function toEvent(status: AudioStatus): AudioEvent | null {
  if (status.error) return { type: "error" };
  if (status.didJustFinish) return { type: "finished" };
  if (status.playing) return { type: "playing" };
  // A player that seeks to the start or fills its buffer is not interrupted.
  return status.currentTime > 0 && !status.isBuffering ? { type: "paused" } : null;
}

export function createExpoAudioPlayer(): AudioPlayer {
  let audioModeRequest: Promise<void> | undefined;

  return {
    load(uri, onEvent) {
      // Set at first use, because react-native-volume-manager selects a category that obeys the silent switch as it loads.
      audioModeRequest ??= setAudioModeAsync({ playsInSilentMode: true, interruptionMode: "duckOthers" });
      const player = createAudioPlayer(null, { keepAudioSessionActive: true });
      let isLoaded = false;
      let playCount = 0;
      let isPlayRequested = false;

      const subscription = player.addListener("playbackStatusUpdate", (status) => {
        if (!isLoaded && status.isLoaded && status.duration > 0) {
          isLoaded = true;
          onEvent({ type: "loaded", durationMs: status.duration * 1000 });
        }
        const event = toEvent(status);
        if (event) onEvent(event);
      });
      // Only after subscribing, so that no load error is missed.
      player.replace({ uri });

      return {
        async play(speed) {
          isPlayRequested = true;
          await audioModeRequest;
          if (isPlayRequested && playCount++ > 0) await player.seekTo(0);
          if (!isPlayRequested) return;
          player.setPlaybackRate(speed, "high");
          player.play();
        },
        pause() {
          isPlayRequested = false;
          player.pause();
        },
        release() {
          isPlayRequested = false;
          subscription.remove();
          player.pause();
          player.remove();
          player.release();
        },
      };
    },
  };
}
