import { PARAGRAPHS } from "@test/pages";

import { convertPlainText } from "./convertPlainText";
import { isCompleteText } from "./isCompleteText";

const ARTICLE = [...PARAGRAPHS, ...PARAGRAPHS].join("\n\n");

test("several paragraphs that end in a sentence are complete", () => {
  expect(isCompleteText(convertPlainText(ARTICLE))).toBe(true);
});

test("a summary is incomplete", () => {
  expect(isCompleteText(convertPlainText(PARAGRAPHS[0]))).toBe(false);
});

test.each([
  "And then…",
  "And then [...]",
  "Read more",
  "Continue reading →",
  "Lire la suite",
  "Weiterlesen",
  "Leer más",
  "اقرأ المزيد",
  "続きを読む",
  "This post is for paid subscribers",
])("text that ends in %j is incomplete", (ending) => {
  expect(isCompleteText(convertPlainText(`${ARTICLE}\n\n${ending}`))).toBe(false);
});

test("the words of a teaser link within a sentence do not count", () => {
  expect(isCompleteText(convertPlainText(`${ARTICLE}\n\nChildren should read more.`))).toBe(true);
});
