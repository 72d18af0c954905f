import { Besley_400Regular } from "@expo-google-fonts/besley/400Regular";
import { Besley_400Regular_Italic } from "@expo-google-fonts/besley/400Regular_Italic";
import { Besley_600SemiBold } from "@expo-google-fonts/besley/600SemiBold";
import { Besley_700Bold } from "@expo-google-fonts/besley/700Bold";
import { Bitter_400Regular } from "@expo-google-fonts/bitter/400Regular";
import { Bitter_400Regular_Italic } from "@expo-google-fonts/bitter/400Regular_Italic";
import { Bitter_700Bold } from "@expo-google-fonts/bitter/700Bold";

import type { Typeface } from "./types";

export const SLAB_TYPEFACES: [Typeface, ...Typeface[]] = [
  {
    id: "bitter",
    name: "Bitter",
    category: "slab",
    license: "ofl",
    copyright:
      'Copyright 2011 The Bitter Project Authors (https://github.com/solmatas/BitterPro) with Reserved Font Name "Bitter Pro".',
    weights: { 400: Bitter_400Regular, 700: Bitter_700Bold },
    italic: Bitter_400Regular_Italic,
  },
  {
    id: "besley",
    name: "Besley",
    category: "slab",
    license: "ofl",
    copyright:
      "Copyright 2020 The Besley Project Authors (https://github.com/indestructible-type/Besley)",
    weights: { 400: Besley_400Regular, 600: Besley_600SemiBold, 700: Besley_700Bold },
    italic: Besley_400Regular_Italic,
  },
];
