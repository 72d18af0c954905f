import {
  drawBirds,
  drawCircle,
  drawGround,
  drawGroup,
  drawHills,
  drawLine,
  drawMountains,
  drawPath,
  drawPerson,
  drawRect,
  drawRepeated,
  drawTree,
  type Scene,
} from "./shapes";

const PYLON_PATH =
  "M-62 0L-17 -240L0 -400L17 -240L62 0M-62 0L46 -85H-46L62 0M-46 -85L31 -165H-31L46 -85M-31 -165L17 -240M31 -165L-17 -240M-100 -240H100L12 -280H-12ZM-76 -315H76L6 -346H-6Z";

export const COUNTRY_SCENES = {
  pylons: (canvas) => {
    const pylons = [
      [-260, 800, 1.7],
      [300, 690, 1.35],
      [720, 590, 0.85],
      [1000, 530, 0.5],
      [1230, 500, 0.3],
    ] as const;
    const drawCable = (offsetX: number, offsetY: number) => {
      const points = pylons.map(
        ([x, y, scale]) => [x + offsetX * scale, y + offsetY * scale] as const,
      );
      const spans = points.slice(1).map(([x, y], index) => {
        const [startX, startY] = points[index]!;
        return `M${startX} ${startY}Q${(startX + x) / 2} ${y + 30} ${x} ${y}`;
      });
      return drawLine(spans.join(""), canvas.near, 2);
    };
    return [
      drawHills(canvas, 440, 70, canvas.far),
      drawHills(canvas, 500, 25, canvas.middle),
      ...pylons.map(([x, y, scale]) =>
        drawGroup(x, y, scale, drawLine(PYLON_PATH, canvas.near, 5)),
      ),
      drawCable(-100, -240),
      drawCable(100, -240),
      drawCable(-76, -315),
      drawCable(76, -315),
      drawPath("M0 640Q300 620 620 690T1200 660V750H0Z", canvas.near),
    ];
  },
  fields: (canvas) => [
    drawHills(canvas, 370, 70, canvas.far),
    drawGround(450, canvas.middle),
    drawRepeated(13, (index) =>
      drawPath(`M${index * 100 - 20} 450h44L${index * 290 - 1060} 750h-130Z`, `${canvas.accent}cc`),
    ),
    drawGroup(
      canvas.getRandom(300, 850),
      452,
      1,
      drawPath("M-80 0V-80L0 -135L80 -80V0Z", canvas.light),
      drawLine("M-92 -74L0 -138L92 -74", canvas.near, 12),
      drawRect(-24, -60, 48, 60, canvas.near),
      drawRect(98, -150, 54, 150, canvas.near, 20),
      drawTree(-170, 0, 0.7, canvas.middle, canvas.near),
    ),
    drawBirds(canvas, 5),
  ],
  train: (canvas) => [
    drawMountains(canvas, 500),
    drawHills(canvas, 610, 50, canvas.middle),
    drawPath(
      `M0 480H1200V750${drawRepeated(6, () => "h-22V610a78 78 0 0 0 -156 0V750h-22")}Z`,
      canvas.near,
    ),
    drawRepeated(4, (index) =>
      drawGroup(
        index * 230 - 20,
        398,
        1,
        index === 3
          ? drawPath("M0 0H190Q262 10 280 76H0Z", canvas.accent)
          : drawRect(0, 0, 222, 76, canvas.accent, 10),
        drawRepeated(5, (windowIndex) =>
          drawRect(16 + windowIndex * 40, 16, 28, 26, canvas.light, 4),
        ),
        drawCircle(40, 78, 10, canvas.near),
        drawCircle(184, 78, 10, canvas.near),
      ),
    ),
  ],
  telescope: (canvas) => [
    drawHills(canvas, 560, 70, canvas.middle),
    drawLine("M760 150L850 110L930 170L1030 130L1080 220", `${canvas.light}88`, 2),
    drawLine("M560 660L620 440L680 660M620 440V660", canvas.near, 12),
    `<g transform="translate(620 420) rotate(-34)">${drawRect(-150, -32, 330, 64, canvas.light, 6)}${drawRect(160, -42, 60, 84, canvas.accent, 6)}${drawRect(-200, -13, 56, 26, canvas.accent)}</g>`,
    drawPerson(400, 660, 1.6, canvas.accent, canvas.near),
    drawGround(655, canvas.near),
  ],
  orchard: (canvas) => [
    drawHills(canvas, 420, 80, canvas.far),
    drawHills(canvas, 540, 30, canvas.middle),
    drawRepeated(4, (index) => {
      const x = 150 + index * 300;
      const scale = canvas.getRandom(1.4, 1.9);
      const drawFruit = () =>
        drawCircle(canvas.getRandom(-55, 55), canvas.getRandom(-175, -90), 6, canvas.accent);
      return (
        drawTree(x, 680, scale, canvas.near, canvas.far) +
        drawGroup(x, 680, scale, drawRepeated(12, drawFruit))
      );
    }),
    drawGround(675, canvas.near),
  ],
  peaks: (canvas) => [
    drawMountains(canvas, 450),
    drawHills(canvas, 540, 60, canvas.middle),
    drawPath("M0 590Q400 570 700 640T1200 690V750H0Z", canvas.near),
    drawPerson(canvas.getRandom(220, 280), 596, 1.2, canvas.accent, canvas.near),
    drawPerson(370, 602, 1.05, canvas.light, canvas.near),
    drawRepeated(6, (index) =>
      drawGroup(
        800 + index * 75,
        710,
        canvas.getRandom(0.7, 1.3),
        drawPath("M0 -210L38 -120H20L56 -50H30L66 10H-66L-30 -50H-56L-20 -120H-38Z", canvas.near),
      ),
    ),
  ],
  hives: (canvas) => [
    drawHills(canvas, 430, 80, canvas.far),
    drawHills(canvas, 540, 30, canvas.middle),
    drawRepeated(3, (index) =>
      drawGroup(
        330 + index * 270,
        650,
        index === 1 ? 1.25 : 1,
        drawRepeated(3, (level) =>
          drawRect(
            -80,
            -90 - level * 60,
            160,
            56,
            level === index ? canvas.accent : canvas.light,
            4,
          ),
        ),
        drawPath(
          "M-100 -212L0 -256L100 -212ZM-66 -34h16V20h-16ZM50 -34h16V20h-16ZM-26 -54h52v10h-52Z",
          canvas.near,
        ),
      ),
    ),
    drawRepeated(26, () =>
      drawCircle(canvas.getRandom(200, 1000), canvas.getRandom(200, 380), 4, canvas.near),
    ),
    drawGround(660, canvas.near),
    drawRepeated(40, () =>
      drawCircle(canvas.getRandom(0, 1200), canvas.getRandom(675, 745), 6, canvas.accent),
    ),
  ],
  balloons: (canvas) => [
    drawHills(canvas, 580, 70, canvas.far),
    drawHills(canvas, 670, 50, canvas.middle),
    ...(
      [
        [220, 330, 0.5],
        [950, 420, 0.65],
        [590, 300, 1.25],
      ] as const
    ).map(([x, y, scale]) =>
      drawGroup(
        x,
        y,
        scale,
        drawPath("M-28 140C-220 -20 -120 -160 0 -160S220 -20 28 140Z", canvas.accent),
        drawPath("M-12 140C-90 -20 -56 -160 0 -160S90 -20 12 140Z", canvas.light),
        drawLine("M-26 140L-18 185M26 140L18 185", canvas.near, 3),
        drawRect(-22, 182, 44, 32, canvas.near, 5),
      ),
    ),
  ],
} satisfies Record<string, Scene>;
