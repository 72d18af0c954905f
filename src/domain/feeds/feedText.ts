import { escapeText } from "entities/escape";
import { Parser } from "htmlparser2";

import { collapseWhitespace } from "@/domain/text/collapseWhitespace";
import { splitAtUrls } from "@/domain/text/splitAtUrls";
import { truncateText } from "@/domain/text/truncateText";

const MAX_DERIVED_TITLE_LENGTH = 120;
const INLINE_TAG_PATTERN = /^(?:a|abbr|b|cite|code|em|font|i|mark|s|small|span|strong|su[bp]|u)$/;

/** Returns the visible text of an HTML fragment on one line. */
export function convertHtmlToText(html: string): string {
  if (!html.includes("<") && !html.includes("&")) return collapseWhitespace(html);
  let text = "";
  let isHidden = false;
  const separateBlocks = (name: string) => {
    if (!INLINE_TAG_PATTERN.test(name)) text += " ";
  };
  new Parser({
    onopentagname(name) {
      isHidden = name === "script" || name === "style";
      separateBlocks(name);
    },
    onclosetag(name) {
      isHidden = false;
      separateBlocks(name);
    },
    ontext(chunk) {
      if (!isHidden) text += chunk;
    },
  }).end(html);
  return collapseWhitespace(text);
}

/** Converts plain text to HTML paragraphs, with line breaks and links. */
export function convertTextToHtml(text: string): string {
  if (text.trim() === "") return "";
  return splitAtUrls(text.trim())
    .map((part) => {
      const html = escapeText(part.text);
      return part.isUrl ? `<a href="${html}">${html}</a>` : html;
    })
    .join("")
    .split(/\r?\n\s*\n/)
    .map((paragraph) => `<p>${paragraph.replace(/\r?\n/g, "<br>")}</p>`)
    .join("");
}

/** Derives a title from the opening words of an untitled entry. */
export function deriveTitle(text: string): string {
  const line = collapseWhitespace(text.slice(0, MAX_DERIVED_TITLE_LENGTH * 4));
  if (line.length <= MAX_DERIVED_TITLE_LENGTH) return line;
  const sentences = /^.{40,}[.!?؟。።](?= )/.exec(line.slice(0, MAX_DERIVED_TITLE_LENGTH));
  return sentences?.[0] ?? truncateText(line, MAX_DERIVED_TITLE_LENGTH);
}
