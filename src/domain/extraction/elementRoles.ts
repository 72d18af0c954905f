import { isHeading, type HtmlElement } from "./htmlTree";

/** What an element's tag, ARIA role and class names say about its purpose. */
type ElementRole =
  | "hidden"
  | "comments"
  | "advertisement"
  | "siteTemplate"
  | "byline"
  | "caption"
  | "media"
  | "standfirst"
  | "body"
  | "unknown";

/** Builds a pattern that matches any listed word or phrase in space-separated class words. */
function compileWords(words: string): RegExp {
  return new RegExp(`(?:^| )(?:${words.trim().split(/\s+/).join("|").replace(/_/g, " ?")})(?= |$)`);
}

/** In order of precedence. "_" stands for an optional word boundary. */
const CLASS_PATTERNS: [ElementRole, RegExp][] = [
  ["comments", compileWords("comments? comment_list disqus respond kommentare? comentarios")],
  [
    "advertisement",
    compileWords(`ads? adv advert advertis[a-z]+ adsbygoogle adsense ad_(?:slot|unit|box|container)
      dfp sponsor sponsored affiliates? merchants? promo promoted promotions? outbrain taboola
      anzeige werbung publicidade? publicite offers? price_comparison buy_(?:now|box|button)`),
  ],
  [
    "siteTemplate",
    compileWords(`nav navbar navigation menu bread_?crumbs? pagination pager sidebar footer masthead
      toolbar related[a-z]* recommend[a-z]* recirc[a-z]* trending popular most_read read_(?:more|next|also)
      also_read see_also more_(?:stories|news|articles|from) share[a-z]* sharing social newsletters?
      subscribe subscription sign_up login cookies? consent gdpr modal popup cta tags tag_list
      author_(?:bio|box|info|description) about_author bio disclaimer disclosure copyright
      prev previous next_(?:article|post|story) tooltip popover print feedback rating toc skip donate donation banner`),
  ],
  ["caption", compileWords("[a-z]*caption credits? cutline legende bildunterschrift")],
  [
    "byline",
    compileWords("by_line authors? autor meta metadata date timestamp published posted_on updated"),
  ],
  [
    "standfirst",
    compileWords(`stand_first lead lede dek deck intro introduction summary excerpt abstract chapo
      chapeau sub_title sub_head(?:line|ing)? description perex vorspann entradilla bajada ingress`),
  ],
  [
    "body",
    compileWords(
      "(?:article|entry|post|story|news|blog)_(?:body|content|text) body_text rich_text",
    ),
  ],
  [
    "media",
    compileWords("images? img photos? foto picture figure media video gallery slider slideshow"),
  ],
];
const HIDDEN_CLASS_PATTERN =
  /(?:^|\s)(?:hidden|hide|d-none|sr-only|visually-?hidden|screen-reader-text|preheader)(?=\s|$)/i;
/** A class such as `md:block` or `d-lg-flex` shows the element again on wider screens. */
const RESPONSIVE_DISPLAY_PATTERN = /(?:sm|md|lg|xl)[:-](?:block|flex|grid|inline)/;
const HIDDEN_STYLE_PATTERN =
  /display\s*:\s*none|visibility\s*:\s*hidden|max-height\s*:\s*0(?![.\d])/i;
/** Classes that name the page's topics or state, and utility classes, say nothing about purpose. */
const IRRELEVANT_CLASS_PATTERN =
  /(?:^|\s)(?:(?:tag|category|topic|format|has|with|no|is)[-_]\S*|[^\s:[]*[:[]\S*)/g;

const SITE_TEMPLATE_ELEMENTS = new Set("nav aside footer button dialog menu label form".split(" "));
const SITE_TEMPLATE_ARIA_ROLES = new Set(
  "navigation complementary contentinfo banner dialog alertdialog menu search tooltip".split(" "),
);
const BOILERPLATE_ROLES = new Set<ElementRole>([
  "hidden",
  "comments",
  "advertisement",
  "siteTemplate",
  "byline",
]);
const MAX_CACHE_SIZE = 5000;
const roleByClassNames = new Map<string, ElementRole>();

function classifyClassNames(classNames: string): ElementRole {
  if (HIDDEN_CLASS_PATTERN.test(classNames) && !RESPONSIVE_DISPLAY_PATTERN.test(classNames)) {
    return "hidden";
  }
  const words = classNames
    .replace(IRRELEVANT_CLASS_PATTERN, "")
    .replace(/([a-z])([A-Z])/g, "$1 $2")
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, " ");
  for (const [role, pattern] of CLASS_PATTERNS) if (pattern.test(words)) return role;
  return "unknown";
}

function getClassRole(classNames: string): ElementRole {
  let role = roleByClassNames.get(classNames);
  if (role === undefined) {
    if (roleByClassNames.size >= MAX_CACHE_SIZE) roleByClassNames.clear();
    role = classifyClassNames(classNames);
    roleByClassNames.set(classNames, role);
  }
  return role;
}

export function getRole(element: HtmlElement): ElementRole {
  const { name, attributes } = element;
  if (attributes.hidden !== undefined) return "hidden";
  if (attributes.style && HIDDEN_STYLE_PATTERN.test(attributes.style)) return "hidden";
  if (name === "body" || name === "html") return "unknown";
  if (attributes.itemprop === "articleBody") return "body";
  if (name === "figcaption") return "caption";
  const classRole = attributes.class ? getClassRole(attributes.class) : "unknown";
  if (classRole === "comments" || classRole === "hidden") return classRole;
  const idRole = attributes.id ? getClassRole(attributes.id) : "unknown";
  if (idRole === "comments") return idRole;
  if (SITE_TEMPLATE_ELEMENTS.has(name)) return "siteTemplate";
  if (attributes.role && SITE_TEMPLATE_ARIA_ROLES.has(attributes.role)) return "siteTemplate";
  if (classRole !== "unknown") return classRole;
  // The id of a section or heading is usually made from its title, so it names a topic.
  return name === "section" || isHeading(element) ? "unknown" : idRole;
}

export function isBoilerplateRole(role: ElementRole): boolean {
  return BOILERPLATE_ROLES.has(role);
}
