import { isCaptioned } from "./captions";
import { getRole, isBoilerplateRole } from "./elementRoles";
import {
  containsElement,
  getLinkDensity,
  isHeading,
  type HtmlDocument,
  type HtmlElement,
} from "./htmlTree";

const MIN_PROSE_LENGTH = 30;
/** A wrapper with less text than this is scored as a paragraph of its parent. */
const MAX_PARAGRAPH_WRAPPER_LENGTH = 600;
const PARAGRAPH_ELEMENTS = new Set(["p", "ul", "ol", "blockquote", "dl", "tbody", "tr"]);
/** The share of a container's score that its parent inherits, which favours the tightest one. */
const NESTING_DECAY = 0.65;
const BOILERPLATE_WEIGHT = 0.3;
const COMMENTS_WEIGHT = 0.05;
const BODY_ROLE_WEIGHT = 1.25;
const BEFORE_HEADLINE_WEIGHT = 0.4;
const OUTSIDE_STORY_WEIGHT = 0.3;
const MIN_STORY_LENGTH = 700;
/** The length of text between the headline and a container that halves the container's rank. */
const HALF_RANK_DISTANCE = 5000;
const MAX_CONTINUATION_DISTANCE = 1500;

interface MainContent {
  /** The containers of the body in document order. There are several if the page splits it. */
  containers: HtmlElement[];
  /** True when the best text that the page has is marked as a banner, footer, comment or the like. */
  isBoilerplate: boolean;
}

function getProseLength(element: HtmlElement): number {
  const plainLength = element.ownTextLength - element.ownLinkTextLength;
  const isProse = plainLength >= MIN_PROSE_LENGTH && plainLength > element.ownLinkTextLength;
  return isProse && !isHeading(element) ? plainLength : 0;
}

function getPositionWeight(element: HtmlElement, headline: HtmlElement | null): number {
  if (!headline) return 1;
  if (element.lastIndex < headline.index) return BEFORE_HEADLINE_WEIGHT;
  return 1 / (1 + Math.max(0, element.textOffset - headline.textOffset) / HALF_RANK_DISTANCE);
}

interface Candidate {
  element: HtmlElement;
  rank: number;
  weight: number;
}

/** Returns the `article` element around the headline, if it holds more than a page header. */
function findStory(headline: HtmlElement | null): HtmlElement | null {
  let story = headline;
  while (story && story.name !== "article") story = story.parent;
  return story && story.textLength - story.linkTextLength >= MIN_STORY_LENGTH ? story : null;
}

function listCandidates(root: HtmlElement, headline: HtmlElement | null): Candidate[] {
  const candidates: Candidate[] = [];
  const story = findStory(headline);

  function scoreElement(element: HtmlElement, outerWeight: number): number {
    const role = getRole(element);
    // Layout wrappers have names such as "content-with-sidebar", but they also hold the headline.
    const isExcluded = isBoilerplateRole(role) && !(headline && containsElement(element, headline));
    const roleWeight = role === "comments" ? COMMENTS_WEIGHT : BOILERPLATE_WEIGHT;
    const weight = isExcluded ? Math.min(outerWeight, roleWeight) : outerWeight;
    let score = getProseLength(element);
    for (const child of element.children) {
      if (typeof child === "string" || !child.isBlock || child.textLength < MIN_PROSE_LENGTH)
        continue;
      const isParagraph =
        PARAGRAPH_ELEMENTS.has(child.name) || child.textLength < MAX_PARAGRAPH_WRAPPER_LENGTH;
      const isOnlyChild = child.textLength === element.textLength;
      score += scoreElement(child, weight) * (isParagraph || isOnlyChild ? 1 : NESTING_DECAY);
    }
    if (score > 0 && element.name !== "p") {
      const rank =
        score *
        weight *
        (1 - getLinkDensity(element)) *
        (role === "body" ? BODY_ROLE_WEIGHT : 1) *
        (story && !containsElement(story, element) ? OUTSIDE_STORY_WEIGHT : 1) *
        getPositionWeight(element, headline);
      candidates.push({ element, rank, weight });
    }
    return isExcluded || isCaptioned(element) ? 0 : score;
  }

  scoreElement(root, 1);
  return candidates;
}

function getTextEnd(element: HtmlElement): number {
  return element.textOffset + element.textLength;
}

/** Adds the nearby containers that are built like the best one, as when advertisements split it. */
function addContinuations(
  best: Candidate,
  candidates: Candidate[],
  headline: HtmlElement | null,
): HtmlElement[] {
  const { name, attributes, parent } = best.element;
  if (!attributes.class) return [best.element];
  const groups: HtmlElement[][] = [];
  for (const { element, weight } of candidates) {
    if (element.name !== name || element.attributes.class !== attributes.class) continue;
    const isPeer =
      weight >= best.weight &&
      element.parent?.attributes.class === parent?.attributes.class &&
      element.name !== "article" &&
      element.index > (headline?.index ?? 0) &&
      getLinkDensity(element) < 0.3;
    if (!isPeer && element !== best.element) continue;
    const previous = groups.at(-1)?.at(-1);
    const distance = previous ? element.textOffset - getTextEnd(previous) : Infinity;
    if (distance >= 0 && distance <= MAX_CONTINUATION_DISTANCE) groups.at(-1)?.push(element);
    else groups.push([element]);
  }
  return groups.find((group) => group.includes(best.element)) ?? [best.element];
}

/** Finds the element that most tightly holds the most prose near the headline. */
export function findMainContent({ root }: HtmlDocument, headline: HtmlElement | null): MainContent {
  const candidates = listCandidates(root, headline);
  let best: Candidate = { element: root, rank: 0, weight: 1 };
  for (const candidate of candidates) if (candidate.rank > best.rank) best = candidate;
  return {
    containers: addContinuations(best, candidates, headline),
    isBoilerplate: best.weight < 1,
  };
}
