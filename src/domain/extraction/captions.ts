import { getRole } from "./elementRoles";
import { findDescendant, isHeading, isSmall, type HtmlElement } from "./htmlTree";

const MAX_CAPTION_LENGTH = 600;
/** Without a caption tag or class, only shorter text beside an image is taken for its caption. */
const MAX_UNMARKED_CAPTION_LENGTH = 300;
const BODY_ELEMENTS = new Set(["blockquote", "table", "pre", "figure"]);

/** Tests whether all text in `element` describes a picture or video rather than telling the story. */
export function isCaptioned(element: HtmlElement): boolean {
  const { textLength, imageCount } = element;
  if (textLength === 0 || textLength > MAX_CAPTION_LENGTH || imageCount > 2 || !isSmall(element))
    return false;
  const role = getRole(element);
  const isMediaBox =
    role === "media" &&
    element.isBlock &&
    imageCount > 0 &&
    textLength <= MAX_UNMARKED_CAPTION_LENGTH &&
    !isHeading(element);
  if (role !== "caption" && element.name !== "figure" && !isMediaBox) return false;
  return !findDescendant(element, ({ name }) => BODY_ELEMENTS.has(name));
}
