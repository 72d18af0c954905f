/** Shortens `text` to at most `maxLength` characters, at a word boundary where there is one. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const prefix = text.slice(0, maxLength - 1).replace(/[\ud800-\udbff]$/, "");
  const spaceIndex = prefix.lastIndexOf(" ");
  return `${spaceIndex > maxLength / 2 ? prefix.slice(0, spaceIndex) : prefix}…`;
}
