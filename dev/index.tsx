import "@expo/metro-runtime";

import { registerApp } from "@/app/registerApp";

import { createDevBilling } from "./fakeBilling";
import { createSamplePaper } from "./samplePaper";

// The machine that serves the bundle also runs the server, so a phone needs no configuration.
// On a phone, @expo/metro-runtime sets `location` to the bundler's address.
const serverUrl = `http://${location.hostname}:${process.env.EXPO_PUBLIC_SERVER_PORT}`;

registerApp({
  serverUrl,
  trustedServerUrl: serverUrl,
  createBilling: createDevBilling,
  extraReadyMadePapers: [createSamplePaper(Number(process.env.EXPO_PUBLIC_SAMPLE_PORT))],
});
