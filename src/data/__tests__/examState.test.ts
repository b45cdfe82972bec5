import { createClips, createItems } from "../../../test/createClips";
import { createClipQueue } from "../clipQueue";
import { createExamState, reduceExam } from "../examState";

const OPTIONS = { questionCount: 2, secondsPerQuestion: 15, maxReplays: 1 };
const TICK = { type: "tick" };
const REPLAY = { type: "replay" };
const ANSWER = { type: "answer", itemId: "numbers-1", userAnswer: "1" };
const COMPLETION = { type: "playEnded", isCompleted: true };

const WAITING = createExamState(OPTIONS, createClipQueue(createClips(createItems(3, { durationMs: 1000 })), 2));
const FIRST_PLAY = reduceExam(WAITING, { type: "playStarted" }, 0);
const COUNTING = reduceExam(FIRST_PLAY, COMPLETION, 1200);
const DEADLINE = 16_200;

test("the countdown starts when the first play completes", () => {
  expect(COUNTING.phase.timer).toEqual({ type: "counting", deadline: DEADLINE });
});

test("a stopped first play counts from its start plus durationMs", () => {
  const { phase } = reduceExam(FIRST_PLAY, { type: "playEnded", isCompleted: false }, 300);

  expect(phase.timer).toEqual({ type: "counting", deadline: 16_000 });
});

test.each([
  ["time before the first play", WAITING, TICK, 1e9],
  ["a tick before the deadline", COUNTING, TICK, DEADLINE - 1],
  ["the start of a replay", COUNTING, { type: "playStarted" }, 5000],
  ["the end of a replay", COUNTING, COMPLETION, 5000],
  ["Replay during the first play", FIRST_PLAY, REPLAY, 500],
  ["Replay with none left", reduceExam(COUNTING, REPLAY, 2000), REPLAY, 5000],
  ["an answer for another item", COUNTING, { ...ANSWER, itemId: "numbers-2" }, 5000],
])("%s changes nothing", (_, state, action, now) => {
  expect(reduceExam(state, action, now)).toBe(state);
});

test("an answer just before the deadline is scored", () => {
  expect(reduceExam(COUNTING, ANSWER, DEADLINE - 1).answers).toMatchObject([{ userAnswer: "1", correct: true }]);
});

test.each([TICK, ANSWER])("$type at the deadline scores one empty answer", (action) => {
  expect(reduceExam(COUNTING, action, DEADLINE).answers).toMatchObject([{ userAnswer: "", correct: false }]);
});

test("the next question has a new timer and all its replays", () => {
  const { phase } = reduceExam(reduceExam(COUNTING, REPLAY, 2000), ANSWER, 3000);

  expect(phase).toMatchObject({ clip: { item: { answer: "2" } }, timer: { type: "waiting" }, replaysLeft: 1 });
});

test("the last answer finishes the exam", () => {
  const { phase } = reduceExam(reduceExam(COUNTING, ANSWER, 2000), { ...ANSWER, itemId: "numbers-2" }, 3000);

  expect(phase).toEqual({ type: "finished" });
});
