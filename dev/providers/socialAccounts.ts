export interface Post {
  /** Decimal digits, higher for newer posts. */
  id: string;
  text: string;
  ageMinutes: number;
  /** The post that this one continues. */
  parentId?: string;
  imageName?: string;
  linkUrl?: string;
  contentWarning?: string;
  /** A post by OTHER_ACCOUNT: a reply when it has `parentId`, otherwise a repost. */
  isByOtherAccount?: true;
}

export interface SocialAccount {
  name: string;
  displayName: string;
  /** Oldest first. */
  posts: Post[];
}

export const OTHER_ACCOUNT: SocialAccount = { name: "other", displayName: "Pavel Rook", posts: [] };

const LIGHTHOUSE_THREAD: Post[] = [
  {
    id: "1001",
    ageMinutes: 505,
    imageName: "lighthouse-23",
    text: "Why no two lighthouses blink alike: a short thread from someone who has repaired them for nineteen years.",
  },
  {
    id: "1002",
    ageMinutes: 504,
    parentId: "1001",
    text: "Every light has a “character”, a rhythm printed beside it on the chart. Ours gives three white flashes every twenty seconds. Count them from a dark deck and you know exactly which rock you are about to miss.",
  },
  {
    id: "1003",
    ageMinutes: 503,
    parentId: "1002",
    text: "The lamp itself never blinks. A two-tonne lens turns around it, so finely balanced that I can set it moving with one finger, and each glass panel sweeps a beam past your eye.",
  },
  {
    id: "1004",
    ageMinutes: 502,
    parentId: "1003",
    isByOtherAccount: true,
    text: "Great thread! Do you sell postcards?",
  },
  {
    id: "1005",
    ageMinutes: 501,
    parentId: "1003",
    linkUrl: "https://example.org/light-list",
    text: "By day the paint does the same job: stripes, spirals, chequers. And yes, skippers with satellite navigation still ring us within the hour when a bulb fails. The full list of rhythms is here:",
  },
  {
    id: "1006",
    ageMinutes: 300,
    isByOtherAccount: true,
    text: "Reposted: my sourdough has finally risen.",
  },
];

/** A thread whose root and last part are separated by more than one page of other posts. */
const PAGED_POSTS: Post[] = [
  { id: "2000", ageMinutes: 900, text: "Start of the long survey thread." },
  ...Array.from({ length: 110 }, (_, index) => ({
    id: String(2001 + index),
    ageMinutes: 800 - index * 5,
    text: `Tide reading number ${index + 1}.`,
  })),
  { id: "2200", ageMinutes: 10, parentId: "2000", text: "End of the long survey thread." },
];

const SOCIAL_ACCOUNTS: SocialAccount[] = [
  { name: "ines", displayName: "Ines Calloway", posts: LIGHTHOUSE_THREAD },
  { name: "empty", displayName: "Empty Account", posts: [] },
  { name: "paged", displayName: "Tide Survey", posts: PAGED_POSTS },
  {
    name: "warning",
    displayName: "Book Club",
    posts: [
      {
        id: "3000",
        ageMinutes: 60,
        contentWarning: "Spoilers for the last chapter",
        text: "The ferryman was the narrator all along.",
      },
    ],
  },
  {
    name: "private",
    displayName: "Private Account",
    posts: [{ id: "4000", ageMinutes: 60, text: "Only for people who are signed in." }],
  },
];

export function findSocialAccount(name: unknown): SocialAccount | undefined {
  return SOCIAL_ACCOUNTS.find((account) => account.name === name);
}

export function findPost(id: unknown): { account: SocialAccount; post: Post } | undefined {
  return SOCIAL_ACCOUNTS.flatMap((account) =>
    account.posts.map((post) => ({ account, post })),
  ).find(({ post }) => post.id === id);
}

/** Returns the account's own posts and reposts, newest first. */
export function getTimeline(account: SocialAccount): Post[] {
  return account.posts.filter((post) => !(post.isByOtherAccount && post.parentId)).reverse();
}

/** Returns the posts above `post` in its thread, starting at the root. */
export function getAncestors(post: Post): Post[] {
  const parent = findPost(post.parentId)?.post;
  return parent ? [...getAncestors(parent), parent] : [];
}
