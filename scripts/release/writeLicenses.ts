import { writeFileSync } from "node:fs";

import { exportPhoneBundles } from "./exportPhoneBundles";
import { groupLicenseNotices, LICENSES_PATH, readLicenseNotice } from "./licenseGroups";
import { listBundledPackages, listNativePackages } from "./shippedPackages";

const packageDirectories = [...listNativePackages(), ...listBundledPackages(exportPhoneBundles().sourcePaths)];
const groups = groupLicenseNotices(packageDirectories.map(readLicenseNotice));
writeFileSync(LICENSES_PATH, `${JSON.stringify(groups, null, 2)}\n`);
console.log(`Wrote assets/licenses.json with ${groups.flatMap((group) => group.packages).length} packages`);
