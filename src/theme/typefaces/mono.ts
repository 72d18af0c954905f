import { CourierPrime_400Regular } from "@expo-google-fonts/courier-prime/400Regular";
import { CourierPrime_400Regular_Italic } from "@expo-google-fonts/courier-prime/400Regular_Italic";
import { CourierPrime_700Bold } from "@expo-google-fonts/courier-prime/700Bold";
import { DMMono_400Regular } from "@expo-google-fonts/dm-mono/400Regular";
import { DMMono_400Regular_Italic } from "@expo-google-fonts/dm-mono/400Regular_Italic";
import { DMMono_500Medium } from "@expo-google-fonts/dm-mono/500Medium";
import { JetBrainsMono_400Regular } from "@expo-google-fonts/jetbrains-mono/400Regular";
import { JetBrainsMono_400Regular_Italic } from "@expo-google-fonts/jetbrains-mono/400Regular_Italic";
import { JetBrainsMono_700Bold } from "@expo-google-fonts/jetbrains-mono/700Bold";

import type { Typeface } from "./types";

export const MONO_TYPEFACES: [Typeface, ...Typeface[]] = [
  {
    id: "courierPrime",
    name: "Courier Prime",
    category: "mono",
    license: "ofl",
    copyright:
      "Copyright 2015 The Courier Prime Project Authors (https://github.com/quoteunquoteapps/CourierPrime).",
    weights: { 400: CourierPrime_400Regular, 700: CourierPrime_700Bold },
    italic: CourierPrime_400Regular_Italic,
  },
  {
    id: "jetbrainsMono",
    name: "JetBrains Mono",
    category: "mono",
    license: "ofl",
    copyright:
      "Copyright 2020 The JetBrains Mono Project Authors (https://github.com/JetBrains/JetBrainsMono)",
    weights: { 400: JetBrainsMono_400Regular, 700: JetBrainsMono_700Bold },
    italic: JetBrainsMono_400Regular_Italic,
  },
  {
    id: "dmMono",
    name: "DM Mono",
    category: "mono",
    license: "ofl",
    copyright:
      "Copyright 2020 The DM Mono Project Authors (https://www.github.com/googlefonts/dm-mono)",
    weights: { 400: DMMono_400Regular, 500: DMMono_500Medium },
    italic: DMMono_400Regular_Italic,
  },
];
