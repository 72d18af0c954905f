import { MAX_NAME_LENGTH, MAX_TITLE_LENGTH, MAX_URL_LENGTH } from "@/domain/records/limits";
import type { SourceContent } from "@/domain/sources/types";
import { truncateText } from "@/domain/text/truncateText";
import { getDisplayHost } from "@/domain/urls";

export function limitUrl(url: string | null): string | null {
  return url !== null && url.length <= MAX_URL_LENGTH ? url : null;
}

/** Gives every title a value, fits each field into a synced record and makes entry ids unique. */
export function limitContent(content: SourceContent, sourceUrl: string): SourceContent {
  const siteUrl = limitUrl(content.siteUrl);
  const title = truncateText(
    content.title || getDisplayHost(siteUrl ?? sourceUrl),
    MAX_NAME_LENGTH,
  );
  const seenIds = new Set<string>();
  const entries = content.entries
    .filter((entry) => !seenIds.has(entry.id) && seenIds.add(entry.id))
    .map((entry) => ({
      ...entry,
      url: limitUrl(entry.url),
      imageUrl: limitUrl(entry.imageUrl),
      title: truncateText(entry.title || title, MAX_TITLE_LENGTH),
      author: entry.author && truncateText(entry.author, MAX_NAME_LENGTH),
    }));
  return { title, siteUrl, entries };
}
