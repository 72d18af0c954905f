import { normalizeAddress, resolveUrl } from "./urls";

// The native preset installs Expo's URL class, as a phone does.
test.each([
  ["MÜNCHEN.de/feed", "https://xn--mnchen-3ya.de/feed"],
  ["mu\u0308nchen.de", "https://xn--mnchen-3ya.de/"],
  ["مثال.إختبار", "https://xn--mgbh0fb.xn--kgbechtv/"],
  ["ｅxample。org", "https://example.org/"],
])("the address %s gets the host name that a browser gives it", (address, expected) => {
  expect(normalizeAddress(address)).toBe(expected);
});

test("a relative link inherits the encoded host name of its page", () => {
  expect(resolveUrl("/a", "https://münchen.de/")).toBe("https://xn--mnchen-3ya.de/a");
});
