import type { VideoBlock } from "@/domain/content/blocks";
import { type ResolvedSource, SourceError } from "@/domain/sources/types";
import { cleanUrl, createSourceId, normalizeAddress, resolveUrl } from "@/domain/urls";

import { feedProvider } from "./feed";
import { PLATFORM_PROVIDERS } from "./registry";

type SourceDescription = Pick<ResolvedSource, "id" | "kind" | "providerId" | "url">;

/** Identifies the source at a known feed address without a request. */
export function describeSource(feedUrl: string): SourceDescription {
  const url = parseUrl(feedUrl);
  if (url === null) throw new SourceError("invalidUrl", "feedUrl is not an HTTP(S) URL.");
  const provider = PLATFORM_PROVIDERS.find((each) => each.getSourceUrl(url)) ?? feedProvider;
  const sourceUrl = provider.getSourceUrl(url) ?? url.href;
  return {
    id: createSourceId(sourceUrl),
    kind: provider.kind,
    providerId: provider.id,
    url: sourceUrl,
  };
}

/** Returns the video at a single-video address. Its title is empty, since no request is made. */
export function findVideo(address: string): VideoBlock | null {
  const url = parseUrl(address);
  if (url === null) return null;
  return PLATFORM_PROVIDERS.map((provider) => provider.findVideo?.(url)).find(Boolean) ?? null;
}

function parseUrl(address: string): URL | null {
  const url = resolveUrl(address) ?? normalizeAddress(address);
  return url === null ? null : new URL(cleanUrl(url));
}
