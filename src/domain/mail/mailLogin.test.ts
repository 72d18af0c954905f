import fc from "fast-check";

import { formatMailServer, mailLoginFormSchema, parseMailServer } from "./mailLogin";

test.each([
  [" IMAP.Post.example ", { host: "imap.post.example", port: 993 }],
  ["imap.post.example:143", { host: "imap.post.example", port: 143 }],
  ["imaps://imap.post.example./", { host: "imap.post.example", port: 993 }],
  ["[2001:db8::1]:1993", { host: "2001:db8::1", port: 1993 }],
  ["ama@post.example", null],
  ["imap..post.example", null],
  ["imap post", null],
  ["imap.post.example:70000", null],
])("parseMailServer(%j) returns %j", (text, expected) => {
  expect(parseMailServer(text)).toEqual(expected);
});

test("parseMailServer reverses formatMailServer", () => {
  const serverArbitrary = fc.record({
    host: fc.domain(),
    port: fc.integer({ min: 1, max: 65535 }),
  });
  fc.assert(
    fc.property(serverArbitrary, (server) => {
      expect(parseMailServer(formatMailServer(server))).toEqual(server);
    }),
    { seed: 7 },
  );
});

test("spaces are removed from a known provider's app password", () => {
  const values = { username: "ama", password: "abcd efgh ijkl mnop ", server: "imap.gmail.com" };
  expect(mailLoginFormSchema.parse(values).password).toBe("abcdefghijklmnop");
});

test("a password for another server is unchanged", () => {
  const values = { username: "ama", password: " two words", server: "imap.post.example" };
  expect(mailLoginFormSchema.parse(values).password).toBe(" two words");
});
