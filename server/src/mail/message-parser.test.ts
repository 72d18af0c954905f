import fc from "fast-check";
import { expect, test } from "vitest";
import { messagesRequestSchema } from "./mail.schemas.js";
import { parseMessageBody, parseMessageHeader } from "./message-parser.js";

function parseHeaderLines(lines: string[]) {
  const bytes = Buffer.from(`${lines.join("\r\n")}\r\n\r\n`);
  return parseMessageHeader({ uid: 1, sizeBytes: bytes.length, receivedAt: 0, bytes }, "1");
}

test("encoded and folded headers are decoded", async () => {
  const header = await parseHeaderLines([
    "From: =?UTF-8?Q?La_Mar=C3=A9e?= <Lettre@Maree.example>",
    "Subject: =?ISO-8859-1?Q?L'=E9cole?=\r\n rouvre",
  ]);
  expect(header).toMatchObject({
    senderName: "La Marée",
    senderAddress: "lettre@maree.example",
    subject: "L'école rouvre",
  });
});

test("messages that share a Message-ID but not a sender have different fingerprints", async () => {
  const first = await parseHeaderLines(["Message-ID: <1@a.example>", "From: a@a.example"]);
  const second = await parseHeaderLines(["Message-ID: <1@a.example>", "From: b@b.example"]);
  expect(first.fingerprint).not.toBe(second.fingerprint);
});

test("every parsed header is a valid message reference", async () => {
  const login = { host: "imap.localhost", port: 993, username: "ama", password: "secret" };
  const valueArbitrary = fc.string({ unit: "binary-ascii", maxLength: 1500, size: "max" });
  await fc.assert(
    fc.asyncProperty(valueArbitrary, valueArbitrary, async (from, messageId) => {
      const header = await parseHeaderLines([`From: ${from}`, `Message-ID: ${messageId}`]);
      expect(messagesRequestSchema.safeParse({ login, messages: [header] }).error).toBeUndefined();
    }),
    { seed: 7 },
  );
});

test("a legacy charset is decoded", async () => {
  const source = "Content-Type: text/plain; charset=iso-8859-1\r\n\r\nCaf\xe9";
  expect(await parseMessageBody(Buffer.from(source, "latin1"))).toMatchObject({ text: "Café\n" });
});

test("only raster attachments become inline images", async () => {
  const parts = ["image/png", "image/svg+xml", "application/pdf"].map(
    (mimeType, index) =>
      `--b\r\nContent-Type: ${mimeType}\r\nContent-ID: <part-${index}>\r\nContent-Transfer-Encoding: base64\r\n\r\nAAAA\r\n`,
  );
  const source = `Content-Type: multipart/related; boundary=b\r\n\r\n${parts.join("")}--b--`;
  expect((await parseMessageBody(Buffer.from(source))).inlineImages).toEqual([
    { contentId: "part-0", dataUrl: "data:image/png;base64,AAAA" },
  ]);
});
