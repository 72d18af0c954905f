import { Router, type Request, type Response } from "express";

import { getPastDate } from "../sampleServer/sampleClock";
import { getImageUrl, getLimit, RATE_LIMITED_ACCOUNT, sendRateLimit } from "./replies";
import {
  findPost,
  findSocialAccount,
  getAncestors,
  getTimeline,
  OTHER_ACCOUNT,
  type Post,
  type SocialAccount,
} from "./socialAccounts";

function createAuthor({ name, displayName }: SocialAccount) {
  const did = `did:plc:${name}`;
  const labels = name === "private" ? [{ src: did, val: "!no-unauthenticated" }] : [];
  return { did, handle: `${name}.bsky.social`, displayName, labels };
}

function createReference(owner: SocialAccount, post: Post) {
  const { did } = createAuthor(post.isByOtherAccount ? OTHER_ACCOUNT : owner);
  return { uri: `at://${did}/app.bsky.feed.post/${post.id}`, cid: `bafy${post.id}` };
}

function createPostView(request: Request, owner: SocialAccount, post: Post) {
  const createdAt = getPastDate(post.ageMinutes).toISOString();
  const text = post.linkUrl ? `${post.text} ${post.linkUrl}` : post.text;
  const ancestors = getAncestors(post).map((ancestor) => createReference(owner, ancestor));
  const imageUrl = post.imageName && getImageUrl(request, post.imageName);
  const linkFacet = {
    index: { byteStart: Buffer.byteLength(post.text) + 1, byteEnd: Buffer.byteLength(text) },
    features: [{ $type: "app.bsky.richtext.facet#link", uri: post.linkUrl }],
  };
  return {
    ...createReference(owner, post),
    author: createAuthor(post.isByOtherAccount ? OTHER_ACCOUNT : owner),
    indexedAt: createdAt,
    likeCount: 412,
    labels: post.contentWarning ? [{ val: "!warn" }] : [],
    record: {
      $type: "app.bsky.feed.post",
      text,
      createdAt,
      langs: ["en"],
      facets: post.linkUrl ? [linkFacet] : undefined,
      reply: post.parentId ? { root: ancestors[0], parent: ancestors.at(-1) } : undefined,
    },
    embed: imageUrl && {
      $type: "app.bsky.embed.images#view",
      images: [
        {
          thumb: imageUrl,
          fullsize: imageUrl,
          alt: "A lighthouse",
          aspectRatio: { width: 1200, height: 750 },
        },
      ],
    },
  };
}

function createThreadView(request: Request, owner: SocialAccount, post: Post): object {
  return {
    $type: "app.bsky.feed.defs#threadViewPost",
    post: createPostView(request, owner, post),
    replies: owner.posts
      .filter((reply) => reply.parentId === post.id)
      .map((reply) => createThreadView(request, owner, reply)),
  };
}

function createFeedPage(request: Request, account: SocialAccount) {
  const timeline = getTimeline(account);
  const startIndex = Number(request.query.cursor ?? 0);
  const endIndex = startIndex + getLimit(request, 50, 100);
  const pagePosts = timeline.slice(startIndex, endIndex);
  const repostReason = { $type: "app.bsky.feed.defs#reasonRepost", by: createAuthor(account) };
  return {
    // The real service drops a reply unless its whole chain is in the same page.
    feed: pagePosts
      .filter((post) => getAncestors(post).every((ancestor) => pagePosts.includes(ancestor)))
      .map((post) => ({
        post: createPostView(request, account, post),
        reason: post.isByOtherAccount && repostReason,
      })),
    cursor: endIndex < timeline.length ? String(endIndex) : undefined,
  };
}

/** Sends `createBody` of the account that the handle or DID `actor` names, or its error reply. */
function replyWithAccount(
  response: Response,
  actor: unknown,
  errorMessage: string,
  createBody: (account: SocialAccount) => object,
): void {
  const name = String(actor).replace(/^did:plc:|\.bsky\.social$/, "");
  const account = findSocialAccount(name);
  if (account) response.json(createBody(account));
  else if (name === RATE_LIMITED_ACCOUNT) sendRateLimit(response, { error: "RateLimitExceeded" });
  else response.status(400).json({ error: "InvalidRequest", message: errorMessage });
}

export const blueskyRouter = Router()
  .get("/xrpc/com.atproto.identity.resolveHandle", (request, response) =>
    replyWithAccount(response, request.query.handle, "Unable to resolve handle", (account) => ({
      did: createAuthor(account).did,
    })),
  )
  .get("/xrpc/app.bsky.actor.getProfile", (request, response) =>
    replyWithAccount(response, request.query.actor, "Profile not found", createAuthor),
  )
  .get("/xrpc/app.bsky.feed.getAuthorFeed", (request, response) =>
    replyWithAccount(response, request.query.actor, "Profile not found", (account) =>
      createFeedPage(request, account),
    ),
  )
  .get("/xrpc/app.bsky.feed.getPostThread", (request, response) => {
    const match = findPost(String(request.query.uri).split("/").at(-1));
    if (!match) return response.status(400).json({ error: "NotFound", message: "Post not found" });
    response.json({ thread: createThreadView(request, match.account, match.post) });
  });
