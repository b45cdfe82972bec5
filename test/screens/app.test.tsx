import { render, screen } from "@testing-library/react-native";

import { App } from "@/App";
import { createServicesLoader } from "@/services/servicesLoader";
import { STREAK_RECORD } from "@/storage/records";
import { SCHEMA_VERSION, SCHEMA_VERSION_KEY } from "@/storage/schemaVersion";

import { SLOW_CHUNK_DELAY_MS } from "../../dev/fakePackServer";
import { createFakes } from "../createFakes";

import { recordAnswers } from "../recordHistory";
import { renderApp, renderWithPacks } from "../renderApp";
import { startDrill, submitAnswer } from "../runActions";
import { NUMBER_ITEM } from "../sampleItems";
import {
  flushUpdates,
  getButton,
  getHeading,
  openTab,
  pressButton,
  queryButton,
  setDeviceState,
  waitMs,
} from "../userActions";

describe("a failed write", () => {
  const NOTICE = /^Your latest progress isn’t saved yet/;

  async function answerWithFailingStorage() {
    const app = await renderWithPacks([[NUMBER_ITEM]]);
    await startDrill("Numbers");
    app.keyValueStore.remainingWriteCount = 0;
    await submitAnswer("47");
    return app;
  }

  test("is shown beside the feedback", async () => {
    await answerWithFailingStorage();

    expect(getHeading("Richtig")).toBeOnTheScreen();
    expect(screen.getByText(NOTICE)).toBeOnTheScreen();
  });

  test("is announced once, although unfocused screens render the notice too", async () => {
    const app = await renderWithPacks([[NUMBER_ITEM]]);
    await startDrill("Numbers");
    await setDeviceState(app, { isScreenReaderOn: true });
    app.keyValueStore.remainingWriteCount = 0;
    await submitAnswer("47");

    expect(app.announcements.filter((message) => NOTICE.test(message))).toHaveLength(1);
  });

  test("is completed by Retry", async () => {
    const app = await answerWithFailingStorage();
    app.keyValueStore.remainingWriteCount = Infinity;
    await pressButton("Retry");

    expect(screen.queryByText(NOTICE)).not.toBeOnTheScreen();
    expect((await app.readProgress()).attempts).toHaveLength(1);
  });
});

describe("a corrupt value", () => {
  const NOTICE = /^Part of your saved data was damaged/;
  const renderWithCorruptStreak = () =>
    renderWithPacks([[NUMBER_ITEM]], async (earlierLaunch) => {
      await recordAnswers(earlierLaunch);
      await earlierLaunch.records.waitUntilWritten();
      earlierLaunch.fakes.keyValueStore.entries.set(STREAK_RECORD.key, "{");
    });

  test("is reported while the other records load", async () => {
    await renderWithCorruptStreak();

    expect(screen.getByText(NOTICE)).toBeOnTheScreen();
    expect(getButton("Numbers, 1 clip · 100%")).toBeOnTheScreen();
  });

  test("has a notice that OK dismisses", async () => {
    await renderWithCorruptStreak();
    await pressButton("OK");

    expect(screen.queryByText(NOTICE)).not.toBeOnTheScreen();
  });
});

test("an unreadable record is reported, and shown after Retry", async () => {
  const app = await renderWithPacks([[NUMBER_ITEM]], async (earlierLaunch) => {
    await recordAnswers(earlierLaunch);
    earlierLaunch.fakes.keyValueStore.unreadableKeys.add(STREAK_RECORD.key);
  });
  expect(screen.getByText(/^Some of your progress couldn’t be read/)).toBeOnTheScreen();

  app.keyValueStore.unreadableKeys.clear();
  await pressButton("Retry");
  expect(screen.getByLabelText(/^Streak: 1 day/)).toBeOnTheScreen();
});

test("storage that is unreadable at launch is opened by Try again", async () => {
  const fakes = createFakes();
  fakes.keyValueStore.unreadableKeys.add(SCHEMA_VERSION_KEY);
  await renderApp(fakes);
  expect(getHeading("Your progress couldn’t be opened")).toBeOnTheScreen();

  fakes.keyValueStore.unreadableKeys.clear();
  await pressButton("Try again");
  expect(getHeading("Halbacht")).toBeOnTheScreen();
});

test("data of a newer schema asks for an update and stays untouched", async () => {
  const fakes = createFakes();
  fakes.keyValueStore.entries.set(SCHEMA_VERSION_KEY, String(SCHEMA_VERSION + 1));
  await renderApp(fakes);

  expect(getHeading("Please update Halbacht")).toBeOnTheScreen();
  expect(queryButton("Try again")).not.toBeOnTheScreen();
  expect(fakes.keyValueStore.writtenByteCount).toBe(0);
});

test("an error during a render shows a screen that restarts the navigation", async () => {
  const { clock } = await renderApp();
  // React logs the error that a boundary catches.
  jest.mocked(console.error).mockImplementation(() => undefined);
  const getNow = jest.spyOn(clock, "getNow").mockImplementation(() => {
    throw new Error("Injected render failure");
  });
  await openTab("Stats");
  expect(getHeading("Something went wrong")).toBeOnTheScreen();

  getNow.mockRestore();
  await pressButton("Try again");
  expect(getHeading("Halbacht")).toBeOnTheScreen();
});

test("a download continues when Android recreates the root view", async () => {
  const fakes = createFakes([[NUMBER_ITEM]]);
  fakes.server.mode = "slow";
  const rootElement = <App loadServices={createServicesLoader(fakes)} />;
  render(rootElement);
  await flushUpdates();
  await pressButton(/^Numbers, Download/);

  screen.unmount();
  render(rootElement);
  await flushUpdates();
  await waitMs(10 * SLOW_CHUNK_DELAY_MS);

  expect(getButton("Numbers, 1 clip")).toBeOnTheScreen();
});
