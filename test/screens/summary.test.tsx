import { screen } from "@testing-library/react-native";

import { createItems } from "../createClips";
import { setReduceMotion } from "../fakeSystem";
import { recordAnswers } from "../recordHistory";
import { renderWithPacks } from "../renderApp";
import { answerCorrectly, pressAfterDelay, startDrill, startReview, submitAnswer } from "../runActions";
import { NUMBER_ITEM } from "../sampleItems";
import { recordAnswer } from "../serviceHarness";
import { getButton, getHeading, pressButton, queryButton, waitMs } from "../userActions";

const queryConfetti = () => screen.queryByTestId("confetti", { includeHiddenElements: true });

async function finishPerfectDrill() {
  const app = await renderWithPacks([[NUMBER_ITEM]]);
  await startDrill("Numbers");
  await answerCorrectly(app);
}

async function finishFailedDrill() {
  const app = await renderWithPacks([[NUMBER_ITEM]]);
  await startDrill("Numbers");
  await submitAnswer("74");
  await pressAfterDelay("Next");
  return app;
}

async function meetDailyGoal() {
  await renderWithPacks([[NUMBER_ITEM]], (earlierLaunch) => recordAnswers(earlierLaunch, { count: 19 }));
  await startDrill("Numbers");
  await submitAnswer("47");
}

async function clearMistake() {
  await renderWithPacks([[NUMBER_ITEM]], async (earlierLaunch) => {
    await recordAnswer(earlierLaunch, { correct: false });
    await recordAnswer(earlierLaunch, { mode: "review" });
  });
  await startReview();
  await submitAnswer("47");
}

describe("the summary", () => {
  test("shows the score, the time and the new mistakes", async () => {
    const app = await renderWithPacks([createItems(4)]);
    await startDrill("Numbers");
    await answerCorrectly(app, 3);
    await waitMs(61_000);
    await submitAnswer("9");
    await pressAfterDelay("Next");

    expect(screen.getByLabelText("Score: 75%")).toBeOnTheScreen();
    expect(screen.getByLabelText("Time: 1:02")).toBeOnTheScreen();
    expect(screen.getByLabelText("New mistakes: 1")).toBeOnTheScreen();
  });

  test("explains a missed item and plays it", async () => {
    const app = await finishFailedDrill();
    await pressButton(/^Play 47\. You typed 74\. .*vierzig/);

    expect(app.listPlayedItems()).toEqual([NUMBER_ITEM, NUMBER_ITEM]);
  });

  test("Again starts another session", async () => {
    const app = await finishFailedDrill();
    await pressAfterDelay("Again");

    expect(getButton("Check")).toBeDisabled();
    expect((await app.readProgress()).sessions.map(({ status }) => status).sort()).toEqual(["active", "completed"]);
  });

  test("Home returns to Practice with the new accuracy", async () => {
    await finishPerfectDrill();
    await pressAfterDelay("Home");

    expect(getHeading("Halbacht")).toBeOnTheScreen();
    expect(getButton("Numbers, 1 clip · 100%")).toBeOnTheScreen();
  });

  test("of a review that cleared the last mistake counts it and omits Again", async () => {
    await clearMistake();
    await pressAfterDelay("Next");

    expect(screen.getByLabelText("Learned: 1")).toBeOnTheScreen();
    expect(queryButton("Again")).not.toBeOnTheScreen();
  });

  test("with a mistake has no confetti", async () => {
    await finishFailedDrill();

    expect(queryConfetti()).toBeNull();
  });
});

describe.each([
  ["a perfect session", finishPerfectDrill, "Perfekt!"],
  ["a met goal", meetDailyGoal, "Goal met"],
  ["a cleared mistake", clearMistake, "Learned"],
])("%s", (_, reachAchievement, expectedText) => {
  test("is celebrated with confetti", async () => {
    await reachAchievement();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(queryConfetti()).not.toBeNull();
  });

  test("is celebrated in words alone under Reduce Motion", async () => {
    setReduceMotion(true);
    await reachAchievement();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(queryConfetti()).toBeNull();
  });
});
