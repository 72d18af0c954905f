import { getMenuPosition } from "./menuPosition";

const viewport = { width: 390, height: 844, topInset: 47, bottomInset: 34 };
const createAnchor = (x, y) => ({ x, y, width: 44, height: 44 });

test("a menu opens below its anchor, aligned with the nearer edge", () => {
  expect(getMenuPosition(createAnchor(330, 60), 200, viewport)).toMatchObject({
    left: 110,
    top: 104,
  });
});

test("a menu opens above an anchor near the bottom", () => {
  expect(getMenuPosition(createAnchor(20, 740), 200, viewport).top).toBe(540);
});

test("a menu taller than the window stays inside the safe area", () => {
  expect(getMenuPosition(createAnchor(20, 400), 2000, viewport)).toMatchObject({
    top: 59,
    maxHeight: 739,
  });
});
