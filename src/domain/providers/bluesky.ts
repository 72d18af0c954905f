import { z } from "zod";

import { createListSchema, optionalText } from "@/domain/feeds/parseJson";
import type { FetchResource } from "@/domain/fetching";
import { SourceError, type SourceUpdate } from "@/domain/sources/types";

import {
  authorSchema,
  convertPostView,
  hasOptedOut,
  type PostView,
  postViewSchema,
} from "./blueskyPosts";
import { BLUESKY_ORIGIN } from "./blueskyText";
import { fetchDocument, fetchIfChanged, ignoreErrors, readJson } from "./requests";
import { buildThreads, createThreadEntries, findOrphanedPosts } from "./threads";
import type { FetchTarget, SourceProvider } from "./types";

const API_URL = "https://public.api.bsky.app/xrpc/";
/** The API reports an unknown handle, profile or post with status 400. */
const STATUS_CODES = { 400: "notFound" } as const;
const MIN_POST_COUNT = 20;
const MAX_PAGE_COUNT = 3;
const MAX_THREAD_REQUEST_COUNT = 5;
const HANDLE_PATTERN =
  /^(?:@((?:[a-z\d-]+\.)+[a-z][a-z\d-]*)|(?:https?:\/\/)?([a-z\d-]+\.bsky\.social)\/?|(?:at:\/\/)?(did:[a-z]+:[\w.:%-]+))$/i;

const pageSchema = z.object({
  cursor: optionalText,
  feed: createListSchema(
    z.object({
      post: postViewSchema,
      reason: z.object({ $type: z.string() }).optional(),
      opThreadPostCount: z.number().optional(),
    }),
  ),
});
const threadNodeSchema = z.object({
  post: postViewSchema,
  replies: z.array(z.unknown()).catch([]),
});

type Page = z.infer<typeof pageSchema>;

function createRequest(methodAndQuery: string) {
  return { url: API_URL + methodAndQuery, statusCodes: STATUS_CODES };
}

/** Returns the handle or DID in a profile, post or RSS address. */
function getActor(url: URL): string | null {
  if (!/^(?:www\.)?bsky\.app$/.test(url.hostname)) return null;
  const actor = /^\/profile\/@?([\w.:-]+)/.exec(url.pathname.replace(/%3A/gi, ":"))?.[1];
  return actor?.toLowerCase() ?? null;
}

/** A source is stored as its RSS address, which other readers can import. */
function createSourceUrl(actor: string): string {
  return `${BLUESKY_ORIGIN}/profile/${actor}/rss`;
}

function parseHandle(input: string): string | null {
  const actor = HANDLE_PATTERN.exec(input)?.slice(1).find(Boolean);
  return actor ? `${BLUESKY_ORIGIN}/profile/${actor}` : null;
}

function getSourceUrl(url: URL): string | null {
  const actor = getActor(url);
  return actor && (actor.startsWith("did:") || url.pathname.endsWith("/rss"))
    ? createSourceUrl(actor)
    : null;
}

/** Handles change, so the source stores the DID. */
async function findSourceUrl(url: URL, fetchResource: FetchResource): Promise<string | null> {
  const handle = getActor(url);
  if (handle === null) return null;
  const request = createRequest(`com.atproto.identity.resolveHandle?handle=${handle}`);
  const schema = z.object({ did: z.string().regex(/^did:[\w.:-]+$/) });
  return createSourceUrl(readJson(await fetchDocument(request, fetchResource), schema).did);
}

function getOwnItems(page: Page): Page["feed"] {
  return page.feed.filter((item) => item.reason?.$type !== "app.bsky.feed.defs#reasonRepost");
}

/** Returns the author's posts that `node` reaches without passing through another account's. */
function collectOwnPosts(node: unknown, did: string): PostView[] {
  const { data } = threadNodeSchema.safeParse(node);
  if (data?.post.author.did !== did) return [];
  return [data.post, ...data.replies.flatMap((reply) => collectOwnPosts(reply, did))];
}

/** The feed omits each reply whose chain to the root crosses a page boundary. */
function findIncompleteRootUris(items: Page["feed"], firstPageCount: number): string[] {
  const posts = items.map((item) => convertPostView(item.post));
  const orphanIds = new Set(findOrphanedPosts(posts).map((post) => post.id));
  const postCounts = new Map(buildThreads(posts).map((thread) => [thread[0].id, thread.length]));
  const rootUris = items.flatMap(({ post, opThreadPostCount }, index) => {
    const rootUri = post.record.reply?.root.uri ?? post.uri;
    const isIncomplete =
      opThreadPostCount === undefined
        ? index >= firstPageCount && (post.replyCount ?? 0) > 0
        : opThreadPostCount > (postCounts.get(rootUri) ?? 0);
    const isOwnThread = rootUri.startsWith(`at://${post.author.did}/`);
    return isOwnThread && (isIncomplete || orphanIds.has(post.uri)) ? [rootUri] : [];
  });
  return [...new Set(rootUris)];
}

async function loadPostViews(firstPage: Page, feedQuery: string, fetchResource: FetchResource) {
  const items = getOwnItems(firstPage);
  const firstPageCount = items.length;
  let { cursor } = firstPage;
  // Filtering follows paging, so a page may hold few posts or none although more exist.
  for (let count = 1; cursor && items.length < MIN_POST_COUNT && count < MAX_PAGE_COUNT; count++) {
    const request = createRequest(`${feedQuery}&cursor=${encodeURIComponent(cursor)}`);
    const page = readJson(await fetchDocument(request, fetchResource), pageSchema);
    items.push(...getOwnItems(page));
    cursor = page.cursor;
  }

  const views = items.map((item) => item.post);

  const rootUris = findIncompleteRootUris(items, firstPageCount);
  for (const uri of rootUris.slice(0, MAX_THREAD_REQUEST_COUNT)) {
    const query = `uri=${encodeURIComponent(uri)}&depth=100&parentHeight=0`;
    const request = createRequest(`app.bsky.feed.getPostThread?${query}`);
    const document = await ignoreErrors(fetchDocument(request, fetchResource), ["notFound"]);
    const thread = document && readJson(document, z.object({ thread: z.unknown() })).thread;
    views.push(...collectOwnPosts(thread, views[0]?.author.did ?? ""));
  }
  return views;
}

async function fetchProfile(actor: string, fetchResource: FetchResource) {
  const request = createRequest(`app.bsky.actor.getProfile?actor=${actor}`);
  return readJson(await fetchDocument(request, fetchResource), authorSchema);
}

function fetchUpdate(target: FetchTarget, fetchResource: FetchResource): Promise<SourceUpdate> {
  const actor = getActor(new URL(target.fetchUrl)) ?? "";
  const feedQuery = `app.bsky.feed.getAuthorFeed?actor=${actor}&filter=posts_and_author_threads&limit=100`;
  const request = { ...createRequest(feedQuery), validators: target.validators };
  return fetchIfChanged(request, fetchResource, async (document) => {
    const firstPage = readJson(document, pageSchema);
    const author =
      getOwnItems(firstPage)[0]?.post.author ?? (await fetchProfile(actor, fetchResource));
    if (hasOptedOut(author)) {
      throw new SourceError("optedOut", "The author has the label !no-unauthenticated.");
    }
    const views = await loadPostViews(firstPage, feedQuery, fetchResource);
    const account = {
      name: author.displayName.trim() || author.handle,
      url: `${BLUESKY_ORIGIN}/profile/${author.did}`,
    };
    return {
      status: "changed",
      title: account.name,
      siteUrl: account.url,
      entries: createThreadEntries(views.map(convertPostView), account),
      validators: document.validators,
      permanentUrl: null,
    };
  });
}

export const blueskyProvider: SourceProvider = {
  id: "bluesky",
  kind: "social",
  parseHandle,
  getSourceUrl,
  findSourceUrl,
  fetchUpdate,
};
