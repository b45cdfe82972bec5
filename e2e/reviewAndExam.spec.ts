import { expect } from "@playwright/test";

import { createWrongAnswer } from "../dev/sampleHistory";
import { test } from "./fixtures";

test("a mistake is cleared by two correct reviews", async ({ app }) => {
  await app.open();
  await app.downloadPack("Money");
  await app.startDrill("Money");
  await app.answerItem(createWrongAnswer);
  await app.tapButton("Close");

  await app.openTab("Review");
  await app.advanceWith("Review all");
  await app.answerDrillItems(1);
  await app.tapGuardedButton("Again");
  await app.answerDrillItems(1);
  await app.tapGuardedButton("Home");

  await app.openTab("Review");
  await expect(app.getText("No mistakes to review — nice work.")).toBeVisible();
});

test("a swiped mistake is removed and Undo restores it", async ({ app }) => {
  await app.open("sample");
  await app.openTab("Review");

  await app.swipeRow(/Missed/).then((release) => release());
  await expect(app.getText("6 open mistakes")).toBeVisible();
  await app.tapButton("Undo");

  await expect(app.getText("7 open mistakes")).toBeVisible();
});

test("an exam over all packs ends with its score", async ({ app, page }) => {
  await app.open("sample");
  await app.openTab("Exam");
  await app.advanceWith("Start");

  const categories = new Set<string>();
  for (let index = 0; index < 10; index++) {
    categories.add((await app.answerItem(index < 3 ? createWrongAnswer : undefined)).category);
  }

  await expect(page.getByRole("img", { name: "70% 7 of 10" })).toBeVisible();
  expect(categories.size).toBe(6);
});
