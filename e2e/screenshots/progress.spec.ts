import { createWrongAnswer } from "../../dev/sampleHistory";
import { defineScenario } from "./scenario";

defineScenario("review", async ({ app, capture }) => {
  await app.open("sample");
  await app.startDrill("Money");
  await app.answerDrillItems(10, (item, index) => (index < 2 ? createWrongAnswer(item) : item.answer));
  await capture("summary-with-mistakes");
  await app.tapGuardedButton("Home");

  await app.openTab("Review");
  await app.advanceWith("Review all");
  await app.answerDrillItems(9, (item, index) => (index % 3 === 1 ? createWrongAnswer(item) : item.answer));
  await capture("summary-after-review");
  await app.tapGuardedButton("Home");
  await app.openTab("Review");
  await capture("review-list");
  const releaseRow = await app.swipeRow(/Missed/);
  await capture("review-swiped");
  await releaseRow();
  await app.getButton("Undo").waitFor();
  await capture("review-undo");
  await app.tapButton("Undo");
  await app.advanceWith("Review all");
  await app.answerItem();
  await capture("drill-learned", 250);
  await app.tapButton("Close");

  await app.openTab("Practice");
  await app.tapButton("Settings");
  await app.tapButton("Delete Money");
  await capture("settings-delete");
  await app.tapButton("Delete");
  await capture("settings-downloads");
  await app.tapButton("Back");
  await app.openTab("Review");
  await app
    .getText(/Download to review/)
    .first()
    .scrollIntoViewIfNeeded();
  await capture("review-pack-missing");
});

defineScenario("exam", async ({ app, capture }) => {
  await app.open("sample");
  await app.openTab("Exam");
  await capture("exam-setup");
  await app.scrollBy(2000);
  await capture("exam-history");
  await app.selectOption("Seconds per question: 15");
  await app.selectOption("Replays: 1");
  await app.advanceWith("Start");
  await app.waitForItem();
  await app.typeAnswer("12");
  await app.getText("13").waitFor({ timeout: 60_000 });
  await capture("exam-running", 0);
  await app.tapButton("Replays left: 1");
  await capture("exam-no-replays", 0);
  await app.page.getByRole("img", { name: /^[45] seconds left/ }).waitFor();
  await capture("exam-last-seconds", 0);
  await app.advanceWith("Close");
  await capture("exam-abandon");
  await app.tapButton("Keep going");
  await app.getText("2 / 10").waitFor();
  for (let index = 1; index < 10; index++) await app.answerItem(index === 1 ? createWrongAnswer : undefined);
  await capture("exam-passed");
  await app.getText(/^Wrong answers/).scrollIntoViewIfNeeded();
  await app.scrollBy(500);
  await capture("exam-wrong-items");
  await app.tapButton("Back");
  await app.advanceWith("Start");
  for (let index = 0; index < 10; index++) await app.answerItem(index < 6 ? createWrongAnswer : undefined);
  await capture("exam-failed");
});

defineScenario("stats", async ({ app, capture }) => {
  await app.open("sample");
  await app.openTab("Stats");
  await capture("stats-30-days");
  await app.page.getByRole("img", { name: /^Accuracy per day/ }).tap();
  await app.scrollBy(260);
  await capture("stats-selected-day");
  await app.scrollBy(3000);
  await capture("stats-end");
});
