import { getConsonantSkeleton } from "./consonantSkeleton";
import { tokenize } from "./tokenize";

const getTexts = (...parameters) => tokenize(...parameters).map((token) => token.text);

test.each(["1,234,567", "1 234 567", "1\u202f234\u202f567", "1.234.567", "١٢٣٤٥٦٧"])(
  "%s is one number",
  (text) => expect(getTexts(text)).toEqual(["1234567"]),
);

test("only words after a sentence boundary start a sentence", () => {
  const tokens = tokenize("Rain fell on U.S. farms. Prices rose");
  expect(tokens.filter((token) => token.isSentenceStart).map((token) => token.text)).toEqual([
    "Rain",
    "Prices",
  ]);
});

test("Chinese is segmented into the longest known words", () => {
  const knownWords = new Set(["直升", "直升机", "乘客"]);
  expect(getTexts("直升机送乘客", (word) => knownWords.has(word))).toEqual([
    "直升机",
    "送",
    "乘客",
  ]);
});

test.each(["سولاويسي", "ሱላዌሲ"])("%s sounds like Sulawesi", (name) => {
  expect(getConsonantSkeleton(name)).toBe(getConsonantSkeleton("sulawesi"));
});
