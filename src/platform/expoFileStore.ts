import { Directory, File, Paths } from "expo-file-system";
import { getUncompressedSize, unzip } from "react-native-zip-archive";

import type { FileStore } from "@/services/dependencies";

const toFile = (path: string) => new File(Paths.document, path);
const toDirectory = (path: string) => new Directory(Paths.document, path);

/** react-native-zip-archive strips "file://" but does not percent-decode. */
const toZipPath = (entry: File | Directory) => decodeURIComponent(entry.uri);

export const expoFileStore: FileStore = {
  async listDirectory(path) {
    const directory = toDirectory(path);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },
  createDirectory: async (path) => toDirectory(path).create({ intermediates: true, idempotent: true }),
  moveDirectory: (sourcePath, targetPath) => toDirectory(sourcePath).move(toDirectory(targetPath)),
  async remove(path) {
    const entry = [toDirectory(path), toFile(path)].find((candidate) => candidate.exists);
    entry?.delete();
  },
  readText: (path) => toFile(path).text(),
  writeText: async (path, text) => toFile(path).write(text),
  getFileSize: async (path) => toFile(path).size,
  getFreeBytes: async () => Paths.availableDiskSpace,
  getUri: async (path) => toFile(path).uri,
  async downloadFile(url, path, { signal, onProgress }) {
    await File.downloadFileAsync(url, toFile(path), {
      signal,
      onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
    });
  },
  getUnzippedSize: (archivePath) => getUncompressedSize(toZipPath(toFile(archivePath))),
  async unzip(archivePath, directory) {
    await unzip(toZipPath(toFile(archivePath)), toZipPath(toDirectory(directory)));
  },
};
