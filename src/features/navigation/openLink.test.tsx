import { openURL } from "expo-linking";

import { openLink } from "./openLink";

jest.mock("expo-linking", () => ({ openURL: jest.fn(async () => true) }));

test("opens web and mail addresses, and no other scheme", () => {
  const allowedUrls = ["https://harbour.example/", "mailto:desk@harbour.example"];
  [...allowedUrls, "javascript:alert(1)", "endpaper://devices", null].forEach(openLink);
  expect(jest.mocked(openURL).mock.calls.flat()).toEqual(allowedUrls);
});
