import { defineScenario } from "./scenario";

defineScenario("guides and settings", async ({ app, capture }) => {
  await app.open("sample");
  for (const name of ["Numbers", "Dates", "Times", "Money", "Phone", "Conversations"]) {
    await app.tapButton(`${name}: how Germans say it`);
    await capture(`guide-${name.toLowerCase()}`);
    if (name === "Times") {
      await app.page
        .getByRole("img", { name: /^Three clocks/ })
        .evaluate((element) => element.scrollIntoView({ block: "center" }));
      await capture("guide-clock");
    }
    await app.tapButton("Back");
  }

  await app.tapButton("Settings");
  await app.tapButton(/^Reset all progress/);
  await app.page.getByLabel("Type RESET to confirm").fill("RESET");
  await capture("settings-reset");
  await app.tapButton("Cancel");
  await app.tapButton(/^About Halbacht/);
  await capture("about");
  await app.tapButton(/^Licenses/);
  await app.tapButton(/^BSD-3/);
  await capture("about-licenses");
});

defineScenario("failures", async ({ app, capture }) => {
  const { page } = app;
  await app.open();
  await app.downloadPack("Phone");
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new Error("Disk is full");
    };
  });
  await app.startDrill("Phone");
  await app.answerItem();
  await capture("app-failed-write-in-drill");
  await app.tapButton("Close");
  await capture("app-failed-write");

  // The change of color scheme renders Practice again, which formats numbers.
  await page.evaluate(() => {
    Reflect.set(Number.prototype, "toLocaleString", () => {
      throw new Error("Render failure");
    });
  });
  await page.emulateMedia({ colorScheme: "dark" });
  await app.getText("Something went wrong").waitFor();
  await page.emulateMedia({ colorScheme: "light" });
  await capture("app-error-boundary");

  await page.addInitScript(() => {
    const { get } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.get = function (key) {
      if (this.name === "records") throw new Error("Read failure");
      return get.call(this, key);
    };
  });
  await page.reload();
  await app.getButton("Try again").waitFor();
  await capture("app-storage-error");
});
