/** Also applied to synced and restored records, whose addresses no extractor has checked. */
export function isExternalUrl(url: string): boolean {
  return /^(?:https?:\/\/|mailto:)/i.test(url);
}
