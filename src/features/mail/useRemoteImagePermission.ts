import { allowSenderImages, canShowSenderImages } from "@/database/repositories/mailSenders";
import type { Item } from "@/domain/items/types";
import { getSenderAddress } from "@/domain/mail/mailbox";
import { useAction } from "@/services/query/useAction";
import { useDatabaseQuery } from "@/services/query/useDatabaseQuery";

/** A newsletter's remote images wait until the reader allows them for its sender. */
export function useRemoteImagePermission(item: Pick<Item, "kind" | "newsroomKey">) {
  const isNewsletter = item.kind === "newsletter";
  const address = getSenderAddress(item.newsroomKey);
  const { data: showsImages = false } = useDatabaseQuery({
    queryKey: ["mail", "showsImages", item.newsroomKey],
    topics: ["mailSender"],
    read: (database) => canShowSenderImages(database, address),
    isEnabled: isNewsletter,
  });
  const { mutate } = useAction(({ database }) => allowSenderImages(database, address));
  return { isAllowed: !isNewsletter || showsImages, allowImages: () => mutate() };
}
