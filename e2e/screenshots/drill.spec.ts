import { createWrongAnswer } from "../../dev/sampleHistory";
import { readCommittedItems } from "../../test/readCommittedItems";
import { findItem, serveSingleItemPacks } from "./packRoutes";
import { defineScenario } from "./scenario";

const findLongestItem = (...[category, isMatch]: Parameters<typeof findItem>) =>
  readCommittedItems(category)
    .filter(isMatch)
    .reduce((longest, item) => (item.transcript.length > longest.transcript.length ? item : longest));

const conversation = findLongestItem("conversation", ({ distractors }) => Boolean(distractors?.length));
const phoneNumber = findLongestItem("phone", ({ answer }) => answer.startsWith("0176"));

const DRILLS = [
  { name: "Numbers", item: findItem("numbers", ({ answer }) => answer === "347"), wrongAnswer: "374" },
  { name: "Dates", item: findItem("dates", ({ answer }) => answer === "03.07.2024"), wrongAnswer: "3.6.2024" },
  { name: "Times", item: findItem("times", ({ transcript }) => transcript === "halb acht"), wrongAnswer: "8:30" },
  { name: "Money", item: findItem("money", ({ answer }) => answer === "12,50"), wrongAnswer: "1250" },
  { name: "Phone", item: phoneNumber, wrongAnswer: phoneNumber.answer.replace("6", "") },
  { name: "Conversations", item: conversation, wrongAnswer: createWrongAnswer(conversation) },
];

defineScenario("each format", async ({ app, capture }) => {
  await serveSingleItemPacks(
    app.page,
    DRILLS.map(({ item }) => item),
  );
  await app.open();
  for (const { name, item, wrongAnswer } of DRILLS) {
    await app.downloadPack(name);
    await app.startDrill(name);
    await app.typeAnswer(wrongAnswer);
    await capture(`drill-${item.category}-pad`, 100);
    await app.waitForItem();
    await app.tapButton("Check");
    await capture(`drill-${item.category}-wrong`);
    await app.tapGuardedButton("Next");
    await app.answerItem();
    await capture(`drill-${item.category}-correct`);
    await app.tapButton("Close");
  }
  await app.openTab("Stats");
  await capture("stats-one-day");
});

defineScenario("long number", async ({ app, capture }) => {
  await serveSingleItemPacks(app.page, [findLongestItem("numbers", () => true), conversation]);
  await app.open("muted");
  await app.downloadPack("Numbers");
  await app.startDrill("Numbers");
  await app.typeAnswer("12345678901234567890");
  await capture("drill-volume-hint");
  await app.tapButton("Check");
  await capture("drill-longest-answer");
  await app.tapGuardedButton("Next");
  await app.answerItem(createWrongAnswer);
  await capture("drill-long-number");
  await app.tapGuardedButton("Next");
  await app.tapButton("Show answer");
  await capture("drill-show-answer");
  await app.tapButton("Close");
  await app.downloadPack("Conversations");
  await app.startDrill("Conversations");
  await capture("drill-prompt-muted");
});

defineScenario("damaged pack", async ({ app, capture }) => {
  await serveSingleItemPacks(app.page, [conversation], { isAudioCorrupt: true });
  await app.open();
  await app.downloadPack("Conversations");
  await app.startDrill("Conversations");
  await app.getText("Clip unavailable").waitFor();
  await capture("drill-clip-unavailable", 250);
  await app.getButton("Download again").waitFor();
  await capture("drill-nothing-playable", 3600);
});
