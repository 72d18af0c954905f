import { MIMEType } from "node:util";
import { decodeBuffer } from "encoding-sniffer";

/** Returns null for an absent or malformed Content-Type header. */
export function parseContentType(contentType: string | null): MIMEType | null {
  try {
    return new MIMEType(contentType ?? "");
  } catch {
    return null;
  }
}

/** Decodes by byte order mark, then Content-Type, then the document's declaration, then UTF-8. */
export function decodeBody(bytes: Uint8Array, contentType: string | null): string {
  return decodeBuffer(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength), {
    transportLayerEncodingLabel: parseContentType(contentType)?.params.get("charset") ?? undefined,
    defaultEncoding: "utf-8",
  });
}
