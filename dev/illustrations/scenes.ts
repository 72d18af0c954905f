import { COAST_SCENES } from "./coastScenes";
import { COUNTRY_SCENES } from "./countryScenes";
import { getPalette } from "./palettes";
import {
  drawCircle,
  drawGroup,
  drawPath,
  drawRect,
  drawRepeated,
  HEIGHT,
  WIDTH,
  type Canvas,
} from "./shapes";
import { TOWN_SCENES } from "./townScenes";

const SCENES = { ...COAST_SCENES, ...COUNTRY_SCENES, ...TOWN_SCENES };

export type SceneName = keyof typeof SCENES;

export function isSceneName(name: string): name is SceneName {
  return Object.hasOwn(SCENES, name);
}

function createCanvas(variant: number): Canvas {
  // A Lehmer generator, so that a variant always draws the same picture.
  let state = (variant + 1) * 7_654_321;
  const getRandom = (minimum: number, maximum: number) => {
    state = (state * 48_271) % 2_147_483_647;
    return minimum + (state / 2_147_483_647) * (maximum - minimum);
  };
  return { ...getPalette(variant), getRandom };
}

function drawSky({ skyTop, skyBottom, light, isNight, getRandom }: Canvas): string {
  const sunX = getRandom(180, 1020);
  const sunY = getRandom(150, 230);
  const drawStar = () => drawCircle(getRandom(0, WIDTH), getRandom(0, 440), getRandom(1, 3), light);
  const drawCloud = (index: number) =>
    drawGroup(
      index * 400 + getRandom(0, 220),
      getRandom(100, 280),
      getRandom(0.7, 1.2),
      drawPath(
        "M0 0a26 26 0 0 1 30 -38a48 48 0 0 1 90 -12a34 34 0 0 1 52 18a17 17 0 0 1 4 32Z",
        `${light}77`,
      ),
    );
  return [
    `<linearGradient id="sky" x2="0" y2="0.75"><stop stop-color="${skyTop}"/><stop offset="1" stop-color="${skyBottom}"/></linearGradient>`,
    drawRect(0, 0, WIDTH, HEIGHT, "url(#sky)"),
    drawCircle(sunX, sunY, isNight ? 70 : 122, `${light}30`),
    drawCircle(sunX, sunY, isNight ? 44 : 84, `${light}dd`),
    isNight ? drawRepeated(80, drawStar) : drawRepeated(3, drawCloud),
  ].join("");
}

/** Returns the SVG document of scene `name`. `variant` selects its palette and random details. */
export function drawScene(name: SceneName, variant: number): string {
  const canvas = createCanvas(variant);
  const layers = [drawSky(canvas), ...SCENES[name](canvas)];
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">${layers.join("")}</svg>`;
}
