/** An entry as its publisher wrote it. URLs are absolute; `title` and `author` are plain text. */
export interface FeedItem {
  guid: string | null;
  url: string | null;
  /** Empty when the entry has no title. */
  title: string;
  author: string | null;
  publishedAt: number | null;
  language: string | null;
  imageUrl: string | null;
  /** The player URL from Media RSS. */
  embedUrl: string | null;
  /** The audio or video file of a podcast episode. */
  mediaUrl: string | null;
  summaryHtml: string;
  bodyHtml: string | null;
  /** The base of relative URLs in `summaryHtml` and `bodyHtml`. */
  baseUrl: string;
}

export interface Feed {
  /** Empty when the feed has no title. */
  title: string;
  siteUrl: string | null;
  items: FeedItem[];
}
