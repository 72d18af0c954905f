import { splitAtUrls } from "./splitAtUrls";

test.each([
  ["See https://a.example/x.", "https://a.example/x"],
  ["See <https://a.example/x> now", "https://a.example/x"],
  ["See https://a.example/x\u00a0now", "https://a.example/x"],
  ["See (https://a.example/x).", "https://a.example/x"],
  ["See https://a.example/Tide_(sea).", "https://a.example/Tide_(sea)"],
  ["See (https://a.example/Tide_(sea))", "https://a.example/Tide_(sea)"],
])("%j contains the URL %s", (text, expectedUrl) => {
  expect(splitAtUrls(text).filter(({ isUrl }) => isUrl)).toEqual([
    { text: expectedUrl, isUrl: true },
  ]);
});
