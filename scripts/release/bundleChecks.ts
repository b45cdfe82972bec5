import type { LicenseGroup } from "./licenseGroups";

const TOOLING_PATH_PATTERN = /^(dev|test|e2e|bench|scripts|server)\/|^src\/(.+\/)?__tests__\//;

export function checkBundleSources(sourcePaths: string[]): string[] {
  return sourcePaths
    .filter((sourcePath) => TOOLING_PATH_PATTERN.test(sourcePath))
    .map((sourcePath) => `A phone bundle contains the tooling file ${sourcePath}.`);
}

export function checkLicenseCoverage(packageNames: string[], groups: LicenseGroup[]): string[] {
  const listedNames = new Set(groups.flatMap((group) => group.packages.map(({ name }) => name)));
  return [...new Set(packageNames)]
    .filter((name) => !listedNames.has(name))
    .map((name) => `assets/licenses.json does not list the package ${name}. Run "npm run licenses".`);
}
