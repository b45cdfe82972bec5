import { screen } from "@testing-library/react-native";

import { CATEGORIES } from "@/data/packSchemas";

import { TINY_PACKS } from "../dev/fakePackServer";
import { createItems } from "./createClips";
import { createFakes } from "./createFakes";
import { FAKE_DURATION_MS } from "./fakeAudioPlayer";
import { recordAnswers } from "./recordHistory";
import { renderApp, renderWithPacks } from "./renderApp";
import {
  answerCorrectly,
  getPlayedItem,
  pressAfterDelay,
  startDrill,
  startExam,
  startReview,
  submitAnswer,
} from "./runActions";
import { CONVERSATION_ITEM, DATE_ITEM, MONEY_ITEM, NUMBER_ITEM, PHONE_ITEM, TIME_ITEM } from "./sampleItems";
import { getButton, getHeading, openTab, pressButton, resetProgress, selectRadio, waitMs } from "./userActions";

const NO_STATISTICS = "Answer your first item to see statistics.";
const NO_MISTAKES = "No mistakes to review — nice work.";

const getStreak = () => screen.getByRole("img", { name: /^Streak: / });

describe("1. a fresh install", () => {
  test("offers a download on every card", async () => {
    const items = [NUMBER_ITEM, DATE_ITEM, TIME_ITEM, MONEY_ITEM, PHONE_ITEM, CONVERSATION_ITEM];
    await renderApp(createFakes(items.map((item) => [item])));

    expect(screen.getAllByRole("button", { name: /, Download \([\d.]+ k?B\)$/ })).toHaveLength(CATEGORIES.length);
  });

  test("has no statistics", async () => {
    await renderApp();
    await openTab("Stats");

    expect(getHeading(NO_STATISTICS)).toBeOnTheScreen();
  });

  test("has no mistakes", async () => {
    await renderApp();
    await openTab("Review");

    expect(getHeading(NO_MISTAKES)).toBeOnTheScreen();
  });
});

test("2. a date without leading zeros is correct", async () => {
  const app = await renderWithPacks([[DATE_ITEM]]);
  await startDrill("Dates");
  await submitAnswer("3.7.2024");

  expect(getHeading("Richtig")).toBeOnTheScreen();
  expect((await app.readProgress()).attempts).toMatchObject([{ userAnswer: "3.7.2024", correct: true }]);
});

describe("3. the amount 12,50", () => {
  test("accepts 12,5", async () => {
    const app = await renderWithPacks([[MONEY_ITEM]]);
    await startDrill("Money");
    await submitAnswer("12,5");

    expect(getHeading("Richtig")).toBeOnTheScreen();
    expect((await app.readProgress()).attempts).toMatchObject([{ correct: true }]);
  });

  test("rejects 1250 with a diff and a mistake", async () => {
    const app = await renderWithPacks([[MONEY_ITEM]]);
    await startDrill("Money");
    await submitAnswer("1250");

    expect(screen.getByLabelText("You typed: 1250")).toBeOnTheScreen();
    expect(screen.getByLabelText("Correct: 12,50")).toBeOnTheScreen();
    expect(screen.queryAllByTestId("wrong-character")).not.toHaveLength(0);
    expect((await app.readProgress()).mistakes).toMatchObject([{ itemId: MONEY_ITEM.id, missCount: 1 }]);
  });
});

test("4. two correct reviews clear a mistake", async () => {
  const app = await renderWithPacks([[NUMBER_ITEM]], (earlierLaunch) =>
    recordAnswers(earlierLaunch, { userAnswer: "74" }),
  );
  await startReview();
  await answerCorrectly(app);
  await pressAfterDelay("Again");
  await answerCorrectly(app);
  await pressAfterDelay("Home");
  await openTab("Review");

  expect(getHeading(NO_MISTAKES)).toBeOnTheScreen();
  expect((await app.readProgress()).mistakes).toMatchObject([{ status: "cleared" }]);
});

describe("5. a streak of 3 that ended yesterday", () => {
  test.each([1, 2])("is 4 after answer %i of today", async (answerCount) => {
    const app = await renderWithPacks([createItems(3)], async (earlierLaunch) => {
      for (const daysAgo of [3, 2, 1]) await recordAnswers(earlierLaunch, { daysAgo });
    });
    expect(getStreak()).toHaveAccessibleName(/^Streak: 3 days/);

    await startDrill("Numbers");
    await answerCorrectly(app, answerCount);
    await pressButton("Close");

    expect(getStreak()).toHaveAccessibleName(/^Streak: 4 days/);
  });
});

test("6. a streak that ended three days ago shows 0 and restarts at 1", async () => {
  await renderWithPacks([[NUMBER_ITEM]], async (earlierLaunch) => {
    for (const daysAgo of [4, 3]) await recordAnswers(earlierLaunch, { daysAgo });
  });
  expect(getStreak()).toHaveAccessibleName(/^Streak: 0 days/);

  await startDrill("Numbers");
  await submitAnswer("47");
  await pressButton("Close");

  expect(getStreak()).toHaveAccessibleName(/^Streak: 1 day\./);
});

// Pitch correction belongs to the audio adapter and is tested there.
describe("7. playback speed", () => {
  test("0.5× restarts the clip of a drill at half speed", async () => {
    const app = await renderWithPacks([[NUMBER_ITEM]]);
    await startDrill("Numbers");
    await selectRadio("Speed: 0.5×");

    expect(app.audioPlayer.plays.map(({ speed }) => speed)).toEqual([1, 0.5]);
  });

  test("is 1.0× in an exam, without a selector", async () => {
    const app = await renderWithPacks([[NUMBER_ITEM]], ({ settingsService }) =>
      settingsService.updateSettings({ defaultSpeed: 0.5 }),
    );
    await startExam();

    expect(app.audioPlayer.plays).toMatchObject([{ speed: 1 }]);
    expect(screen.queryByRole("radio")).not.toBeOnTheScreen();
  });
});

describe("8. an exam of 10 questions, 15 s and 1 replay", () => {
  async function startShortExam() {
    const app = await renderWithPacks([createItems(12)]);
    await startExam("Questions: 10", "Seconds per question: 15", "Replays: 1");
    await waitMs(FAKE_DURATION_MS);
    return app;
  }

  test("disables the replay button after one replay", async () => {
    const app = await startShortExam();
    await pressButton("Replays left: 1");

    expect(app.audioPlayer.plays).toHaveLength(2);
    expect(getButton("Replays left: 0")).toBeDisabled();
  });

  test("loads the next question when the time runs out", async () => {
    await startShortExam();
    await waitMs(14_900);
    expect(screen.getByText("1 / 10")).toBeOnTheScreen();

    await waitMs(100);
    expect(screen.getByText("2 / 10")).toBeOnTheScreen();
  });

  test("lists a timed-out question as wrong with a blank answer", async () => {
    const app = await startShortExam();
    const expiredItem = getPlayedItem(app);
    await waitMs(15_000);
    for (let index = 0; index < 9; index++) await submitAnswer(getPlayedItem(app).answer);

    expect(screen.getByLabelText("90% 9 of 10")).toBeOnTheScreen();
    expect(screen.getByLabelText("You typed: nothing")).toBeOnTheScreen();
    expect(screen.getByLabelText(`Correct: ${expiredItem.answer}`)).toBeOnTheScreen();
  });
});

describe("9. airplane mode with only Times installed", () => {
  const renderOffline = () =>
    renderWithPacks([TINY_PACKS.times], ({ fakes: { server } }) => {
      server.publishPack(TINY_PACKS.money);
      server.mode = "offline";
    });

  test("runs a Times drill to its summary", async () => {
    const app = await renderOffline();
    await startDrill("Times");
    await answerCorrectly(app, TINY_PACKS.times.length);

    expect(screen.getByLabelText("Score: 100%")).toBeOnTheScreen();
  });

  test("asks for a connection on the Money card", async () => {
    await renderOffline();

    expect(getButton("Money, Connect to download")).toBeOnTheScreen();
  });
});

describe("10. a connection that drops during a download", () => {
  async function failMoneyDownload() {
    const app = await renderWithPacks([TINY_PACKS.times], ({ fakes: { server } }) => {
      server.publishPack(TINY_PACKS.money);
      server.mode = "drop";
    });
    await pressButton(/^Money, Download/);
    return app;
  }

  test("shows the failure and a Retry that installs the pack", async () => {
    const app = await failMoneyDownload();
    expect(getButton("Money, Download failed")).toBeOnTheScreen();

    app.server.mode = "normal";
    await pressButton("Retry Money download");
    expect(getButton("Money, 3 clips")).toBeOnTheScreen();
  });

  test("leaves no item of the pack to be asked", async () => {
    const app = await failMoneyDownload();
    await startExam();

    expect(screen.getByText(`1 / ${TINY_PACKS.times.length}`)).toBeOnTheScreen();
    expect(await app.fileStore.listDirectory("packs")).toEqual([expect.stringMatching(/^times-/)]);
    expect(await app.fileStore.listDirectory("incoming")).toEqual([]);
  });
});

test("11. 20 answers across two days are two points with their accuracy", async () => {
  const app = await renderWithPacks([createItems(10)], async (earlierLaunch) => {
    await recordAnswers(earlierLaunch, { daysAgo: 1, count: 7 });
    await recordAnswers(earlierLaunch, { daysAgo: 1, count: 3, userAnswer: "74" });
  });
  await startDrill("Numbers");
  await answerCorrectly(app, 9);
  await submitAnswer("0");
  await pressButton("Close");
  await openTab("Stats");

  expect(screen.getByLabelText("Accuracy per day: yesterday 70%, today 90%")).toBeOnTheScreen();
  expect(screen.getAllByTestId("accuracy-point")).toHaveLength(2);
});

test("12. Reset empties statistics, mistakes and streak, and keeps the packs", async () => {
  await renderWithPacks([[NUMBER_ITEM]], (earlierLaunch) => recordAnswers(earlierLaunch, { userAnswer: "74" }));
  await resetProgress();

  expect(getStreak()).toHaveAccessibleName(/^Streak: 0 days/);
  expect(getButton("Numbers, 1 clip")).toBeOnTheScreen();
  await openTab("Review");
  expect(getHeading(NO_MISTAKES)).toBeOnTheScreen();
  await openTab("Stats");
  expect(getHeading(NO_STATISTICS)).toBeOnTheScreen();
});
