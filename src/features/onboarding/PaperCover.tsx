import { useId } from "react";
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from "react-native-svg";

const WIDTH = 240;
const HEIGHT = 90;

/** The upper edges of a far and a near layer, each from x = 0 to x = WIDTH. */
const HORIZONS = {
  savanna: [
    "M0 60C50 54 90 68 150 64S215 56 240 58",
    "M0 82C20 78 40 76 56 76L57 60 47 49C36 50 30 48 31 45 40 35 76 34 88 44 88 48 78 50 69 49L60 60 61 76C120 76 170 88 240 80",
  ],
  hills: ["M0 62C40 44 70 50 110 62S190 64 240 44", "M0 84C50 72 90 88 140 84S210 68 240 72"],
  mountains: [
    "M0 66 34 38 56 54 92 24 128 60 152 46 186 66 214 44 240 60",
    "M0 80 44 62 96 84 158 66 204 82 240 72",
  ],
  dunes: [
    "M0 68C50 66 80 44 118 48 150 54 190 70 240 60",
    "M0 72C40 62 90 84 150 84S220 74 240 76",
  ],
  sea: [
    "M0 62H150L172 44 182 47 204 62H240",
    "M0 78Q15 70 30 78T60 78 90 78 120 78 150 78 180 78 210 78 240 78",
  ],
  town: [
    "M0 66H22V56L34 46 46 56V62H62V40L69 18 76 40V60H98V54L112 44 126 54V64H150V56Q164 34 178 56V64H204V54L216 46 228 54V66H240",
    "M0 80C60 74 160 86 240 78",
  ],
  towers: [
    "M0 62H18V44H36V56H50V26H66V50H80V36H98V60H122V48H140V64H176V40H192V54H208V32H224V58H240",
    "M0 78H28V68H58V80H104V70H132V82H164V72H200V80H240",
  ],
} as const;

/** Sky top, sky bottom, far layer and near layer. */
const PALETTES = {
  clay: ["#EED3B8", "#E2AE84", "#A85F38", "#57291D"],
  jade: ["#C6DCD6", "#9DC2B4", "#4F8064", "#284A42"],
  slate: ["#D3DEEA", "#A9BFD8", "#56759C", "#283C59"],
  rose: ["#F1D9D6", "#DDAAAE", "#96586C", "#4E2C45"],
  gold: ["#F5E6BE", "#EBC878", "#BC8434", "#6B451C"],
  night: ["#2B3263", "#6A66A0", "#383A70", "#1A1C3D"],
} as const;

type Cover = [horizon: keyof typeof HORIZONS, palette: keyof typeof PALETTES, sunX: number];

const DEFAULT_COVER: Cover = ["sea", "slate", 76];
const COVERS: Record<string, Cover> = {
  "africa-today": ["savanna", "clay", 156],
  "afrique-du-jour": ["hills", "jade", 96],
  "europe-today": ["town", "gold", 136],
  "quotidien-francophone": ["town", "rose", 110],
  "north-america-today": ["mountains", "slate", 168],
  "america-latina-hoy": ["mountains", "clay", 160],
  "middle-east-today": ["dunes", "gold", 170],
  "asia-pacific-today": ["sea", "rose", 110],
  "world-report": ["sea", "night", 104],
  "science-and-technology": ["mountains", "jade", 170],
  "business-brief": ["towers", "slate", 156],
};

/** Fills its parent with the landscape of a ready-made paper. */
export function PaperCover({ paperId }: { paperId: string }) {
  const gradientId = useId();
  const [horizon, palette, sunX] = COVERS[paperId] ?? DEFAULT_COVER;
  const [skyTop, skyBottom, ...layerColors] = PALETTES[palette];
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
      preserveAspectRatio="xMidYMax slice"
    >
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={skyTop} />
          <Stop offset="0.8" stopColor={skyBottom} />
        </LinearGradient>
      </Defs>
      <Rect width={WIDTH} height={HEIGHT} fill={`url(#${gradientId})`} />
      <Circle cx={sunX} cy={28} r={15} fill="#FFFFFF" opacity={0.65} />
      {HORIZONS[horizon].map((edge, index) => (
        <Path key={edge} d={`${edge}V${HEIGHT}H0Z`} fill={layerColors[index]} />
      ))}
    </Svg>
  );
}
