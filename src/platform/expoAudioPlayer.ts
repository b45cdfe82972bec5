import { type AudioMode, type AudioStatus, createAudioPlayer, setAudioModeAsync } from "expo-audio";

import type { AudioEvent, AudioPlayer } from "@/services/dependencies";

/**
 * react-native-volume-manager keeps the iOS audio session active while the app is open, so any other interruptionMode
 * would lower or stop the audio of other apps for that whole time.
 */
const AUDIO_MODE: Partial<AudioMode> = { playsInSilentMode: true, interruptionMode: "mixWithOthers" };

/** The default tolerance of a seek is unlimited on iOS. */
const SEEK_TOLERANCE_MS = 0;

function toEvent(status: AudioStatus): AudioEvent | null {
  if (status.error) return { type: "error" };
  if (status.didJustFinish) return { type: "finished" };
  if (status.playing) return { type: "playing" };
  // A player that seeks to the start or fills its buffer is not interrupted.
  return status.currentTime > 0 && !status.isBuffering ? { type: "paused" } : null;
}

export function createExpoAudioPlayer(): AudioPlayer {
  let isAudioModeSet = false;

  /** Runs at the first play, because react-native-volume-manager sets its own iOS audio category as it loads. */
  async function setAudioMode() {
    await setAudioModeAsync(AUDIO_MODE);
    isAudioModeSet = true;
  }

  return {
    load(uri, onEvent) {
      // iOS reports volume changes only to an active audio session.
      const player = createAudioPlayer(null, { keepAudioSessionActive: true });
      let isLoaded = false;
      let hasPlayed = false;
      // An object, so that a play that awaited can tell whether it is still the latest request.
      let playRequest: object | null = null;

      const subscription = player.addListener("playbackStatusUpdate", (status) => {
        // expo-audio resumes a clip on return to the foreground, even if pause() was called in the background.
        if (status.playing && !playRequest) return player.pause();
        if (!isLoaded && status.isLoaded && !status.error) {
          isLoaded = true;
          // iOS sends this status once, and its duration is 0 if the item became ready before the player.
          onEvent({ type: "loaded", durationMs: player.duration * 1000 });
        }
        const event = toEvent(status);
        if (event) onEvent(event);
      });
      // Only after subscribing, so that no load error is missed.
      player.replace({ uri });

      function pause() {
        playRequest = null;
        player.pause();
      }

      return {
        async play(speed) {
          const request = {};
          playRequest = request;
          if (!isAudioModeSet) await setAudioMode();
          if (playRequest === request && hasPlayed) await player.seekTo(0, SEEK_TOLERANCE_MS, SEEK_TOLERANCE_MS);
          if (playRequest !== request) return;
          hasPlayed = true;
          player.setPlaybackRate(speed, "high");
          player.play();
        },
        pause,
        release() {
          subscription.remove();
          pause();
          player.remove();
          player.release();
        },
      };
    },
  };
}
