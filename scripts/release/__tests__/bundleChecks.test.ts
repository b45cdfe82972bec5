import { checkBundleSources, checkLicenseCoverage } from "../bundleChecks";

describe("checkBundleSources", () => {
  test.each(["dev/index.ts", "test/setup.ts", "e2e/a.ts", "scripts/a.ts", "server/main.ts", "src/data/__tests__/a.ts"])(
    "reports %s",
    (sourcePath) => expect(checkBundleSources([sourcePath])).toEqual([expect.stringContaining(sourcePath)]),
  );

  test("accepts the app's source and a library directory named like tooling", () => {
    expect(checkBundleSources(["index.ts", "src/App.tsx", "node_modules/expo/dev/index.js"])).toEqual([]);
  });
});

test("checkLicenseCoverage reports each unlisted package once", () => {
  const groups = [{ license: "MIT", text: "Terms", packages: [{ name: "react", copyright: "Copyright (c) Meta" }] }];
  expect(checkLicenseCoverage(["react", "zod", "zod"], groups)).toEqual([expect.stringContaining("package zod")]);
});
