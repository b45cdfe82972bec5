import { Directory, File } from "expo-file-system";
import { deleteAsync, readDirectoryAsync } from "expo-file-system/legacy";
import { unzip } from "react-native-zip-archive";

import { expoFileStore } from "../expoFileStore";

jest.mock("expo-file-system", () => ({
  Paths: { document: "file:///My%20Documents", join: (...segments: string[]) => segments.join("/") },
  Directory: jest.fn(),
  File: Object.assign(jest.fn(), { createDownloadTask: jest.fn() }),
}));
jest.mock("expo-file-system/legacy", () => ({ deleteAsync: jest.fn(), readDirectoryAsync: jest.fn() }));
jest.mock("react-native-zip-archive", () => ({ unzip: jest.fn() }));

const mockDirectory = (directory: Partial<Directory>) =>
  jest.mocked(Directory).mockImplementation(() => directory as Directory);

function startDownload(downloadAsync: () => Promise<unknown>) {
  const createDownloadTask = (File.createDownloadTask as jest.Mock).mockReturnValue({ downloadAsync });
  const controller = new AbortController();
  const onProgress = jest.fn();
  const download = expoFileStore.downloadFile("https://packs.example.org/packs/dates-v1.zip", "archive.zip", {
    signal: controller.signal,
    onProgress,
  });
  return { download, controller, onProgress, taskOptions: createDownloadTask.mock.calls[0][2] };
}

beforeEach(() => jest.resetAllMocks());

test("lists a directory through the asynchronous call", async () => {
  mockDirectory({ exists: true });
  jest.mocked(readDirectoryAsync).mockResolvedValue(["items.json"]);
  expect(await expoFileStore.listDirectory("packs")).toEqual(["items.json"]);
});

test("lists no entries for a missing directory", async () => {
  mockDirectory({ exists: false });
  expect(await expoFileStore.listDirectory("packs")).toEqual([]);
});

test("creates a directory with its parents, even if it exists", async () => {
  const create = jest.fn();
  mockDirectory({ create });
  await expoFileStore.createDirectory("incoming/1");
  expect(create).toHaveBeenCalledWith({ intermediates: true, idempotent: true });
});

test("removes a path through the asynchronous call, even if it is missing", async () => {
  await expoFileStore.remove("incoming");
  expect(deleteAsync).toHaveBeenCalledWith("file:///My%20Documents/incoming", { idempotent: true });
});

test("percent-decodes the paths of an archive", async () => {
  await expoFileStore.unzip("archive.zip", "content");
  expect(unzip).toHaveBeenCalledWith("file:///My Documents/archive.zip", "file:///My Documents/content");
});

describe("downloadFile", () => {
  test("reports the bytes written when the total is unknown", async () => {
    const { download, onProgress, taskOptions } = startDownload(async () => ({}));
    taskOptions.onProgress({ bytesWritten: 8192, totalBytes: -1 });
    await download;
    expect(onProgress).toHaveBeenCalledWith(8192);
  });

  test("passes the signal to the task", async () => {
    const { download, controller, taskOptions } = startDownload(async () => ({}));
    await download;
    expect(taskOptions.signal).toBe(controller.signal);
  });

  test("rejects with the error of the task", async () => {
    const { download } = startDownload(() => Promise.reject(new Error("HTTP 500")));
    await expect(download).rejects.toThrow("HTTP 500");
  });

  test("rejects on abort when the task never settles", async () => {
    const { download, controller } = startDownload(() => new Promise(() => {}));
    controller.abort();
    await expect(download).rejects.toThrow("aborted");
  });
});
