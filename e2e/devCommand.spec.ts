import { spawn } from "node:child_process";
import { once } from "node:events";
import { type AddressInfo, createServer } from "node:net";
import { text } from "node:stream/consumers";

import { expect, test } from "@playwright/test";

async function occupyFreePort() {
  const server = createServer();
  await once(server.listen(0), "listening");
  return { server, port: String((server.address() as AddressInfo).port) };
}

/** Runs in its own process group, as a command in a terminal does. */
function spawnDevCommand(appPort: string, packHostPort: string) {
  return spawn("npm", ["run", "dev"], {
    detached: true,
    env: { ...process.env, PORT: appPort, PACK_HOST_PORT: packHostPort },
  });
}

function isGroupRunning(groupId: number): boolean {
  try {
    return process.kill(-groupId, 0);
  } catch {
    return false;
  }
}

test("a busy port gives a message that names the fix", async () => {
  const { server, port } = await occupyFreePort();

  const errorOutput = await text(spawnDevCommand(port, port).stderr);
  server.close();

  expect(errorOutput).toContain(`Port ${port} is in use. Stop the program that uses it, or set PORT to another port.`);
});

/** Returns the process id of npm, which is also the id of its process group. */
async function startDevCommand(): Promise<number> {
  const [app, packHost] = [await occupyFreePort(), await occupyFreePort()];
  await Promise.all([app, packHost].map(({ server }) => once(server.close(), "close")));
  const { pid } = spawnDevCommand(app.port, packHost.port);
  await expect(async () => expect((await fetch(`http://localhost:${app.port}`)).ok).toBe(true)).toPass({
    timeout: 120_000,
  });
  return pid!;
}

test("Ctrl-C leaves no process behind", async () => {
  const groupId = await startDevCommand();

  process.kill(-groupId, "SIGINT");

  await expect.poll(() => isGroupRunning(groupId)).toBe(false);
});

test("terminating npm alone leaves no process behind", async () => {
  const processId = await startDevCommand();

  process.kill(processId, "SIGTERM");

  await expect.poll(() => isGroupRunning(processId)).toBe(false);
});
