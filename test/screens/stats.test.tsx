import { fireEvent, screen } from "@testing-library/react-native";

import { AXIS_WIDTH } from "@/components/stats/ChartFrame";

import { createItems } from "../createClips";
import { recordAnswers } from "../recordHistory";
import { renderWithPacks } from "../renderApp";
import { startDrill, submitAnswer } from "../runActions";
import { MONEY_ITEM, NUMBER_ITEM, TIME_ITEM } from "../sampleItems";
import { getHeading, openTab, pressButton, queryHeading, resetProgress } from "../userActions";

/** `history` holds the arguments of recordAnswers, oldest first. */
async function openStats(history, packs = [[NUMBER_ITEM]]) {
  const app = await renderWithPacks(packs, async (earlierLaunch) => {
    for (const answers of history) await recordAnswers(earlierLaunch, answers);
  });
  await openTab("Stats");
  return app;
}

test("shows the current streak, the longest streak and the total", async () => {
  await openStats([{ daysAgo: 6 }, { daysAgo: 5 }, { daysAgo: 4 }, { daysAgo: 1 }, { count: 2 }]);

  expect(screen.getByLabelText("Day streak: 2")).toBeOnTheScreen();
  expect(screen.getByLabelText("Longest: 3")).toBeOnTheScreen();
  expect(screen.getByLabelText("Answers: 6")).toBeOnTheScreen();
});

test("shows the accuracy of each practiced category", async () => {
  await openStats([{ count: 3 }, { userAnswer: "1" }, { item: MONEY_ITEM }]);

  expect(screen.getAllByLabelText(/ correct$/).map((row) => row.props["aria-label"])).toEqual([
    "Numbers: 75%, 3 of 4 correct",
    "Money: 100%, 1 of 1 correct",
  ]);
});

describe("touching a chart", () => {
  function touchChart(name, locationX) {
    fireEvent(screen.getByRole("img", { name }), "responderGrant", { nativeEvent: { locationX } });
  }

  test.each([/^Accuracy per day/, /^Answers per day/])("%s shows the figures of the day", async (name) => {
    await openStats([{ daysAgo: 1, count: 3 }, { daysAgo: 1, userAnswer: "1" }, {}]);
    expect(screen.getByText("Today: 100% · 1 of 1 correct")).toBeOnTheScreen();

    touchChart(name, screen.getAllByTestId("accuracy-point")[0].props.cx + AXIS_WIDTH);
    expect(screen.getByText("Yesterday: 75% · 3 of 4 correct")).toBeOnTheScreen();
  });

  test("on an idle day shows no accuracy", async () => {
    await openStats([{}]);
    touchChart(/^Accuracy per day/, 0);

    expect(screen.getByText("17 Dec: no answers")).toBeOnTheScreen();
  });
});

test.each([
  ["+50 points this week", [{ daysAgo: 8 }, { daysAgo: 7, userAnswer: "1" }, { daysAgo: 6 }]],
  ["−100 points this week", [{ daysAgo: 13 }, { userAnswer: "1" }]],
  ["±0 points this week", [{ daysAgo: 7 }, {}]],
  ["Momentum —", [{ daysAgo: 14 }, {}]],
])("momentum reads %s", async (expectedText, history) => {
  await openStats(history);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test("the answer time is the median of each week's correct answers", async () => {
  await openStats([
    { daysAgo: 8, responseMs: 4000 },
    { responseMs: 1000 },
    { responseMs: 2500 },
    { responseMs: 9000 },
    { responseMs: 9000, userAnswer: "1" },
  ]);

  expect(screen.getByLabelText("This week: 2.5 s")).toBeOnTheScreen();
  expect(screen.getByLabelText("Last week: 4.0 s")).toBeOnTheScreen();
});

describe("What trips you up", () => {
  const HISTORY = [{ userAnswer: "74" }, { item: TIME_ITEM, userAnswer: "8:30", count: 2 }];

  test("lists the causes with their counts, commonest first", async () => {
    await openStats(HISTORY);

    expect(
      screen.getAllByRole("button", { name: /^Practice .+, / }).map((row) => row.props.accessibilityLabel),
    ).toEqual([expect.stringMatching(/Times with “halb”.*twice$/), expect.stringMatching(/Swapped digits.*once$/)]);
  });

  test("drills only the items in which a cause can occur, as practice", async () => {
    const app = await openStats(HISTORY, [createItems(3), [TIME_ITEM], [MONEY_ITEM]]);
    await pressButton(/^Practice Times with/);
    await submitAnswer("7:30");

    expect(screen.getByText("1 / 1")).toBeOnTheScreen();
    expect((await app.readProgress()).attempts.at(-1)).toMatchObject({ itemId: TIME_ITEM.id, mode: "practice" });
  });

  test("links to Practice if no installed pack suits a cause", async () => {
    await openStats(HISTORY);
    await pressButton(/^Practice Times with/);
    await pressButton("Choose a pack");

    expect(getHeading("Halbacht")).toBeOnTheScreen();
  });

  test("is empty after Reset", async () => {
    await openStats(HISTORY);
    await openTab("Practice");
    await resetProgress();
    await startDrill("Numbers");
    await submitAnswer("47");
    await pressButton("Close");
    await openTab("Stats");

    expect(screen.getByLabelText("Answers: 1")).toBeOnTheScreen();
    expect(queryHeading("What trips you up")).not.toBeOnTheScreen();
  });
});
