export interface Palette {
  skyTop: string;
  skyBottom: string;
  far: string;
  middle: string;
  near: string;
  light: string;
  accent: string;
  isNight?: true;
}

const PALETTES: Palette[] = [
  {
    skyTop: "#F3C887",
    skyBottom: "#E58F63",
    far: "#B9776A",
    middle: "#2F5D6B",
    near: "#1B3743",
    light: "#FDF1DC",
    accent: "#D9482F",
  },
  {
    skyTop: "#B5D8D2",
    skyBottom: "#EEF0D5",
    far: "#96BBA0",
    middle: "#4F8062",
    near: "#264A39",
    light: "#FFFBEA",
    accent: "#E6A532",
  },
  {
    skyTop: "#A9C9EC",
    skyBottom: "#EAF0F2",
    far: "#8FB0D6",
    middle: "#3F6FA8",
    near: "#1F3D63",
    light: "#FFFDF6",
    accent: "#EE7B54",
  },
  {
    skyTop: "#1E2152",
    skyBottom: "#9A6FA6",
    far: "#66549A",
    middle: "#3C3572",
    near: "#1B1840",
    light: "#FFE9B8",
    accent: "#F2875F",
    isNight: true,
  },
  {
    skyTop: "#F6E3C8",
    skyBottom: "#EFBE8C",
    far: "#DB9C6C",
    middle: "#A85E38",
    near: "#58301F",
    light: "#FFF8EA",
    accent: "#24707A",
  },
  {
    skyTop: "#D5CBEC",
    skyBottom: "#F8D9CC",
    far: "#AE9CCB",
    middle: "#63559B",
    near: "#2E2656",
    light: "#FFF6EE",
    accent: "#F0A043",
  },
  {
    skyTop: "#0F2C3F",
    skyBottom: "#3F8C8E",
    far: "#2B6A73",
    middle: "#194957",
    near: "#0B2531",
    light: "#FCEFC7",
    accent: "#F2B04B",
    isNight: true,
  },
  {
    skyTop: "#F3B9AC",
    skyBottom: "#FCEBCB",
    far: "#D99A96",
    middle: "#8F4A5E",
    near: "#46243C",
    light: "#FFF9EC",
    accent: "#2E8B86",
  },
];

export function getPalette(variant: number): Palette {
  return PALETTES[variant % PALETTES.length]!;
}
