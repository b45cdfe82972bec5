import { test as baseTest } from "@playwright/test";

import { type AppDriver, createAppDriver } from "../appDriver";
import { emulateFontScale } from "../emulateFontScale";
import { DEVICES } from "./devices";

const OUTPUT_DIRECTORY = "artifacts/screenshots";

/** Lets entrances and rings finish. */
const SETTLE_MS = 700;

const HIDDEN_OVERLAYS = ".__expo_fast_refresh, #error-overlay, #error-toast { display: none !important }";

type Scenario = (tools: {
  app: AppDriver;
  capture: (name: string, settleMs?: number) => Promise<void>;
}) => Promise<void>;

/** Runs `scenario` on each device. `capture` saves the screen in each of the device's color schemes. */
export function defineScenario(title: string, scenario: Scenario): void {
  for (const { name: deviceName, viewport, insets, colorSchemes, fontScale } of DEVICES) {
    baseTest(`${title} on ${deviceName}`, async ({ page }) => {
      baseTest.slow();
      await page.setViewportSize(viewport);
      await (await page.context().newCDPSession(page)).send("Emulation.setSafeAreaInsetsOverride", { insets });
      if (fontScale !== 1) await emulateFontScale(page, fontScale);
      const driver = createAppDriver(page);

      async function setColorScheme(colorScheme: "light" | "dark") {
        await page.emulateMedia({ colorScheme });
        await page.evaluate(
          () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
        );
      }

      async function capture(name: string, settleMs = SETTLE_MS) {
        await page.waitForTimeout(settleMs);
        for (const colorScheme of colorSchemes) {
          await setColorScheme(colorScheme);
          await page.screenshot({
            path: `${OUTPUT_DIRECTORY}/${deviceName}-${colorScheme}/${name}.png`,
            style: HIDDEN_OVERLAYS,
          });
        }
        await setColorScheme("light");
      }

      await scenario({
        app: { ...driver, open: (query = "") => driver.open(`${query}&fontScale=${fontScale}`) },
        capture,
      });
    });
  }
}
