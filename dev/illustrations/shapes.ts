import type { Palette } from "./palettes";

export const WIDTH = 1200;
export const HEIGHT = 750;

export interface Canvas extends Palette {
  /** Returns a number from `minimum` to `maximum`, in a sequence fixed by the image's variant. */
  getRandom(minimum: number, maximum: number): number;
}

/** Returns the SVG markup of a scene's layers above the sky. */
export type Scene = (canvas: Canvas) => string[];

export function drawRepeated(count: number, draw: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => draw(index)).join("");
}

export function drawRect(
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
  radius = 0,
): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
}

export function drawCircle(x: number, y: number, radius: number, fill: string): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;
}

export function drawPath(data: string, fill: string): string {
  return `<path d="${data}" fill="${fill}"/>`;
}

export function drawLine(data: string, stroke: string, width: number): string {
  return `<path d="${data}" fill="none" stroke="${stroke}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function drawGroup(x: number, y: number, scale: number, ...children: string[]): string {
  return `<g transform="translate(${x} ${y}) scale(${scale})">${children.join("")}</g>`;
}

export function drawHills(
  { getRandom }: Canvas,
  y: number,
  amplitude: number,
  fill: string,
): string {
  const getY = (direction: number) => y + direction * getRandom(0.3, 1) * amplitude;
  const direction = Math.sign(getRandom(-1, 1));
  const middleX = getRandom(480, 720);
  return drawPath(
    `M0 ${getY(direction / 2)}Q${middleX / 2} ${getY(-direction * 1.6)} ${middleX} ${y}T${WIDTH} ${getY(-direction / 2)}V${HEIGHT}H0Z`,
    fill,
  );
}

export function drawMountains({ getRandom, far, light }: Canvas, y: number): string {
  return drawRepeated(5, (index) =>
    drawGroup(
      index * 290 + getRandom(-40, 60),
      y,
      getRandom(0.7, 1.25),
      drawPath("M-420 140L0 -260L420 140Z", far),
      drawPath("M0 -260L74 -190L36 -200L12 -170L-22 -198L-70 -193Z", `${light}cc`),
    ),
  );
}

export function drawWater({ getRandom, middle, light }: Canvas, y: number): string {
  const drawRipple = () =>
    drawRect(
      getRandom(-40, WIDTH),
      getRandom(y + 14, HEIGHT),
      getRandom(40, 150),
      5,
      `${light}38`,
      3,
    );
  return drawRect(0, y, WIDTH, HEIGHT - y, middle) + drawRepeated(30, drawRipple);
}

export function drawGround(y: number, fill: string): string {
  return drawRect(0, y, WIDTH, HEIGHT - y, fill);
}

export function drawTree(
  x: number,
  y: number,
  scale: number,
  crown: string,
  trunk: string,
): string {
  return drawGroup(
    x,
    y,
    scale,
    drawCircle(0, -150, 62, crown),
    drawCircle(-42, -108, 46, crown),
    drawCircle(44, -110, 48, crown),
    drawLine("M0 0V-140M0 -70L-32 -104M0 -90L28 -120", trunk, 9),
  );
}

export function drawPerson(
  x: number,
  y: number,
  scale: number,
  coat: string,
  skin: string,
): string {
  return drawGroup(
    x,
    y,
    scale,
    drawLine("M-7 0L-5 -40M9 0L5 -40", skin, 8),
    drawRect(-16, -88, 32, 56, coat, 14),
    drawCircle(0, -102, 12, skin),
  );
}

export function drawBirds({ getRandom, near }: Canvas, count: number): string {
  return drawRepeated(count, () =>
    drawGroup(
      getRandom(120, 1080),
      getRandom(90, 280),
      getRandom(0.6, 1.2),
      drawLine("M-22 -6Q-9 -14 0 2Q9 -14 22 -6", near, 4),
    ),
  );
}

export function drawSkyline(
  { getRandom, light }: Canvas,
  y: number,
  maximumHeight: number,
  fill: string,
): string {
  return drawRepeated(12, (index) => {
    const x = index * 104 - 20;
    const height = getRandom(0.4, 1) * maximumHeight;
    const drawWindow = (windowIndex: number) =>
      getRandom(0, 1) < 0.5
        ? drawRect(
            x + 15 + (windowIndex % 3) * 26,
            y - height + 20 + Math.floor(windowIndex / 3) * 36,
            13,
            18,
            `${light}aa`,
          )
        : "";
    return (
      drawRect(x, y - height, 96, height + 2, fill) +
      drawRepeated(Math.floor(height / 42) * 3, drawWindow)
    );
  });
}
