import PostalMime from "postal-mime";
import { hashText } from "../common/hashing.js";
import type { RawHeader } from "./mail-gateway.js";
import { MAX_HEADER_FIELD_LENGTH, type MessageBody, type MessageHeader } from "./mail.schemas.js";

const IDENTITY_FIELD_NAMES = ["message-id", "from", "date", "subject"];
export const HEADER_FIELD_NAMES = [
  ...IDENTITY_FIELD_NAMES,
  "list-unsubscribe",
  "list-post",
  "auto-submitted",
];

/** SVG is excluded because it can hold scripts and remote references. */
const RASTER_IMAGE_TYPES = ["image/png", "image/jpeg", "image/gif", "image/webp"];

function cleanField(value: string): string {
  return value
    .replace(/[\s\0]+/g, " ")
    .trim()
    .slice(0, MAX_HEADER_FIELD_LENGTH);
}

/** Returns null when the header block exceeds the MIME parser's limits. */
export async function parseMessageHeader(
  rawHeader: RawHeader,
  uidValidity: string,
): Promise<MessageHeader | null> {
  const email = await PostalMime.parse(rawHeader.bytes).catch(() => null);
  if (!email) return null;
  const getField = (name: string) => {
    const header = email.headers.find(({ key }) => key === name);
    return header ? cleanField(header.value) : null;
  };
  return {
    uidValidity,
    uid: rawHeader.uid,
    messageId: getField("message-id") || null,
    fingerprint: hashText(JSON.stringify(IDENTITY_FIELD_NAMES.map(getField))),
    senderAddress: cleanField(email.from?.address?.toLowerCase() ?? ""),
    senderName: cleanField(email.from?.name ?? ""),
    subject: cleanField(email.subject ?? ""),
    receivedAt: rawHeader.receivedAt,
    hasListUnsubscribe: getField("list-unsubscribe") !== null,
    listPost: getField("list-post"),
    autoSubmitted: getField("auto-submitted"),
  };
}

/** Decodes the text parts and the raster images that have a Content-ID. */
export async function parseMessageBody(source: Uint8Array): Promise<MessageBody> {
  const email = await PostalMime.parse(source, { attachmentEncoding: "base64" }).catch(() => null);
  if (!email) return { status: "unreadable" };
  const inlineImages = email.attachments.flatMap(({ contentId, mimeType, content }) =>
    contentId && typeof content === "string" && RASTER_IMAGE_TYPES.includes(mimeType)
      ? [
          {
            contentId: contentId.replace(/^<|>$/g, ""),
            dataUrl: `data:${mimeType};base64,${content}`,
          },
        ]
      : [],
  );
  return { status: "ok", html: email.html ?? null, text: email.text ?? null, inlineImages };
}
