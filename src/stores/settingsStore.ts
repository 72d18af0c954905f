import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { useShallow } from "zustand/react/shallow";

import type { Database } from "@/database/database";
import { getEntitlement } from "@/database/repositories/entitlement";
import { getSettings, saveSettings } from "@/database/repositories/settings";
import { getEffectiveSettings } from "@/domain/entitlements/policy";
import { DEFAULT_PAPER_ID } from "@/domain/papers/paper";
import { DEFAULT_SETTINGS, type Settings } from "@/domain/settings";

interface SettingsState {
  settings: Settings;
  isUnlocked: boolean;
  /** The paper that this device showed last. */
  selectedPaperId: string;
}

/** Mirrors the database. AsyncStorage keeps a copy, so that the first paint need not wait for it. */
export const useSettingsStore = create<SettingsState>()(
  persist(
    (): SettingsState => ({
      settings: DEFAULT_SETTINGS,
      isUnlocked: false,
      selectedPaperId: DEFAULT_PAPER_ID,
    }),
    { name: "settings", storage: createJSONStorage(() => AsyncStorage), skipHydration: true },
  ),
);

let startedWriteCount = 0;
let finishedWriteCount = 0;

export async function loadSettings(database: Database): Promise<void> {
  const initialWriteCount = finishedWriteCount;
  const [settings, { unlocked }] = await Promise.all([
    getSettings(database),
    getEntitlement(database),
  ]);
  // A value that was read before a write finished would undo that write on screen.
  const isCurrent = startedWriteCount === initialWriteCount;
  useSettingsStore.setState({ isUnlocked: unlocked, ...(isCurrent && { settings }) });
}

/** Follows changes from sync, a restore and the unlock. Returns the function that stops it. */
export function watchSettings(database: Database): () => void {
  return database.subscribe((topics) => {
    if (topics.includes("setting") || topics.includes("entitlement")) void loadSettings(database);
  });
}

/** Applies `changes` at once and then stores them; reverts them if they cannot be stored. */
export async function updateSettings(
  database: Database,
  changes: Partial<Settings>,
): Promise<void> {
  // A change of language can reload the app, so it takes effect only once it is stored.
  if (changes.language === undefined) {
    useSettingsStore.setState(({ settings }) => ({ settings: { ...settings, ...changes } }));
  }
  startedWriteCount += 1;
  try {
    await saveSettings(database, changes);
  } finally {
    finishedWriteCount += 1;
    await loadSettings(database);
  }
}

/** Returns the settings in effect: on the free tier, locked choices read as their defaults. */
export function useSettings(): Settings {
  return useSettingsStore(
    useShallow(({ settings, isUnlocked }) => getEffectiveSettings(settings, isUnlocked)),
  );
}

export function useIsUnlocked(): boolean {
  return useSettingsStore((state) => state.isUnlocked);
}

export function selectPaper(selectedPaperId: string): void {
  useSettingsStore.setState({ selectedPaperId });
}
