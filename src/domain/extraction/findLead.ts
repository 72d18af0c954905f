import { isCaptioned } from "./captions";
import { getRole, isBoilerplateRole } from "./elementRoles";
import { createSimilarityScorer } from "./findHeadline";
import {
  containsElement,
  getLinkDensity,
  getText,
  type HtmlDocument,
  type HtmlElement,
} from "./htmlTree";

const MIN_STANDFIRST_LENGTH = 40;
const MIN_UNMARKED_STANDFIRST_LENGTH = 100;
const MAX_STANDFIRST_LENGTH = 1000;
const MIN_DESCRIPTION_SIMILARITY = 0.6;
const MAX_LEAD_DISTANCE = 3000;
const MIN_LEAD_IMAGE_WIDTH = 400;

function isLeadImage(element: HtmlElement): boolean {
  if (element.name === "img") return Number(element.attributes.width) >= MIN_LEAD_IMAGE_WIDTH;
  return (
    element.imageCount > 0 &&
    (isCaptioned(element) || (element.name === "figure" && element.imageCount <= 2))
  );
}

/** Finds the standfirst and the photograph that stand between the headline and the body. */
export function findLead(
  { elements }: HtmlDocument,
  headline: HtmlElement,
  body: HtmlElement,
  description: string | null,
): HtmlElement[] {
  if (body.textOffset - headline.textOffset > MAX_LEAD_DISTANCE) return [];
  const getSimilarity = createSimilarityScorer(description ?? "");

  function isStandfirst(element: HtmlElement): boolean {
    const { textLength } = element;
    if (textLength < MIN_STANDFIRST_LENGTH || textLength > MAX_STANDFIRST_LENGTH) return false;
    if (element.imageCount > 0 || getLinkDensity(element) > 0.5) return false;
    if (getRole(element) === "standfirst") return true;
    if (element.ownTextLength < textLength) return false;
    const isAdjacent = element.textOffset === headline.textOffset + headline.textLength;
    if ((isAdjacent || element.name === "p") && textLength >= MIN_UNMARKED_STANDFIRST_LENGTH)
      return true;
    return getSimilarity(getText(element)) >= MIN_DESCRIPTION_SIMILARITY;
  }

  const lead: HtmlElement[] = [];
  let hasImage = false;
  for (let index = headline.lastIndex + 1; index < body.index; index++) {
    const element = elements[index] as HtmlElement;
    if (containsElement(element, body)) continue;
    const role = getRole(element);
    const isSkipped = isBoilerplateRole(role);
    if (!isSkipped && !hasImage && isLeadImage(element)) {
      hasImage = true;
      lead.push(element);
    } else if (!isSkipped && element.name !== "figure" && !isCaptioned(element)) {
      if (!isStandfirst(element)) continue;
      lead.push(element);
    }
    index = element.lastIndex;
  }
  return lead;
}
