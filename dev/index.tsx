import "@expo/metro-runtime";

import Constants from "expo-constants";
import { Platform } from "react-native";

import { registerApp } from "@/app/registerApp";

import { createDevBilling } from "./fakeBilling";
import { createSamplePaper } from "./samplePaper";

/** The machine that serves the bundle also runs the server, so a phone needs no configuration. */
const hostname =
  Platform.OS === "web"
    ? location.hostname
    : new URL(`http://${Constants.expoConfig?.hostUri ?? "localhost"}`).hostname;
const serverUrl = `http://${hostname}:${process.env.EXPO_PUBLIC_SERVER_PORT}`;

registerApp({
  serverUrl,
  trustedServerUrl: serverUrl,
  createBilling: createDevBilling,
  extraReadyMadePapers: [createSamplePaper(Number(process.env.EXPO_PUBLIC_SAMPLE_PORT))],
});
