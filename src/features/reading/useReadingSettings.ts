import { canUseBackground, canUseTypeface } from "@/domain/entitlements/policy";
import type { Settings } from "@/domain/settings";
import { requestUnlock } from "@/features/purchase/requestUnlock";
import { useAction } from "@/services/query/useAction";
import { updateSettings, useIsUnlocked, useSettings } from "@/stores/settingsStore";
import { type BackgroundId, BACKGROUNDS, useTheme } from "@/theme";

/** The settings in effect, and their setters. A paid choice asks for the unlock and then applies. */
export function useReadingSettings() {
  const settings = useSettings();
  const isUnlocked = useIsUnlocked();
  const theme = useTheme();
  const { mutate: changeSettings } = useAction(({ database }, changes: Partial<Settings>) =>
    updateSettings(database, changes),
  );

  async function selectTypeface(typeface: string): Promise<void> {
    if (canUseTypeface(typeface, isUnlocked) || (await requestUnlock("typeface"))) {
      changeSettings({ typeface });
    }
  }

  async function selectBackground(id: BackgroundId): Promise<void> {
    if (!canUseBackground(id, isUnlocked) && !(await requestUnlock("background"))) return;
    const { scheme } = BACKGROUNDS[id];
    changeSettings({
      [`${scheme}Background`]: id,
      ...(scheme !== theme.scheme && { theme: scheme }),
    });
  }

  return { settings, isUnlocked, changeSettings, selectTypeface, selectBackground };
}
