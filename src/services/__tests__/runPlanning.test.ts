import { readOpenMistakes } from "@/storage/mistakeRecords";

import { createItems } from "../../../test/createClips";
import { createItem } from "../../../test/createItem";
import { advanceTime, installFakeClock, launchWithPacks, recordAnswer } from "../../../test/serviceHarness";
import { planDrill, planExam } from "../runPlanning";

const PHONE_ITEMS = createItems(30, { category: "phone" });

installFakeClock();

const planItems = async (app, request) => (await planDrill(app, request)).remaining.map((clip) => clip.item);

async function missInOrder(app, items) {
  for (const item of items) {
    await recordAnswer(app, { item, correct: false });
    await advanceTime(1000);
  }
}

describe("practice", () => {
  test("takes ten items that are not among the last 50 attempts", async () => {
    const items = createItems(60);
    const app = await launchWithPacks([items]);
    for (const item of items) await recordAnswer(app, { item });

    expect(new Set(await planItems(app, { type: "category", category: "numbers" }))).toEqual(
      new Set(items.slice(0, 10)),
    );
  });

  test("never relaxes the difficulty of Numbers", async () => {
    const hardItem = createItem({ answer: "70000", difficulty: "hard" });
    const app = await launchWithPacks([[...createItems(20), hardItem]]);
    await app.settingsService.updateSettings({ numbersDifficulty: "hard" });

    expect(await planItems(app, { type: "category", category: "numbers" })).toEqual([hardItem]);
  });

  test("ignores the difficulty in other categories", async () => {
    const app = await launchWithPacks([PHONE_ITEMS]);
    await app.settingsService.updateSettings({ numbersDifficulty: "hard" });

    expect(await planItems(app, { type: "category", category: "phone" })).toHaveLength(10);
  });

  test("starts with the preferred voice", async () => {
    const maleItem = createItem({ voice: "male" });
    const app = await launchWithPacks([[...createItems(30), maleItem]]);
    await app.settingsService.updateSettings({ voicePref: "male" });

    expect((await planItems(app, { type: "category", category: "numbers" }))[0]).toEqual(maleItem);
  });
});

describe("review", () => {
  test("takes the 20 oldest mistakes, whatever the preferred voice", async () => {
    const app = await launchWithPacks([PHONE_ITEMS]);
    await app.settingsService.updateSettings({ voicePref: "male" });
    await missInOrder(app, [...PHONE_ITEMS, PHONE_ITEMS[0]]);

    expect(await planItems(app, { type: "review" })).toEqual(PHONE_ITEMS.slice(1, 21));
  });

  test("excludes the mistakes of a missing pack before it takes 20", async () => {
    const app = await launchWithPacks([PHONE_ITEMS]);
    await missInOrder(app, [...createItems(5), ...PHONE_ITEMS]);

    expect(await planItems(app, { type: "review" })).toEqual(PHONE_ITEMS.slice(0, 20));
  });

  test("clears a mistake whose item is gone from the installed pack", async () => {
    const app = await launchWithPacks([createItems(3)]);
    await missInOrder(app, [createItem({ answer: "99" })]);
    await planDrill(app, { type: "review" });
    await advanceTime();

    expect(await readOpenMistakes(app.records)).toEqual([]);
  });
});

describe("an exam", () => {
  test("is balanced across the installed packs", async () => {
    const app = await launchWithPacks([createItems(100), PHONE_ITEMS]);
    const categories = (await planExam(app, 10)).remaining.map((clip) => clip.item.category);

    expect(categories.sort()).toEqual([...Array(5).fill("numbers"), ...Array(5).fill("phone")]);
  });

  test("has no question without packs", async () => {
    expect((await planExam(await launchWithPacks([]), 10)).remaining).toEqual([]);
  });
});
