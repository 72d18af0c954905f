const fs = require("node:fs/promises");
const path = require("node:path");
const { IOSConfig, withStringsXml, withXcodeProject, XML } = require("expo/config-plugins");

/** The names that expo-widgets and react-native-android-widget generate. */
const IOS_TARGET_NAME = "ExpoWidgetsTarget";
const ANDROID_STRING_NAME = "widget_paperwidget_description";

/** SwiftUI looks a string literal up in the extension's own Localizable.strings. */
function withIosDescriptions(config, descriptions) {
  const [, { widgets }] = config.plugins.find(([name]) => name === "expo-widgets");
  const key = widgets[0].description;
  return withXcodeProject(config, async (modConfig) => {
    const project = modConfig.modResults;
    const [targetUuid, target] = IOSConfig.Target.findNativeTargetByName(project, IOS_TARGET_NAME);
    if (!target.buildPhases.some(({ comment }) => comment === "Resources")) {
      project.addBuildPhase([], "PBXResourcesBuildPhase", "Resources", targetUuid);
    }
    for (const [language, description] of Object.entries({ en: key, ...descriptions })) {
      const groupName = `${IOS_TARGET_NAME}/${language}.lproj`;
      const directory = path.join(modConfig.modRequest.platformProjectRoot, groupName);
      await fs.mkdir(directory, { recursive: true });
      await fs.writeFile(
        path.join(directory, "Localizable.strings"),
        `${JSON.stringify(key)} = ${JSON.stringify(description)};\n`,
      );
      IOSConfig.XcodeUtils.ensureGroupRecursively(project, groupName);
      IOSConfig.XcodeUtils.addResourceFileToGroup({
        filepath: `${language}.lproj/Localizable.strings`,
        groupName,
        project,
        isBuildFile: true,
        targetUuid,
      });
    }
    return modConfig;
  });
}

function withAndroidDescriptions(config, descriptions) {
  return withStringsXml(config, async (modConfig) => {
    const { string: strings } = modConfig.modResults.resources;
    // Android's lint rejects a translation of a string that is marked as untranslatable.
    delete strings.find(({ $ }) => $.name === ANDROID_STRING_NAME).$.translatable;
    const resourceDirectory = path.join(
      modConfig.modRequest.platformProjectRoot,
      "app/src/main/res",
    );
    for (const [language, description] of Object.entries(descriptions)) {
      await XML.writeXMLAsync({
        path: path.join(resourceDirectory, `values-${language}/widget_strings.xml`),
        xml: { resources: { string: [{ $: { name: ANDROID_STRING_NAME }, _: description }] } },
      });
    }
    return modConfig;
  });
}

/**
 * Translates the widget's description in the system's gallery, which both widget plugins take as
 * one string. `descriptions` maps each language other than English to its text.
 * Mods run in reverse order of registration, so app.json must list this plugin before theirs.
 */
module.exports = function withWidgetTranslations(config, { descriptions }) {
  return withAndroidDescriptions(withIosDescriptions(config, descriptions), descriptions);
};
