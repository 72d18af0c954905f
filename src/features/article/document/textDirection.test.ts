import { getTextDirection } from "./textDirection";

test.each([
  ["Wi-Fi سيصل إلى 25 حديقة في المدينة", "rtl"],
  ["سلام means peace, and it is how the letter begins.", "ltr"],
  ["שלום עולם", "rtl"],
  ["ሰላም ለዓለም", "ltr"],
  ["25 %", undefined],
])("the direction of %s is %s", (text, expectedDirection) => {
  expect(getTextDirection(text)).toBe(expectedDirection);
});
