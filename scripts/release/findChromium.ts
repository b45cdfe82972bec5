import { existsSync } from "node:fs";
import path from "node:path";

/** Returns CHROMIUM_PATH, or else the path of the `chromium` executable on PATH. */
export function findChromium(): string {
  const searchPath: string = process.env.PATH ?? "";
  const candidatePaths = searchPath.split(path.delimiter).map((directory) => path.join(directory, "chromium"));
  const executablePath = process.env.CHROMIUM_PATH || candidatePaths.find(existsSync);
  if (!executablePath) throw new Error("chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.");
  return executablePath;
}
