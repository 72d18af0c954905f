const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const prettierConfig = require("eslint-config-prettier/flat");
const globals = require("globals");

/** Each layer may import only the layers listed after it; names in one group are peers. */
const LAYERS = [
  ["app"],
  ["features"],
  ["components", "stores", "services", "theme", "i18n"],
  ["database"],
  ["domain"],
];
const TEST_FILES = ["**/*.test.{ts,tsx}"];

function restrictLayerImports(layerNames, layerIndex) {
  const patterns = [
    {
      group: ["@test/*", "**/test/**", "**/dev/**", "**/scripts/**"],
      message: "src/ must not import dev/, test/ or scripts/.",
    },
    ...LAYERS.slice(0, layerIndex)
      .flat()
      .map((name) => ({
        group: [`@/${name}`, `@/${name}/**`],
        message: `src/${layerNames[0]} must not import the higher layer src/${name}.`,
      })),
    { group: ["../../*"], message: "Use the @/ alias for imports outside the parent directory." },
    { group: ["node:*"], message: "Node.js modules are unavailable on the device." },
  ];
  if (layerNames.includes("domain")) {
    patterns.push({
      regex: "^(react|react-native.*|expo.*)$",
      message: "src/domain must not depend on React or Expo.",
    });
  }
  return {
    files: layerNames.map((name) => `src/${name}/**/*.{ts,tsx}`),
    ignores: TEST_FILES,
    rules: { "no-restricted-imports": ["error", { patterns }] },
  };
}

module.exports = defineConfig([
  globalIgnores([
    "server",
    "**/dist",
    "**/.expo",
    "dev/public",
    "ios",
    "android",
    "**/*.generated.ts",
  ]),
  expoConfig,
  prettierConfig,
  {
    rules: {
      // The type checker resolves every import, with the path aliases and platform extensions.
      "import/no-unresolved": "off",
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  { files: ["**/*.js"], languageOptions: { globals: globals.node } },
  {
    files: ["index.tsx", "{src,dev,scripts}/**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { project: "./tsconfig.json", tsconfigRootDir: __dirname } },
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-floating-promises": "error",
      "@typescript-eslint/await-thenable": "error",
      "@typescript-eslint/switch-exhaustiveness-check": [
        "error",
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  ...LAYERS.map(restrictLayerImports),
]);
