import type { FetchResource } from "@/domain/fetching";
import { type ResolvedSource, SourceError } from "@/domain/sources/types";

import { describeSource } from "./describeSource";
import { fetchSourceUpdate } from "./fetchSourceUpdate";

/** Fetches the source at a feed address for the first time, and adopts a permanent redirect. */
export async function loadSource(
  feedUrl: string,
  fetchResource: FetchResource,
): Promise<ResolvedSource> {
  const { id, providerId, url } = describeSource(feedUrl);
  const target = { id, providerId, fetchUrl: url, validators: null };
  const update = await fetchSourceUpdate(target, fetchResource);
  if (update.status === "unchanged") {
    throw new SourceError("httpError", "Received status 304 for an unconditional request.");
  }
  const { title, siteUrl, entries, validators, permanentUrl } = update;
  const source = describeSource(permanentUrl ?? url);
  // Entry ids and kinds depend on the source's id and provider, which a redirect can change.
  if (source.id !== id) return loadRedirectedSource(source.url, fetchResource);
  return { ...source, title, siteUrl, entries, validators };
}

function loadRedirectedSource(url: string, fetchResource: FetchResource): Promise<ResolvedSource> {
  return loadSource(url, async (request) => {
    const result = await fetchResource(request);
    return result.status === "ok" ? { ...result, isPermanentRedirect: false } : result;
  });
}
