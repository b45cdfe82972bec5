import { readFileSync, statSync } from "node:fs";
import path from "node:path";

import { z } from "zod/v3";

import { PROJECT_DIRECTORY } from "./projectPaths";
import { runExpoTool } from "./runExpoTool";

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, "artifacts/phone");

const platformFilesSchema = z.object({ bundle: z.string(), assets: z.array(z.object({ path: z.string() })) });
const metadataSchema = z.object({ fileMetadata: z.object({ ios: platformFilesSchema, android: platformFilesSchema }) });
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

type PhoneExport = {
  /** False on Arm Linux, where `bytecodeBytes` is the size of the minified JavaScript instead. */
  isBytecode: boolean;
  bytecodeBytes: { ios: number; android: number };
  /** The fonts and images that either bundle requires. */
  assetBytes: number;
  /** The source files of both bundles, relative to the project directory. */
  sourcePaths: string[];
};

const readJson = (file: string): unknown => JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, file), "utf8"));
const getFileSize = (file: string) => statSync(path.join(OUTPUT_DIRECTORY, file)).size;

/** Exports the production bundles for iOS and Android into artifacts/phone and measures them. */
export function exportPhoneBundles(): PhoneExport {
  // The Hermes compiler has no Arm build for Linux.
  const isBytecode = !(process.platform === "linux" && process.arch === "arm64");
  runExpoTool("expo", [
    "export",
    ...["--platform", "ios", "--platform", "android", "--source-maps", "--output-dir", OUTPUT_DIRECTORY],
    ...(isBytecode ? [] : ["--no-bytecode"]),
  ]);

  const { ios, android } = metadataSchema.parse(readJson("metadata.json")).fileMetadata;
  const assetPaths = new Set([...ios.assets, ...android.assets].map((asset) => asset.path));
  const sources = [ios, android].flatMap(({ bundle }) => sourceMapSchema.parse(readJson(`${bundle}.map`)).sources);
  return {
    isBytecode,
    bytecodeBytes: { ios: getFileSize(ios.bundle), android: getFileSize(android.bundle) },
    assetBytes: [...assetPaths].reduce((total, assetPath) => total + getFileSize(assetPath), 0),
    // Metro writes the project directory as "/".
    sourcePaths: [...new Set(sources.map((source) => source.replace(/^\//, "")))],
  };
}
