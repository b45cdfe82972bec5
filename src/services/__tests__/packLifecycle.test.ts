import { CATEGORIES } from "@/data/packSchemas";
import { readOpenMistakes } from "@/storage/mistakeRecords";

import { SLOW_CHUNK_DELAY_MS } from "../../../dev/fakePackServer";
import { createItems } from "../../../test/createClips";
import { createFakes } from "../../../test/createFakes";
import {
  advanceTime,
  blockNextCall,
  installFakeClock,
  launchApp,
  launchWithPacks,
  recordAnswer,
  relaunchApp,
} from "../../../test/serviceHarness";
import { startDrill } from "../drillRun";
import { planDrill } from "../runPlanning";

const OLD_ITEMS = createItems(3);
const NEW_ITEMS = createItems(4, { packVersion: 2 }).slice(1);

installFakeClock();

const launchWithoutPack = () => launchApp(createFakes([NEW_ITEMS]));
const installPack = (app) => app.packInstaller.installPack("numbers");
const deletePack = (app) => app.packInstaller.uninstallPack("numbers");

async function launchWithUpdate() {
  const app = await launchWithPacks([OLD_ITEMS]);
  app.fakes.server.publishPack(NEW_ITEMS);
  return app;
}

/** Returns the installed version, or null, after asserting that the disk holds all its files and no others. */
async function verifyInstalledVersion({ packLibrary, fakes }) {
  const pack = packLibrary.state.getState().numbers;
  const items = pack ? [OLD_ITEMS, NEW_ITEMS][pack.version - 1] : [];
  const fileNames = pack ? ["installation.json", "items.json", ...items.map((item) => item.audioKey)] : [];
  expect((await packLibrary.loadClips("numbers")).map((clip) => clip.item)).toEqual(items);
  expect(Object.keys(fakes.fileBackend.table).sort()).toEqual(fileNames.map((name) => `${pack.directory}/${name}`));
  return pack?.version ?? null;
}

describe("termination after each change of the file system", () => {
  /** A phone deletes a directory file by file. The worst order deletes the pack's record last. */
  function removeFileByFile({ fileStore, fileBackend }) {
    const { remove } = fileStore;
    fileStore.remove = async (directory) => {
      const paths = Object.keys(fileBackend.table).filter((path) => path.startsWith(directory));
      for (const path of paths.sort().reverse()) await remove(path);
    };
  }

  test.each([
    ["a first installation", launchWithoutPack, installPack, [null, 2]],
    ["an update", launchWithUpdate, installPack, [1, 2]],
    ["a deletion", launchWithUpdate, deletePack, [1, null]],
  ])("of %s leaves the whole state before or after it", async (_, launch, action, expectedVersions) => {
    const versions = [];
    for (let commitCount = 0, isComplete = false; !isComplete; commitCount++) {
      const app = await launch();
      removeFileByFile(app.fakes);
      app.fakes.fileBackend.remainingCommitCount = commitCount;
      await Promise.allSettled([action(app)]);
      isComplete = app.fakes.fileBackend.remainingCommitCount > 0;
      versions.push(await verifyInstalledVersion(await relaunchApp(app)));
    }

    expect(versions.filter((version, index) => version !== versions[index - 1])).toEqual(expectedVersions);
  });
});

describe("a previous version that cannot be removed", () => {
  async function updateWithoutRemoval() {
    const app = await launchWithUpdate();
    jest.spyOn(app.fakes.fileStore, "remove").mockRejectedValue(new Error("Permission denied"));
    return { app, failure: await installPack(app) };
  }

  test("does not fail the update", async () => {
    expect((await updateWithoutRemoval()).failure).toBeNull();
  });

  test("does not stop the next launch", async () => {
    const { packLibrary } = await relaunchApp((await updateWithoutRemoval()).app);

    expect(packLibrary.state.getState().numbers.version).toBe(2);
  });
});

test("a full disk does not stop the first launch", async () => {
  const fakes = createFakes();
  jest.spyOn(fakes.fileStore, "createDirectory").mockRejectedValue(new Error("No space left on device"));

  expect((await launchApp(fakes)).packLibrary.state.getState()).toEqual({});
});

test("packs are found without any stored record, as after restoring a phone", async () => {
  const app = await launchWithPacks([OLD_ITEMS]);
  app.fakes.keyValueStore.entries.clear();

  expect(await verifyInstalledVersion(await relaunchApp(app))).toBe(1);
});

test("a pack with a damaged manifest is repaired by installing the same version", async () => {
  const firstApp = await launchWithPacks([OLD_ITEMS]);
  await firstApp.fakes.fileStore.writeText(`${firstApp.packLibrary.state.getState().numbers.directory}/items.json`, "");
  const app = await relaunchApp(firstApp);
  expect(await app.packLibrary.loadClips("numbers")).toEqual([]);

  await installPack(app);
  expect(await verifyInstalledVersion(app)).toBe(1);
});

test("a double tap downloads once", async () => {
  const app = await launchWithoutPack();
  await Promise.all([installPack(app), installPack(app)]);

  expect(app.fakes.server.requestedUrls.filter((url) => url.endsWith(".zip"))).toHaveLength(1);
  expect(await verifyInstalledVersion(app)).toBe(2);
});

test("six downloads run at once and are extracted one at a time", async () => {
  const app = await launchApp(
    createFakes(CATEGORIES.map((category) => createItems(2, { category, answerFormat: "number" }))),
  );
  const releaseUnzip = blockNextCall(app.fakes.fileStore, "unzip");
  for (const category of CATEGORIES) void app.packInstaller.installPack(category);
  await advanceTime();
  expect(Object.values(app.packInstaller.transfers.getState())).toEqual(Array(6).fill({ status: "installing" }));

  await releaseUnzip();
  expect(Object.keys(app.packLibrary.state.getState()).sort()).toEqual([...CATEGORIES].sort());
});

describe("during an update", () => {
  const STEPS = [
    ["the index request", "packSource", "fetchIndex"],
    ["the download", "fileStore", "downloadFile"],
    ["extraction", "fileStore", "unzip"],
  ];

  async function actDuringStep(dependencyName, methodName, action) {
    const app = await launchWithUpdate();
    const releaseStep = blockNextCall(app.fakes[dependencyName], methodName);
    void installPack(app);
    await advanceTime();
    void action(app);
    await advanceTime();
    await releaseStep();
    expect(app.packInstaller.transfers.getState().numbers).toBeUndefined();
    return app;
  }

  test.each(STEPS)("Cancel in %s keeps the old version", async (_, ...step) => {
    const app = await actDuringStep(...step, (app) => app.packInstaller.cancelTransfer("numbers"));

    expect(await verifyInstalledVersion(app)).toBe(1);
  });

  test.each(STEPS)("Cancel and a new download in %s install the new version", async (_, ...step) => {
    const app = await actDuringStep(...step, (app) => {
      app.packInstaller.cancelTransfer("numbers");
      return installPack(app);
    });

    expect(await verifyInstalledVersion(app)).toBe(2);
  });

  test.each([...STEPS, ["the move", "fileStore", "moveDirectory"]])(
    "Delete in %s leaves no pack",
    async (_, ...step) => {
      expect(await verifyInstalledVersion(await actDuringStep(...step, deletePack))).toBeNull();
    },
  );

  test("Cancel halfway through the download removes the partial file", async () => {
    const app = await launchWithUpdate();
    app.fakes.server.mode = "slow";
    const result = installPack(app);
    await advanceTime(5 * SLOW_CHUNK_DELAY_MS);
    app.packInstaller.cancelTransfer("numbers");

    expect(await result).toBeNull();
    expect(await verifyInstalledVersion(app)).toBe(1);
  });
});

test("a slow deletion does not hide a pack that is installed meanwhile", async () => {
  const app = await launchWithUpdate();
  const releaseRemoval = blockNextCall(app.fakes.fileStore, "remove");
  void app.packLibrary.deletePack("numbers");
  void installPack(app);
  await advanceTime();
  await releaseRemoval();

  expect(await verifyInstalledVersion(app)).toBe(2);
});

describe.each([
  ["an update", installPack, 2],
  ["a deletion", deletePack, null],
])("%s during a drill", (_, action, expectedVersion) => {
  const startNumbersDrill = async (app) =>
    startDrill(app, "practice", await planDrill(app, { type: "category", category: "numbers" }), 1);

  test("lets the drill play all its clips", async () => {
    const app = await launchWithUpdate();
    const drill = await startNumbersDrill(app);
    await action(app);
    for (let index = 0; index < OLD_ITEMS.length; index++) {
      await advanceTime();
      drill.submitAnswer("1");
      drill.advance();
    }

    expect(app.fakes.audioPlayer.plays).toHaveLength(OLD_ITEMS.length);
  });

  test("deletes the old files when the drill is closed", async () => {
    const app = await launchWithUpdate();
    const drill = await startNumbersDrill(app);
    await action(app);
    drill.dispose();
    await advanceTime();

    expect(await verifyInstalledVersion(app)).toBe(expectedVersion);
  });

  test("keeps the old files although an earlier drill was closed twice", async () => {
    const app = await launchWithUpdate();
    const earlierDrill = await startNumbersDrill(app);
    earlierDrill.dispose();
    earlierDrill.dispose();
    const { audioPath } = (await startNumbersDrill(app)).state.getState().phase.clip;
    await action(app);

    expect(Object.keys(app.fakes.fileBackend.table)).toContain(audioPath);
  });
});

describe("the mistakes of a pack", () => {
  async function listMistakesAfter(action) {
    const app = await launchWithUpdate();
    for (const item of OLD_ITEMS) await recordAnswer(app, { item, correct: false });
    await action(app);
    await advanceTime();
    return (await readOpenMistakes(app.records)).map((mistake) => mistake.answer).sort();
  }

  test("are cleared by an update only if it removes their item", async () => {
    expect(await listMistakesAfter(installPack)).toEqual(["2", "3"]);
  });

  test("stay listed after a deletion", async () => {
    expect(await listMistakesAfter(deletePack)).toEqual(["1", "2", "3"]);
  });
});
