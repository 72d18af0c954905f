import type { FetchResource, FetchResult } from "@/domain/fetching";
import { MAX_URL_LENGTH } from "@/domain/records/limits";
import { type ResolvedSource, SourceError } from "@/domain/sources/types";
import { cleanUrl, hasHttpScheme, normalizeAddress, trimAddress } from "@/domain/urls";

import { describeSource, findVideo } from "./describeSource";
import { discoverFeed } from "./discoverFeed";
import { feedProvider } from "./feed";
import { loadSource } from "./loadSource";
import { PLATFORM_PROVIDERS } from "./registry";
import { ABSENT_RESOURCE_CODES, ignoreErrors } from "./requests";
import type { SourceProvider } from "./types";

/**
 * Finds the source behind a typed feed, site, channel or profile address, or a handle. Throws
 * `SourceError` for a failure of the source; a rejection of `fetchResource` passes through.
 */
export async function resolveSource(
  input: string,
  fetchResource: FetchResource,
): Promise<ResolvedSource> {
  const text = input.length <= MAX_URL_LENGTH ? trimAddress(input) : "";
  const profileAddress = PLATFORM_PROVIDERS.map((each) => each.parseHandle?.(text)).find(Boolean);
  const typedAddress = profileAddress ?? text;
  const url = normalizeAddress(typedAddress);
  if (url === null) throw new SourceError("invalidUrl", "input is not an address or a handle.");

  const fetchOnce = memoizeRequests(fetchResource);
  const resolve = (address: string) => resolveAddress(address, Boolean(profileAddress), fetchOnce);
  const address = cleanUrl(url);
  if (hasHttpScheme(typedAddress)) return resolve(address);
  return (
    (await ignoreErrors(resolve(address), ["connectionFailed"])) ??
    resolve(address.replace(/^https:/, "http:"))
  );
}

/** Several steps read the same page, and each page is requested once. */
function memoizeRequests(fetchResource: FetchResource): FetchResource {
  const results = new Map<string, Promise<FetchResult>>();
  return (request) => {
    const result = results.get(request.url) ?? fetchResource(request);
    results.set(request.url, result);
    return result;
  };
}

async function resolveAddress(
  address: string,
  isHandle: boolean,
  fetchResource: FetchResource,
): Promise<ResolvedSource> {
  if (describeSource(address).providerId !== feedProvider.id) {
    return loadSource(address, fetchResource);
  }
  if (findVideo(address)) throw new SourceError("singleVideo", "The address is a single video.");

  const url = new URL(address);
  for (const provider of PLATFORM_PROVIDERS) {
    const attempt = loadFromProvider(provider, url, fetchResource);
    const isGuess = provider.isSelfHosted && !isHandle;
    const source = await ignoreErrors(attempt, isGuess ? ABSENT_RESOURCE_CODES : []);
    if (source) return source;
  }
  // A site that refuses automated requests for its pages often serves its feed.
  const source = await ignoreErrors(loadSource(address, fetchResource), ["noFeed", "forbidden"]);
  return source ?? discoverFeed(address, fetchResource);
}

async function loadFromProvider(provider: SourceProvider, url: URL, fetchResource: FetchResource) {
  const sourceUrl = await provider.findSourceUrl?.(url, fetchResource);
  return sourceUrl ? loadSource(sourceUrl, fetchResource) : null;
}
