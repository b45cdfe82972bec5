import { createStore } from "zustand/vanilla";

import { type ClipQueue, listCategories } from "@/data/clipQueue";
import { createExamState, type ExamAction, type ExamState, reduceExam } from "@/data/examState";
import type { ExamOptions } from "@/data/settings";

import { createQuestionAudio } from "./questionAudio";
import type { Services } from "./services";

const EXAM_SPEED = 1;

export type ExamRun = ReturnType<typeof startExam>;

/** Connects the exam reducer to audio, storage and the clock. */
export function startExam(services: Services, options: ExamOptions, queue: ClipQueue) {
  const { sessionRecorder, packLibrary, clipPlayer, deviceState, getElapsedMs } = services;
  const state = createStore<ExamState & { isResultSaved: boolean }>(() => ({
    ...createExamState(options, queue),
    isResultSaved: false,
  }));
  const sessionId = sessionRecorder.startSession({
    mode: "exam",
    categories: listCategories(queue),
    examSecondsPerQ: options.secondsPerQuestion,
    examMaxReplays: options.maxReplays,
  });
  const releaseLease = packLibrary.acquireLease();
  const audio = createQuestionAudio(services, {
    getSpeed: () => EXAM_SPEED,
    onStart: () => dispatch({ type: "playStarted" }),
    onEnd: (outcome) =>
      dispatch(
        outcome === "failed" ? { type: "clipFailed" } : { type: "playEnded", isCompleted: outcome === "completed" },
      ),
  });
  // Timers do not run in the background, so the deadline is also checked on return.
  const unsubscribe = deviceState.subscribe(({ isForeground }) => {
    if (isForeground) dispatch({ type: "tick" });
  });
  let deadlineTimer: ReturnType<typeof setTimeout> | undefined;

  function scheduleDeadline({ phase }: ExamState) {
    clearTimeout(deadlineTimer);
    if (phase.type !== "question" || phase.timer.type === "waiting") return;
    deadlineTimer = setTimeout(() => dispatch({ type: "tick" }), Math.ceil(phase.timer.deadline - getElapsedMs()));
  }

  async function enterPhase({ phase, queue: { remaining }, answers }: ExamState) {
    if (phase.type === "question") return audio.present(phase.clip, remaining[1]);
    audio.stop();
    if (phase.type !== "finished") return;
    await sessionRecorder.endSession(sessionId, "completed", answers);
    state.setState({ isResultSaved: true });
  }

  function dispatch(action: ExamAction) {
    const previous = state.getState();
    const next = reduceExam(previous, action, getElapsedMs());
    state.setState(next);
    scheduleDeadline(next);
    const newAnswer = next.answers[previous.answers.length];
    if (newAnswer)
      void sessionRecorder.recordAttempt({ sessionId, mode: "exam" }, newAnswer, audio.getPlaybackMetrics());
    if (next.queue !== previous.queue) void enterPhase(next);
    else if (action.type === "replay" && next !== previous) audio.play();
  }

  void enterPhase(state.getState());

  return {
    state,
    sessionId,
    submitAnswer: (itemId: string, userAnswer: string) => dispatch({ type: "answer", itemId, userAnswer }),

    /** Starts the first play before its automatic start. */
    play(): void {
      const { phase } = state.getState();
      if (phase.type === "question" && phase.timer.type === "waiting") audio.play();
    },

    /** Does nothing during a play, so that a double tap costs one replay. */
    replay(): void {
      if (!clipPlayer.isBusy()) dispatch({ type: "replay" });
    },

    dispose(): void {
      clearTimeout(deadlineTimer);
      unsubscribe();
      audio.dispose();
      releaseLease();
      void sessionRecorder.endSession(sessionId, "abandoned", state.getState().answers);
    },
  };
}
