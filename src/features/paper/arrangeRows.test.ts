import { arrangeRows } from "./arrangeRows";

const cards = Array.from({ length: 6 }, (_, index) => ({ index }));

function describeRows(layout, width) {
  return arrangeRows(cards, layout, width).map((row) => `${row.variant} ${row.cards.length}`);
}

test("the paper layout on a phone has a lead and single rows", () => {
  expect(describeRows("paper", 350)).toEqual(["lead 1", ...Array(5).fill("row 1")]);
});

test("the paper layout on a desktop has a wide lead and four columns", () => {
  expect(describeRows("paper", 1024)).toEqual(["wideLead 1", "column 4", "column 1"]);
});

test("the grid keeps two columns on the smallest phone", () => {
  expect(describeRows("grid", 280)).toEqual(["tile 2", "tile 2", "tile 2"]);
});

test("a paper without cards has no rows", () => {
  expect(arrangeRows([], "paper", 350)).toEqual([]);
});

test.each(["paper", "grid"])("the %s layout stacks its cards at a doubled text size", (layout) => {
  expect(arrangeRows(cards, layout, 350, 2).at(-1)).toMatchObject({
    variant: "feature",
    cardWidth: 350,
  });
});
