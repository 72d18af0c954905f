import { type Block, getImageUrls, getPlainText } from "@/domain/content/blocks";
import { deriveTitle } from "@/domain/feeds/feedText";
import { appendToGroup } from "@/domain/grouping/appendToGroup";
import type { SourceEntry } from "@/domain/sources/types";
import { createItemId, getUrlKey } from "@/domain/urls";

/** The `contentWarning` of a post that is marked sensitive without a description. */
export const UNSPECIFIED_CONTENT_WARNING = "Sensitive content";

/** A post of the followed account. */
export interface Post {
  id: string;
  /** The id of the post that this one replies to. */
  parentId: string | null;
  url: string;
  publishedAt: number | null;
  language: string | null;
  contentWarning: string | null;
  blocks: Block[];
}

interface Account {
  name: string;
  url: string;
}

/** A root post followed by its descendants. */
type Thread = [Post, ...Post[]];

/** Returns the replies whose parent is not among `posts`. */
export function findOrphanedPosts(posts: Post[]): Post[] {
  const ids = new Set(posts.map((post) => post.id));
  return posts.filter((post) => post.parentId !== null && !ids.has(post.parentId));
}

/** Joins replies to their root, depth first and oldest first. Posts without a root are dropped. */
export function buildThreads(posts: Post[]): Thread[] {
  const newestFirst = [...new Map(posts.map((post) => [post.id, post])).values()].sort(
    (first, second) => (second.publishedAt ?? 0) - (first.publishedAt ?? 0),
  );
  const postsByParentId = new Map<string | null, Post[]>();
  for (const post of newestFirst) {
    appendToGroup(postsByParentId, post.parentId, post);
  }
  const listReplies = (post: Post): Post[] =>
    [...(postsByParentId.get(post.id) ?? [])]
      .reverse()
      .flatMap((reply) => [reply, ...listReplies(reply)]);
  return (postsByParentId.get(null) ?? []).map((root) => [root, ...listReplies(root)]);
}

/** A card must not show the text that a warning covers. */
function getTitle({ contentWarning, blocks }: Post): string {
  if (contentWarning === null) return deriveTitle(getPlainText(blocks));
  return contentWarning === UNSPECIFIED_CONTENT_WARNING ? "" : contentWarning;
}

/** Creates one entry per thread. Its id comes from the root post, so a longer thread updates it. */
export function createThreadEntries(posts: Post[], account: Account): SourceEntry[] {
  return buildThreads(posts).flatMap((thread) => {
    const [root] = thread;
    const blocks = thread.flatMap((post) => post.blocks);
    if (blocks.length === 0) return [];
    const contentWarning = thread.find((post) => post.contentWarning)?.contentWarning ?? null;

    const imageUrl = contentWarning === null ? (getImageUrls(blocks)[0] ?? null) : null;
    return {
      id: createItemId(root.url),
      kind: "post",
      url: root.url,
      title: getTitle(root) || account.name,
      author: account.name,
      publishedAt: root.publishedAt,
      declaredLanguage: root.language,
      imageUrl,
      newsroomKey: getUrlKey(account.url).toLowerCase(),
      contentWarning,
      content: { type: "blocks", blocks },
    };
  });
}
