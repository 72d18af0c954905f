import type { LinkingOptions } from "@react-navigation/native";
import { Linking } from "react-native";

import { LIBRARY_KINDS } from "@/domain/library";
import type { RootStackParamList } from "@/features/navigation/routes";

/** A link is outside input: a value that is not in `allowedValues` is dropped. */
function createEnumParser(allowedValues: readonly string[]) {
  return (value: string) => (allowedValues.includes(value) ? value : undefined);
}

/** Row ids start at 1, so a malformed id becomes one that matches no row. */
function parseRowId(value: string): number {
  return /^\d{1,15}$/.test(value) ? Number(value) : 0;
}

export const linking: LinkingOptions<RootStackParamList> = {
  prefixes: ["endpaper://"],
  // The default gives up after 150 ms, which a cold start from a widget or a share can exceed.
  getInitialURL: () => Linking.getInitialURL(),
  config: {
    initialRouteName: "Tabs",
    screens: {
      Tabs: {
        screens: {
          Paper: "",
          Library: {
            path: "library/:shelfId?",
            parse: { kind: createEnumParser(LIBRARY_KINDS) },
          },
          Search: "search",
        },
      },
      Article: { path: "article/:itemId", parse: { editionId: parseRowId } },
      Browser: "browser/:itemId",
      Edition: { path: "edition/:editionId", parse: { editionId: parseRowId } },
      Archive: "archive",
      Sources: "sources",
      SourceDetail: "sources/:sourceId",
      AddSources: "add",
      ImportOpml: "import",
      Papers: "papers",
      PaperEditor: "papers/edit",
      Mutes: "mutes",
      Settings: "settings",
      ReadingSettings: "settings/reading",
      Storage: "settings/storage",
      SiteLogins: "settings/logins",
      Backup: "settings/backup",
      Privacy: "settings/privacy",
      About: "settings/about",
      Devices: { path: "devices", parse: { mode: createEnumParser(["join"]) } },
      Mail: "mail",
      Purchase: {
        path: "unlock",
        parse: {
          limit: createEnumParser(["sources", "papers", "archive", "typeface", "background"]),
        },
      },
      // expo-sharing opens the app at the alias when another app shares to it.
      IncomingShare: { path: "share", alias: ["expo-sharing"] },
      NotFound: "*",
    },
  },
};
