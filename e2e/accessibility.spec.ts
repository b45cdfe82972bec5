import { AxeBuilder } from "@axe-core/playwright";
import { expect } from "@playwright/test";

import { test } from "./fixtures";
import { tourApp } from "./tour";

for (const colorScheme of ["light", "dark"] as const) {
  test(`axe finds nothing serious or critical in ${colorScheme} mode`, async ({ app, page }) => {
    test.slow();
    // Without motion, no text is measured while it fades in.
    await page.emulateMedia({ colorScheme, reducedMotion: "reduce" });

    await tourApp(app, async (screenName) => {
      const { violations } = await new AxeBuilder({ page }).analyze();
      const findings = violations
        .filter(({ impact }) => impact === "serious" || impact === "critical")
        .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
      expect.soft(findings, screenName).toEqual([]);
    });
  });
}
