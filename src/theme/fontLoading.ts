import { loadAsync, useFonts } from "expo-font";
import { useEffect, useState } from "react";

import type { Settings } from "@/domain/settings";

import { CONTROL_TYPEFACE } from "./typefaces/controlTypeface";
import { getFontFamily, getFontSources, getTypeface } from "./typefaces/typefaces";
import type { Typeface } from "./typefaces/types";

function loadTypeface(id: string): Promise<void> {
  return loadAsync(getFontSources(getTypeface(id)));
}

/** Never rejects: text whose face failed to load is drawn in the system font. */
export async function loadInitialFonts(settings: Pick<Settings, "typeface">): Promise<void> {
  await Promise.allSettled([
    loadAsync(getFontSources(CONTROL_TYPEFACE)),
    loadTypeface(settings.typeface),
  ]);
}

/** Returns `id` once its faces have loaded, and the previous id until then or if they fail. */
export function useLoadedTypefaceId(id: string): string {
  const [loadedId, setLoadedId] = useState(id);
  useEffect(() => {
    let isCurrent = true;
    loadTypeface(id).then(
      () => isCurrent && setLoadedId(id),
      (error: unknown) => console.warn(`Failed to load typeface "${id}".`, error),
    );
    return () => {
      isCurrent = false;
    };
  }, [id]);
  return loadedId;
}

/** Loads only the regular face, for a sample in a picker. Key the caller by the typeface's id. */
export function usePreviewFontFamily(typeface: Typeface): string | undefined {
  const family = getFontFamily(typeface, 400);
  const sources = Object.entries(getFontSources(typeface)).filter(([name]) => name === family);
  const [isLoaded] = useFonts(Object.fromEntries(sources));
  return isLoaded ? family : undefined;
}
