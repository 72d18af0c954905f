import { DEFAULT_SETTINGS } from "@/domain/settings";

import { createTheme } from "./createTheme";
import { getFontSources, TYPEFACES } from "./typefaces/typefaces";

const buildTheme = (overrides, systemScheme = "light") =>
  createTheme({ ...DEFAULT_SETTINGS, ...overrides }, systemScheme);

test("the system theme uses the background chosen for the system's scheme", () => {
  expect(buildTheme({ darkBackground: "forest" }, "dark").colors.surface).toBe("#14201B");
});

test("unknown ids fall back to the defaults", () => {
  const theme = buildTheme({ lightBackground: "constructor", accent: "x", typeface: "x" });
  expect(theme.colors).toEqual(buildTheme({}).colors);
  expect(theme.typeface.id).toBe("literata");
});

test("stronger contrast draws inks and rules in pure ink", () => {
  const { ink, secondaryInk, rule } = buildTheme({ strongContrast: true }).colors;
  expect([ink, secondaryInk, rule]).toEqual(["#000000", "#000000", "#000000"]);
});

test("stronger contrast raises text one weight", () => {
  const { headline, metadata } = buildTheme({ strongContrast: true }).text;
  expect([headline.fontFamily, metadata.fontFamily]).toEqual(["literata-700", "inter-600"]);
});

test("only a legibility typeface sets the controls", () => {
  expect(buildTheme({ typeface: "openDyslexic" }).text.label.fontFamily).toBe("openDyslexic-700");
  expect(buildTheme({ typeface: "lora" }).text.label.fontFamily).toBe("inter-600");
});

test("each of the 30 typefaces resolves to faces that it bundles", () => {
  expect(new Set(TYPEFACES.map(({ id }) => id)).size).toBe(30);
  for (const typeface of TYPEFACES) {
    const { body, masthead } = buildTheme({ typeface: typeface.id, strongContrast: true }).text;
    expect(Object.keys(getFontSources(typeface))).toEqual(
      expect.arrayContaining([body.fontFamily, masthead.fontFamily]),
    );
  }
});
