import { defineConfig } from "@playwright/test";

import { CHROMIUM_LAUNCH_OPTIONS } from "./e2e/chromium";

// Not the defaults of `npm run dev`, so that both can run at once.
const APP_PORT = process.env.E2E_PORT ?? "8091";
const PACK_HOST_PORT = String(Number(APP_PORT) + 1);

export default defineConfig({
  outputDir: "artifacts/playwright",
  timeout: 180_000,
  expect: { timeout: 20_000 },
  workers: 2,
  fullyParallel: true,
  reporter: "list",
  use: {
    baseURL: `http://localhost:${APP_PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
    launchOptions: CHROMIUM_LAUNCH_OPTIONS,
  },
  projects: [
    { name: "e2e", testMatch: "e2e/*.spec.ts" },
    { name: "screenshots", testMatch: "e2e/screenshots/*.spec.ts", use: { deviceScaleFactor: 2 } },
  ],
  webServer: {
    command: "npm run dev",
    env: { PORT: APP_PORT, PACK_HOST_PORT },
    // The bundle, so that no test waits for the first build.
    url: `http://localhost:${APP_PORT}/index.ts.bundle?platform=web&dev=true`,
    reuseExistingServer: !process.env.CI,
    timeout: 300_000,
    gracefulShutdown: { signal: "SIGINT", timeout: 10_000 },
  },
});
