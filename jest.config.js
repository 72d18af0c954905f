const shared = {
  moduleNameMapper: {
    "^@/(.*)$": "<rootDir>/src/$1",
    "^@assets/(.*)$": "<rootDir>/assets/$1",
    "^@test/(.*)$": "<rootDir>/test/$1",
  },
  // Many dependencies ship only ES modules, so every package is transformed except the largest
  // CommonJS ones and the Babel plugins themselves.
  transformIgnorePatterns: [
    "/node_modules/(@babel|@jest|jest-[^e]|babel-|core-js|node-sqlite3-wasm|onnxruntime-web|fast-check|pure-rand|zod|date-fns|react-dom|react-test-renderer|react/|sharp|typescript)",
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
