const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const typescriptEslint = require("typescript-eslint");

/** A layer may import only the layers after it. */
const LAYERS = ["components", "hooks", "services", "storage", "data", "utils"];
const TEST_FILES = ["**/__tests__/**", "**/*.test.{ts,tsx}"];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: [...LAYERS.slice(0, index + 1).map((higherLayer) => `./src/${higherLayer}`), "./src/App.tsx"],
  message: `Imports run one way: ${LAYERS.join(" → ")}.`,
}));

const importZones = [
  ...layerZones,
  {
    target: [...LAYERS.map((layer) => `./src/${layer}`), "./src/theme", "./src/App.tsx", "./src/registerApp.tsx"],
    from: "./src/platform",
    message: "Only an entry point imports src/platform.",
  },
  {
    target: ["./src", "./index.ts"],
    from: ["./dev", "./test", "./e2e", "./bench", "./scripts", "./server"],
    message: "The phone bundle must not contain tooling.",
  },
  {
    target: "./scripts",
    from: "./src",
    except: ["./data", "./utils"],
    message: "scripts/ may import only src/data and src/utils.",
  },
];

const hermesRestrictions = [
  { property: "toSorted", message: "Hermes lacks Array.prototype.toSorted." },
  { object: "Object", property: "groupBy", message: "Hermes lacks Object.groupBy." },
];

const bundleSizeRestrictions = [
  { name: "zod", message: 'Import "zod/v3": the package root bundles every locale.' },
  { name: "date-fns", message: "Import the function's own module: the package root bundles every function." },
  {
    name: "@fortawesome/free-solid-svg-icons",
    message: "Import the icon's own module: the package root bundles every icon.",
  },
];

module.exports = defineConfig([
  { ignores: ["**/dist", "**/.expo", "artifacts", "ios", "android"] },
  expoConfig,
  { settings: { "import/resolver": { typescript: true } } },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    languageOptions: { parser: typescriptEslint.parser, parserOptions: { projectService: true } },
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-floating-promises": "error",
      "import/no-restricted-paths": ["error", { zones: importZones }],
    },
  },
  {
    files: ["src/**", "index.ts"],
    ignores: TEST_FILES,
    rules: {
      "no-restricted-globals": ["error", "__DEV__", "window", "document", "localStorage"],
      "no-restricted-imports": ["error", { paths: bundleSizeRestrictions }],
      "no-restricted-properties": ["error", ...hermesRestrictions],
    },
  },
  {
    files: ["src/data/**", "src/utils/**"],
    ignores: TEST_FILES,
    rules: {
      "no-restricted-imports": [
        "error",
        {
          paths: bundleSizeRestrictions,
          patterns: [{ regex: "^(@?react|@?expo|@/theme)", message: "src/data and src/utils are pure." }],
        },
      ],
      "no-restricted-properties": [
        "error",
        ...hermesRestrictions,
        { object: "Date", property: "now", message: "Take the time as a parameter." },
        { object: "Math", property: "random", message: "Take the random source as a parameter." },
      ],
      "no-restricted-syntax": [
        "error",
        { selector: "NewExpression[callee.name='Date'][arguments.length=0]", message: "Take the time as a parameter." },
      ],
    },
  },
]);
