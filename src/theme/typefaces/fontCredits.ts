import licenses from "@assets/fonts/licenses.json";

import { CONTROL_TYPEFACE } from "./controlTypeface";
import { TYPEFACES } from "./typefaces";
import type { FontCredit } from "./types";

function createNotoCredit(name: string, repository: string): FontCredit {
  const copyright = `Copyright 2022 The Noto Project Authors (https://github.com/notofonts/${repository})`;
  return { name, license: "ofl", copyright };
}

export const FONT_CREDITS: FontCredit[] = [
  ...TYPEFACES,
  CONTROL_TYPEFACE,
  createNotoCredit("Noto Naskh Arabic", "arabic"),
  createNotoCredit("Noto Sans Ethiopic", "ethiopic"),
  createNotoCredit("Noto Serif", "latin-greek-cyrillic"),
];

export const FONT_LICENSES: Record<FontCredit["license"], { name: string; text: string }> =
  licenses;
