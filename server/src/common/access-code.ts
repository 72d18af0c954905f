import { randomBytes } from "node:crypto";
import { base32crockford } from "@scure/base";
import { z } from "zod";
import { hashText } from "./hashing.js";

export const codeRequestSchema = z
  .object({ code: z.string().max(200) })
  .meta({ id: "CodeRequest" });
export type CodeRequest = z.infer<typeof codeRequestSchema>;

/** Returns `length` random characters of Crockford's base32, which has no I, L, O or U. */
export function generateAccessCode(length: number): string {
  return base32crockford.encode(randomBytes(length)).slice(0, length);
}

/** Hashes a code as people type it: any case, any separators, and O, I or L for a digit. */
export function hashAccessCode(code: string): string {
  return hashText(
    code
      .normalize("NFKC")
      .toUpperCase()
      .replace(/[^\p{L}\p{N}]/gu, "")
      .replaceAll("O", "0")
      .replace(/[IL]/g, "1"),
  );
}
