/** Name prefixes of the packages that ship ES modules, JSX, Flow or fonts. */
const TRANSFORMED_PACKAGES = [
  "@exodus/",
  "@expo",
  "@fontsource",
  "@noble/",
  "@preeternal/",
  "@react-native",
  "@react-navigation/",
  "@shopify/",
  "any-ascii",
  "boolbase|css-select|css-what|cssomnom|linkedom|nth-check",
  "dom-serializer|domelementtype|domhandler|domutils|entities|htmlparser2",
  "encoding-sniffer",
  "expo",
  "collapse-white-space|franc|n-gram|trigram-utils",
  "is-network-error|p-limit|p-retry|yocto-queue",
  "lucide-react-native",
  "open-dyslexic",
  "react-native",
  "standard-navigation",
  "tinyqueue",
];

const shared = {
  moduleNameMapper: {
    "^@/(.*)$": "<rootDir>/src/$1",
    "^@assets/(.*)$": "<rootDir>/assets/$1",
    "^@test/(.*)$": "<rootDir>/test/$1",
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`,
    "/node_modules/react-native-(reanimated|worklets)/plugin/",
    "/node_modules/@react-native/babel-preset/",
  ],
  modulePathIgnorePatterns: ["<rootDir>/server/", "<rootDir>/dist/", "<rootDir>/dev/dist/"],
};

const native = {
  ...shared,
  transform: { "\\.mjs$": "babel-jest" },
  setupFilesAfterEnv: ["<rootDir>/test/setupNative.ts"],
};

module.exports = {
  testTimeout: 60_000,
  // Also keeps tests in worker processes on a two-core machine, where one process would grow large.
  workerIdleMemoryLimit: "1GB",
  projects: [
    {
      ...shared,
      displayName: "logic",
      testEnvironment: "<rootDir>/test/logicEnvironment.js",
      transform: { "\\.m?[jt]sx?$": "babel-jest" },
      testMatch: ["<rootDir>/{src,dev,scripts,plugins,test}/**/*.test.ts"],
    },
    {
      ...native,
      displayName: "ios",
      preset: "jest-expo/ios",
      testMatch: ["<rootDir>/src/**/*.test.tsx", "!**/*.android.test.tsx"],
    },
    {
      ...native,
      displayName: "android",
      preset: "jest-expo/android",
      testMatch: ["<rootDir>/src/**/*.android.test.tsx"],
    },
  ],
};
