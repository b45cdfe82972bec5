import { isAnswerCorrect } from "./answers";
import { advanceQueue, type Clip, type ClipQueue, getQueueStatus, skipUnplayableClip } from "./clipQueue";
import type { AnsweredItem } from "./progressSchemas";
import type { ExamOptions } from "./settings";

export const PASS_PERCENT = 60;

/** While the first play runs, `deadline` assumes that it ends after the item's durationMs. */
type ExamTimer = { type: "waiting" } | { type: "firstPlay" | "counting"; deadline: number };

type ExamPhase =
  | { type: "question"; clip: Clip; timer: ExamTimer; replaysLeft: number }
  | { type: "finished" }
  | { type: "unplayable" };

export type ExamState = { options: ExamOptions; queue: ClipQueue; answers: AnsweredItem[]; phase: ExamPhase };

export type ExamAction =
  | { type: "playStarted" }
  | { type: "playEnded"; isCompleted: boolean }
  | { type: "replay" }
  | { type: "tick" }
  | { type: "clipFailed" }
  /** `itemId` keeps a late Check from answering the following question. */
  | { type: "answer"; itemId: string; userAnswer: string };

export function createExamState(options: ExamOptions, queue: ClipQueue, answers: AnsweredItem[] = []): ExamState {
  const status = getQueueStatus(queue, answers.length);
  const phase: ExamPhase =
    status.type === "question" ? { ...status, timer: { type: "waiting" }, replaysLeft: options.maxReplays } : status;
  return { options, queue, answers, phase };
}

/** `now` is in milliseconds on a clock that never runs backwards. Returns `state` itself if nothing changes. */
export function reduceExam(state: ExamState, action: ExamAction, now: number): ExamState {
  const { options, queue, answers, phase } = state;
  if (phase.type !== "question") return state;
  const { timer, replaysLeft } = phase;
  const { item } = phase.clip;
  const limitMs = options.secondsPerQuestion * 1000;

  const setTimer = (nextTimer: ExamTimer) => ({ ...state, phase: { ...phase, timer: nextTimer } });
  const scoreAnswer = (userAnswer: string) =>
    createExamState(options, advanceQueue(queue), [
      ...answers,
      { item, userAnswer, correct: isAnswerCorrect(item, userAnswer) },
    ]);

  if (timer.type !== "waiting" && now >= timer.deadline) return scoreAnswer("");

  switch (action.type) {
    case "playStarted":
      return timer.type === "waiting"
        ? setTimer({ type: "firstPlay", deadline: now + item.durationMs + limitMs })
        : state;
    case "playEnded":
      if (timer.type !== "firstPlay") return state;
      return setTimer({ type: "counting", deadline: action.isCompleted ? now + limitMs : timer.deadline });
    case "replay":
      if (timer.type !== "counting" || replaysLeft === 0) return state;
      return { ...state, phase: { ...phase, replaysLeft: replaysLeft - 1 } };
    case "answer":
      return action.itemId === item.id ? scoreAnswer(action.userAnswer) : state;
    case "clipFailed":
      return createExamState(options, skipUnplayableClip(queue), answers);
    case "tick":
      return state;
  }
}
