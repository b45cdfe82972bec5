import path from "node:path";

import { z } from "zod/v3";

import { PROJECT_DIRECTORY } from "./projectPaths";
import { runExpoTool } from "./runExpoTool";

const PACKAGE_DIRECTORY_PATTERN = /^.*node_modules\/(@[^/]+\/)?[^/]+/;

const expoModulesSchema = z.record(z.object({ path: z.string() }));
const reactNativeConfigSchema = z.object({ dependencies: z.record(z.object({ root: z.string() })) });

function queryAutolinking(command: "search" | "react-native-config", platform: string): unknown {
  return JSON.parse(runExpoTool("expo-modules-autolinking", [command, "--platform", platform, "--json"]));
}

/** Returns the directories of the packages whose native code is linked into the iOS or the Android app. */
export function listNativePackages(): string[] {
  const directories = ["ios", "android"].flatMap((platform) => {
    const expoModules = expoModulesSchema.parse(queryAutolinking("search", platform));
    const { dependencies } = reactNativeConfigSchema.parse(queryAutolinking("react-native-config", platform));
    return [
      ...Object.values(expoModules).map((expoModule) => expoModule.path),
      ...Object.values(dependencies).map((dependency) => dependency.root),
    ];
  });
  return [...new Set(directories)];
}

/** Returns the directories of the packages that contain `sourcePaths`. */
export function listBundledPackages(sourcePaths: string[]): string[] {
  const directories = sourcePaths.flatMap((sourcePath) => PACKAGE_DIRECTORY_PATTERN.exec(sourcePath)?.[0] ?? []);
  return [...new Set(directories)].map((directory) => path.join(PROJECT_DIRECTORY, directory));
}
