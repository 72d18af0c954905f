/**
 * Generates both native projects in a temporary directory and asserts their configuration.
 * Nothing is compiled and the work tree is not modified.
 */
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { after, before, describe, it } from "node:test";
import plist from "@expo/plist";
import { AndroidConfig } from "expo/config-plugins";
import { expo as appConfig } from "../app.json";
import { dependencies } from "../package.json";

const REPOSITORY_DIRECTORY = path.join(__dirname, "..");
const PREBUILD_INPUTS = ["app.json", "package.json", "plugins", "assets"];
const APP_GROUPS_KEY = "com.apple.security.application-groups";
const APP_GROUPS = [`group.${appConfig.ios.bundleIdentifier}`];
const ONNX_PACKAGE = "onnxruntime-react-native";
const ONNX_VERSION = dependencies[ONNX_PACKAGE];

const projectDirectory = mkdtempSync(path.join(tmpdir(), "endpaper-prebuild-"));

function runTool(args: string[]): string {
  return execFileSync("npx", ["--no", "--", ...args], {
    cwd: projectDirectory,
    encoding: "utf8",
    env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  });
}

function readText(relativePath: string): string {
  return readFileSync(path.join(projectDirectory, relativePath), "utf8");
}

/** The JSON round trip replaces the parser's null-prototype objects, for `deepEqual`. */
function readPlist(relativePath: string) {
  return JSON.parse(JSON.stringify(plist.parse(readText(`ios/${relativePath}`))));
}

function readManifest() {
  return AndroidConfig.Manifest.readAndroidManifestAsync(
    path.join(projectDirectory, "android/app/src/main/AndroidManifest.xml"),
  );
}

async function readApplication() {
  return AndroidConfig.Manifest.getMainApplicationOrThrow(await readManifest());
}

function getAutolinkingEntry(packageName: string, platform: "ios" | "android") {
  const args = ["expo-modules-autolinking", "react-native-config", "--json", "-p", platform];
  return JSON.parse(runTool(args)).dependencies[packageName]?.platforms[platform];
}

function assertIncludes(relativePath: string, expected: string): void {
  assert.ok(readText(relativePath).includes(expected), `${relativePath} lacks "${expected}".`);
}

before(() => {
  for (const name of PREBUILD_INPUTS) {
    cpSync(path.join(REPOSITORY_DIRECTORY, name), path.join(projectDirectory, name), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(REPOSITORY_DIRECTORY, "node_modules"),
    path.join(projectDirectory, "node_modules"),
    "junction",
  );
  runTool(["expo", "prebuild", "--no-install"]);
});

after(() => rmSync(projectDirectory, { recursive: true, force: true }));

void describe("ONNX Runtime", () => {
  const gradlePath = `node_modules/${ONNX_PACKAGE}/android/build.gradle`;

  void it("is autolinked on both platforms", () => {
    assert.match(
      getAutolinkingEntry(ONNX_PACKAGE, "android").packageInstance,
      /OnnxruntimePackage/,
    );
    assert.match(getAutolinkingEntry(ONNX_PACKAGE, "ios").podspecPath, /\.podspec$/);
  });

  void it("does not use the VersionNumber class that Gradle 9 removed", () => {
    assert.doesNotMatch(readText(gradlePath), /VersionNumber/);
  });

  void it("links for 16 KB memory pages", () => {
    assertIncludes(`node_modules/${ONNX_PACKAGE}/android/CMakeLists.txt`, "max-page-size=16384");
  });

  void it("pins the engine to a release without telemetry", () => {
    const [major, minor] = ONNX_VERSION.split(".").map(Number);
    assert.ok(major === 1 && Number(minor) < 29, `Engine ${ONNX_VERSION} sends telemetry.`);
    assertIncludes(gradlePath, `onnxruntime-android:${ONNX_VERSION}@aar`);
    assertIncludes(
      `node_modules/${ONNX_PACKAGE}/${ONNX_PACKAGE}.podspec`,
      `"onnxruntime-c", "${ONNX_VERSION}"`,
    );
  });
});

void describe("widget", () => {
  void it("has an iOS target in the application group", () => {
    assertIncludes("ios/Endpaper.xcodeproj/project.pbxproj", "app.endpaper.reader.widgets");
    assertIncludes("ios/ExpoWidgetsTarget/PaperWidget.swift", "[.systemSmall, .systemMedium]");
    const entitlements = readPlist("ExpoWidgetsTarget/ExpoWidgetsTarget.entitlements");
    assert.deepEqual(entitlements[APP_GROUPS_KEY], APP_GROUPS);
  });

  void it("has an Android receiver and its font", async () => {
    const receiverNames = (await readApplication()).receiver?.map(({ $ }) => $["android:name"]);
    assert.deepEqual(receiverNames, [".widget.PaperWidget"]);
    assertIncludes("android/app/src/main/res/xml/widgetprovider_paperwidget.xml", "home_screen");
    assertIncludes("android/app/src/main/assets/fonts/Literata_700Bold.ttf", "glyf");
  });

  void it("has a gallery description in each language on both platforms", () => {
    const androidString = '<string name="widget_paperwidget_description">';
    assertIncludes("android/app/src/main/res/values/strings.xml", androidString);
    const [, swiftKey] = /\.description\((".+")\)/.exec(
      readText("ios/ExpoWidgetsTarget/PaperWidget.swift"),
    )!;
    for (const language of ["fr", "pt", "sw", "ar"]) {
      const stringsPath = `${language}.lproj/Localizable.strings`;
      assertIncludes("ios/Endpaper.xcodeproj/project.pbxproj", stringsPath);
      assertIncludes(`ios/ExpoWidgetsTarget/${stringsPath}`, `${swiftKey} = "`);
      assertIncludes(
        `android/app/src/main/res/values-${language}/widget_strings.xml`,
        androidString,
      );
    }
  });
});

void describe("stored images", () => {
  void it("are excluded from iOS backups", () => {
    assertIncludes("ios/Endpaper/AppDelegate.swift", "isExcludedFromBackup = true");
  });
});

void describe("incoming shares", () => {
  void it("have an iOS extension that carries the application's name", () => {
    assertIncludes("ios/Endpaper.xcodeproj/project.pbxproj", "app.endpaper.reader.share");
    const infoPlist = readPlist("expo-sharing-extension/Info.plist");
    assert.equal(infoPlist.CFBundleDisplayName, appConfig.name);
    assert.equal(infoPlist.MainTargetUrlScheme, appConfig.scheme);
    assert.deepEqual([infoPlist.AppGroupId], APP_GROUPS);
    assert.deepEqual(infoPlist.NSExtension.NSExtensionAttributes.NSExtensionActivationRule, {
      NSExtensionActivationSupportsText: true,
      NSExtensionActivationSupportsWebURLWithMaxCount: 1,
    });
  });

  void it("have an Android intent filter for text", async () => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(await readManifest());
    const sendFilter = activity["intent-filter"]?.find((filter) =>
      filter.action?.some(({ $ }) => $["android:name"] === "android.intent.action.SEND"),
    );
    assert.deepEqual(
      sendFilter?.data?.map(({ $ }) => $["android:mimeType"]),
      ["text/plain"],
    );
  });
});

void describe("background refresh", () => {
  void it("is the only iOS background mode", () => {
    const infoPlist = readPlist("Endpaper/Info.plist");
    assert.deepEqual(infoPlist.UIBackgroundModes, ["processing"]);
    assert.deepEqual(infoPlist.BGTaskSchedulerPermittedIdentifiers, [
      "com.expo.modules.backgroundtask.processing",
    ]);
  });
});

void describe("development build", () => {
  void it("handles the scheme of the development server's QR code", () => {
    const scheme = `exp+${appConfig.slug}`;
    assertIncludes("ios/Endpaper/Info.plist", scheme);
    assertIncludes("android/app/src/main/AndroidManifest.xml", scheme);
  });
});

void describe("permissions", () => {
  void it("are the application group alone in an iOS release", () => {
    assert.deepEqual(readPlist("Endpaper/Endpaper.entitlements"), { [APP_GROUPS_KEY]: APP_GROUPS });
    const requestKeys = Object.keys(readPlist("Endpaper/Info.plist")).filter((key) =>
      /UsageDescription$|LiveActivities/.test(key),
    );
    assert.deepEqual(requestKeys, ["NSLocalNetworkUsageDescription"]);
    assertIncludes(
      "ios/Endpaper.xcodeproj/project.pbxproj",
      "Strip Local Network Keys for Release",
    );
  });

  void it("are network and vibration alone in the Android application manifest", async () => {
    const permissions = (await readManifest()).manifest["uses-permission"] ?? [];
    const requestedNames = permissions
      .filter(({ $ }) => $["tools:node"] !== "remove")
      .map(({ $ }) => $["android:name"]);
    assert.deepEqual(requestedNames.sort(), [
      "android.permission.INTERNET",
      "android.permission.VIBRATE",
    ]);
  });

  void it("exclude arbitrary cleartext traffic", async () => {
    const { NSAppTransportSecurity } = readPlist("Endpaper/Info.plist");
    assert.equal(NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
    assert.equal((await readApplication()).$["android:usesCleartextTraffic"], undefined);
  });

  void it("keep secrets out of Android backups and device transfers", async () => {
    const { $: attributes } = await readApplication();
    assert.equal(attributes["android:allowBackup"], "false");
    assert.equal(
      attributes["android:dataExtractionRules"],
      "@xml/secure_store_data_extraction_rules",
    );
  });
});

void describe("localization", () => {
  void it("declares five locales and right-to-left layout on both platforms", async () => {
    const infoPlist = readPlist("Endpaper/Info.plist");
    assert.deepEqual(infoPlist.CFBundleLocalizations, ["en", "fr", "pt", "sw", "ar"]);
    assert.equal((await readApplication()).$["android:supportsRtl"], "true");
    assertIncludes("android/app/src/main/res/xml/locales_config.xml", 'android:name="ar"');
  });

  // With `supportsRTL`, expo-localization resets I18nManager to the system's direction at each start.
  void it("leaves the direction to the language that is chosen in the application", () => {
    assert.equal(readPlist("Endpaper/Info.plist").ExpoLocalization_supportsRTL, undefined);
    assert.doesNotMatch(readText("android/app/src/main/res/values/strings.xml"), /supportsRTL/);
  });
});
