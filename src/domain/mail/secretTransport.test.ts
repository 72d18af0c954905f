import { canSendSecret } from "./secretTransport";

test.each([
  "https://api.endpaper.example",
  "http://localhost:3000",
  "http://127.0.0.1:3000",
  "http://[::1]:3000",
])("the secret may be sent to %s", (serverUrl) => {
  expect(canSendSecret(serverUrl, null)).toBe(true);
});

test.each([
  "http://api.endpaper.example",
  "http://192.0.2.10:3000",
  "http://localhost.endpaper.example",
  "http://127.0.0.1.endpaper.example",
  "http://localhost@endpaper.example",
  "ftp://localhost",
])("the secret may not be sent to %s", (serverUrl) => {
  expect(canSendSecret(serverUrl, null)).toBe(false);
});

test("the secret may be sent to the dev server's address", () => {
  expect(canSendSecret("http://192.0.2.10:3000/", "http://192.0.2.10:3000")).toBe(true);
});

test("trusting the dev server does not trust another port of its host", () => {
  expect(canSendSecret("http://192.0.2.10:8080", "http://192.0.2.10:3000")).toBe(false);
});
