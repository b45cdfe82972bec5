import { createClips, createItems } from "../../../test/createClips";
import { createClipQueue } from "../clipQueue";
import { createDrillState, reduceDrill } from "../drillState";

const ANSWER = { type: "answer", userAnswer: "1" };
const NEXT = { type: "next" };
const QUESTION_STATE = createDrillState(createClipQueue(createClips(createItems(2)), 2));
const FEEDBACK_STATE = reduceDrill(QUESTION_STATE, ANSWER);

test("an answer shows the feedback for its clip", () => {
  expect(FEEDBACK_STATE.phase).toMatchObject({
    type: "feedback",
    clip: QUESTION_STATE.phase.clip,
    answer: { correct: true },
  });
});

test("Next after the last feedback finishes with all answers", () => {
  expect([NEXT, ANSWER, NEXT].reduce(reduceDrill, FEEDBACK_STATE)).toMatchObject({
    phase: { type: "finished" },
    answers: [{ correct: true }, { correct: false }],
  });
});

test.each([
  ["Next in a question", QUESTION_STATE, NEXT],
  ["an answer in the feedback", FEEDBACK_STATE, ANSWER],
  ["a clip failure in the feedback", FEEDBACK_STATE, { type: "clipFailed" }],
])("%s changes nothing", (_, state, action) => {
  expect(reduceDrill(state, action)).toBe(state);
});
