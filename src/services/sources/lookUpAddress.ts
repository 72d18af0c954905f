import type { Database } from "@/database/database";
import { getSources } from "@/database/repositories/sources";
import type { FetchResource } from "@/domain/fetching";
import { describeSource, findVideo } from "@/domain/providers/describeSource";
import { PLATFORM_PROVIDERS } from "@/domain/providers/registry";
import { resolveSource } from "@/domain/providers/resolveSource";
import {
  type ResolvedSource,
  type Source,
  SourceError,
  type SourceErrorCode,
} from "@/domain/sources/types";
import { normalizeAddress, trimAddress } from "@/domain/urls";

import { createSourceFinder } from "./followSources";

type LookupResult =
  | { status: "found"; source: ResolvedSource }
  | { status: "followed"; source: Source }
  | { status: "video"; url: string }
  | { status: "failed"; code: SourceErrorCode };

/** True when `input` has the form of an address or a handle rather than of search words. */
export function isAddress(input: string): boolean {
  const text = trimAddress(input);
  return (
    normalizeAddress(text) !== null ||
    PLATFORM_PROVIDERS.some((provider) => provider.parseHandle?.(text))
  );
}

/** Resolves typed text without storing anything. Rejects when the server or storage fails. */
export async function lookUpAddress(
  database: Database,
  fetchResource: FetchResource,
  input: string,
): Promise<LookupResult> {
  const findSource = createSourceFinder(await getSources(database));
  const typedUrl = normalizeAddress(input);
  const typedSource = typedUrl && findSource(describeSource(typedUrl).url);
  if (typedSource) return { status: "followed", source: typedSource };
  try {
    const source = await resolveSource(input, fetchResource);
    const followedSource = findSource(source.url);
    return followedSource
      ? { status: "followed", source: followedSource }
      : { status: "found", source };
  } catch (error) {
    if (!(error instanceof SourceError)) throw error;
    const video = error.code === "singleVideo" ? findVideo(input) : null;
    return video
      ? { status: "video", url: video.watchUrl }
      : { status: "failed", code: error.code };
  }
}
