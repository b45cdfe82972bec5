import { announceUpdates } from "./packRoutes";
import { defineScenario } from "./scenario";

defineScenario("first launch", async ({ app, capture }) => {
  const { page } = app;
  await page.route("**/packs/index.json", () => {});
  await app.open();
  await capture("practice-index-loading");
  await page.route("**/packs/index.json", (route) => route.abort());
  await app.open();
  await app.getText("Connect to download").first().waitFor();
  await capture("practice-offline");
  await page.unrouteAll();
  await app.open();
  await app.getButton(/^Numbers, Download/).waitFor();
  await capture("practice-first-launch");

  for (const tabName of ["Review", "Exam", "Stats"]) {
    await app.openTab(tabName);
    await capture(`${tabName.toLowerCase()}-empty`);
  }
  await app.openTab("Practice");
  await app.tapButton("Settings");
  await capture("settings-defaults");
  await app.tapButton("Back");
  await app.tapButton("Times: how Germans say it");
  await capture("guide-without-pack");
});

defineScenario("downloads", async ({ app, capture }) => {
  const { page } = app;
  await app.open();
  await page.route("**/dates-*.zip", (route) => route.abort());
  await app.tapButton(/^Dates, Download/);
  await app.getButton("Retry Dates download").scrollIntoViewIfNeeded();
  await capture("practice-failed");

  // A transaction that never ends holds the installation at its write of the extracted files.
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function (value, key) {
      const keepOpen = () => (this.count().onsuccess = keepOpen);
      if (key === "table" && Object.keys(value).length > 10) keepOpen();
      return put.call(this, value, key);
    };
  });
  const session = await page.context().newCDPSession(page);
  const network = { offline: false, latency: 0, uploadThroughput: -1 };
  await session.send("Network.emulateNetworkConditions", { ...network, downloadThroughput: 800_000 });
  await app.tapButton(/^Numbers, Download/);
  await app.getText(/^[4-9]\d% of/).scrollIntoViewIfNeeded();
  await capture("practice-downloading", 0);
  await app.getText("Installing…").waitFor();
  await capture("practice-installing", 0);
});

defineScenario("daily practice", async ({ app, capture }) => {
  await app.open("sample");
  await capture("practice-ready");
  await app.scrollBy(2000);
  await capture("practice-ready-end");
  await app.tapButton(/^Difficulty/);
  await capture("practice-difficulty");
  await app.selectOption(/^Hard/);

  await app.startDrill("Numbers");
  await app.answerDrillItems(5);
  await app.answerItem();
  await capture("drill-goal-met", 250);
  await app.tapGuardedButton("Next");
  await app.answerDrillItems(4);
  await capture("summary-perfect", 600);
  await app.tapGuardedButton("Home");
  await app.scrollBy(-2000);
  await capture("practice-goal-met");

  await announceUpdates(app.page);
  await app.open();
  await app.getButton("Update Dates").scrollIntoViewIfNeeded();
  await capture("practice-update-available");
  await app.tapButton("Update Dates");
  await app.getText("Update failed").waitFor();
  await capture("practice-update-failed");
  await app.tapButton("Settings");
  await app.getText("Conversations").scrollIntoViewIfNeeded();
  await capture("settings-updates", 3500);
});
