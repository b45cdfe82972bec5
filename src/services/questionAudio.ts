import type { Clip } from "@/data/clipQueue";

import type { PlaybackOutcome } from "./clipPlayer";
import type { Services } from "./services";
import type { PlaybackMetrics } from "./sessionRecorder";
import { CLIP_UNAVAILABLE_TOAST } from "./toasts";

export const PROMPT_DELAY_MS = 3000;

type Callbacks = { getSpeed: () => number; onStart?: () => void; onEnd: (outcome: PlaybackOutcome) => void };

type Question = {
  clip: Clip;
  nextClip: Clip | undefined;
  isAutoplayPending: boolean;
  playCount: number;
  firstPlayEndMs: number | null;
};

/** Plays the current question of a drill or an exam, and measures its PlaybackMetrics. */
export function createQuestionAudio(
  { clipPlayer, deviceState, toasts, getElapsedMs }: Services,
  { getSpeed, onStart, onEnd }: Callbacks,
) {
  let question: Question | undefined;
  let promptTimer: ReturnType<typeof setTimeout> | undefined;

  async function playQuestion(current: Question) {
    clearTimeout(promptTimer);
    const speed = getSpeed();
    const outcome = await clipPlayer.play(current.clip.audioPath, speed, () => {
      current.isAutoplayPending = false;
      current.playCount += 1;
      current.firstPlayEndMs ??= getElapsedMs() + current.clip.item.durationMs / speed;
      if (current.nextClip) clipPlayer.preload(current.nextClip.audioPath);
      onStart?.();
    });
    if (question !== current) return;
    if (outcome === "failed") {
      current.isAutoplayPending = false;
      toasts.show(CLIP_UNAVAILABLE_TOAST);
    }
    onEnd(outcome);
  }

  function scheduleAutoplay() {
    clearTimeout(promptTimer);
    const current = question;
    const { isForeground, isScreenReaderOn } = deviceState.getState();
    // A screen reader would speak over the clip.
    if (!current?.isAutoplayPending || !isForeground || isScreenReaderOn) return;
    if (current.clip.item.promptText) promptTimer = setTimeout(() => void playQuestion(current), PROMPT_DELAY_MS);
    else void playQuestion(current);
  }

  function stop() {
    // Without a question, a playing clip belongs to another screen.
    if (question) clipPlayer.stop();
    question = undefined;
    clearTimeout(promptTimer);
  }

  const unsubscribe = deviceState.subscribe((device, previous) => {
    if (device.isForeground !== previous.isForeground) scheduleAutoplay();
  });

  return {
    stop,

    present(clip: Clip, nextClip: Clip | undefined): void {
      clipPlayer.stop();
      question = { clip, nextClip, isAutoplayPending: true, playCount: 0, firstPlayEndMs: null };
      clipPlayer.preload(clip.audioPath);
      scheduleAutoplay();
    },

    play(): void {
      if (question) void playQuestion(question);
    },

    getPlaybackMetrics(): PlaybackMetrics {
      const now = getElapsedMs();
      return {
        replays: Math.max(0, (question?.playCount ?? 0) - 1),
        speed: getSpeed(),
        responseMs: Math.max(0, Math.round(now - (question?.firstPlayEndMs ?? now))),
      };
    },

    dispose(): void {
      stop();
      unsubscribe();
      // The following run can start before the screen of this one unmounts.
      clipPlayer.releaseIfIdle();
    },
  };
}
