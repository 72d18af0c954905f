import { getRole } from "./elementRoles";
import { getText, isSmall, type HtmlDocument, type HtmlElement } from "./htmlTree";
import { measureText } from "./parseHtml";
import { CONSENT_TERM_PATTERNS, PAYWALL_PATTERN } from "./phrases";
import type { StructuredData } from "./readStructuredData";

/** The longest text that is taken for a teaser, by the strength of the evidence for a paywall. */
const MAX_TEASER_LENGTH = { flagOnly: 700, offerOnly: 1500, flagAndEvidence: 4000 };
const MIN_PAID_SECTION_LENGTH = 200;
const MAX_OFFER_LENGTH = 300;
/** An offer counts when it stands this close to the end of the body. */
const MAX_OFFER_DISTANCE = 600;
const MAX_CONSENT_LENGTH = 20_000;
const MIN_CONSENT_TERM_COUNT = 3;
const MIN_CONSENT_SHARE = 0.6;

function hasVisibleOffer(element: HtmlElement, body: HtmlElement): boolean {
  const bodyEnd = body.textOffset + body.textLength;
  const isOutOfRange =
    element.textOffset > bodyEnd + MAX_OFFER_DISTANCE ||
    element.textOffset + element.textLength <
      Math.max(body.textOffset, bodyEnd - MAX_OFFER_DISTANCE);
  if (isOutOfRange || element.name === "nav") return false;
  const role = getRole(element);
  if (role === "hidden" || role === "comments") return false;
  if (element.textLength <= MAX_OFFER_LENGTH && isSmall(element))
    return PAYWALL_PATTERN.test(getText(element));
  for (const child of element.children) {
    if (typeof child !== "string" && hasVisibleOffer(child, body)) return true;
  }
  return false;
}

function listPaidSections({ elements }: HtmlDocument, classNames: string[]): HtmlElement[] {
  const paidClassNames = new Set(classNames);
  if (paidClassNames.size === 0) return [];
  return elements.filter(({ attributes }) =>
    attributes.class?.split(/\s+/).some((name) => paidClassNames.has(name)),
  );
}

/**
 * Tests whether `text` is only the teaser of a paid article. The publisher's flag is not enough,
 * since it stays set when a subscriber receives the whole text.
 */
export function isPaywalled(
  document: HtmlDocument,
  data: StructuredData,
  body: HtmlElement,
  text: string,
): boolean {
  const length = measureText(text);
  if (length > (data.isPaid ? MAX_TEASER_LENGTH.flagAndEvidence : MAX_TEASER_LENGTH.offerOnly))
    return false;
  if (hasVisibleOffer(document.root, body)) return true;
  if (!data.isPaid) return false;
  const sections = listPaidSections(document, data.paidClassNames);
  if (sections.some((section) => section.textLength >= MIN_PAID_SECTION_LENGTH)) return false;
  return (
    length <= MAX_TEASER_LENGTH.flagOnly ||
    (sections.length > 0 && sections.every((section) => section.textLength === 0))
  );
}

/** Tests whether most of `text` is about cookies and consent, in a notice's legal vocabulary. */
export function isConsentText(text: string): boolean {
  const [cookiePattern] = CONSENT_TERM_PATTERNS;
  if (text.length > MAX_CONSENT_LENGTH || !cookiePattern.test(text)) return false;
  const termCount = CONSENT_TERM_PATTERNS.filter((pattern) => pattern.test(text)).length;
  if (termCount < MIN_CONSENT_TERM_COUNT) return false;
  const consentLines = text
    .split("\n")
    .filter((line) => CONSENT_TERM_PATTERNS.some((pattern) => pattern.test(line)));
  return consentLines.join("\n").length >= text.length * MIN_CONSENT_SHARE;
}
