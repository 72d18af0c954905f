import { createCipheriv, createDecipheriv, createHmac, randomBytes } from "node:crypto";
import { constants, deflateRawSync, inflateRawSync } from "node:zlib";
import { hashText } from "../common/hashing.js";

const CIPHER = "aes-256-gcm";
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/**
 * Locates and encrypts the cache entry of one URL. A private feed's URL is its password, so the
 * encryption key derives from the URL, which is never stored in readable form.
 */
export class FeedCacheKey {
  readonly urlHash: string;
  private readonly encryptionKey: Buffer;

  constructor(url: URL) {
    this.urlHash = hashText(url.href);
    this.encryptionKey = createHmac("sha256", "feed cache").update(url.href).digest();
  }

  /** Compresses first, since PostgreSQL cannot compress ciphertext. */
  encryptText(text: string): Buffer {
    const nonce = randomBytes(NONCE_BYTES);
    const cipher = createCipheriv(CIPHER, this.encryptionKey, nonce);
    const ciphertext = cipher.update(deflateRawSync(text, { level: constants.Z_BEST_SPEED }));
    return Buffer.concat([nonce, ciphertext, cipher.final(), cipher.getAuthTag()]);
  }

  decryptText(bytes: Buffer): string {
    const decipher = createDecipheriv(CIPHER, this.encryptionKey, bytes.subarray(0, NONCE_BYTES));
    decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
    const compressed = decipher.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES));
    decipher.final();
    return inflateRawSync(compressed).toString();
  }
}
