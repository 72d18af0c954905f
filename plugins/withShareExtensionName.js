const fs = require("node:fs/promises");
const path = require("node:path");
const plist = require("@expo/plist").default;
const { withFinalizedMod } = require("expo/config-plugins");

/** Replaces the share extension's display name, which defaults to its Xcode target name. */
module.exports = function withShareExtensionName(config) {
  return withFinalizedMod(config, [
    "ios",
    async (modConfig) => {
      const infoPlistPath = path.join(
        modConfig.modRequest.platformProjectRoot,
        "expo-sharing-extension/Info.plist",
      );
      const infoPlist = plist.parse(await fs.readFile(infoPlistPath, "utf8"));
      await fs.writeFile(
        infoPlistPath,
        plist.build({ ...infoPlist, CFBundleDisplayName: modConfig.name }),
      );
      return modConfig;
    },
  ]);
};
