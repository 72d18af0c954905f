import path from "node:path";

export const REPOSITORY_ROOT = path.resolve(__dirname, "../..");
export const EXPO_CLI_PATH = require.resolve("expo/bin/cli");
