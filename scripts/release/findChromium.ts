import { existsSync } from "node:fs";
import path from "node:path";

/** Returns CHROMIUM_PATH, or else the path of the `chromium` executable on PATH. */
export function findChromium(): string {
  const directories = (process.env.PATH ?? "").split(path.delimiter);
  const executablePath =
    process.env.CHROMIUM_PATH || directories.map((directory) => path.join(directory, "chromium")).find(existsSync);
  if (!executablePath) throw new Error("chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.");
  return executablePath;
}
