import {
  drawBirds,
  drawCircle,
  drawGroup,
  drawHills,
  drawLine,
  drawPath,
  drawRect,
  drawRepeated,
  drawSkyline,
  drawWater,
  type Scene,
} from "./shapes";

export const COAST_SCENES = {
  harbour: (canvas) => {
    const { far, near, light, accent, middle, getRandom } = canvas;
    const colors = [accent, light, far, middle];
    return [
      drawSkyline(canvas, 540, 170, far),
      drawRepeated(3, (index) =>
        drawGroup(
          250 + index * 330,
          540,
          1 - index * 0.08,
          drawLine(
            "M-50 0V-290M40 0V-290M-50 -130L40 -210H-50M-110 -290H210M-5 -290V-390L190 -290M-5 -390L-100 -290",
            near,
            10,
          ),
          drawLine("M140 -290V-220", near, 3),
          drawRect(105, -220, 70, 32, accent),
        ),
      ),
      drawWater(canvas, 540),
      drawRepeated(27, (index) =>
        index > 17 && getRandom(0, 1) < 0.4
          ? ""
          : drawRect(
              340 + (index % 9) * 70,
              538 - Math.floor(index / 9) * 36,
              66,
              33,
              colors[index % 2 ? Math.floor(getRandom(0, 4)) : 0]!,
            ),
      ),
      drawRect(220, 440, 95, 135, light),
      drawRect(232, 456, 71, 16, near),
      drawPath("M180 572H980L1050 548L990 660H215Z", near),
    ];
  },
  sailboats: (canvas) => [
    drawHills(canvas, 430, 60, canvas.far),
    drawWater(canvas, 480),
    drawBirds(canvas, 4),
    ...(
      [
        [220, 520, 0.5],
        [960, 545, 0.7],
        [560, 630, 1.3],
      ] as const
    ).map(([x, y, scale]) =>
      drawGroup(
        x + canvas.getRandom(-60, 60),
        y,
        scale,
        drawPath("M6 -340Q130 -190 140 -26H6Z", canvas.light),
        drawPath("M-8 -290Q-90 -170 -130 -26H-8Z", canvas.accent),
        drawLine("M0 0V-350", canvas.near, 6),
        drawPath("M-160 -12H170Q130 42 90 42H-100Q-140 30 -160 -12Z", canvas.near),
      ),
    ),
  ],
  lighthouse: (canvas) => [
    drawWater(canvas, 520),
    drawPath("M820 205L0 70V330Z", `${canvas.light}55`),
    drawPath("M760 560L788 240H852L880 560Z", canvas.light),
    drawPath("M782 310H858L863 370H777ZM771 435H869L874 495H766Z", canvas.accent),
    drawRect(794, 180, 52, 54, canvas.accent),
    drawCircle(820, 206, 15, canvas.light),
    drawPath("M780 182L820 140L860 182ZM772 230H868V246H772Z", canvas.near),
    drawPath("M470 750L600 640L660 625L720 552H960L1060 590L1200 570V750Z", canvas.near),
    drawBirds(canvas, 3),
  ],
  turbines: (canvas) => [
    drawWater(canvas, 540),
    ...(
      [
        [170, 560, 0.5],
        [1040, 570, 0.6],
        [420, 600, 0.8],
        [760, 680, 1.2],
      ] as const
    ).map(([x, y, scale]) =>
      drawGroup(
        x,
        y,
        scale,
        drawPath("M-13 0L-5 -330H5L13 0Z", canvas.light),
        drawRect(-17, -34, 34, 38, canvas.accent),
        `<g transform="translate(0 -330) rotate(${canvas.getRandom(0, 120)})">${drawRepeated(3, (index) => `<path transform="rotate(${index * 120})" d="M-5 0Q-24 -50 0 -180L7 0Z" fill="${canvas.near}"/>`)}</g>`,
        drawCircle(0, -330, 12, canvas.light),
      ),
    ),
  ],
  bridge: (canvas) => [
    drawSkyline(canvas, 560, 200, canvas.far),
    drawWater(canvas, 560),
    ...[340, 860].map(
      (x) =>
        drawRepeated(12, (index) =>
          drawLine(
            `M${x} ${170 + Math.abs(index - 5.5) * -9 + 50}L${x + (index - 5.5) * 47} 490`,
            canvas.light,
            3,
          ),
        ) + drawPath(`M${x - 9} 140H${x + 9}L${x + 24} 640H${x - 24}Z`, canvas.accent),
    ),
    drawRect(0, 486, 1200, 26, canvas.near),
  ],
  dam: (canvas) => [
    drawHills(canvas, 290, 70, canvas.far),
    drawWater(canvas, 340),
    drawPath("M200 370Q600 410 1000 370L900 680H300Z", canvas.light),
    drawLine("M200 370Q600 410 1000 370", canvas.accent, 14),
    drawRepeated(4, (index) => drawRect(432 + index * 90, 430, 62, 260, canvas.far, 8)),
    drawRepeated(12, (index) =>
      drawCircle(400 + index * 36, 680, canvas.getRandom(22, 40), canvas.light),
    ),
    drawPath(
      "M0 250Q200 260 260 420T380 750H0ZM1200 230Q1000 270 945 420T830 750H1200Z",
      canvas.near,
    ),
  ],
  whale: (canvas) => [
    drawHills(canvas, 440, 40, canvas.far),
    drawWater(canvas, 470),
    drawPath(
      "M520 620Q570 500 560 410Q380 410 330 250Q420 300 500 290Q570 290 600 340Q630 290 700 290Q780 300 870 250Q820 410 645 410Q640 510 700 620Z",
      canvas.near,
    ),
    drawRepeated(16, (index) =>
      drawCircle(470 + index * 19, 620, canvas.getRandom(8, 22), canvas.light),
    ),
    drawBirds(canvas, 6),
  ],
} satisfies Record<string, Scene>;
