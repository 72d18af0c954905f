import { ACCENTS, AVATAR_COLORS, AVATAR_INK, BACKGROUNDS, SCHEME_COLORS } from "./colors";

function getLuminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(hex.slice(index, index + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(first, second) {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(BACKGROUNDS))("background %s", (_id, background) => {
  const { scheme, ink, secondaryInk, surface, fill } = background;

  test("every ink and accent reaches 4.5:1 on the surface and the fill", () => {
    const accents = Object.values(ACCENTS).map((accent) => accent[scheme]);
    for (const color of [ink, secondaryInk, SCHEME_COLORS[scheme].danger, ...accents]) {
      expect(getContrastRatio(color, surface)).toBeGreaterThanOrEqual(4.5);
      expect(getContrastRatio(color, fill)).toBeGreaterThanOrEqual(4.5);
    }
  });

  test("ink reaches 4.5:1 on a highlight", () => {
    expect(getContrastRatio(ink, SCHEME_COLORS[scheme].highlight)).toBeGreaterThanOrEqual(4.5);
  });
});

test.each(AVATAR_COLORS)("the avatar initial reaches 4.5:1 on %s", (color) => {
  expect(getContrastRatio(AVATAR_INK, color)).toBeGreaterThanOrEqual(4.5);
});
