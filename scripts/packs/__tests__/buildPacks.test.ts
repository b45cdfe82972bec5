import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { strFromU8, strToU8, unzipSync } from "fflate";

import { type BuildOptions, buildPacks } from "../buildPacks";
import { readIndex } from "../packDirectory";
import { createDraft } from "./createDraft";

let outputDirectory: string;

beforeEach(() => {
  outputDirectory = mkdtempSync(join(tmpdir(), "halbacht-test-"));
});

afterEach(() => rmSync(outputDirectory, { recursive: true }));

const createRenderer = (audio: string) => async () => ({ mp3: strToU8(audio), durationMs: 900 });

function runBuild(overrides: Partial<BuildOptions> = {}) {
  return buildPacks({
    outputDirectory,
    categories: ["numbers", "phone"],
    listDrafts: (category) => [createDraft({ category })],
    renderClip: createRenderer("first"),
    onProgress: () => undefined,
    ...overrides,
  });
}

function readOutputFiles() {
  return Object.fromEntries(
    readdirSync(outputDirectory).map((name) => [name, readFileSync(join(outputDirectory, name))]),
  );
}

function readArchiveContent(fileName: string) {
  const files = unzipSync(readOutputFiles()[fileName]);
  return { files, items: JSON.parse(strFromU8(files["items.json"])) };
}

describe("buildPacks", () => {
  it("lists each archive in the index at version 1", async () => {
    await runBuild({ categories: ["numbers"] });

    const sizeBytes = readOutputFiles()["numbers-v1.zip"].length;
    expect(await readIndex(outputDirectory)).toEqual([
      { category: "numbers", version: 1, itemCount: 1, sizeBytes, url: "/packs/numbers-v1.zip" },
    ]);
  });

  it("stores each clip under its audioKey", async () => {
    await runBuild();

    const { files, items } = readArchiveContent("numbers-v1.zip");
    expect(strFromU8(files[items[0].audioKey])).toBe("first");
  });

  it("reproduces every byte when nothing has changed", async () => {
    await runBuild();
    const expectedFiles = readOutputFiles();

    await runBuild();

    expect(readOutputFiles()).toEqual(expectedFiles);
  });

  it("replaces a changed pack with the next version", async () => {
    await runBuild({ categories: ["numbers"] });

    await runBuild({ categories: ["numbers"], renderClip: createRenderer("second") });

    expect(Object.keys(readOutputFiles())).toEqual(["index.json", "numbers-v2.zip"]);
    expect(readArchiveContent("numbers-v2.zip").items[0].packVersion).toBe(2);
  });

  it("keeps the packs of other categories", async () => {
    await runBuild();

    await runBuild({ categories: ["phone"], renderClip: createRenderer("second") });

    const index = await readIndex(outputDirectory);
    expect(index.map((entry) => entry.url)).toEqual(["/packs/numbers-v1.zip", "/packs/phone-v2.zip"]);
    expect(Object.keys(readOutputFiles())).toContain("numbers-v1.zip");
  });

  it("leaves the directory untouched when a later category fails", async () => {
    await runBuild();
    const expectedFiles = readOutputFiles();
    const renderClip = jest.fn().mockImplementationOnce(createRenderer("second")).mockRejectedValue(new Error("crash"));

    await expect(runBuild({ renderClip })).rejects.toThrow("crash");

    expect(readOutputFiles()).toEqual(expectedFiles);
  });

  it("rejects invalid content before any synthesis", async () => {
    const renderClip = jest.fn();

    await expect(runBuild({ renderClip, listDrafts: () => [createDraft({ answer: "07" })] })).rejects.toThrow(
      "invalid",
    );

    expect(renderClip).not.toHaveBeenCalled();
  });

  it("rejects duplicate items", async () => {
    await expect(runBuild({ listDrafts: () => [createDraft(), createDraft()] })).rejects.toThrow("must be unique");
  });

  it("rejects an index whose versions it cannot read", async () => {
    writeFileSync(join(outputDirectory, "index.json"), JSON.stringify([{ category: "numbers" }]));

    await expect(runBuild()).rejects.toThrow("version");
  });

  it("reports progress per category", async () => {
    const onProgress = jest.fn();

    await runBuild({ onProgress });

    expect(onProgress.mock.calls.flat()).toEqual([
      { category: "numbers", completedCount: 1, totalCount: 1 },
      { category: "phone", completedCount: 1, totalCount: 1 },
    ]);
  });
});
