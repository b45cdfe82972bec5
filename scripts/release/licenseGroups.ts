import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { z } from "zod/v3";

import { ASSETS_DIRECTORY } from "./projectPaths";

export const LICENSES_PATH = path.join(ASSETS_DIRECTORY, "licenses.json");

export type LicenseGroup = { license: string; text: string; packages: { name: string; copyright: string }[] };

/** `text` is null if the package has no license file. */
export type LicenseNotice = { name: string; license: string; copyright: string; text: string | null };

/** Only this package's font files ship, and their license is not the one in its LICENSE file. */
const LICENSE_OVERRIDES: Record<string, { license: string; fileName: string }> = {
  "@expo-google-fonts/figtree": { license: "OFL-1.1", fileName: "LICENSE_FONT" },
};

const LICENSE_FILE_PATTERN = /^licen[cs]e(\.md|\.txt)?$/i;
const COPYRIGHT_LINE_PATTERN = /^ *Copyright (\([cC]\)|©|\d).*$/gm;
const TITLE_PATTERN = /^[# (]*(The )?(MIT|ISC) License.*$/gim;

const packageSchema = z.object({
  name: z.string(),
  license: z.string(),
  author: z.union([z.string(), z.object({ name: z.string() }).transform((author) => author.name)]).optional(),
});

/** Joins hard-wrapped lines, so that a paragraph wraps at the width of the screen. */
function unwrapParagraphs(text: string): string {
  return text
    .split(/\n\s*\n/)
    .map((paragraph) =>
      paragraph
        .replace(/[-=]{5,}/g, "")
        .replace(/\s+/g, " ")
        .trim(),
    )
    .filter(Boolean)
    .join("\n\n");
}

/** Separates the copyright lines from the terms, which many packages have in common. */
export function parseLicenseFile(content: string): { copyright: string; text: string } {
  const copyrightLines = new Set(content.match(COPYRIGHT_LINE_PATTERN)?.map((line) => line.trim()));
  return {
    copyright: [...copyrightLines].join("\n"),
    text: unwrapParagraphs(content.replace(COPYRIGHT_LINE_PATTERN, "").replace(TITLE_PATTERN, "")),
  };
}

export function readLicenseNotice(packageDirectory: string): LicenseNotice {
  const readText = (fileName: string) => readFileSync(path.join(packageDirectory, fileName), "utf8");
  const { name, license, author } = packageSchema.parse(JSON.parse(readText("package.json")));
  const override = LICENSE_OVERRIDES[name];
  const fileName = override?.fileName ?? readdirSync(packageDirectory).find((file) => LICENSE_FILE_PATTERN.test(file));
  const licenseFile = fileName ? parseLicenseFile(readText(fileName)) : null;
  return {
    name,
    license: override?.license ?? license.replace(/[()]/g, ""),
    copyright: licenseFile?.copyright || `Copyright (c) ${author ?? `the authors of ${name}`}`,
    text: licenseFile?.text ?? null,
  };
}

/** Lists each text once. A package without a license file takes the text of another with the same license. */
export function groupLicenseNotices(notices: LicenseNotice[]): LicenseGroup[] {
  const groups = new Map<string, LicenseGroup>();
  const sortedNotices = notices.toSorted((left, right) => left.name.localeCompare(right.name));
  for (const { name, license, copyright, text: ownText } of sortedNotices) {
    const text = ownText ?? notices.find((notice) => notice.license === license && notice.text)?.text;
    if (!text) throw new Error(`Package ${name} has no license file, and no other package has the text of ${license}.`);
    // Copies of a text differ in quotation marks and spacing.
    const key = text.replace(/\W/g, "");
    const group = groups.get(key) ?? { license, text, packages: [] };
    groups.set(key, group);
    if (!group.packages.some((entry) => entry.name === name)) group.packages.push({ name, copyright });
  }
  return [...groups.values()].sort((left, right) => right.packages.length - left.packages.length);
}
