import { existsSync, readFileSync } from "node:fs";
import path from "node:path";

import { z } from "zod/v3";

import { runExpoTool } from "./runExpoTool";

/** Media3, which expo-audio fetches from Maven, declares these. It plays local files without them. */
const MAVEN_PERMISSIONS = ["android.permission.ACCESS_NETWORK_STATE", "android.permission.WAKE_LOCK"];

const PERMISSION_PATTERN = /<uses-permission[^>]*android:name="([^"]+)"/g;

const xmlElementsSchema = z.array(z.object({ $: z.record(z.string()) }));
const manifestSchema = z.object({ "uses-permission": xmlElementsSchema, application: xmlElementsSchema });
const introspectionSchema = z.object({
  _internal: z.object({
    modResults: z.object({
      ios: z.object({ infoPlist: z.record(z.unknown()) }),
      android: z.object({ manifest: z.object({ manifest: manifestSchema }) }),
    }),
  }),
});

export type NativeConfig = {
  infoPlist: Record<string, unknown>;
  /** The permissions that remain after Gradle merges the manifests of the app and its libraries. */
  androidPermissions: string[];
  isAndroidBackupAllowed: boolean;
};

function readLibraryPermissions(packageDirectory: string): string[] {
  const manifestPath = path.join(packageDirectory, "android/src/main/AndroidManifest.xml");
  if (!existsSync(manifestPath)) return [];
  return [...readFileSync(manifestPath, "utf8").matchAll(PERMISSION_PATTERN)].flatMap((match) => match[1] ?? []);
}

/** Evaluates app.json with its config plugins, without generating the native projects. */
export function readNativeConfig(nativePackageDirectories: string[]): NativeConfig {
  const output = runExpoTool("expo", ["config", "--type", "introspect", "--json"]);
  const { ios, android } = introspectionSchema.parse(JSON.parse(output))._internal.modResults;
  const { "uses-permission": elements, application } = android.manifest.manifest;

  const permissions = new Set([...MAVEN_PERMISSIONS, ...nativePackageDirectories.flatMap(readLibraryPermissions)]);
  for (const { $: attributes } of elements) {
    const name = attributes["android:name"] ?? "";
    if (attributes["tools:node"] === "remove") permissions.delete(name);
    else permissions.add(name);
  }
  return {
    infoPlist: ios.infoPlist,
    androidPermissions: [...permissions].sort(),
    isAndroidBackupAllowed: application[0]?.$["android:allowBackup"] !== "false",
  };
}
