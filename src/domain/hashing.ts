import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils.js";

const ID_BYTE_COUNT = 12;

/** Returns a 96-bit hexadecimal identifier that is equal on every device for equal `parts`. */
export function createStableId(...parts: string[]): string {
  return bytesToHex(sha256(utf8ToBytes(parts.join("\0"))).subarray(0, ID_BYTE_COUNT));
}
