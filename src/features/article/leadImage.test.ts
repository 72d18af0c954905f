import { createParagraphs } from "@test/factories";

import { addLeadImage } from "./leadImage";

const imageUrl = "https://news.example/photos/harbour.jpg";
const paragraphs = createParagraphs("One", "Two", "Three");
const createFigure = (url) => ({ type: "figure" as const, url, alt: "", caption: [] });

test("a body without the lead image gets it first", () => {
  const blocks = [...paragraphs, createFigure("https://news.example/photos/chart.png")];

  expect(addLeadImage(imageUrl, blocks)).toEqual([createFigure(imageUrl), ...blocks]);
});

test.each([
  ["opens with another picture", [createFigure("https://cdn.example/1"), ...paragraphs]],
  [
    "shows it in another size",
    [...paragraphs, createFigure("https://cdn.example/harbour-1024x683.webp?w=800")],
  ],
])("a body that %s is left alone", (_description, blocks) => {
  expect(addLeadImage(imageUrl, blocks)).toBe(blocks);
});
