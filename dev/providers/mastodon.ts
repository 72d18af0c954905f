import { escapeUTF8 } from "entities";
import { Router, type Request } from "express";

import { getOrigin } from "../sampleServer/getOrigin";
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

const NOT_FOUND = { error: "Record not found" };

function createAccount(request: Request, { name, displayName }: SocialAccount) {
  const url = `${getOrigin(request)}/@${name}`;
  return { id: name, username: name, acct: name, display_name: displayName, url };
}

function renderContent({ text, linkUrl }: Post): string {
  return `<p>${escapeUTF8(text)}${linkUrl ? ` <a href="${linkUrl}">${linkUrl}</a>` : ""}</p>`;
}

function createStatus(request: Request, owner: SocialAccount, post: Post) {
  const account = createAccount(request, post.isByOtherAccount ? OTHER_ACCOUNT : owner);
  const imageUrl = post.imageName && getImageUrl(request, post.imageName);
  const status = {
    id: post.id,
    created_at: getPastDate(post.ageMinutes).toISOString(),
    edited_at: null,
    uri: `${account.url}/${post.id}`,
    url: `${account.url}/${post.id}`,
    account,
    content: renderContent(post),
    language: "en",
    visibility: post.parentId ? "unlisted" : "public",
    in_reply_to_id: post.parentId ?? null,
    in_reply_to_account_id: post.parentId ? owner.name : null,
    spoiler_text: post.contentWarning ?? "",
    sensitive: Boolean(post.contentWarning),
    media_attachments: imageUrl
      ? [
          {
            id: post.id,
            type: "image",
            url: imageUrl,
            preview_url: imageUrl,
            description: "A lighthouse",
          },
        ]
      : [],
    favourites_count: 412,
    reblog: null,
  };
  const isRepost = post.isByOtherAccount && !post.parentId;
  return isRepost
    ? { ...status, account: createAccount(request, owner), content: "", reblog: status }
    : status;
}

export const mastodonRouter = Router()
  .get("/api/v1/accounts/lookup", (request, response) => {
    const [name] = String(request.query.acct).split("@");
    if (name === RATE_LIMITED_ACCOUNT)
      return sendRateLimit(response, { error: "Too many requests" });
    if (name === "private") {
      return response.status(401).json({ error: "This method requires an authenticated user" });
    }
    const account = findSocialAccount(name);
    if (!account) return response.status(404).json(NOT_FOUND);
    response.json(createAccount(request, account));
  })
  .get("/api/v1/accounts/:id/statuses", (request, response) => {
    const account = findSocialAccount(request.params.id);
    if (!account) return response.status(404).json(NOT_FOUND);
    const maxId = Number(request.query.max_id ?? Infinity);
    const statuses = getTimeline(account)
      .filter((post) => Number(post.id) < maxId)
      .filter((post) => !(post.isByOtherAccount && request.query.exclude_reblogs === "true"))
      .slice(0, getLimit(request, 20, 40));
    response.json(statuses.map((post) => createStatus(request, account, post)));
  })
  .get("/api/v1/statuses/:id{/:context}", (request, response) => {
    const match = findPost(request.params.id);
    if (!match) return response.status(404).json(NOT_FOUND);
    const toStatus = (post: Post) => createStatus(request, match.account, post);
    if (!request.params.context) return response.json(toStatus(match.post));
    response.json({
      ancestors: getAncestors(match.post).map(toStatus),
      descendants: match.account.posts
        .filter((post) => getAncestors(post).includes(match.post))
        .map(toStatus),
    });
  })
  .get("/@:name.rss", (request, response, next) => {
    const account = findSocialAccount(request.params.name);
    if (!account) return next();
    const { url } = createAccount(request, account);
    const items = getTimeline(account)
      .filter((post) => !post.isByOtherAccount)
      .slice(0, getLimit(request, 20, 200))
      .map(
        (post) =>
          `<item><guid>${url}/${post.id}</guid><link>${url}/${post.id}</link><pubDate>${getPastDate(post.ageMinutes).toUTCString()}</pubDate><description>${escapeUTF8(renderContent(post))}</description></item>`,
      );
    response
      .type("application/rss+xml")
      .send(
        `<rss version="2.0"><channel><title>${account.displayName}</title><link>${url}</link>${items.join("")}</channel></rss>`,
      );
  })
  .get("/@:name{/:id}", (request, response, next) => {
    const account = findSocialAccount(request.params.name);
    if (!account) return next();
    response.send(
      `<!doctype html><title>${account.displayName}</title><h1>${account.displayName}</h1>${account.posts.map(renderContent).join("")}`,
    );
  });
