import { z } from "zod";

import { createListSchema, optionalText } from "@/domain/feeds/parseJson";
import type { FetchResource } from "@/domain/fetching";
import type { SourceUpdate } from "@/domain/sources/types";
import { resolveUrl } from "@/domain/urls";

import { fetchFeedUpdate } from "./feed";
import { convertRssItem, convertStatus, type Status, statusSchema } from "./mastodonPosts";
import {
  ABSENT_RESOURCE_CODES,
  fetchDocument,
  fetchIfChanged,
  ignoreErrors,
  readJson,
} from "./requests";
import { createThreadEntries, findOrphanedPosts, type Post } from "./threads";
import type { FetchTarget, SourceProvider } from "./types";

const PAGE_SIZE = 40;
const MAX_PAGE_COUNT = 3;
const MAX_CONTEXT_REQUEST_COUNT = 3;
const HANDLE_PATTERN = /^(?:acct:)?@?([\w.-]+)@([\w-]+(?:\.[\w-]+)+(?::\d+)?)$/;
const FEED_PATH_PATTERN = /^\/(?:@|users\/)([\w.-]+)\.rss$/;
const PROFILE_PATH_PATTERN =
  /^(?:\/deck|\/web)?\/(?:@|%40|users\/)([\w.-]+)(?:(?:@|%40)([\w.-]+(?::\d+)?))?(?:\/(?:(?:statuses\/)?\d+|media|with_replies|featured))?\/?$/;

const accountSchema = z.object({ id: z.string(), display_name: optionalText });
const statusesSchema = createListSchema(statusSchema);
const contextSchema = z.object({ ancestors: statusesSchema });
const webfingerSchema = z.object({
  links: createListSchema(z.object({ rel: z.string(), href: z.string() })),
});

/** A source is stored as its RSS address, which other readers can import. */
function createSourceUrl(origin: string, userName: string): string {
  return `${origin}/@${userName.toLowerCase()}.rss`;
}

function parseHandle(input: string): string | null {
  const [, userName, domain] = HANDLE_PATTERN.exec(input) ?? [];
  return domain ? `${domain}/@${userName}@${domain}` : null;
}

function getSourceUrl(url: URL): string | null {
  const userName = FEED_PATH_PATTERN.exec(url.pathname)?.[1];
  return userName ? createSourceUrl(url.origin, userName) : null;
}

/** A handle's domain may differ from the host of its server, which WebFinger names. */
async function findSourceUrl(url: URL, fetchResource: FetchResource): Promise<string | null> {
  const [, userName, domain] = PROFILE_PATH_PATTERN.exec(url.pathname) ?? [];
  if (userName === undefined) return null;
  if (domain === undefined) return createSourceUrl(url.origin, userName);

  const homeOrigin = `${url.protocol}//${domain.toLowerCase()}`;
  const webfingerUrl = `${homeOrigin}/.well-known/webfinger?resource=acct:${userName}@${domain}`;
  const webfinger = await ignoreErrors(
    fetchDocument({ url: webfingerUrl }, fetchResource).then((document) =>
      readJson(document, webfingerSchema),
    ),
    ABSENT_RESOURCE_CODES,
  );
  const actorUrl = resolveUrl(webfinger?.links.find((link) => link.rel === "self")?.href ?? "");
  return createSourceUrl(actorUrl ? new URL(actorUrl).origin : homeOrigin, userName);
}

interface Profile {
  origin: string;
  url: string;
  accountId: string;
  statusesUrl: string;
}

/** Servers that only imitate Mastodon may ignore the request's filters, so they are reapplied. */
function convertOwnStatuses(statuses: Status[], profile: Profile): Post[] {
  const isOwnAccount = (accountId?: string) => !accountId || accountId === profile.accountId;
  return statuses
    .filter((status) => !status.reblog && isOwnAccount(status.account?.id))
    .filter((status) => isOwnAccount(status.in_reply_to_account_id))
    .map((status) => convertStatus(status, profile.url));
}

/** Loads the earlier parts of threads that begin before `firstPage`. */
async function loadPosts(firstPage: Status[], profile: Profile, fetchResource: FetchResource) {
  const posts = convertOwnStatuses(firstPage, profile);
  let page = firstPage;
  for (let pageCount = 1; pageCount < MAX_PAGE_COUNT; pageCount++) {
    const lastId = page[page.length - 1]?.id;
    if (page.length < PAGE_SIZE || findOrphanedPosts(posts).length === 0) break;
    const url = `${profile.statusesUrl}&max_id=${encodeURIComponent(lastId ?? "")}`;
    page = readJson(await fetchDocument({ url }, fetchResource), statusesSchema);
    posts.push(...convertOwnStatuses(page, profile));
  }
  for (const orphan of findOrphanedPosts(posts).slice(0, MAX_CONTEXT_REQUEST_COUNT)) {
    const url = `${profile.origin}/api/v1/statuses/${encodeURIComponent(orphan.id)}/context`;
    const document = await ignoreErrors(fetchDocument({ url }, fetchResource), ["notFound"]);
    const ancestors = document ? readJson(document, contextSchema).ancestors : [];
    posts.push(...convertOwnStatuses(ancestors, profile));
  }
  return posts;
}

async function fetchUpdate(target: FetchTarget, fetchResource: FetchResource) {
  const { origin, pathname } = new URL(target.fetchUrl);
  const userName = FEED_PATH_PATTERN.exec(pathname)?.[1] ?? "";
  const profileUrl = `${origin}/@${userName}`;

  async function fetchFromApi(): Promise<SourceUpdate> {
    const lookupUrl = `${origin}/api/v1/accounts/lookup?acct=${userName}`;
    const account = readJson(await fetchDocument({ url: lookupUrl }, fetchResource), accountSchema);
    const url = `${origin}/api/v1/accounts/${encodeURIComponent(account.id)}/statuses?exclude_replies=true&exclude_reblogs=true&limit=${PAGE_SIZE}`;
    const profile = { origin, url: profileUrl, accountId: account.id, statusesUrl: url };
    const name = removeCustomEmoji(account.display_name) || userName;
    return fetchIfChanged({ url, validators: target.validators }, fetchResource, async (page) => {
      const posts = await loadPosts(readJson(page, statusesSchema), profile, fetchResource);
      return {
        status: "changed",
        title: name,
        siteUrl: profileUrl,
        entries: createThreadEntries(posts, { name, url: profileUrl }),
        validators: page.validators,
        permanentUrl: null,
      };
    });
  }

  // A server may require a login for its API and still publish RSS. A temporary failure does not
  // fall back, because RSS would deliver the parts of each thread as new items.
  const update = await ignoreErrors(fetchFromApi(), ["forbidden", "notFound", "noFeed"]);
  return (
    update ??
    fetchFeedUpdate(target, fetchResource, (feed) => {
      const name = removeCustomEmoji(feed.title) || userName;
      const posts = feed.items.flatMap(convertRssItem);
      const entries = createThreadEntries(posts, { name, url: profileUrl });
      return { title: name, siteUrl: profileUrl, entries };
    })
  );
}

function removeCustomEmoji(name: string): string {
  return name.replace(/:\w+:/g, "").trim();
}

export const mastodonProvider: SourceProvider = {
  id: "mastodon",
  kind: "social",
  isSelfHosted: true,
  parseHandle,
  getSourceUrl,
  findSourceUrl,
  fetchUpdate,
};
