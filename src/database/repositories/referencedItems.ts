import type { Database } from "@/database/database";
import type { Item } from "@/domain/items/types";
import { findVideo } from "@/domain/providers/describeSource";
import { MAX_NAME_LENGTH, MAX_TITLE_LENGTH } from "@/domain/records/limits";
import { truncateText } from "@/domain/text/truncateText";
import { createItemId, getDisplayHost, getNewsroomKey } from "@/domain/urls";

import { getItem, saveItem } from "./items";

/** What a highlight or library entry says about its item. */
export interface ItemReference {
  itemId: string;
  url: string | null;
  title: string;
  sourceName: string;
}

export function getItemReference(item: Item): ItemReference {
  return { itemId: item.id, url: item.url, title: item.title, sourceName: item.sourceName };
}

export function createAddressReference(url: string): ItemReference {
  return {
    itemId: createItemId(url),
    url,
    title: truncateText(url, MAX_TITLE_LENGTH),
    sourceName: truncateText(getDisplayHost(url), MAX_NAME_LENGTH),
  };
}

/**
 * Returns the referenced item, and first stores it for extraction if this device lacks it. Returns
 * null for a missing item without an address, such as a newsletter from another device.
 */
export function ensureItem(database: Database, reference: ItemReference): Promise<Item | null> {
  const { itemId, url, title, sourceName } = reference;
  return database.transaction(async (transaction) => {
    const storedItem = await getItem(transaction, itemId);
    if (storedItem || url === null) return storedItem;
    const video = findVideo(url);
    await saveItem(transaction, {
      id: itemId,
      kind: video ? "video" : "webpage",
      url,
      title,
      author: null,
      sourceName,
      newsroomKey: getNewsroomKey(url),
      publishedAt: Date.now(),
      firstSeenAt: Date.now(),
      language: null,
      summary: "",
      imageUrl: video?.thumbnailUrl ?? null,
      contentWarning: null,
      extractionState: video && title !== url ? "ok" : "pending",
      wordCount: 0,
      blocks: video ? [video] : [],
    });
    return getItem(transaction, itemId);
  });
}
