import { type Block, getImageUrls } from "@/domain/content/blocks";

/** A picture among these first blocks is the lead image, whatever its address. */
const OPENING_BLOCK_COUNT = 3;

/** Sites serve one picture in several sizes and formats, as in `harbour-1024x683.webp?w=800`. */
function getPictureName(url: string): string {
  const fileName = url.split(/[?#]/)[0]?.split("/").at(-1) ?? "";
  return fileName.replace(/(?:[-_]\d+x\d+)?\.\w+$/, "");
}

/** Puts the item's lead image first, unless the body shows it. Text offsets do not change. */
export function addLeadImage(imageUrl: string | null, blocks: Block[]): Block[] {
  if (imageUrl === null) return blocks;
  const opensWithPicture = blocks
    .slice(0, OPENING_BLOCK_COUNT)
    .some(({ type }) => type === "figure" || type === "video");
  const isShown = getImageUrls(blocks).some(
    (url) => getPictureName(url) === getPictureName(imageUrl),
  );
  if (opensWithPicture || isShown) return blocks;
  return [{ type: "figure", url: imageUrl, alt: "", caption: [] }, ...blocks];
}
