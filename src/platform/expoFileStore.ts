import { Directory, File, Paths } from "expo-file-system";
// Directory.list() and delete() block the JavaScript thread, and a pack has up to thousands of files.
import { deleteAsync, readDirectoryAsync } from "expo-file-system/legacy";
import { getUncompressedSize, unzip } from "react-native-zip-archive";

import type { DownloadOptions, FileStore } from "@/services/dependencies";

const toUri = (path: string) => Paths.join(Paths.document, path);
const toFile = (path: string) => new File(toUri(path));
const toDirectory = (path: string) => new Directory(toUri(path));

/** react-native-zip-archive strips "file://" but does not percent-decode. */
const toZipPath = (path: string) => decodeURIComponent(toUri(path));

/** Uses a task, because File.downloadFileAsync fails on Android after 10 s without data, before the stall timeout. */
function downloadFile(url: string, path: string, { signal, onProgress }: DownloadOptions): Promise<void> {
  return new Promise((resolve, reject) => {
    // On Android, a task that is cancelled between two chunks never settles.
    signal.addEventListener("abort", () => reject(new Error(`Download of ${url} was aborted`)));
    const task = File.createDownloadTask(url, toFile(path), {
      signal,
      // The default, a background session, waits for a connection instead of failing.
      sessionType: "foreground",
      onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
    });
    task.downloadAsync().then(() => resolve(), reject);
  });
}

export const expoFileStore: FileStore = {
  listDirectory: async (path) => (toDirectory(path).exists ? readDirectoryAsync(toUri(path)) : []),
  createDirectory: async (path) => toDirectory(path).create({ intermediates: true, idempotent: true }),
  moveDirectory: (sourcePath, targetPath) => toDirectory(sourcePath).move(toDirectory(targetPath)),
  remove: (path) => deleteAsync(toUri(path), { idempotent: true }),
  readText: (path) => toFile(path).text(),
  writeText: async (path, text) => toFile(path).write(text),
  getFileSize: async (path) => toFile(path).size,
  getFreeBytes: async () => Paths.availableDiskSpace,
  getUri: async (path) => toUri(path),
  downloadFile,
  getUnzippedSize: (archivePath) => getUncompressedSize(toZipPath(archivePath)),
  async unzip(archivePath, directory) {
    await unzip(toZipPath(archivePath), toZipPath(directory));
  },
};
