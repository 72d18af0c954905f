import { CrimsonPro_400Regular } from "@expo-google-fonts/crimson-pro/400Regular";
import { CrimsonPro_400Regular_Italic } from "@expo-google-fonts/crimson-pro/400Regular_Italic";
import { CrimsonPro_700Bold } from "@expo-google-fonts/crimson-pro/700Bold";
import { Domine_400Regular } from "@expo-google-fonts/domine/400Regular";
import { Domine_600SemiBold } from "@expo-google-fonts/domine/600SemiBold";
import { Domine_700Bold } from "@expo-google-fonts/domine/700Bold";
import { FrankRuhlLibre_400Regular } from "@expo-google-fonts/frank-ruhl-libre/400Regular";
import { FrankRuhlLibre_600SemiBold } from "@expo-google-fonts/frank-ruhl-libre/600SemiBold";
import { FrankRuhlLibre_700Bold } from "@expo-google-fonts/frank-ruhl-libre/700Bold";
import { Fraunces_400Regular } from "@expo-google-fonts/fraunces/400Regular";
import { Fraunces_400Regular_Italic } from "@expo-google-fonts/fraunces/400Regular_Italic";
import { Fraunces_600SemiBold } from "@expo-google-fonts/fraunces/600SemiBold";
import { Fraunces_700Bold } from "@expo-google-fonts/fraunces/700Bold";
import { InriaSerif_400Regular } from "@expo-google-fonts/inria-serif/400Regular";
import { InriaSerif_400Regular_Italic } from "@expo-google-fonts/inria-serif/400Regular_Italic";
import { InriaSerif_700Bold } from "@expo-google-fonts/inria-serif/700Bold";
import { LibreBaskerville_400Regular } from "@expo-google-fonts/libre-baskerville/400Regular";
import { LibreBaskerville_400Regular_Italic } from "@expo-google-fonts/libre-baskerville/400Regular_Italic";
import { LibreBaskerville_700Bold } from "@expo-google-fonts/libre-baskerville/700Bold";
import { LibreCaslonText_400Regular } from "@expo-google-fonts/libre-caslon-text/400Regular";
import { LibreCaslonText_400Regular_Italic } from "@expo-google-fonts/libre-caslon-text/400Regular_Italic";
import { LibreCaslonText_700Bold } from "@expo-google-fonts/libre-caslon-text/700Bold";
import { Literata_400Regular } from "@expo-google-fonts/literata/400Regular";
import { Literata_400Regular_Italic } from "@expo-google-fonts/literata/400Regular_Italic";
import { Literata_600SemiBold } from "@expo-google-fonts/literata/600SemiBold";
import { Literata_700Bold } from "@expo-google-fonts/literata/700Bold";
import { Literata_800ExtraBold } from "@expo-google-fonts/literata/800ExtraBold";
import { Lora_400Regular } from "@expo-google-fonts/lora/400Regular";
import { Lora_400Regular_Italic } from "@expo-google-fonts/lora/400Regular_Italic";
import { Lora_700Bold } from "@expo-google-fonts/lora/700Bold";
import { Newsreader_400Regular } from "@expo-google-fonts/newsreader/400Regular";
import { Newsreader_400Regular_Italic } from "@expo-google-fonts/newsreader/400Regular_Italic";
import { Newsreader_700Bold } from "@expo-google-fonts/newsreader/700Bold";

import type { Typeface } from "./types";

export const SERIF_TYPEFACES: [Typeface, ...Typeface[]] = [
  {
    id: "literata",
    name: "Literata",
    category: "serif",
    license: "ofl",
    copyright:
      "Copyright 2017 The Literata Project Authors (https://github.com/googlefonts/literata)",
    weights: {
      400: Literata_400Regular,
      600: Literata_600SemiBold,
      700: Literata_700Bold,
      800: Literata_800ExtraBold,
    },
    italic: Literata_400Regular_Italic,
  },
  {
    id: "newsreader",
    name: "Newsreader",
    category: "serif",
    license: "ofl",
    copyright:
      "Copyright 2020 The Newsreader Project Authors (http://github.com/productiontype/Newsreader)",
    weights: { 400: Newsreader_400Regular, 700: Newsreader_700Bold },
    italic: Newsreader_400Regular_Italic,
  },
  {
    id: "lora",
    name: "Lora",
    category: "serif",
    license: "ofl",
    copyright:
      'Copyright 2011 The Lora Project Authors (https://github.com/cyrealtype/Lora-Cyrillic), with Reserved Font Name "Lora".',
    weights: { 400: Lora_400Regular, 700: Lora_700Bold },
    italic: Lora_400Regular_Italic,
  },
  {
    id: "libreBaskerville",
    name: "Libre Baskerville",
    category: "serif",
    license: "ofl",
    copyright:
      "Copyright 2012 The Libre Baskerville Project Authors (https://github.com/impallari/Libre-Baskerville) with Reserved Font Name Libre Baskerville.",
    weights: { 400: LibreBaskerville_400Regular, 700: LibreBaskerville_700Bold },
    italic: LibreBaskerville_400Regular_Italic,
  },
  {
    id: "libreCaslonText",
    name: "Libre Caslon Text",
    category: "serif",
    license: "ofl",
    copyright:
      "Copyright 2018 The Libre Caslon Text Project Authors (https://github.com/thundernixon/Libre-Caslon)",
    weights: { 400: LibreCaslonText_400Regular, 700: LibreCaslonText_700Bold },
    italic: LibreCaslonText_400Regular_Italic,
  },
  {
    id: "crimsonPro",
    name: "Crimson Pro",
    category: "serif",
    license: "ofl",
    copyright:
      "Copyright 2018 The Crimson Pro Project Authors (https://github.com/Fonthausen/CrimsonPro)",
    weights: { 400: CrimsonPro_400Regular, 700: CrimsonPro_700Bold },
    italic: CrimsonPro_400Regular_Italic,
  },
  {
    id: "fraunces",
    name: "Fraunces",
    category: "serif",
    license: "ofl",
    copyright:
      "Copyright 2018 The Fraunces Project Authors (https://github.com/undercasetype/Fraunces)",
    weights: { 400: Fraunces_400Regular, 600: Fraunces_600SemiBold, 700: Fraunces_700Bold },
    italic: Fraunces_400Regular_Italic,
  },
  {
    id: "inriaSerif",
    name: "Inria Serif",
    category: "serif",
    license: "ofl",
    copyright:
      "Copyright 2017 The Inria Serif Project Authors (https://github.com/BlackFoundryCom/InriaFonts)",
    weights: { 400: InriaSerif_400Regular, 700: InriaSerif_700Bold },
    italic: InriaSerif_400Regular_Italic,
  },
  {
    id: "domine",
    name: "Domine",
    category: "serif",
    license: "ofl",
    copyright:
      "Copyright 2020 The Domine Project Authors (https://github.com/googlefonts/domine) Copyright (c) 2012, Pablo Impallari (www.impallari.com|impallari@gmail.com), Copyright (c) 2012, Pablo Impallari (www.impallari.com|impallari@gmail.com), Copyright (c) 2012, Rodrigo Fuenzalida (www.rfuenzalida.com|hello@rfuenzalida.com), Copyright (c) 2012, Brenda Gallo (gbrenda1987@gmail.com), with Reserved Font Name Domine.",
    weights: { 400: Domine_400Regular, 600: Domine_600SemiBold, 700: Domine_700Bold },
  },
  {
    id: "frankRuhlLibre",
    name: "Frank Ruhl Libre",
    category: "serif",
    license: "ofl",
    copyright:
      "Copyright 2015 The Frank Ruhl Libre Project Authors (https://github.com/fontef/frankruhllibre)",
    weights: {
      400: FrankRuhlLibre_400Regular,
      600: FrankRuhlLibre_600SemiBold,
      700: FrankRuhlLibre_700Bold,
    },
  },
];
