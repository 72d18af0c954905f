import { addAddressToReadLater } from "@/database/repositories/libraryEntries";
import type { Item } from "@/domain/items/types";
import type { Services } from "@/services/createServices";

/** Adds `url` to Read Later and starts to extract its page, without waiting for it. */
export async function saveAddressForLater(
  { database, articles }: Pick<Services, "database" | "articles">,
  url: string,
): Promise<Item | null> {
  const item = await addAddressToReadLater(database, url);
  // Without a connection the item stays pending, and the next refresh extracts it.
  if (item && item.extractionState !== "ok") articles.extractItem(item).catch(() => undefined);
  return item;
}
