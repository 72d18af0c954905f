import {
  drawBirds,
  drawCircle,
  drawGround,
  drawGroup,
  drawHills,
  drawLine,
  drawPath,
  drawPerson,
  drawRect,
  drawRepeated,
  drawSkyline,
  drawTree,
  type Scene,
} from "./shapes";

export const TOWN_SCENES = {
  city: (canvas) => [
    drawSkyline(canvas, 620, 420, canvas.far),
    drawSkyline(canvas, 690, 330, canvas.middle),
    drawSkyline(canvas, 750, 200, canvas.near),
  ],
  hall: (canvas) => [
    drawSkyline(canvas, 650, 330, canvas.far),
    drawRect(350, 320, 500, 300, canvas.middle),
    drawPath("M310 300L600 170L890 300V335H310Z", canvas.light),
    drawCircle(600, 262, 28, canvas.accent),
    drawRepeated(6, (index) => drawRect(352 + index * 91, 344, 40, 256, canvas.light)),
    drawRepeated(3, (index) =>
      drawRect(320 - index * 26, 600 + index * 18, 560 + index * 52, 15, canvas.light),
    ),
    drawTree(150, 655, 1.5, canvas.middle, canvas.near),
    drawTree(1050, 655, 1.3, canvas.middle, canvas.near),
    drawGround(652, canvas.near),
    drawPerson(canvas.getRandom(420, 780), 655, 0.9, canvas.accent, canvas.near),
  ],
  market: (canvas) => [
    drawSkyline(canvas, 640, 400, canvas.far),
    drawRepeated(3, (index) =>
      drawGroup(
        70 + index * 370,
        650,
        1,
        drawLine("M14 0V-260M306 0V-260", canvas.near, 9),
        drawRepeated(8, (stripe) =>
          drawPath(
            `M${stripe * 40} -310h40v70a20 20 0 0 1 -40 0Z`,
            stripe % 2 ? canvas.light : index === 1 ? canvas.middle : canvas.accent,
          ),
        ),
        drawPerson(canvas.getRandom(90, 230), -30, 1.4, canvas.light, canvas.near),
        drawRepeated(11, (fruit) =>
          drawCircle(35 + fruit * 25, -98, 15, fruit % 4 === 3 ? canvas.light : canvas.accent),
        ),
        drawRect(6, -92, 308, 92, canvas.middle),
      ),
    ),
    drawGround(648, canvas.near),
  ],
  town: (canvas) => [
    drawHills(canvas, 440, 80, canvas.far),
    drawRect(545, 230, 110, 440, canvas.middle),
    drawPath("M530 232L600 100L670 232Z", canvas.near),
    drawCircle(600, 300, 38, canvas.light),
    drawLine("M600 274V300L618 312", canvas.near, 5),
    drawRepeated(8, (index) => {
      const height = canvas.getRandom(140, 250);
      return drawGroup(
        index * 152 - 6,
        670 - height,
        1,
        drawRect(0, 0, 146, height, [canvas.light, canvas.accent, canvas.middle][index % 3]!),
        drawPath("M-6 2L73 -62L152 2Z", canvas.near),
        drawRepeated(6, (pane) =>
          drawRect(
            20 + (pane % 3) * 41,
            26 + Math.floor(pane / 3) * 58,
            24,
            36,
            `${canvas.near}bb`,
            3,
          ),
        ),
      );
    }),
    drawGround(668, canvas.near),
    drawBirds(canvas, 4),
  ],
  books: (canvas) => [
    drawSkyline(canvas, 640, 240, canvas.far),
    drawRepeated(13, (index) => {
      const height = canvas.getRandom(220, 360);
      const fill = [canvas.middle, canvas.accent, canvas.near, canvas.light][index % 4]!;
      return drawGroup(
        110 + index * 54,
        640 - height,
        1,
        drawRect(0, 0, 50, height, fill, 5),
        drawRect(8, 30, 34, 8, canvas.far),
        drawRect(8, 48, 34, 4, canvas.far),
      );
    }),
    drawCircle(980, 450, 112, canvas.middle),
    drawPath(
      "M910 400l50 -34l44 24l-22 44l26 40l-30 56l-28 -66ZM1030 410l44 14l4 56l-36 -14Z",
      canvas.light,
    ),
    drawLine("M1040 336A128 128 0 0 1 920 563M980 580V636M930 636H1030", canvas.near, 10),
    drawGround(640, canvas.near),
  ],
  stadium: (canvas) => [
    drawPath("M0 330Q600 440 1200 330V750H0Z", canvas.near),
    drawRepeated(260, () =>
      drawCircle(
        canvas.getRandom(0, 1200),
        canvas.getRandom(405, 510),
        5,
        canvas.getRandom(0, 1) < 0.5 ? canvas.accent : canvas.far,
      ),
    ),
    ...[170, 1030].map(
      (x) =>
        drawLine(`M${x} 380V160`, canvas.near, 10) +
        drawRect(x - 56, 110, 112, 62, canvas.near, 6) +
        drawRepeated(8, (lamp) =>
          drawCircle(x - 39 + (lamp % 4) * 26, 128 + Math.floor(lamp / 4) * 26, 9, canvas.light),
        ),
    ),
    drawGround(530, canvas.middle),
    drawLine(
      "M140 555H1060L1260 730H-60ZM600 555V730M450 635a150 42 0 1 0 300 0a150 42 0 1 0 -300 0",
      canvas.light,
      4,
    ),
    drawPerson(470, 670, 1.2, canvas.accent, canvas.near),
    drawPerson(740, 640, 1.1, canvas.light, canvas.near),
    drawCircle(530, 664, 12, canvas.light),
  ],
  bicycle: (canvas) => [
    drawSkyline(canvas, 640, 380, canvas.far),
    drawTree(140, 645, 1.9, canvas.middle, canvas.near),
    drawTree(1070, 645, 1.6, canvas.middle, canvas.near),
    drawGround(640, canvas.near),
    ...[440, 770].map((x) =>
      drawLine(`M${x - 105} 532a105 105 0 1 0 210 0a105 105 0 1 0 -210 0`, canvas.near, 13),
    ),
    drawLine("M440 532L535 370H720L585 532ZM585 532L522 335M770 532L705 315", canvas.accent, 14),
    drawLine("M490 330H555M705 315L690 292H645", canvas.near, 14),
    drawRect(730, 320, 92, 62, canvas.light, 8),
    drawCircle(585, 532, 22, canvas.near),
  ],
  factory: (canvas) => [
    drawHills(canvas, 480, 70, canvas.far),
    drawRepeated(4, (index) =>
      drawCircle(905 - index * 62, 190 - index * 22, 26 + index * 10, `${canvas.light}aa`),
    ),
    drawPath("M880 650L895 230H945L960 650Z", canvas.accent),
    drawPath(`M190 650V440${drawRepeated(4, () => "l165 -90v90")}V650Z`, canvas.middle),
    drawRepeated(16, (index) =>
      drawRect(225 + (index % 8) * 76, 470 + Math.floor(index / 8) * 78, 54, 52, canvas.light, 4),
    ),
    drawGround(648, canvas.near),
    drawPerson(1040, 650, 1, canvas.light, canvas.near),
  ],
} satisfies Record<string, Scene>;
