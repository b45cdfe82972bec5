import { readFileSync } from "node:fs";

import { checkBundleSources, checkLicenseCoverage } from "./bundleChecks";
import { exportPhoneBundles } from "./exportPhoneBundles";
import { type LicenseGroup, LICENSES_PATH, readLicenseNotice } from "./licenseGroups";
import { readNativeConfig } from "./nativeConfig";
import { checkNativeConfig } from "./nativeConfigChecks";
import { listBundledPackages, listNativePackages } from "./shippedPackages";

const { isBytecode, bytecodeBytes, assetBytes, sourcePaths } = exportPhoneBundles();
const nativePackages = listNativePackages();
const nativeConfig = readNativeConfig(nativePackages);
const packageNames = [...nativePackages, ...listBundledPackages(sourcePaths)].map(
  (directory) => readLicenseNotice(directory).name,
);
const licenseGroups: LicenseGroup[] = JSON.parse(readFileSync(LICENSES_PATH, "utf8"));

console.log(
  `${isBytecode ? "Bytecode" : "JavaScript"}: iOS ${bytecodeBytes.ios} B, Android ${bytecodeBytes.android} B`,
);
console.log(`Fonts and images: ${assetBytes} B`);
console.log(`Android permissions: ${nativeConfig.androidPermissions.join(", ")}`);

const problems = [
  ...checkBundleSources(sourcePaths),
  ...checkLicenseCoverage(packageNames, licenseGroups),
  ...checkNativeConfig(nativeConfig),
];
for (const problem of problems) console.error(problem);
if (problems.length > 0) process.exitCode = 1;
else console.log("The phone build passes all checks.");
