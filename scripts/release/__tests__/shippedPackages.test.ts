import path from "node:path";

import { PROJECT_DIRECTORY } from "../projectPaths";
import { listBundledPackages } from "../shippedPackages";

test.each([
  ["node_modules/react/cjs/react.js", ["node_modules/react"]],
  ["node_modules/@babel/runtime/helpers/get.js", ["node_modules/@babel/runtime"]],
  ["node_modules/expo/node_modules/@expo/cli/require.js", ["node_modules/expo/node_modules/@expo/cli"]],
  ["src/App.tsx", []],
])("listBundledPackages maps %s to %j", (sourcePath, expectedDirectories) => {
  expect(listBundledPackages([sourcePath])).toEqual(
    expectedDirectories.map((directory) => path.join(PROJECT_DIRECTORY, directory)),
  );
});
