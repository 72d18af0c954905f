import { decodeHTML } from "entities";

import { collapseWhitespace } from "@/domain/text/collapseWhitespace";

type JsonObject = Record<string, unknown>;

/** The schema.org fields of the page's article. */
export interface StructuredData {
  headline: string | null;
  authorNames: string[];
  publisherName: string | null;
  datePublished: string | null;
  isPaid: boolean;
  /** Class names of the sections that the publisher reserves for subscribers. */
  paidClassNames: string[];
}

function listValues(value: unknown): unknown[] {
  return Array.isArray(value) ? value : [value];
}

function listObjects(value: unknown): JsonObject[] {
  return listValues(value).filter(
    (item): item is JsonObject => typeof item === "object" && item !== null,
  );
}

function parseNodes(text: string): JsonObject[] {
  try {
    // Publishers leave raw line breaks inside strings, which JSON forbids.
    const nodes = listObjects(JSON.parse(text.replace(/[\n\r\t]/g, " ")));
    return nodes.flatMap((node) => [node, ...listObjects(node["@graph"])]);
  } catch {
    return [];
  }
}

function readString(value: unknown): string | null {
  return typeof value === "string" ? collapseWhitespace(decodeHTML(value)) || null : null;
}

function isPaidNode(node: JsonObject): boolean {
  const value = node.isAccessibleForFree;
  return value === false || readString(value)?.toLowerCase() === "false";
}

export function readStructuredData(jsonLdTexts: string[]): StructuredData {
  const nodes = jsonLdTexts.flatMap(parseNodes);
  const nodeById = new Map(nodes.filter((node) => node["@id"]).map((node) => [node["@id"], node]));
  const article =
    nodes.find((node) =>
      listValues(node["@type"]).some((type) => /Article|Posting/.test(readString(type) ?? "")),
    ) ?? {};

  function readName(value: unknown): string | null {
    const [node] = listObjects(value);
    return readString(node ? (node.name ?? nodeById.get(node["@id"])?.name) : value);
  }

  return {
    headline: readString(article.headline),
    authorNames: listValues(article.author).flatMap((author) => readName(author) ?? []),
    publisherName: readName(article.publisher),
    datePublished: readString(article.datePublished),
    isPaid: isPaidNode(article),
    paidClassNames: listObjects(article.hasPart)
      .filter(isPaidNode)
      .flatMap((part) => /\.([\w-]+)$/.exec(readString(part.cssSelector) ?? "")?.[1] ?? []),
  };
}
