import { screen } from "@testing-library/react-native";

import { createItems } from "../createClips";
import { FAKE_DURATION_MS } from "../fakeAudioPlayer";
import { renderWithPacks } from "../renderApp";
import { getPlayedItem, pressAfterDelay, startDrill, startExam, startReview } from "../runActions";
import { NUMBER_ITEM } from "../sampleItems";
import { recordAnswer } from "../serviceHarness";
import { getHeading, pressButton, waitMs } from "../userActions";

function renderWithScreenReader(items, prepare) {
  return renderWithPacks([items], (earlierLaunch) => {
    earlierLaunch.fakes.deviceState.setState({ isScreenReaderOn: true });
    return prepare?.(earlierLaunch);
  });
}

/** Activates each control by role and label, without a touch. Answers correctly unless `userAnswer` is given. */
async function playAndAnswer(app, userAnswer) {
  await pressButton("Play");
  for (const digit of userAnswer ?? getPlayedItem(app).answer) await pressButton(digit);
  await pressButton("Check");
}

test("a clip waits for Play", async () => {
  const app = await renderWithScreenReader([NUMBER_ITEM]);
  await startDrill("Numbers");
  await waitMs(10_000);
  expect(app.listPlayedItems()).toEqual([]);

  await pressButton("Play");
  expect(app.listPlayedItems()).toEqual([NUMBER_ITEM]);
});

test("the typed answer is announced after each key", async () => {
  const app = await renderWithScreenReader([NUMBER_ITEM]);
  await startDrill("Numbers");
  await pressButton("4");
  await pressButton("7");

  expect(app.announcements).toEqual(["Question 1 of 1", "4", "47"]);
});

test("a whole drill announces each verdict and the score", async () => {
  const app = await renderWithScreenReader(createItems(10));
  await startDrill("Numbers");
  for (let index = 0; index < 10; index++) {
    await playAndAnswer(app, index === 9 ? "0" : undefined);
    await pressAfterDelay("Next");
  }

  expect(app.announcements.filter((message) => /^(Correct|Wrong|Finished)/.test(message))).toEqual([
    ...Array(9).fill("Correct"),
    `Wrong. The answer is ${getPlayedItem(app).answer}`,
    "Finished: 9 of 10",
  ]);
});

test("a whole review announces the verdict and then the cleared mistake", async () => {
  const app = await renderWithScreenReader([NUMBER_ITEM], async (earlierLaunch) => {
    await recordAnswer(earlierLaunch, { correct: false });
    await recordAnswer(earlierLaunch, { mode: "review" });
  });
  await startReview();
  await playAndAnswer(app);
  await pressAfterDelay("Next");

  expect(app.announcements.slice(-3)).toEqual(["Correct", "Learned", "Finished: 1 of 1"]);
});

test("a whole exam announces each question and the score, and no verdict", async () => {
  const app = await renderWithScreenReader(createItems(10));
  await startExam();
  for (let index = 0; index < 10; index++) await playAndAnswer(app);

  expect(getHeading("Bestanden!")).toBeOnTheScreen();
  expect(app.announcements.filter((message) => !/^\d+$/.test(message))).toEqual([
    ...Array.from({ length: 10 }, (_, index) => `Question ${index + 1} of 10`),
    "Finished: 100% 10 of 10",
  ]);
});

test("the countdown waits for Play", async () => {
  await renderWithScreenReader(createItems(2));
  await startExam();
  await waitMs(60_000);

  expect(screen.getByRole("progressbar", { name: "Question 1 of 2" })).toBeOnTheScreen();
});

test("the last five seconds are announced once", async () => {
  const app = await renderWithScreenReader(createItems(2));
  await startExam();
  await pressButton("Play");
  await waitMs(FAKE_DURATION_MS + 24_500);
  for (let second = 0; second < 4; second++) await waitMs(1000);

  expect(app.announcements).toEqual(["Question 1 of 2", "5 seconds left"]);
});
