import { readLog } from "@/storage/recordLog";
import { EXAM_LOG, getExamResultRecord } from "@/storage/records";

import { FAKE_DURATION_MS } from "../../../test/fakeAudioPlayer";
import { advanceTime, installFakeClock, relaunchApp } from "../../../test/serviceHarness";
import { readStoredProgress } from "../../../test/storedProgress";
import { QUESTION_LIMIT_MS, startTestExam } from "./runFixtures";

const DEADLINE_MS = FAKE_DURATION_MS + QUESTION_LIMIT_MS;
const HOUR_MS = 3_600_000;

installFakeClock();

const listUserAnswers = (exam) => exam.state.getState().answers.map((answer) => answer.userAnswer);

/** Changes the system time only: the monotonic clock and the timers stand still, as in device sleep. */
const shiftSystemTime = (offsetMs) => jest.setSystemTime(Date.now() + offsetMs);

async function expectTimeoutAfter(exam, remainingMs) {
  await advanceTime(remainingMs - 1);
  expect(listUserAnswers(exam)).toEqual([]);
  await advanceTime(1);
  expect(listUserAnswers(exam)).toEqual([""]);
}

describe("the deadline", () => {
  test("counts from the end of the first play", async () => {
    await expectTimeoutAfter((await startTestExam()).exam, DEADLINE_MS);
  });

  test("holds without a completion event", async () => {
    const { exam, audioPlayer } = await startTestExam();
    audioPlayer.reportsCompletion = false;

    await expectTimeoutAfter(exam, DEADLINE_MS);
  });

  test("holds after an interruption", async () => {
    const { exam, audioPlayer } = await startTestExam();
    audioPlayer.emitEvent({ type: "paused" });
    audioPlayer.reportsCompletion = false;

    await expectTimeoutAfter(exam, DEADLINE_MS);
  });

  test("is not extended by a replay", async () => {
    const { exam } = await startTestExam();
    await advanceTime(FAKE_DURATION_MS);
    exam.replay();

    await expectTimeoutAfter(exam, QUESTION_LIMIT_MS);
  });

  test("is not extended by setting the clock back", async () => {
    const { exam } = await startTestExam();
    await advanceTime(5000);
    shiftSystemTime(-HOUR_MS);

    await expectTimeoutAfter(exam, DEADLINE_MS - 5000);
  });

  test("includes a short device sleep", async () => {
    const { exam, setForeground } = await startTestExam();
    await setForeground(false);
    shiftSystemTime(10_000);
    await setForeground(true);

    await expectTimeoutAfter(exam, DEADLINE_MS - 10_000);
  });

  test("with a screen reader, starts only after Play", async () => {
    const { exam } = await startTestExam({ device: { isScreenReaderOn: true } });
    await advanceTime(HOUR_MS);
    exam.play();

    await expectTimeoutAfter(exam, DEADLINE_MS);
  });
});

test.each([
  ["in the background", advanceTime],
  ["of device sleep", shiftSystemTime],
])("an hour %s expires only the current question, and the next starts on return", async (_, passTime) => {
  const { exam, setForeground, listPlayedAnswers } = await startTestExam();
  await setForeground(false);
  await passTime(HOUR_MS);
  expect(listPlayedAnswers()).toEqual(["1"]);

  await setForeground(true);
  expect(listUserAnswers(exam)).toEqual([""]);
  expect(listPlayedAnswers()).toEqual(["1", "2"]);
});

test("Check in the instant of the timeout produces one attempt and one miss", async () => {
  const { app, exam } = await startTestExam();
  await advanceTime(DEADLINE_MS);
  exam.submitAnswer("numbers-1", "1");

  expect(await readStoredProgress(app)).toMatchObject({
    attempts: [{ itemId: "numbers-1", mode: "exam", userAnswer: "", correct: false }],
    mistakes: [{ missCount: 1 }],
  });
});

test("the end of the previous clip does not start the next question's countdown", async () => {
  const { exam, audioPlayer } = await startTestExam();
  audioPlayer.emitEvent({ type: "finished" });
  exam.submitAnswer("numbers-1", "1");
  await advanceTime();

  expect(exam.state.getState().phase.timer.type).toBe("firstPlay");
});

test("a double tap on Replay costs one replay", async () => {
  const { exam } = await startTestExam();
  await advanceTime(FAKE_DURATION_MS);
  exam.replay();
  exam.replay();

  expect(exam.state.getState().phase.replaysLeft).toBe(1);
});

test("neither Replay nor Play exceeds the replay limit", async () => {
  const { exam, listPlayedAnswers } = await startTestExam();
  for (let tapIndex = 0; tapIndex < 5; tapIndex++) {
    await advanceTime(FAKE_DURATION_MS);
    exam.replay();
    exam.play();
  }

  expect(listPlayedAnswers()).toEqual(["1", "1", "1"]);
});

test("an unplayable clip is replaced and not scored", async () => {
  const { exam, listPlayedAnswers } = await startTestExam({ loadFaults: { 1: "error" } });

  expect([listPlayedAnswers(), listUserAnswers(exam)]).toEqual([["4"], []]);
});

describe("a completed exam", () => {
  async function completeExam() {
    const { app, exam } = await startTestExam({ length: 2 });
    exam.submitAnswer("numbers-1", "1");
    exam.submitAnswer("numbers-2", "20");
    await advanceTime();
    expect(exam.state.getState().isResultSaved).toBe(true);
    exam.dispose();
    const { records } = await relaunchApp(app);
    return { records, sessionId: exam.sessionId };
  }

  test("is added to the history", async () => {
    const { records, sessionId } = await completeExam();

    expect(await readLog(records, EXAM_LOG)).toMatchObject([{ id: sessionId, total: 2, correct: 1 }]);
  });

  test("stores its result", async () => {
    const { records, sessionId } = await completeExam();

    expect(await records.read(getExamResultRecord(sessionId))).toMatchObject({
      tallies: { numbers: { answered: 2, correct: 1 } },
      wrongAnswers: [{ item: { answer: "2" }, userAnswer: "20" }],
    });
  });
});

describe("an abandoned exam", () => {
  async function abandonExam() {
    const { app, exam } = await startTestExam();
    exam.submitAnswer("numbers-1", "1");
    await advanceTime();
    exam.dispose();
    await advanceTime(HOUR_MS);
    return app;
  }

  test("keeps exactly the attempts made before it was abandoned", async () => {
    expect(await readStoredProgress(await abandonExam())).toMatchObject({
      attempts: [{ itemId: "numbers-1" }],
      sessions: [{ status: "abandoned" }],
    });
  });

  test("is not added to the history", async () => {
    const { records } = await abandonExam();

    expect(await readLog(records, EXAM_LOG)).toEqual([]);
  });
});
