import { isAnswerCorrect } from "./answers";
import { advanceQueue, type Clip, type ClipQueue, getQueueStatus, skipUnplayableClip } from "./clipQueue";
import type { AnsweredItem } from "./progressSchemas";

type DrillPhase = ReturnType<typeof getQueueStatus> | { type: "feedback"; clip: Clip; answer: AnsweredItem };

export type DrillState = { queue: ClipQueue; answers: AnsweredItem[]; phase: DrillPhase };

export type DrillAction = { type: "answer"; userAnswer: string } | { type: "next" } | { type: "clipFailed" };

export function createDrillState(queue: ClipQueue, answers: AnsweredItem[] = []): DrillState {
  return { queue, answers, phase: getQueueStatus(queue, answers.length) };
}

/** Returns `state` itself for an action that does not apply, such as the second half of a double tap. */
export function reduceDrill(state: DrillState, action: DrillAction): DrillState {
  const { queue, answers, phase } = state;
  if (phase.type === "question" && action.type === "answer") {
    const { item } = phase.clip;
    const answer = { item, userAnswer: action.userAnswer, correct: isAnswerCorrect(item, action.userAnswer) };
    return {
      queue: advanceQueue(queue),
      answers: [...answers, answer],
      phase: { type: "feedback", clip: phase.clip, answer },
    };
  }
  if (phase.type === "question" && action.type === "clipFailed")
    return createDrillState(skipUnplayableClip(queue), answers);
  if (phase.type === "feedback" && action.type === "next") return createDrillState(queue, answers);
  return state;
}
