/** Renders every application icon in assets/icons from one SVG drawing on a 1024-unit canvas. */
import { mkdir } from "node:fs/promises";
import path from "node:path";
import sharp from "sharp";

const OUTPUT_DIRECTORY = path.join(__dirname, "../assets/icons");
const CANVAS_SIZE = 1024;

interface Palette {
  page: string;
  previousPage: string;
  dropCap: string;
  text: string;
  ornament: string;
}

const ON_TEAL: Palette = {
  page: "#FAF8F3",
  previousPage: "#8FC1BB",
  dropCap: "#1C1F21",
  text: "#C4C1B8",
  ornament: "#006B66",
};
const ON_NEWSPRINT: Palette = {
  page: "#006B66",
  previousPage: "#8FC1BB",
  dropCap: "#FAF8F3",
  text: "#7DB2AD",
  ornament: "#FAF8F3",
};
const ON_CHARCOAL: Palette = {
  page: "#5CCFC6",
  previousPage: "#2A7F7A",
  dropCap: "#1B1D1E",
  text: "#348C86",
  ornament: "#1B1D1E",
};
/** Luminance values of a mask: white is opaque and black is transparent. */
const MASK: Palette = {
  page: "#FFFFFF",
  previousPage: "#777777",
  dropCap: "#000000",
  text: "#000000",
  ornament: "#000000",
};

/** Draws the last page of a paper: a drop cap and text that stops above the double-rule end ornament. */
function drawPage(palette: Palette, scale: number): string {
  return `<g transform="translate(512 512) scale(${scale}) translate(-512 -512)">
    <rect fill="${palette.previousPage}" x="206" y="208" width="120" height="608" rx="30"/>
    <rect fill="${palette.page}" x="254" y="168" width="564" height="688" rx="36"/>
    <path fill="${palette.dropCap}" d="M324 244H510V314H492C487 282 477 266 447 266H410V345H429C448 345 455 337 458 315H474V398H458C455 376 448 367 429 367H410V456H451C482 456 493 438 500 402H518L514 478H324V461C347 459 352 455 352 438V284C352 267 347 263 324 261Z"/>
    <g fill="${palette.text}">
      <rect x="558" y="244" width="190" height="24" rx="6"/>
      <rect x="558" y="314" width="190" height="24" rx="6"/>
      <rect x="558" y="384" width="190" height="24" rx="6"/>
      <rect x="558" y="454" width="190" height="24" rx="6"/>
      <rect x="324" y="524" width="424" height="24" rx="6"/>
      <rect x="324" y="594" width="236" height="24" rx="6"/>
    </g>
    <path fill="${palette.ornament}" d="M324 712h140v24H324ZM324 752h140v12H324ZM608 712h140v24H608ZM608 752h140v12H608ZM536 688l50 50-50 50-50-50Z"/>
  </g>`;
}

function drawBackground(cornerRadius: number): string {
  return `<linearGradient id="teal" x2="0" y2="1">
      <stop stop-color="#007A74"/><stop offset="1" stop-color="#005C58"/>
    </linearGradient>
    <rect width="${CANVAS_SIZE}" height="${CANVAS_SIZE}" rx="${cornerRadius}" fill="url(#teal)"/>`;
}

function drawSilhouette(scale: number): string {
  return `<mask id="page">${drawPage(MASK, scale)}</mask>
    <rect width="${CANVAS_SIZE}" height="${CANVAS_SIZE}" fill="#FFFFFF" mask="url(#page)"/>`;
}

/** Keeps the page inside the 66/108 circle that every Android launcher mask preserves. */
const ADAPTIVE_SCALE = 0.64;
/** Keeps the page inside the 80% circle that a maskable web icon preserves. */
const MASKABLE_SCALE = 0.92;

const ICONS = [
  { name: "icon", size: 1024, drawing: drawBackground(0) + drawPage(ON_TEAL, 1) },
  { name: "icon-dark", size: 1024, drawing: drawPage(ON_CHARCOAL, 1) },
  { name: "adaptive-foreground", size: 1024, drawing: drawPage(ON_TEAL, ADAPTIVE_SCALE) },
  { name: "adaptive-monochrome", size: 1024, drawing: drawSilhouette(ADAPTIVE_SCALE) },
  { name: "splash-light", size: 1024, drawing: drawPage(ON_NEWSPRINT, 1) },
  { name: "splash-dark", size: 1024, drawing: drawPage(ON_CHARCOAL, 1) },
  { name: "favicon", size: 96, drawing: drawBackground(220) + drawPage(ON_TEAL, 1.15) },
  { name: "web-192", size: 192, drawing: drawBackground(0) + drawPage(ON_TEAL, MASKABLE_SCALE) },
  { name: "web-512", size: 512, drawing: drawBackground(0) + drawPage(ON_TEAL, MASKABLE_SCALE) },
];

async function renderIcons(): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const { name, size, drawing } of ICONS) {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}">${drawing}</svg>`;
    await sharp(Buffer.from(svg))
      .resize(size, size)
      .png({ compressionLevel: 9 })
      .toFile(path.join(OUTPUT_DIRECTORY, `${name}.png`));
  }
}

void renderIcons();
