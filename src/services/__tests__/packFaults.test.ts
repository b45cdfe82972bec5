import { strToU8 } from "fflate";

import { MAX_ARCHIVE_BYTES, MAX_ITEM_COUNT } from "@/data/packSchemas";

import { createArchive, FAKE_HOST_URL, SLOW_CHUNK_DELAY_MS } from "../../../dev/fakePackServer";
import { createItems } from "../../../test/createClips";
import { advanceTime, installFakeClock, launchWithPacks } from "../../../test/serviceHarness";
import { INDEX_TIMEOUT_MS, STALL_TIMEOUT_MS } from "../packSource";

const OLD_ITEMS = createItems(3);
const NEW_ITEMS = createItems(4, { packVersion: 2 });
const ARCHIVE = createArchive(NEW_ITEMS);
const INDEX_PATH = "/packs/index.json";
const ARCHIVE_PATH = "/packs/numbers-v2.zip";

const setMode = (mode) => (fakes) => (fakes.server.mode = mode);
const publishArchive = (archive) => (fakes) => fakes.server.publishPack(NEW_ITEMS, archive);
const publishEntry = (overrides) => (fakes) => fakes.server.publishPack(NEW_ITEMS, ARCHIVE, overrides);
const publishFiles = (overrides) => publishArchive(createArchive(NEW_ITEMS, overrides));
const publishFirstItem = (fields) =>
  publishArchive(createArchive([{ ...NEW_ITEMS[0], ...fields }, ...NEW_ITEMS.slice(1)]));
const setUnzippedSize = (size) => (fakes) => jest.spyOn(fakes.fileStore, "getUnzippedSize").mockResolvedValue(size);

/** Lets another app use the free space just before `methodName` runs. */
const fillDiskBefore =
  (methodName) =>
  ({ fileStore, fileBackend }) => {
    const method = fileStore[methodName];
    fileStore[methodName] = (...args) => {
      fileBackend.capacityBytes = 0;
      return method(...args);
    };
  };

const FAULTS = [
  ["no connection", "network", setMode("offline")],
  ["status 500", "network", setMode("error500")],
  ["status 404 for the index", "network", ({ server }) => server.files.delete(INDEX_PATH)],
  ["status 404 for the archive", "network", ({ server }) => server.files.delete(ARCHIVE_PATH)],
  ["an HTML page as the index", "network", ({ server }) => server.files.set(INDEX_PATH, strToU8("<html></html>"))],
  ["an index without the category", "network", publishEntry({ category: "weights" })],
  ["a drop halfway", "network", setMode("drop")],
  ["a stall", "timeout", setMode("stall")],
  ["an archive smaller than sizeBytes", "damaged", publishEntry({ sizeBytes: ARCHIVE.length + 1 })],
  ["an archive larger than sizeBytes", "damaged", publishEntry({ sizeBytes: Math.floor(ARCHIVE.length / 2) })],
  ["a truncated archive", "damaged", publishArchive(ARCHIVE.slice(0, -40))],
  ["an archive that is no ZIP file", "damaged", publishArchive(strToU8("<html>Sign in to this network</html>"))],
  ["a missing manifest", "damaged", publishFiles({ "items.json": null })],
  ["a manifest that is not JSON", "damaged", publishFiles({ "items.json": "[{" })],
  ["an item with an invalid answer", "damaged", publishFirstItem({ answer: "007" })],
  ["a repeated item id", "damaged", publishFirstItem({ id: NEW_ITEMS[1].id })],
  ["an item of another category", "damaged", publishFirstItem({ category: "phone" })],
  ["an item of an unknown category", "damaged", publishFirstItem({ category: "weights" })],
  ["an item of another version", "damaged", publishFirstItem({ packVersion: 1 })],
  ["a wrong itemCount", "damaged", publishEntry({ itemCount: 5 })],
  ["a missing audio file", "damaged", publishFiles({ [NEW_ITEMS[2].audioKey]: null })],
  ["an audioKey with a slash", "damaged", publishFirstItem({ audioKey: "../clip.mp3" })],
  ["an audioKey with a backslash", "damaged", publishFirstItem({ audioKey: "audio\\clip.mp3" })],
  ["a url on another origin", "foreignUrl", publishEntry({ url: "https://other.test/packs/numbers-v2.zip" })],
  ["a url that starts with //", "foreignUrl", publishEntry({ url: "//other.test/packs/numbers-v2.zip" })],
  ["sizeBytes over the limit", "tooLarge", publishEntry({ sizeBytes: MAX_ARCHIVE_BYTES + 1 })],
  ["itemCount over the limit", "tooLarge", publishEntry({ itemCount: MAX_ITEM_COUNT + 1 })],
  ["an unzipped size over the limit", "tooLarge", setUnzippedSize(MAX_ARCHIVE_BYTES + 1)],
  ["a disk that is full at the start", "diskFull", ({ fileBackend }) => (fileBackend.capacityBytes = 0)],
  ["a disk that fills during the download", "diskFull", fillDiskBefore("downloadFile")],
  ["a disk that fills during extraction", "diskFull", fillDiskBefore("unzip")],
];

installFakeClock();

let app;

beforeEach(async () => {
  app = await launchWithPacks([OLD_ITEMS]);
  app.fakes.server.publishPack(NEW_ITEMS);
});

const getTransfer = () => app.packInstaller.transfers.getState().numbers;

async function installWithin(durationMs) {
  const result = app.packInstaller.installPack("numbers");
  await advanceTime(durationMs);
  return result;
}

test.each(FAULTS)("%s fails as %s and leaves the installed pack as it was", async (_, failure, injectFault) => {
  const { table } = app.fakes.fileBackend;
  injectFault(app.fakes);

  expect(await installWithin(STALL_TIMEOUT_MS)).toBe(failure);
  expect(getTransfer()).toEqual({ status: "failed", failure });
  expect(app.fakes.fileBackend.table).toEqual(table);
  expect((await app.packLibrary.loadClips("numbers")).map((clip) => clip.item)).toEqual(OLD_ITEMS);
});

test("a url on another origin is never requested", async () => {
  publishEntry({ url: "https://other.test/packs/numbers-v2.zip" })(app.fakes);
  await installWithin(0);

  expect(new Set(app.fakes.server.requestedUrls.map((url) => new URL(url).origin))).toEqual(new Set([FAKE_HOST_URL]));
});

test("an index entry of an unknown category does not affect the others", async () => {
  app.fakes.server.publishPack(createItems(1, { category: "weights" }));

  expect(await app.packSource.fetchIndex()).toMatchObject([{ category: "numbers", version: 2 }]);
});

test("Retry installs the pack after a failure", async () => {
  app.fakes.server.mode = "drop";
  await installWithin(0);
  app.fakes.server.mode = "normal";

  expect(await installWithin(0)).toBeNull();
  expect(getTransfer()).toBeUndefined();
  expect(app.packLibrary.state.getState().numbers.version).toBe(2);
});

test("a stall is tolerated for less than 30 s", async () => {
  app.fakes.server.mode = "stall";
  void app.packInstaller.installPack("numbers");
  await advanceTime(STALL_TIMEOUT_MS - 1);

  expect(getTransfer()).toMatchObject({ status: "downloading", sizeBytes: ARCHIVE.length });
});

test("time in the background does not count as a stall", async () => {
  app.fakes.server.mode = "stall";
  void app.packInstaller.installPack("numbers");
  await advanceTime();

  app.fakes.deviceState.setState({ isForeground: false });
  await advanceTime(2 * STALL_TIMEOUT_MS);
  app.fakes.deviceState.setState({ isForeground: true });
  await advanceTime(STALL_TIMEOUT_MS - 1);

  expect(getTransfer()).toMatchObject({ status: "downloading" });
});

test("a slow download may take longer than 30 s", async () => {
  app.fakes.server.mode = "slow";

  expect(await installWithin(10 * SLOW_CHUNK_DELAY_MS)).toBeNull();
});

test("progress events that repeat one count are a stall", async () => {
  app.fakes.fileStore.downloadFile = (_url, _path, { signal, onProgress }) => {
    setInterval(() => onProgress(100), 1000);
    return new Promise((_, reject) => signal.addEventListener("abort", reject));
  };
  void app.packInstaller.installPack("numbers");
  await advanceTime(STALL_TIMEOUT_MS + 1000);

  expect(getTransfer()).toEqual({ status: "failed", failure: "timeout" });
});

test("a progress event after the failure does not hide Retry", async () => {
  app.fakes.fileStore.downloadFile = async (_url, _path, { onProgress }) => {
    setTimeout(() => onProgress(ARCHIVE.length / 2), 10);
    throw new Error("Connection reset");
  };
  await installWithin(10);

  expect(getTransfer()).toEqual({ status: "failed", failure: "network" });
});

test("an index request without a response times out", async () => {
  app.fakes.server.mode = "noResponse";

  expect(await installWithin(INDEX_TIMEOUT_MS)).toBe("network");
});
