import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import type { CompositeScreenProps, NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { FreeTierLimit } from "@/domain/entitlements/policy";
import type { LibraryKind } from "@/domain/library";

export type TabParamList = {
  Paper: { paperId?: string } | undefined;
  Library: { shelfId?: string; kind?: LibraryKind } | undefined;
  Search: { query?: string } | undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Article: { itemId: string; editionId?: number; highlightId?: string };
  Browser: { itemId: string };
  Edition: { editionId: number };
  Archive: { paperId?: string } | undefined;
  Sources: undefined;
  SourceDetail: { sourceId: string };
  AddSources: { address?: string; paperId?: string; section?: string } | undefined;
  ImportOpml: undefined;
  Papers: undefined;
  PaperEditor: { paperId?: string; itemId?: string } | undefined;
  Mutes: undefined;
  Settings: undefined;
  ReadingSettings: undefined;
  Storage: undefined;
  SiteLogins: undefined;
  Backup: undefined;
  Privacy: undefined;
  About: undefined;
  Devices: { mode?: "join" } | undefined;
  Mail: undefined;
  Purchase: { limit?: FreeTierLimit } | undefined;
  IncomingShare: { url?: string } | undefined;
  NotFound: undefined;
};

type RouteName = keyof RootStackParamList | keyof TabParamList;

export type ScreenProps<Name extends RouteName> = Name extends keyof TabParamList
  ? CompositeScreenProps<
      BottomTabScreenProps<TabParamList, Name>,
      NativeStackScreenProps<RootStackParamList>
    >
  : NativeStackScreenProps<RootStackParamList, Name & keyof RootStackParamList>;

type AllParamList = RootStackParamList & TabParamList;

/** The focused screen, whether a tab or a stack screen. */
export type CurrentRoute = {
  [Name in RouteName]: { name: Name; params?: AllParamList[Name] };
}[RouteName];

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends RootStackParamList {}
  }
}
