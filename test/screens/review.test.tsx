import { act, fireEvent, screen } from "@testing-library/react-native";

import { MAX_REVIEW_LENGTH } from "@/data/clipSelection";

import { createItems } from "../createClips";
import { recordAnswers } from "../recordHistory";
import { renderWithPacks } from "../renderApp";
import { answerCorrectly, pressAfterDelay, startReview, submitAnswer } from "../runActions";
import { MONEY_ITEM, NUMBER_ITEM } from "../sampleItems";
import { blockNextCall } from "../serviceHarness";
import { flushUpdates, getButton, getHeading, openTab, pressButton, queryButton } from "../userActions";

const NUMBER_ROW = /^47, /;

async function openReview(prepare) {
  const app = await renderWithPacks([[NUMBER_ITEM], [MONEY_ITEM]], async (earlierLaunch) => {
    await recordAnswers(earlierLaunch, { item: NUMBER_ITEM, userAnswer: "74", count: 2, daysAgo: 9 });
    await recordAnswers(earlierLaunch, { item: MONEY_ITEM, userAnswer: "1", daysAgo: 1 });
    await prepare?.(earlierLaunch);
  });
  await openTab("Review");
  return app;
}

/** The gesture measures native views, so the test sends its result. */
async function swipeRow(name) {
  fireEvent(getButton(name), "swipeableOpen", "left");
  await flushUpdates();
}

describe("the list", () => {
  test("groups the mistakes by category", async () => {
    await openReview();

    expect(getHeading("Numbers · 1")).toBeOnTheScreen();
    expect(getHeading("Money · 1")).toBeOnTheScreen();
  });

  test("shows the answer, times missed and last missed date of each", async () => {
    await openReview();

    expect(getButton(NUMBER_ROW)).toHaveTextContent("47Missed twice · 6 Jan");
    expect(getButton(/^12,50/)).toHaveTextContent("12,50 €Missed once · yesterday");
  });

  test("is counted on the tab", async () => {
    await openReview();

    expect(getButton("Review, 2 open mistakes")).toBeOnTheScreen();
  });

  test("shows the progress of a mistake after one correct review", async () => {
    const app = await openReview();
    await pressButton("Review all");
    await answerCorrectly(app);
    await pressButton("Close");

    expect(getButton(NUMBER_ROW)).toHaveAccessibleName(/1 of 2 correct reviews$/);
  });

  test("plays the clip of a pressed row", async () => {
    const app = await openReview();
    await pressButton(NUMBER_ROW);

    expect(app.listPlayedItems()).toEqual([NUMBER_ITEM]);
  });

  test("does not start a clip that loads after another tab opens", async () => {
    const { audioPlayer, fileStore } = await openReview();
    const releaseManifest = blockNextCall(fileStore, "readText");
    await pressButton(NUMBER_ROW);
    await openTab("Exam");

    await act(releaseManifest);
    await flushUpdates();

    expect(audioPlayer.plays).toEqual([]);
  });

  test("stops a playing clip when another tab opens", async () => {
    const { audioPlayer } = await openReview();
    await pressButton(NUMBER_ROW);
    await openTab("Exam");

    expect(audioPlayer.plays).toHaveLength(1);
    expect(audioPlayer.playingListeners.size).toBe(0);
  });
});

describe("removal", () => {
  test("a swipe removes the row and lowers the count", async () => {
    await openReview();
    await swipeRow(NUMBER_ROW);

    expect(queryButton(NUMBER_ROW)).not.toBeOnTheScreen();
    expect(getButton("Review, 1 open mistake")).toBeOnTheScreen();
  });

  test("Undo restores the row with its history", async () => {
    await openReview();
    await swipeRow(NUMBER_ROW);
    await pressButton("Undo");

    expect(getButton(NUMBER_ROW)).toHaveTextContent(/Missed twice · 6 Jan/);
  });

  test("a screen reader has a Remove action", async () => {
    await openReview();
    const row = getButton(NUMBER_ROW);
    const action = row.props.accessibilityActions.find(({ label }) => label === "Remove");
    fireEvent(row, "accessibilityAction", { nativeEvent: { actionName: action.name } });
    await flushUpdates();

    expect(queryButton(NUMBER_ROW)).not.toBeOnTheScreen();
    expect(getButton("Undo")).toBeOnTheScreen();
  });
});

describe("a mistake whose pack is deleted", () => {
  const deleteNumbers = ({ packInstaller }) => packInstaller.uninstallPack("numbers");

  test("stays listed, and downloads the pack when pressed", async () => {
    await openReview(deleteNumbers);
    await pressButton(/^47, Missed .*, Download to review$/);

    expect(getButton(/^Numbers, 1 clip/)).toBeOnTheScreen();
  });

  test("is left out of the review", async () => {
    const app = await openReview(deleteNumbers);
    await pressButton("Review all");

    expect(screen.getByText("1 / 1")).toBeOnTheScreen();
    expect(app.listPlayedItems()).toEqual([MONEY_ITEM]);
  });

  test("disables Review all if no other is left", async () => {
    await openReview((earlierLaunch) =>
      Promise.all(["numbers", "money"].map(earlierLaunch.packInstaller.uninstallPack)),
    );

    expect(getButton("Review all")).toBeDisabled();
  });
});

test("Review all asks the 20 oldest mistakes, oldest first", async () => {
  const items = createItems(MAX_REVIEW_LENGTH + 2).reverse();
  const app = await renderWithPacks([items], async (earlierLaunch) => {
    for (const [index, item] of items.entries()) {
      await recordAnswers(earlierLaunch, { item, userAnswer: "0", daysAgo: items.length - index });
    }
  });
  await startReview();
  for (let index = 0; index < MAX_REVIEW_LENGTH; index++) {
    await submitAnswer("0");
    await pressAfterDelay("Next");
  }

  expect(app.listPlayedItems()).toEqual(items.slice(0, MAX_REVIEW_LENGTH));
  expect(screen.getByLabelText("Score: 0%")).toBeOnTheScreen();
});

test("a review whose pack has an invalid manifest offers to download it again", async () => {
  await renderWithPacks([[NUMBER_ITEM]], async (earlierLaunch) => {
    await recordAnswers(earlierLaunch, { userAnswer: "74" });
    const { directory } = earlierLaunch.packLibrary.state.getState().numbers;
    await earlierLaunch.fakes.fileStore.writeText(`${directory}/items.json`, "");
  });

  await startReview();

  expect(getButton("Download again")).toBeOnTheScreen();
});
