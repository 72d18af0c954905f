import { collapseWhitespace } from "@/domain/text/collapseWhitespace";

import { convertHtmlToText, convertTextToHtml } from "./feedText";
import { decodeEntities, type XmlElement } from "./parseXml";

const CDATA_START = "<![CDATA[";
const CDATA_END = "]]>";
/** A title is HTML only when it closes a tag, so that "The <dialog> element" stays whole. */
const HTML_MARKUP_PATTERN = /<\/[a-z]+\d?>|<(?:br|img)\b/i;

/** Returns the element's character data. Unescaped markup is returned as it was written. */
export function readText(element: XmlElement | undefined): string {
  if (element === undefined) return "";
  const { rawContent } = element;
  let text = "";
  let index = 0;
  for (;;) {
    const start = rawContent.indexOf(CDATA_START, index);
    if (start < 0) return (text + decodeSegment(rawContent.slice(index))).trim();
    const endIndex = rawContent.indexOf(CDATA_END, start);
    const end = endIndex < 0 ? rawContent.length : endIndex;
    text += decodeSegment(rawContent.slice(index, start));
    text += rawContent.slice(start + CDATA_START.length, end);
    index = end + CDATA_END.length;
  }
}

/** A segment with literal tags is already HTML, so its entities stay encoded. */
function decodeSegment(segment: string): string {
  const text = segment.includes("<!--") ? removeComments(segment) : segment;
  return text.includes("</") && !text.includes("&lt;/") ? text : decodeEntities(text);
}

function removeComments(text: string): string {
  return text.replace(/<!--.*?(?:-->|$)/gs, "");
}

/** Returns the content of a description, summary or content element as HTML. */
export function readHtml(element: XmlElement | undefined): string {
  const text = readText(element);
  const type = element?.attributes.type;
  if (type === "xhtml") return text.replace(/<(\/?)[a-z]+:/g, "<$1");
  const isPlainText = type === "text" || type === "text/plain" || type === "plain";
  return isPlainText && !HTML_MARKUP_PATTERN.test(text) ? convertTextToHtml(text) : text;
}

/** Returns a title or a name as plain text, whether it was escaped once, twice or not at all. */
export function readPlainText(element: XmlElement | undefined): string {
  const text = readText(element);
  if (element?.attributes.type === "text") return collapseWhitespace(text);
  if (HTML_MARKUP_PATTERN.test(text) || element?.attributes.type === "xhtml") {
    return convertHtmlToText(text);
  }
  return collapseWhitespace(decodeEntities(text).replace(/^<!\[CDATA\[(.*)\]\]>$/s, "$1"));
}
