import { act, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import { createItems } from "../createClips";
import { FAKE_DURATION_MS } from "../fakeAudioPlayer";
import { renderApp, renderWithPacks } from "../renderApp";
import { getPlayedItem, startExam, submitAnswer, typeKeys } from "../runActions";
import { MONEY_ITEM, NUMBER_ITEM } from "../sampleItems";
import {
  getButton,
  getHeading,
  openTab,
  pressAndroidBack,
  pressButton,
  queryButton,
  queryHeading,
  suspendApp,
  waitMs,
} from "../userActions";

const QUESTION_LIMIT_MS = 30_000;

/** Returns when the first clip has ended and the countdown starts. */
async function startCountdown({ questionCount = 3, optionLabels = [] } = {}) {
  const app = await renderWithPacks([createItems(questionCount)]);
  await startExam(...optionLabels);
  await waitMs(FAKE_DURATION_MS);
  return app;
}

/** Answers the amount correctly, and 47 with 74. */
async function finishMixedExam() {
  const app = await renderWithPacks([[NUMBER_ITEM], [MONEY_ITEM]]);
  await startExam();
  for (let index = 0; index < 2; index++) await submitAnswer(getPlayedItem(app) === MONEY_ITEM ? "12,50" : "74");
  return app;
}

test("without packs, setup links to Practice", async () => {
  await renderApp();
  await openTab("Exam");
  expect(getHeading("Download a pack to take an exam.")).toBeOnTheScreen();

  await pressButton("Choose a pack");
  expect(getHeading("Halbacht")).toBeOnTheScreen();
});

test("setup starts at 10 questions, 30 seconds and 2 replays", async () => {
  await renderWithPacks([[NUMBER_ITEM]]);
  await openTab("Exam");

  const labels = screen.getAllByRole("radio", { checked: true }).map((radio) => radio.props.accessibilityLabel);
  expect(labels).toEqual(["Questions: 10", "Seconds per question: 30", "Replays: 2"]);
});

describe("a run", () => {
  test("follows the selected options", async () => {
    await startCountdown({
      questionCount: 25,
      optionLabels: ["Questions: 20", "Seconds per question: 45", "Replays: 0"],
    });

    expect(screen.getByText("1 / 20")).toBeOnTheScreen();
    expect(screen.getByLabelText("45 seconds left")).toBeOnTheScreen();
    expect(getButton("Replays left: 0")).toBeDisabled();
  });

  test("goes to the next question without feedback", async () => {
    const app = await startCountdown();
    await submitAnswer("9");

    expect(screen.getByText("2 / 3")).toBeOnTheScreen();
    expect(queryHeading(/Richtig|Nicht ganz/)).not.toBeOnTheScreen();
    expect(app.hapticEffects).toEqual(["tick"]);
  });

  test("offers neither Show answer nor the tabs", async () => {
    await startCountdown();

    expect(queryButton("Show answer")).not.toBeOnTheScreen();
    expect(queryButton("Stats")).not.toBeOnTheScreen();
  });

  test("discards what was typed when the time runs out", async () => {
    const app = await startCountdown();
    typeKeys(getPlayedItem(app).answer);
    await waitMs(QUESTION_LIMIT_MS);

    expect(screen.getByLabelText(/^Your answer/)).toHaveAccessibleName(/^Your answer is empty/);
    expect((await app.readProgress()).attempts).toMatchObject([{ userAnswer: "", correct: false }]);
  });

  test("keeps counting in the background", async () => {
    await suspendApp(await startCountdown(), 10_000);
    await waitMs(500);

    expect(screen.getByLabelText("20 seconds left")).toBeOnTheScreen();
  });

  test("expires only the current question in the background", async () => {
    const app = await startCountdown();
    await suspendApp(app, 10 * QUESTION_LIMIT_MS);

    expect(screen.getByText("2 / 3")).toBeOnTheScreen();
    expect(app.listPlayedItems()).toHaveLength(2);
  });

  // A render gives the host view a new props object. The resize shows that the comparison detects one.
  test("does not render the pad again while the countdown ticks", async () => {
    await startCountdown();
    const keyProps = getButton("5").props;

    for (let second = 0; second < 27; second++) await waitMs(1000);
    expect(screen.getByLabelText("3 seconds left")).toBeOnTheScreen();
    expect(getButton("5").props === keyProps).toBe(true);

    const size = Dimensions.get("window");
    act(() => Dimensions.set({ window: { ...size, height: size.height + 1 } }));
    act(() => Dimensions.set({ window: size }));
    expect(getButton("5").props === keyProps).toBe(false);
  });
});

describe("leaving", () => {
  test.each([
    ["the close button", () => pressButton("Close")],
    ["Android Back", pressAndroidBack],
  ])("by %s asks first", async (_, leaveExam) => {
    await startCountdown();
    await leaveExam();

    expect(getHeading("Abandon exam?")).toBeOnTheScreen();
  });

  test("Keep going returns to a countdown that did not pause", async () => {
    await startCountdown();
    await pressButton("Close");
    await waitMs(10_500);
    await pressButton("Keep going");

    expect(queryHeading("Abandon exam?")).not.toBeOnTheScreen();
    expect(screen.getByLabelText("20 seconds left")).toBeOnTheScreen();
  });

  test("Abandon keeps the attempts and adds no past exam", async () => {
    const app = await startCountdown();
    await submitAnswer("9");
    await pressButton("Close");
    await pressButton("Abandon");

    expect(getButton("Start")).toBeOnTheScreen();
    expect(queryHeading("Past exams")).not.toBeOnTheScreen();
    expect(await app.readProgress()).toMatchObject({
      attempts: [{ mode: "exam" }],
      sessions: [{ status: "abandoned" }],
    });
  });

  test("the result replaces the question when the last countdown ends behind it", async () => {
    await startCountdown({ questionCount: 1 });
    await pressButton("Close");
    await waitMs(QUESTION_LIMIT_MS);

    expect(getHeading("Exam result")).toBeOnTheScreen();
    expect(queryHeading("Abandon exam?")).not.toBeOnTheScreen();
  });
});

describe("the result", () => {
  test.each([
    [3, "Passed · pass mark 60%"],
    [2, "Not passed · pass mark 60%"],
  ])("of %i correct answers out of 5 is %s", async (correctCount, expectedVerdict) => {
    const app = await startCountdown({ questionCount: 5 });
    for (let index = 0; index < 5; index++) await submitAnswer(index < correctCount ? getPlayedItem(app).answer : "9");

    expect(screen.getByText(expectedVerdict)).toBeOnTheScreen();
  });

  test("breaks the score down by category", async () => {
    await finishMixedExam();

    expect(screen.getByLabelText("50% 1 of 2")).toBeOnTheScreen();
    expect(screen.getByLabelText("Numbers: 0%, 0 of 1 correct")).toBeOnTheScreen();
    expect(screen.getByLabelText("Money: 100%, 1 of 1 correct")).toBeOnTheScreen();
  });

  test("shows a wrong item with its diff, transcript and cause", async () => {
    await finishMixedExam();

    expect(screen.getByLabelText("You typed: 74")).toBeOnTheScreen();
    expect(screen.getByLabelText("siebenundvierzig")).toBeOnTheScreen();
    expect(getButton(/vierzig.*How Germans say it$/)).toBeOnTheScreen();
  });

  test("plays a wrong item", async () => {
    const app = await finishMixedExam();
    await pressButton("Play 47");

    expect(app.listPlayedItems().slice(2)).toEqual([NUMBER_ITEM]);
  });

  test("adds each wrong item to Review once", async () => {
    await finishMixedExam();
    await pressButton("Back");
    await openTab("Review");

    expect(getButton(/^47, Missed once/)).toBeOnTheScreen();
  });

  test("opens again from setup", async () => {
    await finishMixedExam();
    await pressButton("Back");
    await pressButton(/^Today, Not passed with 50%/);

    expect(screen.getByLabelText("You typed: 74")).toBeOnTheScreen();
  });

  test("opens an earlier exam", async () => {
    const app = await finishMixedExam();
    await pressButton("Back");
    await pressButton("Start");
    for (let index = 0; index < 2; index++) await submitAnswer(getPlayedItem(app).answer);
    await pressButton(/^Today, Not passed with 50%/);

    expect(screen.getByLabelText("50% 1 of 2")).toBeOnTheScreen();
  });
});
