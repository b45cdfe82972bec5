import { createItems } from "../../../test/createClips";
import { FAKE_DURATION_MS } from "../../../test/fakeAudioPlayer";
import { advanceTime, blockNextCall, installFakeClock } from "../../../test/serviceHarness";
import { readStoredProgress } from "../../../test/storedProgress";
import { COMPLETION_GRACE_MS, LOAD_TIMEOUT_MS } from "../clipPlayer";
import { startDrill } from "../drillRun";
import { startTestDrill } from "./runFixtures";

installFakeClock();

const getPlayingPath = (app) => app.clipPlayer.state.getState().playingPath;
const getToastMessage = (app) => app.toasts.state.getState().toast?.message;

function answerAndAdvance(drill) {
  drill.submitAnswer("1");
  drill.advance();
}

describe.each([
  ["a load error", "error", 0],
  ["a load without any event", "noEvent", LOAD_TIMEOUT_MS],
])("%s", (_, fault, delayMs) => {
  async function startWithFault() {
    const run = await startTestDrill({ loadFaults: { 1: fault } });
    await advanceTime(delayMs);
    return run;
  }

  test('shows "Clip unavailable" and plays a replacement', async () => {
    const { app, listPlayedAnswers } = await startWithFault();

    expect(getToastMessage(app)).toBe("Clip unavailable");
    expect(listPlayedAnswers()).toEqual(["4"]);
  });

  test("is not scored", async () => {
    const { app } = await startWithFault();

    expect(await readStoredProgress(app)).toMatchObject({ attempts: [], mistakes: [] });
  });

  test("leaks no player", async () => {
    const { drill, audioPlayer } = await startWithFault();
    drill.dispose();

    expect(audioPlayer.openHandleCount).toBe(0);
  });
});

test("a drill in which nothing plays ends as unplayable", async () => {
  const { drill } = await startTestDrill({ loadFaults: { 1: "error", 2: "error", 3: "error", 4: "error" } });

  expect(drill.state.getState().phase).toEqual({ type: "unplayable" });
});

test("an error during playback skips the clip", async () => {
  const { audioPlayer, listPlayedAnswers } = await startTestDrill();
  audioPlayer.emitEvent({ type: "error" });
  await advanceTime();

  expect(listPlayedAnswers()).toEqual(["1", "4"]);
});

test("an error during the feedback keeps the feedback", async () => {
  const { drill, audioPlayer } = await startTestDrill();
  drill.submitAnswer("1");
  audioPlayer.emitEvent({ type: "error" });
  await advanceTime();

  expect(drill.state.getState().phase.type).toBe("feedback");
});

test("the failure of one clip does not skip the following question", async () => {
  const { drill, audioPlayer } = await startTestDrill();
  audioPlayer.emitEvent({ type: "error" });
  answerAndAdvance(drill);
  await advanceTime();

  expect(drill.state.getState().phase.clip.item.answer).toBe("2");
});

test("a preload that outlasts the load timeout still plays", async () => {
  const { app, drill, listPlayedAnswers } = await startTestDrill();
  const releasePreload = blockNextCall(app.fakes.fileStore, "getUri");
  answerAndAdvance(drill);
  await advanceTime(2 * LOAD_TIMEOUT_MS);
  await releasePreload();
  answerAndAdvance(drill);
  await advanceTime();

  expect(listPlayedAnswers()).toEqual(["1", "2", "3"]);
});

test("a play without a completion event ends after its duration at the chosen speed", async () => {
  const { app, drill, audioPlayer } = await startTestDrill();
  audioPlayer.reportsCompletion = false;
  drill.setSpeed(0.5);
  await advanceTime(2 * FAKE_DURATION_MS + COMPLETION_GRACE_MS - 1);
  expect(getPlayingPath(app)).not.toBeNull();

  await advanceTime(1);
  expect(getPlayingPath(app)).toBeNull();
});

describe("an interruption", () => {
  test("shows the clip as not playing, without an error", async () => {
    const { app, audioPlayer } = await startTestDrill();
    audioPlayer.emitEvent({ type: "paused" });
    await advanceTime();

    expect([getPlayingPath(app), getToastMessage(app)]).toEqual([null, undefined]);
  });

  test("that the system ends shows the clip as playing again", async () => {
    const { app, audioPlayer } = await startTestDrill();
    audioPlayer.emitEvent({ type: "paused" });
    audioPlayer.emitEvent({ type: "playing" });

    expect(getPlayingPath(app)).toBe("numbers-1.mp3");
  });
});

describe("backgrounding", () => {
  test("stops the clip, which does not restart on return", async () => {
    const { audioPlayer, setForeground, listPlayedAnswers } = await startTestDrill();
    await setForeground(false);
    await setForeground(true);

    expect(audioPlayer.playingListeners.size).toBe(0);
    expect(listPlayedAnswers()).toEqual(["1"]);
  });

  test("before a clip starts postpones it until the return", async () => {
    const { drill, setForeground, listPlayedAnswers } = await startTestDrill();
    // The second clip is preloaded and starts at once; the third is still loading.
    answerAndAdvance(drill);
    answerAndAdvance(drill);
    await setForeground(false);
    expect(listPlayedAnswers()).toEqual(["1", "2"]);

    await setForeground(true);
    expect(listPlayedAnswers()).toEqual(["1", "2", "3"]);
  });
});

test("a preloaded clip starts within the call of advance", async () => {
  const { drill, listPlayedAnswers } = await startTestDrill();
  answerAndAdvance(drill);

  expect(listPlayedAnswers()).toEqual(["1", "2"]);
});

test("fast Next taps skip a clip that is still loading", async () => {
  const { drill, listPlayedAnswers } = await startTestDrill({ length: 4 });
  for (let tapIndex = 0; tapIndex < 3; tapIndex++) answerAndAdvance(drill);
  await advanceTime();

  expect(listPlayedAnswers()).toEqual(["1", "2", "4"]);
});

test("fast Replay taps leave one play running", async () => {
  const { drill, audioPlayer } = await startTestDrill();
  for (let tapIndex = 0; tapIndex < 5; tapIndex++) drill.play();
  await advanceTime();

  expect([audioPlayer.playingListeners.size, audioPlayer.maxConcurrentPlayCount]).toEqual([1, 1]);
});

test("closing a finished drill does not stop the clip of the next one", async () => {
  const { app, drill, queue, audioPlayer } = await startTestDrill({ length: 1 });
  answerAndAdvance(drill);
  startDrill(app, "practice", queue, 1);
  drill.dispose();
  await advanceTime();

  expect(audioPlayer.playingListeners.size).toBe(1);
});

test("1,000 items with replays at random moments never overlap and leak no player", async () => {
  const { app, drill, audioPlayer } = await startTestDrill({ items: createItems(1000), length: 1000 });
  let maxOpenHandleCount = 0;
  while (drill.state.getState().phase.type === "question") {
    if (app.random() < 0.5) await advanceTime(app.random() * 2 * FAKE_DURATION_MS);
    if (app.random() < 0.5) drill.play();
    maxOpenHandleCount = Math.max(maxOpenHandleCount, audioPlayer.openHandleCount);
    answerAndAdvance(drill);
  }
  drill.dispose();
  await advanceTime();

  expect(drill.state.getState().answers).toHaveLength(1000);
  expect([audioPlayer.maxConcurrentPlayCount, maxOpenHandleCount, audioPlayer.openHandleCount]).toEqual([1, 2, 0]);
  expect(jest.getTimerCount()).toBe(0);
});
