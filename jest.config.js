// A zone with daylight saving time, whatever the machine uses.
process.env.TZ = "Europe/Berlin";

const ES_MODULE_PACKAGES = ["uuid", "pretty-bytes", "p-limit", "yocto-queue", "react-error-boundary"];
const REACT_NATIVE_PACKAGES = ["react-native", "@react-native", "@react-navigation", "expo", "@expo"];

const common = {
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" },
  modulePathIgnorePatterns: ["<rootDir>/artifacts/"],
  transformIgnorePatterns: [`node_modules/(?!${[...ES_MODULE_PACKAGES, ...REACT_NATIVE_PACKAGES].join("|")})`],
};

const node = {
  ...common,
  testEnvironment: "node",
  transform: { "\\.[jt]s$": ["babel-jest", { presets: ["babel-preset-expo"], caller: { platform: "ios" } }] },
};

module.exports = {
  watchman: false,
  testTimeout: 60_000,
  projects: [
    { ...node, displayName: "node", testMatch: ["**/*.test.ts", "!**/*.synthesis.test.ts"] },
    // These tests run the speech programs, which `npm test` must not require.
    { ...node, displayName: "synthesis", testMatch: ["**/*.synthesis.test.ts"] },
    {
      ...common,
      displayName: "app",
      preset: "jest-expo",
      testMatch: ["**/*.test.tsx"],
      moduleNameMapper: {
        ...common.moduleNameMapper,
        // Metro bundles these sources. In the CommonJS build, Babel does not recognize the gestures as worklets.
        "^react-native-gesture-handler$": "react-native-gesture-handler/src",
        "^react-native-gesture-handler/(ReanimatedSwipeable)$": "react-native-gesture-handler/src/components/$1",
      },
      resolver: "react-native-worklets/jest/resolver",
      setupFiles: ["react-native-gesture-handler/jestSetup"],
      setupFilesAfterEnv: ["<rootDir>/test/setup.ts"],
    },
  ],
};
