import { decodeHTMLStrict } from "entities/decode";
import { Tokenizer } from "htmlparser2";

import { writeInSteps, type Steps } from "@/domain/steps";

const MAX_XML_DEPTH = 1_000;

/** Canonical prefixes, so that a document may bind a namespace to any prefix. */
const NAMESPACE_PREFIXES: [RegExp, string][] = [
  [/w3\.org\/2005\/atom/i, "atom:"],
  [/purl\.org\/dc\/(?:elements|terms)/i, "dc:"],
  [/purl\.org\/rss\/1\.0\/modules\/content/i, "content:"],
  [/search\.yahoo\.com\/mrss/i, "media:"],
  [/purl\.org\/rss\/1\.0\/?$/i, ""],
];
const STRAY_LESS_THAN_PATTERN = /<(?![a-z_/!?\u00c0-\uffff])/gi;
const NAME_START_PATTERN = /^[a-z_\u00c0-\uffff]/;

export interface XmlElement {
  /** The lower-case name, with the canonical prefix of a known namespace. */
  name: string;
  /** Decoded values by lower-case name. */
  attributes: Partial<Record<string, string>>;
  children: XmlElement[];
  /** The undecoded source between the tags of a leaf element. */
  rawContent: string;
}

export class XmlDepthError extends Error {
  constructor() {
    super(`Markup depth exceeds ${MAX_XML_DEPTH} elements.`);
    this.name = "XmlDepthError";
  }
}

/**
 * Parses possibly malformed XML and returns the top-level elements. Markup inside an element named
 * in `opaqueNames` is not parsed, because publishers put unescaped and unbalanced HTML there.
 * Entities that a DTD declares are never expanded.
 */
export function* parseXmlInSteps(
  source: string,
  opaqueNames?: ReadonlySet<string>,
): Steps<XmlElement[]> {
  const { elements, hasStrayLessThan } = yield* buildTree(source, opaqueNames);
  if (!hasStrayLessThan) return elements;
  return (yield* buildTree(source.replace(STRAY_LESS_THAN_PATTERN, "&lt;"), opaqueNames)).elements;
}

/** Decodes XML and HTML entities. A semicolon is required, so "&region=1" in a URL is preserved. */
export function decodeEntities(text: string): string {
  if (!text.includes("&")) return text;
  // Escaped HTML consists mostly of these three, and a native replacement is faster without a JIT.
  return decodeHTMLStrict(
    text.replaceAll("&lt;", "<").replaceAll("&gt;", ">").replaceAll("&quot;", '"'),
  );
}

function createElement(name: string): XmlElement {
  return { name, attributes: {}, children: [], rawContent: "" };
}

function ignoreToken(): void {}

/** Uses the tokenizer, not the parser, so that text is sliced once and decoded only when read. */
function* buildTree(source: string, opaqueNames?: ReadonlySet<string>) {
  const documentElement = createElement("");
  const openElements = [documentElement];
  const contentStarts = [0];
  const prefixes = new Map<string, string>();
  let parent = documentElement;
  let openingElement: XmlElement | null = null;
  let isInOpaqueElement = false;
  let hasStrayLessThan = false;
  let attributeName = "";
  let attributeValue = "";

  function readName(start: number, end: number): string {
    const name = source.slice(start, end).toLowerCase();
    const colonIndex = name.indexOf(":");
    const prefix = colonIndex < 0 ? undefined : prefixes.get(name.slice(0, colonIndex));
    return prefix === undefined ? name : prefix + name.slice(colonIndex + 1);
  }

  function closeElement(start: number, end: number): void {
    const name = readName(start, end);
    let depth = openElements.length - 1;
    while (depth > 0 && openElements[depth]?.name !== name) depth--;
    if (depth === 0) return;
    if (parent.children.length === 0) {
      const contentEnd = source.lastIndexOf("<", start);
      parent.rawContent = source.slice(contentStarts[contentStarts.length - 1], contentEnd);
    }
    openElements.length = depth;
    contentStarts.length = depth;
    parent = openElements[depth - 1] ?? documentElement;
    isInOpaqueElement = false;
  }

  const tokenizer = new Tokenizer(
    { xmlMode: true, decodeEntities: false },
    {
      onopentagname(start, end) {
        const name = readName(start, end);
        hasStrayLessThan ||= !NAME_START_PATTERN.test(name);
        openingElement = isInOpaqueElement ? null : createElement(name);
        if (openingElement) parent.children.push(openingElement);
      },
      onattribname(start, end) {
        attributeName = source.slice(start, end).toLowerCase();
        attributeValue = "";
      },
      onattribdata(start, end) {
        attributeValue += source.slice(start, end);
      },
      onattribend() {
        if (openingElement === null) return;
        openingElement.attributes[attributeName] ??= decodeEntities(attributeValue);
        if (!attributeName.startsWith("xmlns:")) return;
        const namespace = NAMESPACE_PREFIXES.find(([pattern]) => pattern.test(attributeValue));
        if (namespace) prefixes.set(attributeName.slice("xmlns:".length), namespace[1]);
      },
      onopentagend(end) {
        if (openingElement === null) return;
        if (openElements.length > MAX_XML_DEPTH) throw new XmlDepthError();
        parent = openingElement;
        openElements.push(parent);
        contentStarts.push(end + 1);
        isInOpaqueElement = opaqueNames?.has(parent.name) ?? false;
      },
      onclosetag: closeElement,
      onattribentity: ignoreToken,
      oncdata: ignoreToken,
      oncomment: ignoreToken,
      ondeclaration: ignoreToken,
      onend: ignoreToken,
      onprocessinginstruction: ignoreToken,
      onselfclosingtag: ignoreToken,
      ontext: ignoreToken,
      ontextentity: ignoreToken,
    },
  );
  yield* writeInSteps(tokenizer, source);
  return { elements: documentElement.children, hasStrayLessThan };
}
