import { expect } from "@playwright/test";

import { createWrongAnswer } from "../dev/sampleHistory";
import { test } from "./fixtures";

test("a downloaded pack, the streak and the accuracy survive a reload", async ({ app, page }) => {
  await app.open();
  await app.downloadPack("Numbers");
  await app.startDrill("Numbers");
  await app.answerDrillItems(10, (item, index) => (index < 2 ? createWrongAnswer(item) : item.answer));
  await expect(page.getByLabel("Score: 80%")).toBeVisible();
  await expect(page.getByLabel("New mistakes: 2")).toBeVisible();

  await page.reload();

  await expect(app.getButton(/^Numbers, \d+ clips · 80%/)).toBeVisible();
  await expect(page.getByLabel(/^Streak: 1 day\./)).toBeVisible();
});

test("a clip plays to its end and contains sound", async ({ app, page }) => {
  await app.open();
  await app.downloadPack("Numbers");
  await app.startDrill("Numbers");
  const item = await app.waitForItem();
  await page.waitForFunction(() => window.playedAudio[0]?.ended);

  const { playedMs, peakAmplitude } = await page.evaluate(async () => {
    const { src, played } = window.playedAudio[0]!;
    const audio = await new AudioContext().decodeAudioData(await (await fetch(src)).arrayBuffer());
    const peakAmplitude = audio.getChannelData(0).reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
    return { playedMs: (played.end(0) - played.start(0)) * 1000, peakAmplitude };
  });
  expect(Math.abs(playedMs - item.durationMs)).toBeLessThan(200);
  expect(peakAmplitude).toBeGreaterThan(0.2);
});

test("half speed restarts the clip with its pitch preserved", async ({ app, page }) => {
  await app.open();
  await app.downloadPack("Numbers");
  await app.startDrill("Numbers");
  await app.waitForItem();

  await app.selectOption("Speed: 0.5×");

  await expect
    .poll(() => page.evaluate(() => [window.playedAudio[1]?.playbackRate, window.playedAudio[1]?.preservesPitch]))
    .toEqual([0.5, true]);
});

for (const categoryName of ["Dates", "Times", "Money", "Phone", "Conversations"]) {
  test(`a clip of ${categoryName} can be answered on its pad`, async ({ app }) => {
    await app.open();
    await app.downloadPack(categoryName);
    await app.startDrill(categoryName);

    await app.answerItem();

    await expect(app.getText("Richtig")).toBeVisible();
  });
}
