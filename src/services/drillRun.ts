import { createStore } from "zustand/vanilla";

import { type ClipQueue, listCategories } from "@/data/clipQueue";
import { createDrillState, type DrillAction, type DrillState, reduceDrill } from "@/data/drillState";
import type { AnsweredItem } from "@/data/progressSchemas";

import { createQuestionAudio } from "./questionAudio";
import type { Services } from "./services";
import type { AttemptOutcome } from "./sessionRecorder";

type DrillRunState = DrillState & {
  speed: number;
  /** By item id. An outcome arrives shortly after its answer. */
  outcomes: Record<string, AttemptOutcome>;
  durationMs: number;
};

export type DrillRun = ReturnType<typeof startDrill>;

/** Connects the drill reducer to audio and storage. */
export function startDrill(services: Services, mode: "practice" | "review", queue: ClipQueue, initialSpeed: number) {
  const { sessionRecorder, packLibrary, getElapsedMs, playHaptic } = services;
  const state = createStore<DrillRunState>(() => ({
    ...createDrillState(queue),
    speed: initialSpeed,
    outcomes: {},
    durationMs: 0,
  }));
  const categories = listCategories(queue);
  const sessionId = sessionRecorder.startSession({ mode, categories, examSecondsPerQ: null, examMaxReplays: null });
  const startMs = getElapsedMs();
  const releaseLease = packLibrary.acquireLease();
  const audio = createQuestionAudio(services, {
    getSpeed: () => state.getState().speed,
    onEnd: (outcome) => {
      if (outcome === "failed") dispatch({ type: "clipFailed" });
    },
  });

  async function recordAnswer(answer: AnsweredItem) {
    playHaptic(answer.correct ? "success" : "error");
    state.setState({ durationMs: getElapsedMs() - startMs });
    const outcome = await sessionRecorder.recordAttempt({ sessionId, mode }, answer, audio.getPlaybackMetrics());
    state.setState(({ outcomes }) => ({ outcomes: { ...outcomes, [answer.item.id]: outcome } }));
  }

  function enterPhase({ phase, queue: { remaining }, answers }: DrillState) {
    if (phase.type === "question") return audio.present(phase.clip, remaining[1]);
    if (phase.type === "feedback") void recordAnswer(phase.answer);
    else audio.stop();
    // The last answer completes the session, even if the learner leaves before the summary.
    if (remaining.length === 0 && answers.length > 0) void sessionRecorder.endSession(sessionId, "completed", answers);
  }

  function dispatch(action: DrillAction) {
    const previous = state.getState();
    const next = reduceDrill(previous, action);
    if (next === previous) return;
    state.setState(next);
    enterPhase(next);
  }

  enterPhase(state.getState());

  return {
    state,
    categories,
    play: audio.play,
    submitAnswer: (userAnswer: string) => dispatch({ type: "answer", userAnswer }),
    advance: () => dispatch({ type: "next" }),

    setSpeed(speed: number): void {
      state.setState({ speed });
      audio.play();
    },

    dispose(): void {
      audio.dispose();
      releaseLease();
      void sessionRecorder.endSession(sessionId, "abandoned", state.getState().answers);
    },
  };
}
