import fc from "fast-check";

import { findSharedAddress } from "./findSharedAddress";

const URL = "https://news.example.org/2026/tide-gauge?id=7";

test.each([
  ["a bare URL", URL, URL],
  ["a title before the URL", `Tide gauge fails again\n${URL}`, URL],
  ["text after the URL", `${URL} via Harbour Times`, URL],
  ["a full stop after the URL", `Read ${URL}.`, URL],
  ["brackets around the URL", `Tide gauge (${URL}), today`, URL],
  ["quotes around the URL", `« ${URL} »`, URL],
  ["direction marks around the URL", `اقرأ \u200e${URL}\u200f،`, URL],
  ["Chinese text without spaces", `请看${URL}。谢谢`, URL],
  ["a quotation with its own link", `"See https://other.example.com/a" ${URL}`, URL],
  ["brackets in the path", "See https://example.org/Tide_(sea)", "https://example.org/Tide_(sea)"],
  ["nested brackets", "(https://example.org/Tide_(sea))", "https://example.org/Tide_(sea)"],
  ["a www address in a sentence", "Try www.example.org/news!", "https://www.example.org/news"],
  ["a bare host name", "example.org", "https://example.org/"],
  ["a URL after a long selection", `${"word ".repeat(50_000)}${URL}`, URL],
])("finds the address in %s", (_name, text, expected) => {
  expect(findSharedAddress(text)).toBe(expected);
});

test.each([
  "",
  "The pier is open. Come soon",
  "javascript:alert(1)",
  "file:///etc/hosts",
  "reader@example.org",
])("finds no address in %j", (text) => {
  expect(findSharedAddress(text)).toBeNull();
});

test("returns null or an HTTP(S) URL for any text", () => {
  const fragment = fc.oneof(fc.string({ unit: "grapheme" }), fc.webUrl(), fc.constant("https://"));
  fc.assert(
    fc.property(fc.array(fragment), (fragments) => {
      expect(findSharedAddress(fragments.join("")) ?? "https://").toMatch(/^https?:\/\//);
    }),
    { seed: 1 },
  );
});
