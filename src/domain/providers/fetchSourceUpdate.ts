import type { FetchResource } from "@/domain/fetching";
import type { SourceUpdate } from "@/domain/sources/types";

import { feedProvider } from "./feed";
import { limitContent, limitUrl } from "./limitContent";
import { PLATFORM_PROVIDERS } from "./registry";
import type { FetchTarget } from "./types";

/**
 * Fetches a source's current entries. Throws `SourceError` for a failure of the source; a rejection
 * of `fetchResource` passes through.
 */
export async function fetchSourceUpdate(
  source: FetchTarget & { providerId: string },
  fetchResource: FetchResource,
): Promise<SourceUpdate> {
  // A newer app version may sync a provider that this one lacks; its address may still be a feed.
  const provider = PLATFORM_PROVIDERS.find(({ id }) => id === source.providerId) ?? feedProvider;
  const update = await provider.fetchUpdate(source, fetchResource);
  if (update.status === "unchanged") return update;
  const permanentUrl = limitUrl(update.permanentUrl);
  const isProviderUrl = permanentUrl !== null && provider.getSourceUrl(new URL(permanentUrl));
  return {
    ...update,
    ...limitContent(update, source.fetchUrl),
    permanentUrl: isProviderUrl ? permanentUrl : null,
  };
}
