import { spawn } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:net";

import { listenOnPort } from "../server/listenOnPort";
import { createPackHost, DEFAULT_PACK_HOST_PORT } from "../server/packHost";

const DEFAULT_APP_PORT = 8081;
const PARENT_POLL_INTERVAL_MS = 500;

/** Checked here, because Expo would offer another port instead of failing. */
async function findAppPort(): Promise<number> {
  const probe = createServer();
  const port = await listenOnPort(probe, "PORT", DEFAULT_APP_PORT);
  await once(probe.close(), "close");
  return port;
}

async function startPreview() {
  const appPort = await findAppPort();
  const packHost = createPackHost(process.env.PACKS_DIRECTORY ?? "packs");
  const packHostPort = await listenOnPort(packHost, "PACK_HOST_PORT", DEFAULT_PACK_HOST_PORT, "127.0.0.1");

  const expoArguments = [require.resolve("expo/bin/cli"), "start", "dev", "--web", "--port", String(appPort)];
  const expo = spawn(process.execPath, expoArguments, {
    stdio: ["ignore", "inherit", "inherit"],
    env: {
      ...process.env,
      EXPO_PUBLIC_PACK_HOST_URL: `http://127.0.0.1:${packHostPort}`,
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_UNSTABLE_HEADLESS: "1",
      BROWSER: "none",
    },
  });
  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, () => expo.kill("SIGTERM"));
  // A signal to npm alone ends its shell, which does not pass the signal on.
  const parentId = process.ppid;
  setInterval(() => {
    if (process.ppid !== parentId) expo.kill("SIGTERM");
  }, PARENT_POLL_INTERVAL_MS);
  expo.on("exit", (code) => process.exit(code ?? 0));

  console.log(
    `\nHalbacht: http://localhost:${appPort}\nWith sample history: http://localhost:${appPort}/?sample\nCtrl-C stops it.\n`,
  );
}

startPreview().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
