import { execFileSync } from "node:child_process";

import { PROJECT_DIRECTORY } from "./projectPaths";

/** The app config requires a pack host. The checks never request it. */
const EXAMPLE_PACK_HOST_URL = "https://packs.example.org";

/** Runs an installed Expo executable in the project and returns its standard output. */
export function runExpoTool(
  executable: "expo" | "expo-modules-autolinking",
  args: string[],
  { cwd = PROJECT_DIRECTORY, env = {} }: { cwd?: string; env?: Record<string, string> } = {},
): string {
  return execFileSync("npx", ["--no", "--", executable, ...args], {
    cwd,
    env: { EXPO_PUBLIC_PACK_HOST_URL: EXAMPLE_PACK_HOST_URL, ...process.env, ...env },
    encoding: "utf8",
    stdio: ["ignore", "pipe", "inherit"],
  });
}
