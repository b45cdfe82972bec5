import { once } from "node:events";
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { createServer, request } from "node:http";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { text } from "node:stream/consumers";

import { listenOnPort } from "../listenOnPort";
import { createPackHost } from "../packHost";

const HOSTNAME = "127.0.0.1";
const INDEX_PATH = "/packs/index.json";
const ARCHIVE_PATH = "/packs/times-v1.zip";

let rootDirectory;
let host;
let port;

beforeAll(async () => {
  rootDirectory = mkdtempSync(join(tmpdir(), "pack-host-"));
  mkdirSync(join(rootDirectory, "packs"));
  mkdirSync(join(rootDirectory, "packs-private"));
  writeFileSync(join(rootDirectory, INDEX_PATH), "[]");
  writeFileSync(join(rootDirectory, ARCHIVE_PATH), "archive");
  writeFileSync(join(rootDirectory, "private.json"), "private");
  writeFileSync(join(rootDirectory, "packs-private", "private.json"), "private");
  host = createPackHost(join(rootDirectory, "packs"));
  await once(host.listen(0, HOSTNAME), "listening");
  ({ port } = host.address());
});

afterAll(async () => {
  await once(host.close(), "close");
  rmSync(rootDirectory, { recursive: true });
});

/** Not fetch, which would normalize `path`. */
async function sendRequest(path, options = {}) {
  const [response] = await once(request({ host: HOSTNAME, port, path, agent: false, ...options }).end(), "response");
  return { status: response.statusCode, headers: response.headers, body: await text(response) };
}

test("GET returns an archive as immutable", async () => {
  expect(await sendRequest(ARCHIVE_PATH)).toMatchObject({
    status: 200,
    headers: { "cache-control": "public, max-age=31536000, immutable" },
    body: "archive",
  });
});

test("GET returns the index with a demand to revalidate", async () => {
  expect(await sendRequest(INDEX_PATH)).toMatchObject({
    status: 200,
    headers: { "cache-control": "no-cache" },
    body: "[]",
  });
});

test("an unchanged index revalidates with status 304", async () => {
  const { headers } = await sendRequest(INDEX_PATH);

  expect((await sendRequest(INDEX_PATH, { headers: { "If-None-Match": headers.etag } })).status).toBe(304);
});

test("HEAD returns the size without a body", async () => {
  expect(await sendRequest(ARCHIVE_PATH, { method: "HEAD" })).toMatchObject({
    status: 200,
    headers: { "content-length": "7" },
    body: "",
  });
});

test.each(["POST", "PUT", "DELETE", "OPTIONS"])("%s is refused", async (method) => {
  expect(await sendRequest(INDEX_PATH, { method })).toMatchObject({ status: 405, headers: { allow: "GET, HEAD" } });
});

test.each([
  "/",
  "/index.json",
  "/packs",
  "/packs/",
  "/packs/../private.json",
  "/packs/%2e%2e/private.json",
  "/packs/../packs-private/private.json",
  "/packs/%",
  "/packs/%00",
])("%s is not found", async (path) => {
  expect((await sendRequest(path)).status).toBe(404);
});

test("the 404 of a missing archive is not immutable", async () => {
  const { status, headers } = await sendRequest("/packs/dates-v1.zip");

  expect([status, headers["cache-control"]]).toEqual([404, undefined]);
});

test("an archive that is published after a 404 is served", async () => {
  const path = "/packs/times-v2.zip";
  await sendRequest(path);

  writeFileSync(join(rootDirectory, path), "update");

  expect((await sendRequest(path)).body).toBe("update");
});

describe("listenOnPort", () => {
  afterEach(() => delete process.env.TEST_PORT);

  test("names a busy port and the variable that changes it", async () => {
    await expect(listenOnPort(createServer(), "TEST_PORT", port, HOSTNAME)).rejects.toThrow(
      `Port ${port} is in use. Stop the program that uses it, or set TEST_PORT to another port.`,
    );
  });

  test.each(["http", "0", "65536"])("refuses the value %s", async (value) => {
    process.env.TEST_PORT = value;

    await expect(listenOnPort(createServer(), "TEST_PORT", port, HOSTNAME)).rejects.toThrow(`got "${value}"`);
  });
});
