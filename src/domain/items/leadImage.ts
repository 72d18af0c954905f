import { getImageUrls, type Block } from "@/domain/content/blocks";

const FILE_NAME_PATTERN = /\/([^/]+)\.(?:jpe?g|png|gif|webp|avif|svg)$/;
const SITE_GRAPHIC_PATTERN =
  /logo(?![a-z])|(?:^|[^a-z])(?:placeholder|fallback|default|favicon|icon|no[-_]?image)(?![a-z])/;
/** A name such as "og-image" or "fb_share_ogp", which belongs to no particular article. */
const SHARING_CARD_PATTERN =
  /(?:^|[^a-z])(?:og|ogp|opengraph|social|share|sharing|fb)[-_.]?(?:image|img|card|ogp|share|\d{3}[x_]\d{3})(?![a-z])/;

/** True for a logo, an icon or the picture that a site shares when an article has none. */
function isSiteGraphic(url: string): boolean {
  const [path = ""] = url.toLowerCase().split(/[?#]/, 1);
  const fileName = FILE_NAME_PATTERN.exec(path)?.[1] ?? "";
  return (
    path.includes("gravatar.com/") ||
    SITE_GRAPHIC_PATTERN.test(fileName) ||
    SHARING_CARD_PATTERN.test(fileName)
  );
}

/** Returns the first of `declaredUrls`, or else the body's first image, that shows the story. */
export function selectLeadImage(declaredUrls: (string | null)[], blocks: Block[]): string | null {
  const urls = [...declaredUrls, ...getImageUrls(blocks)];
  return urls.find((url) => url !== null && !isSiteGraphic(url)) ?? null;
}
