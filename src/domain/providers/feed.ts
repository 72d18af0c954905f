import { createEntries } from "@/domain/feeds/createEntries";
import { parseFeedInSteps } from "@/domain/feeds/parseFeed";
import type { Feed } from "@/domain/feeds/types";
import type { FetchResource } from "@/domain/fetching";
import { type SourceContent, SourceError, type SourceUpdate } from "@/domain/sources/types";
import { runSteps } from "@/domain/steps";
import { cleanUrl } from "@/domain/urls";

import { fetchIfChanged } from "./requests";
import type { FetchTarget, SourceProvider } from "./types";

/** Fetches the feed at `target.fetchUrl`. Providers that publish feeds supply `convertFeed`. */
export function fetchFeedUpdate(
  target: FetchTarget,
  fetchResource: FetchResource,
  convertFeed: (feed: Feed) => SourceContent | Promise<SourceContent>,
): Promise<SourceUpdate> {
  const request = { url: target.fetchUrl, validators: target.validators };
  return fetchIfChanged(request, fetchResource, async (document) => {
    const { stepRunner = runSteps } = target;
    const feed = await stepRunner(parseFeedInSteps(document.body, document.url));
    if (feed === null) throw new SourceError("noFeed", "The body is not RSS, Atom or JSON Feed.");
    return {
      ...(await convertFeed(feed)),
      status: "changed",
      validators: document.validators,
      permanentUrl: document.isPermanentRedirect ? document.url : null,
    };
  });
}

async function convertArticleFeed(feed: Feed, target: FetchTarget): Promise<SourceContent> {
  const { id: sourceId, fetchUrl: feedUrl, stepRunner = runSteps } = target;
  const entries = await stepRunner(createEntries(feed, { sourceId, feedUrl }));
  return { title: feed.title, siteUrl: feed.siteUrl, entries };
}

/** RSS, Atom and JSON Feed: the provider of every address that no platform claims. */
export const feedProvider: SourceProvider = {
  id: "feed",
  kind: "feed",
  getSourceUrl: (url) => cleanUrl(url.href),
  fetchUpdate: (target, fetchResource) =>
    fetchFeedUpdate(target, fetchResource, (feed) => convertArticleFeed(feed, target)),
};
