import MurmurHash3 from "imurmurhash";

/** Returns the unsigned 32-bit MurmurHash3 of `text`. */
export function hashString(text: string): number {
  return MurmurHash3(text).result();
}
