import { fireEvent, screen } from "@testing-library/react-native";
import { ScrollView } from "react-native";

import APP_CONFIG from "../../app.json";
import LICENSES from "../../assets/licenses.json";
import { createItems } from "../createClips";
import { createItem } from "../createItem";
import { recordAnswers } from "../recordHistory";
import { renderWithPacks } from "../renderApp";
import { getPlayedItem, startDrill, submitAnswer } from "../runActions";
import { MONEY_ITEM, NUMBER_ITEM } from "../sampleItems";
import { flushUpdates, getButton, getHeading, pressButton, queryButton, selectRadio } from "../userActions";

async function openSettings(prepare, items = [NUMBER_ITEM]) {
  const app = await renderWithPacks([items], prepare);
  await pressButton("Settings");
  return app;
}

async function leaveForDrill() {
  await pressButton("Back");
  await startDrill("Numbers");
}

describe("practice settings", () => {
  test("the default speed applies to a new drill", async () => {
    const app = await openSettings();
    await selectRadio("Default speed: 0.75×");
    await leaveForDrill();

    expect(screen.getByRole("radio", { name: "Speed: 0.75×" })).toBeChecked();
    expect(app.audioPlayer.plays).toMatchObject([{ speed: 0.75 }]);
  });

  test.each([
    ["Male", "male", "female"],
    ["Female", "female", "male"],
  ])("the voice %s is asked first", async (label, voice, otherVoice) => {
    const app = await openSettings(undefined, [...createItems(30, { voice: otherVoice }), createItem({ voice })]);
    await selectRadio(`Voice: ${label}`);
    await leaveForDrill();

    expect(getPlayedItem(app).voice).toBe(voice);
  });

  test("the daily goal drives the ring on Practice", async () => {
    await openSettings((earlierLaunch) => recordAnswers(earlierLaunch, { count: 10 }));
    await pressButton("Lower daily goal from 20");
    await pressButton("Back");

    expect(screen.getByLabelText("10 of 10 answers today, goal met")).toBeOnTheScreen();
  });

  test.each([
    [10, "Lower daily goal from 10"],
    [200, "Raise daily goal from 200"],
  ])("the daily goal ends at %i", async (dailyGoal, buttonName) => {
    await openSettings(({ settingsService }) => settingsService.updateSettings({ dailyGoal }));

    expect(getButton(buttonName)).toBeDisabled();
  });

  test.each([
    [true, ["tick", "tick", "success"]],
    [false, []],
  ])("with haptics %s, a correct answer plays %j", async (isOn, expectedEffects) => {
    const app = await openSettings(({ settingsService }) => settingsService.updateSettings({ haptics: !isOn }));
    fireEvent.press(screen.getByRole("switch", { name: "Haptics", checked: !isOn }));
    await flushUpdates();
    await leaveForDrill();
    await submitAnswer("47");

    expect(app.hapticEffects).toEqual(expectedEffects);
  });
});

describe("downloads", () => {
  test("a pack is listed with its size", async () => {
    await openSettings();

    expect(screen.getByText(/^[\d.]+ k?B · 1 clip$/)).toBeOnTheScreen();
  });

  test("Delete removes the pack and its files", async () => {
    const app = await openSettings();
    await pressButton("Delete Numbers");
    await pressButton("Delete");

    expect(getButton("Download Numbers")).toBeOnTheScreen();
    expect(await app.fileStore.listDirectory("packs")).toEqual([]);
  });

  test("Cancel keeps the pack", async () => {
    await openSettings();
    await pressButton("Delete Numbers");
    await pressButton("Cancel");

    expect(queryButton("Delete")).not.toBeOnTheScreen();
    expect(getButton("Delete Numbers")).toBeOnTheScreen();
  });

  test("a failed deletion is reported", async () => {
    const app = await openSettings();
    app.fileBackend.remainingCommitCount = 0;
    await pressButton("Delete Numbers");
    await pressButton("Delete");

    expect(screen.getByText(/^Numbers couldn’t be deleted/)).toBeOnTheScreen();
  });

  test("Update installs the newer version", async () => {
    await openSettings(({ fakes }) => fakes.server.publishPack(createItems(2, { packVersion: 2 })));
    await pressButton("Update Numbers");

    expect(screen.getByText(/B · 2 clips$/)).toBeOnTheScreen();
  });

  test("an absent pack can be downloaded", async () => {
    await openSettings(({ fakes }) => fakes.server.publishPack([MONEY_ITEM]));
    await pressButton("Download Money");

    expect(getButton("Delete Money")).toBeOnTheScreen();
  });
});

describe("Reset", () => {
  async function typeConfirmation(text) {
    const app = await openSettings((earlierLaunch) => recordAnswers(earlierLaunch));
    await pressButton("Reset all progress");
    fireEvent.changeText(screen.getByLabelText("Type RESET to confirm"), text);
    return app;
  }

  test("is disabled until RESET is typed", async () => {
    await typeConfirmation("RESE");

    expect(getButton("Reset progress")).toBeDisabled();
  });

  test("keeps the progress after Cancel", async () => {
    const app = await typeConfirmation("RESET");
    await pressButton("Cancel");

    expect((await app.readProgress()).attempts).toHaveLength(1);
  });

  // Touches follow the React tree across a Modal, and any other ScrollView spends the first tap on closing the keyboard.
  test("receives the first tap while the keyboard is open", async () => {
    await typeConfirmation("RESET");

    const tapModes = [];
    for (let ancestor = getButton("Reset progress"); ancestor; ancestor = ancestor.parent) {
      if (ancestor.type === ScrollView) tapModes.push(ancestor.props.keyboardShouldPersistTaps);
    }
    expect(new Set(tapModes)).toEqual(new Set(["handled"]));
  });
});

describe("About", () => {
  async function openAbout() {
    await openSettings();
    await pressButton("About Halbacht");
  }

  test("shows the version, the privacy statement and the voice credits", async () => {
    await openAbout();

    expect(screen.getByText(`Version ${APP_CONFIG.expo.version}`)).toBeOnTheScreen();
    expect(screen.getByText(/no account, no ads and no tracking/)).toBeOnTheScreen();
    expect(getHeading("Voices")).toBeOnTheScreen();
  });

  test("shows the text of a license once it is expanded", async () => {
    const { license, text } = LICENSES.at(-1);
    const normalizer = (content) => content;
    await openAbout();
    await pressButton("Licenses");
    expect(screen.queryByText(text, { normalizer })).not.toBeOnTheScreen();

    await pressButton(license);
    expect(screen.getByText(text, { normalizer })).toBeOnTheScreen();
  });
});
