import { expect, test } from "vitest";
import { isPublicAddress } from "./network-options.js";

// The function only parses its argument; nothing here opens a connection.
test.each([
  "0.0.0.0",
  "10.0.0.1",
  "100.64.0.1",
  "127.0.0.2",
  "169.254.0.1",
  "172.16.0.1",
  "192.168.0.1",
  "198.18.0.1",
  "224.0.0.1",
  "255.255.255.255",
  "::",
  "::1",
  "::a00:1",
  "::ffff:10.0.0.1",
  "64:ff9b::a00:1",
  "2002:a00:1::",
  "fc00::1",
  "fe80::1",
  "fec0::1",
])("%s is not public", (address) => {
  expect(isPublicAddress(address)).toBe(false);
});

test.each(["93.184.215.14", "2606:2800:21f::1"])("%s is public", (address) => {
  expect(isPublicAddress(address)).toBe(true);
});
