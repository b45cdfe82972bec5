import { screen } from "@testing-library/react-native";

import { CATEGORY_NAMES } from "@/components/common/categoryNames";
import { GUIDES } from "@/data/guides";
import { CATEGORIES } from "@/data/packSchemas";

import { renderApp, renderWithPacks } from "../renderApp";
import { NUMBER_ITEM } from "../sampleItems";
import { getButton, getHeading, pressButton } from "../userActions";

const EXAMPLE = "siebenundvierzig: 47";

const openGuide = (category) => pressButton(`${CATEGORY_NAMES[category].english}: how Germans say it`);

test.each(CATEGORIES)("the card of %s opens its rules", async (category) => {
  await renderApp();
  await openGuide(category);

  for (const { title } of GUIDES[category]) expect(getHeading(title)).toBeOnTheScreen();
});

test("an example is disabled while its pack is absent", async () => {
  await renderApp();
  await openGuide("numbers");

  expect(getButton(EXAMPLE)).toBeDisabled();
  expect(screen.getByText("Download the pack to hear the examples.")).toBeOnTheScreen();
});

describe("with the pack installed", () => {
  async function playExample() {
    const app = await renderWithPacks([[NUMBER_ITEM]]);
    await openGuide("numbers");
    await pressButton(EXAMPLE);
    return app;
  }

  test("an example plays its clip", async () => {
    const app = await playExample();

    expect(app.listPlayedItems()).toEqual([NUMBER_ITEM]);
  });

  test("leaving stops the clip", async () => {
    const { audioPlayer } = await playExample();
    expect(audioPlayer.playingListeners.size).toBe(1);

    await pressButton("Back");
    expect(audioPlayer.playingListeners.size).toBe(0);
  });
});
