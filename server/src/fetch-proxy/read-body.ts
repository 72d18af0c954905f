import { FetchError } from "./fetch-error.js";

export const MAX_BODY_BYTES = 15 * 1024 * 1024;
const LARGE_BODY_BYTES = 1024 * 1024;

/**
 * Reads a decompressed body up to MAX_BODY_BYTES. Past LARGE_BODY_BYTES it continues only under
 * `limitLargeBodies`, which bounds the memory that many large or endless bodies take at once.
 */
export async function readBody(
  body: ReadableStream<Uint8Array>,
  limitLargeBodies: (read: () => Promise<boolean>) => Promise<boolean>,
): Promise<Buffer> {
  const reader = body.getReader();
  const chunks: Uint8Array[] = [];
  let byteCount = 0;

  async function readToEndWithin(maxByteCount: number): Promise<boolean> {
    while (byteCount <= maxByteCount) {
      const { done, value } = await reader.read();
      if (done) return true;
      chunks.push(value);
      byteCount += value.byteLength;
    }
    return false;
  }

  const isComplete =
    (await readToEndWithin(LARGE_BODY_BYTES)) ||
    (await limitLargeBodies(() => readToEndWithin(MAX_BODY_BYTES)));
  if (!isComplete) throw new FetchError("tooLarge");
  return Buffer.concat(chunks, byteCount);
}
