import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";

import type { Typeface } from "./types";

export const CONTROL_TYPEFACE: Typeface = {
  id: "inter",
  name: "Inter",
  category: "sans",
  license: "ofl",
  copyright: "Copyright 2020 The Inter Project Authors (https://github.com/rsms/inter)",
  weights: { 500: Inter_500Medium, 600: Inter_600SemiBold, 700: Inter_700Bold },
};
