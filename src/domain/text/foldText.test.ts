import { createPhraseMatcher, foldText } from "./foldText";

test.each([
  ["L’École du Cœur", "l ecole du coeur"],
  ["Ọ̀ṣun", "osun"],
  ["الْإِسْكَنْدَرِيَّة", "الاسكندريه"],
  ["北京news", "北 京 news"],
  ['"NEAR" OR (a*)', "near or a"],
])("folds %s", (text, expected) => {
  expect(foldText(text)).toBe(expected);
});

test("a phrase matches across case, accents and punctuation", () => {
  expect(createPhraseMatcher(["cote d'ivoire"])("Vote en CÔTE D’IVOIRE")).toBe(true);
});

test("a phrase does not match inside a word", () => {
  expect(createPhraseMatcher(["art"])("Party starts")).toBe(false);
});

test("a phrase without letters matches nothing", () => {
  expect(createPhraseMatcher(["!!"])("")).toBe(false);
});
