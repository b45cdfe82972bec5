import { createItems } from "../../../test/createClips";
import { FAKE_DURATION_MS } from "../../../test/fakeAudioPlayer";
import { advanceTime, installFakeClock } from "../../../test/serviceHarness";
import { readStoredProgress } from "../../../test/storedProgress";
import { PROMPT_DELAY_MS } from "../questionAudio";
import { startTestDrill } from "./runFixtures";

const PROMPT_ITEMS = createItems(3, { promptText: "Wie viel kostet die Miete?" });

installFakeClock();

test("the clip plays when the item appears", async () => {
  expect((await startTestDrill()).listPlayedAnswers()).toEqual(["1"]);
});

test("with a screen reader, the clip waits for Play", async () => {
  const { drill, listPlayedAnswers } = await startTestDrill({ device: { isScreenReaderOn: true } });
  await advanceTime(60_000);
  expect(listPlayedAnswers()).toEqual([]);

  drill.play();
  await advanceTime();
  expect(listPlayedAnswers()).toEqual(["1"]);
});

test("a prompt delays the clip by 3 s", async () => {
  const { listPlayedAnswers } = await startTestDrill({ items: PROMPT_ITEMS });
  await advanceTime(2999);
  expect(listPlayedAnswers()).toEqual([]);

  await advanceTime(1);
  expect(listPlayedAnswers()).toEqual(["1"]);
});

test("Play during the prompt replaces the automatic start", async () => {
  const { drill, listPlayedAnswers } = await startTestDrill({ items: PROMPT_ITEMS });
  drill.play();
  await advanceTime();
  expect(listPlayedAnswers()).toEqual(["1"]);

  await advanceTime(PROMPT_DELAY_MS);
  expect(listPlayedAnswers()).toEqual(["1"]);
});

test("leaving during the prompt plays nothing", async () => {
  const { drill, listPlayedAnswers } = await startTestDrill({ items: PROMPT_ITEMS });
  drill.dispose();
  await advanceTime(PROMPT_DELAY_MS);

  expect(listPlayedAnswers()).toEqual([]);
});

test("a speed change in the feedback restarts the clip", async () => {
  const { drill, audioPlayer } = await startTestDrill();
  drill.submitAnswer("1");
  drill.setSpeed(0.75);
  await advanceTime();

  expect(audioPlayer.plays.map(({ speed }) => speed)).toEqual([1, 0.75]);
});

test("an attempt holds the replays, the speed and the time since the first play ended", async () => {
  const { app, drill } = await startTestDrill();
  await advanceTime(FAKE_DURATION_MS);
  drill.setSpeed(0.5);
  await advanceTime(2500);
  drill.submitAnswer("1");

  expect((await readStoredProgress(app)).attempts).toMatchObject([{ replays: 1, speed: 0.5, responseMs: 2500 }]);
});

test("double taps on Check and Next produce one attempt and one step", async () => {
  const { app, drill } = await startTestDrill();
  drill.submitAnswer("1");
  drill.submitAnswer("1");
  drill.advance();
  drill.advance();

  expect((await readStoredProgress(app)).attempts).toHaveLength(1);
  expect(drill.state.getState().phase.clip.item.answer).toBe("2");
});

test("an empty answer is a wrong attempt and a new mistake", async () => {
  const { app, drill } = await startTestDrill();
  drill.submitAnswer("");

  expect((await readStoredProgress(app)).attempts).toMatchObject([{ userAnswer: "", correct: false }]);
  expect(drill.state.getState().outcomes["numbers-1"].isNewMistake).toBe(true);
});

test.each([
  ["before the last answer abandons", 2, "abandoned"],
  ["in the last feedback completes", 1, "completed"],
])("leaving %s the session and keeps its attempt", async (_, length, status) => {
  const { app, drill } = await startTestDrill({ length });
  drill.submitAnswer("1");
  drill.dispose();

  expect((await readStoredProgress(app)).sessions).toMatchObject([{ status, total: 1, correct: 1 }]);
});

test("leaving stops the audio", async () => {
  const { drill, audioPlayer } = await startTestDrill();
  drill.dispose();

  expect(audioPlayer.playingListeners.size).toBe(0);
});

test.each([
  [true, ["success"]],
  [false, []],
])("with haptics set to %s, a correct answer plays %j", async (haptics, expectedEffects) => {
  const { app, drill } = await startTestDrill();
  await app.settingsService.updateSettings({ haptics });
  drill.submitAnswer("1");
  await advanceTime();

  expect(app.fakes.hapticEffects).toEqual(expectedEffects);
});
