// These lists mirror what src/domain/extraction in the app reads.
const GLOBAL_ATTRIBUTES = ["class", "id", "role", "itemprop", "hidden", "style"];
const SOURCE_ATTRIBUTES = ["src", "data-src", "data-lazy-src", "data-original"];
const SOURCE_SET_ATTRIBUTES = ["srcset", "data-srcset", "data-lazy-srcset"];
const ATTRIBUTES_BY_ELEMENT = new Map([
  ["a", [...GLOBAL_ATTRIBUTES, "href", "rel"]],
  ["base", ["href"]],
  ["body", []],
  ["html", []],
  ["iframe", [...GLOBAL_ATTRIBUTES, ...SOURCE_ATTRIBUTES, "title"]],
  [
    "img",
    [
      ...GLOBAL_ATTRIBUTES,
      ...SOURCE_ATTRIBUTES,
      ...SOURCE_SET_ATTRIBUTES,
      "alt",
      "width",
      "height",
    ],
  ],
  ["meta", ["name", "property", "itemprop", "content"]],
  ["source", SOURCE_SET_ATTRIBUTES],
  ["time", [...GLOBAL_ATTRIBUTES, "datetime"]],
]);
const META_NAME_PATTERN =
  /^(?:og:(?:title|description|image|site_name)|twitter:image|article:published_time|author|description|date|datePublished)$/i;
const HIDING_STYLE_PATTERN =
  /display\s*:\s*none|visibility\s*:\s*hidden|max-height\s*:\s*0(?![.\d])/i;
const SIZE_STYLE_PATTERN = /(?<![\w-])(?:width|height)\s*:[^;]*/gi;

function isUnreadMetaTag({ property, name, itemprop }: Record<string, string>): boolean {
  return !META_NAME_PATTERN.test(property ?? name ?? itemprop ?? "");
}

/** Returns the part of the value that the app reads, or null if there is none. */
function reduceValue(elementName: string, name: string, value: string): string | null {
  if (name === "hidden") return "";
  if (name === "style") {
    if (HIDING_STYLE_PATTERN.test(value)) return "display:none";
    return elementName === "img" ? (value.match(SIZE_STYLE_PATTERN)?.join(";") ?? null) : null;
  }
  if (name === "href") return value;
  return value === "" || value.startsWith("data:") ? null : value;
}

function quoteValue(value: string): string {
  const escapedValue = value.replace(/&(?=#|\w+(?![\w=]))/g, "&amp;");
  if (/^[^\s"'<>=`]+$/.test(escapedValue)) return escapedValue;
  // Single quotes need no escaping in the JSON response.
  return `'${escapedValue.replaceAll("'", "&#39;")}'`;
}

/** Serializes the attributes that the app reads. Returns null if it does not read the element. */
export function serializeAttributes(
  elementName: string,
  attributes: Record<string, string>,
): string | null {
  if (elementName === "meta" && isUnreadMetaTag(attributes)) return null;
  let serialized = "";
  for (const name of ATTRIBUTES_BY_ELEMENT.get(elementName) ?? GLOBAL_ATTRIBUTES) {
    const rawValue = attributes[name];
    const value = rawValue === undefined ? null : reduceValue(elementName, name, rawValue);
    if (value !== null) serialized += ` ${name}=${quoteValue(value)}`;
  }
  return serialized;
}
