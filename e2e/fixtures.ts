import { expect, test as baseTest } from "@playwright/test";

import { type AppDriver, createAppDriver } from "./appDriver";

/** Provides `app`, and fails the test on any uncaught error in the page. */
export const test = baseTest.extend<{ app: AppDriver }>({
  app: async ({ page }, provide) => {
    const errorMessages: string[] = [];
    page.on("pageerror", (error) => errorMessages.push(error.message));
    await provide(createAppDriver(page));
    expect(errorMessages).toEqual([]);
  },
});
