import { AlbertSans_400Regular } from "@expo-google-fonts/albert-sans/400Regular";
import { AlbertSans_400Regular_Italic } from "@expo-google-fonts/albert-sans/400Regular_Italic";
import { AlbertSans_600SemiBold } from "@expo-google-fonts/albert-sans/600SemiBold";
import { AlbertSans_700Bold } from "@expo-google-fonts/albert-sans/700Bold";
import { AtkinsonHyperlegible_400Regular } from "@expo-google-fonts/atkinson-hyperlegible/400Regular";
import { AtkinsonHyperlegible_400Regular_Italic } from "@expo-google-fonts/atkinson-hyperlegible/400Regular_Italic";
import { AtkinsonHyperlegible_700Bold } from "@expo-google-fonts/atkinson-hyperlegible/700Bold";
import { ComicNeue_400Regular } from "@expo-google-fonts/comic-neue/400Regular";
import { ComicNeue_400Regular_Italic } from "@expo-google-fonts/comic-neue/400Regular_Italic";
import { ComicNeue_700Bold } from "@expo-google-fonts/comic-neue/700Bold";
import { DMSans_400Regular } from "@expo-google-fonts/dm-sans/400Regular";
import { DMSans_400Regular_Italic } from "@expo-google-fonts/dm-sans/400Regular_Italic";
import { DMSans_600SemiBold } from "@expo-google-fonts/dm-sans/600SemiBold";
import { DMSans_700Bold } from "@expo-google-fonts/dm-sans/700Bold";
import { Figtree_400Regular } from "@expo-google-fonts/figtree/400Regular";
import { Figtree_400Regular_Italic } from "@expo-google-fonts/figtree/400Regular_Italic";
import { Figtree_600SemiBold } from "@expo-google-fonts/figtree/600SemiBold";
import { Figtree_700Bold } from "@expo-google-fonts/figtree/700Bold";
import { HankenGrotesk_400Regular } from "@expo-google-fonts/hanken-grotesk/400Regular";
import { HankenGrotesk_400Regular_Italic } from "@expo-google-fonts/hanken-grotesk/400Regular_Italic";
import { HankenGrotesk_600SemiBold } from "@expo-google-fonts/hanken-grotesk/600SemiBold";
import { HankenGrotesk_700Bold } from "@expo-google-fonts/hanken-grotesk/700Bold";
import { InstrumentSans_400Regular } from "@expo-google-fonts/instrument-sans/400Regular";
import { InstrumentSans_400Regular_Italic } from "@expo-google-fonts/instrument-sans/400Regular_Italic";
import { InstrumentSans_600SemiBold } from "@expo-google-fonts/instrument-sans/600SemiBold";
import { InstrumentSans_700Bold } from "@expo-google-fonts/instrument-sans/700Bold";
import { Karla_400Regular } from "@expo-google-fonts/karla/400Regular";
import { Karla_400Regular_Italic } from "@expo-google-fonts/karla/400Regular_Italic";
import { Karla_600SemiBold } from "@expo-google-fonts/karla/600SemiBold";
import { Karla_700Bold } from "@expo-google-fonts/karla/700Bold";
import { Lato_400Regular } from "@expo-google-fonts/lato/400Regular";
import { Lato_400Regular_Italic } from "@expo-google-fonts/lato/400Regular_Italic";
import { Lato_700Bold } from "@expo-google-fonts/lato/700Bold";
import { Lexend_400Regular } from "@expo-google-fonts/lexend/400Regular";
import { Lexend_700Bold } from "@expo-google-fonts/lexend/700Bold";
import { LibreFranklin_400Regular } from "@expo-google-fonts/libre-franklin/400Regular";
import { LibreFranklin_400Regular_Italic } from "@expo-google-fonts/libre-franklin/400Regular_Italic";
import { LibreFranklin_700Bold } from "@expo-google-fonts/libre-franklin/700Bold";
import { PublicSans_400Regular } from "@expo-google-fonts/public-sans/400Regular";
import { PublicSans_400Regular_Italic } from "@expo-google-fonts/public-sans/400Regular_Italic";
import { PublicSans_600SemiBold } from "@expo-google-fonts/public-sans/600SemiBold";
import { PublicSans_700Bold } from "@expo-google-fonts/public-sans/700Bold";
import { RethinkSans_400Regular } from "@expo-google-fonts/rethink-sans/400Regular";
import { RethinkSans_400Regular_Italic } from "@expo-google-fonts/rethink-sans/400Regular_Italic";
import { RethinkSans_600SemiBold } from "@expo-google-fonts/rethink-sans/600SemiBold";
import { RethinkSans_700Bold } from "@expo-google-fonts/rethink-sans/700Bold";
import { SchibstedGrotesk_400Regular } from "@expo-google-fonts/schibsted-grotesk/400Regular";
import { SchibstedGrotesk_400Regular_Italic } from "@expo-google-fonts/schibsted-grotesk/400Regular_Italic";
import { SchibstedGrotesk_700Bold } from "@expo-google-fonts/schibsted-grotesk/700Bold";
import OpenDyslexicBold from "open-dyslexic/otf/OpenDyslexic-Bold.otf";
import OpenDyslexicItalic from "open-dyslexic/otf/OpenDyslexic-Italic.otf";
import OpenDyslexicRegular from "open-dyslexic/otf/OpenDyslexic-Regular.otf";

import type { Typeface } from "./types";

export const SANS_TYPEFACES: [Typeface, ...Typeface[]] = [
  {
    id: "atkinsonHyperlegible",
    name: "Atkinson Hyperlegible",
    category: "sans",
    license: "ofl",
    copyright: "Copyright 2020 Braille Institute of America, Inc.",
    weights: { 400: AtkinsonHyperlegible_400Regular, 700: AtkinsonHyperlegible_700Bold },
    italic: AtkinsonHyperlegible_400Regular_Italic,
  },
  {
    id: "openDyslexic",
    name: "OpenDyslexic",
    category: "sans",
    license: "bitstreamVera",
    copyright:
      "Original fonts © Bitstream. OpenDyslexic changes and additional glyphs by Abelardo Gonzalez, licensed under Creative Commons Attribution 3.0 Unported (https://creativecommons.org/licenses/by/3.0/).",
    weights: { 400: OpenDyslexicRegular, 700: OpenDyslexicBold },
    italic: OpenDyslexicItalic,
  },
  {
    id: "lexend",
    name: "Lexend",
    category: "sans",
    license: "ofl",
    copyright:
      "Copyright 2018 The Lexend Project Authors (https://github.com/googlefonts/lexend), with Reserved Font Name “RevReading Lexend”.",
    weights: { 400: Lexend_400Regular, 700: Lexend_700Bold },
  },
  {
    id: "libreFranklin",
    name: "Libre Franklin",
    category: "sans",
    license: "ofl",
    copyright:
      "Copyright 2020 The Libre Franklin Project Authors (https://github.com/googlefonts/Libre-Franklin)",
    weights: { 400: LibreFranklin_400Regular, 700: LibreFranklin_700Bold },
    italic: LibreFranklin_400Regular_Italic,
  },
  {
    id: "publicSans",
    name: "Public Sans",
    category: "sans",
    license: "ofl",
    copyright:
      "Copyright 2015 The Public Sans Project Authors (https://github.com/uswds/public-sans)",
    weights: { 400: PublicSans_400Regular, 600: PublicSans_600SemiBold, 700: PublicSans_700Bold },
    italic: PublicSans_400Regular_Italic,
  },
  {
    id: "schibstedGrotesk",
    name: "Schibsted Grotesk",
    category: "sans",
    license: "ofl",
    copyright:
      "Copyright 2023 The Schibsted-Grotesk Project Authors (https://github.com/schibsted/schibsted-grotesk)",
    weights: { 400: SchibstedGrotesk_400Regular, 700: SchibstedGrotesk_700Bold },
    italic: SchibstedGrotesk_400Regular_Italic,
  },
  {
    id: "hankenGrotesk",
    name: "Hanken Grotesk",
    category: "sans",
    license: "ofl",
    copyright:
      "Copyright 2021 The Hanken Grotesk Project Authors (https://github.com/marcologous/hanken-grotesk)",
    weights: {
      400: HankenGrotesk_400Regular,
      600: HankenGrotesk_600SemiBold,
      700: HankenGrotesk_700Bold,
    },
    italic: HankenGrotesk_400Regular_Italic,
  },
  {
    id: "instrumentSans",
    name: "Instrument Sans",
    category: "sans",
    license: "ofl",
    copyright:
      "Copyright 2022 The Instrument Sans Project Authors (https://github.com/Instrument/instrument-sans)",
    weights: {
      400: InstrumentSans_400Regular,
      600: InstrumentSans_600SemiBold,
      700: InstrumentSans_700Bold,
    },
    italic: InstrumentSans_400Regular_Italic,
  },
  {
    id: "albertSans",
    name: "Albert Sans",
    category: "sans",
    license: "ofl",
    copyright:
      "Copyright 2021 The Albert Sans Project Authors (https://github.com/usted/Albert-Sans)",
    weights: { 400: AlbertSans_400Regular, 600: AlbertSans_600SemiBold, 700: AlbertSans_700Bold },
    italic: AlbertSans_400Regular_Italic,
  },
  {
    id: "dmSans",
    name: "DM Sans",
    category: "sans",
    license: "ofl",
    copyright:
      "Copyright 2014 The DM Sans Project Authors (https://github.com/googlefonts/dm-fonts)",
    weights: { 400: DMSans_400Regular, 600: DMSans_600SemiBold, 700: DMSans_700Bold },
    italic: DMSans_400Regular_Italic,
  },
  {
    id: "figtree",
    name: "Figtree",
    category: "sans",
    license: "ofl",
    copyright:
      "Copyright 2022 The Figtree Project Authors (https://github.com/erikdkennedy/figtree)",
    weights: { 400: Figtree_400Regular, 600: Figtree_600SemiBold, 700: Figtree_700Bold },
    italic: Figtree_400Regular_Italic,
  },
  {
    id: "karla",
    name: "Karla",
    category: "sans",
    license: "ofl",
    copyright: "Copyright 2019 The Karla Project Authors (https://github.com/googlefonts/karla)",
    weights: { 400: Karla_400Regular, 600: Karla_600SemiBold, 700: Karla_700Bold },
    italic: Karla_400Regular_Italic,
  },
  {
    id: "lato",
    name: "Lato",
    category: "sans",
    license: "ofl",
    copyright:
      'Copyright (c) 2010-2014 by tyPoland Lukasz Dziedzic (team@latofonts.com) with Reserved Font Name "Lato"',
    weights: { 400: Lato_400Regular, 700: Lato_700Bold },
    italic: Lato_400Regular_Italic,
  },
  {
    id: "rethinkSans",
    name: "Rethink Sans",
    category: "sans",
    license: "ofl",
    copyright:
      "Copyright 2022 The Rethink Sans Project Authors (https://github.com/hans-thiessen/Rethink-Sans)",
    weights: {
      400: RethinkSans_400Regular,
      600: RethinkSans_600SemiBold,
      700: RethinkSans_700Bold,
    },
    italic: RethinkSans_400Regular_Italic,
  },
  {
    id: "comicNeue",
    name: "Comic Neue",
    category: "sans",
    license: "ofl",
    copyright:
      "Copyright 2014 The Comic Neue Project Authors (https://github.com/crozynski/comicneue)",
    weights: { 400: ComicNeue_400Regular, 700: ComicNeue_700Bold },
    italic: ComicNeue_400Regular_Italic,
  },
];
