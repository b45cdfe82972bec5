import { expect, type Page } from "@playwright/test";

import { CATEGORIES, type ClipItem } from "@/data/packSchemas";

import { readCommittedItems } from "../test/readCommittedItems";

declare global {
  interface Window {
    /** One entry per call of play(). */
    playedAudio: HTMLMediaElement[];
  }
}

/** Longer than the app's guard against double taps. */
const DOUBLE_TAP_WAIT_MS = 350;

const KEY_LABELS: Record<string, string> = { ".": "Dot", ":": "Colon", ",": "Comma", " ": "Space" };

export const getKeyLabel = (character: string) => KEY_LABELS[character] ?? character;

const itemsByAudioKey = new Map(CATEGORIES.flatMap(readCommittedItems).map((item) => [item.audioKey, item]));

export type AppDriver = ReturnType<typeof createAppDriver>;

/** Operates the browser preview by touch, and learns the current item from the audio that it plays. */
export function createAppDriver(page: Page) {
  let seenPlayCount = 0;

  const getButton = (name: string | RegExp) => page.getByRole("button", { name, exact: true });
  const getText = (text: string | RegExp) => page.getByText(text, { exact: true }).filter({ visible: true });
  const tapButton = (name: string | RegExp) => getButton(name).tap();
  const countPlays = () => page.evaluate(() => window.playedAudio.length);

  async function typeAnswer(answer: string) {
    for (const character of answer) await tapButton(getKeyLabel(character));
  }

  /** Waits for the next clip to start, and skips the pause before a clip with a prompt. */
  async function waitForItem(): Promise<ClipItem> {
    await expect(getButton("Check")).toBeVisible();
    await expect(async () => {
      const startedWait = page.waitForFunction((count) => window.playedAudio.length > count, seenPlayCount, {
        timeout: 400,
      });
      await startedWait.catch(async (error: unknown) => {
        await getButton("Play").tap({ timeout: 500 });
        throw error;
      });
    }).toPass({ intervals: [0], timeout: 20_000 });
    const source = await page.evaluate(() => window.playedAudio.at(-1)?.src ?? "");
    const item = itemsByAudioKey.get(source.split("/").at(-1) ?? "");
    if (!item) throw new Error(`No committed item has the audio ${source}`);
    return item;
  }

  /** Taps a button after which a new clip starts. */
  async function advanceWith(name: string | RegExp) {
    seenPlayCount = await countPlays();
    await tapButton(name);
  }

  /** Taps a button that has just replaced another. */
  async function tapGuardedButton(name: string) {
    await getButton(name).waitFor();
    await page.waitForTimeout(DOUBLE_TAP_WAIT_MS);
    await advanceWith(name);
  }

  /** Answers the current item. `getAnswer` defaults to the correct answer. */
  async function answerItem(getAnswer = (item: ClipItem) => item.answer): Promise<ClipItem> {
    const item = await waitForItem();
    await typeAnswer(getAnswer(item));
    await advanceWith("Check");
    return item;
  }

  return {
    page,
    getButton,
    getText,
    tapButton,
    tapGuardedButton,
    advanceWith,
    typeAnswer,
    waitForItem,
    answerItem,

    /** `query` holds the options of dev/index.ts, such as "sample". */
    async open(query = ""): Promise<void> {
      await page.addInitScript(() => {
        if (window.playedAudio) return;
        window.playedAudio = [];
        const { play } = HTMLMediaElement.prototype;
        HTMLMediaElement.prototype.play = function () {
          window.playedAudio.push(this);
          return play.call(this);
        };
      });
      await page.goto(`/?${query}`);
      await expect(getText("Listen to")).toBeVisible({ timeout: 120_000 });
    },

    openTab: (name: string) => page.getByRole("tab", { name: new RegExp(`^${name}`) }).tap(),
    selectOption: (name: string | RegExp) => page.getByRole("radio", { name, exact: true }).tap(),

    async downloadPack(categoryName: string): Promise<void> {
      await tapButton(new RegExp(`^${categoryName}, Download \\(`));
      await expect(getButton(new RegExp(`^${categoryName}, [\\d,]+ clips?`))).toBeVisible({ timeout: 60_000 });
    },

    /** Drags the first matching row to the left, and returns the function that releases it. */
    async swipeRow(name: RegExp): Promise<() => Promise<void>> {
      await getButton(name)
        .first()
        .hover({ position: { x: 240, y: 20 } });
      const box = await getButton(name).first().boundingBox();
      if (!box) throw new Error(`Row ${name} is not visible`);
      await page.mouse.down();
      await page.mouse.move(box.x + 100, box.y + 20, { steps: 10 });
      return () => page.mouse.up();
    },

    async scrollBy(distance: number): Promise<void> {
      await page.mouse.move((page.viewportSize()?.width ?? 0) / 2, 200);
      await page.mouse.wheel(0, distance);
    },

    startDrill: (categoryName: string) => advanceWith(new RegExp(`^${categoryName}, [\\d,]+ clips?`)),

    /** Answers `count` items of a drill, with Next after each. */
    async answerDrillItems(count: number, getAnswer?: (item: ClipItem, index: number) => string): Promise<void> {
      for (let index = 0; index < count; index++) {
        await answerItem(getAnswer && ((item) => getAnswer(item, index)));
        await tapGuardedButton("Next");
      }
    },
  };
}
