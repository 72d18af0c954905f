import { escapeUTF8 } from "entities/escape";

import { appendToGroup } from "@/domain/grouping/appendToGroup";

import type { OpmlFeed } from "./parseOpml";

const NAMESPACE = "urn:endpaper:opml";
/** Characters that XML 1.0 forbids even when escaped. */
const FORBIDDEN_CHARACTER_PATTERN = /[\0-\x08\v\f\x0e-\x1f\ufffe\uffff]/g;

function escapeXml(text: string): string {
  return escapeUTF8(text.replace(FORBIDDEN_CHARACTER_PATTERN, ""));
}

function formatAttributes(attributes: Record<string, string | null>): string {
  return Object.entries(attributes)
    .flatMap(([name, value]) => (value === null ? [] : [`${name}="${escapeXml(value)}"`]))
    .join(" ");
}

function formatFeed(feed: OpmlFeed): string {
  const attributes = formatAttributes({
    "type": "rss",
    "text": feed.title ?? feed.feedUrl,
    "title": feed.title,
    "xmlUrl": feed.feedUrl,
    "htmlUrl": feed.siteUrl,
    "endpaper:kind": feed.isSite ? "site" : null,
  });
  return `<outline ${attributes}/>`;
}

/** Writes OPML 2.0 with one outline per `groupName`. The text must be saved as UTF-8. */
export function serializeOpml(title: string, feeds: OpmlFeed[]): string {
  const linesByGroupName = new Map<string | null, string[]>();
  for (const feed of feeds) appendToGroup(linesByGroupName, feed.groupName, formatFeed(feed));
  const bodyLines = [...linesByGroupName].flatMap(([groupName, lines]) =>
    groupName === null
      ? lines
      : [
          `<outline ${formatAttributes({ text: groupName, title: groupName })}>`,
          ...lines.map((line) => `  ${line}`),
          "</outline>",
        ],
  );
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    `<opml version="2.0" xmlns:endpaper="${NAMESPACE}">`,
    `  <head><title>${escapeXml(title)}</title></head>`,
    "  <body>",
    ...bodyLines.map((line) => `    ${line}`),
    "  </body>",
    "</opml>\n",
  ].join("\n");
}
