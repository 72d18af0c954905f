import { getCurrentEdition } from "@/database/repositories/editions";
import { setStoriesRead } from "@/database/repositories/readStates";
import { addSources } from "@/database/repositories/sources";
import { DEFAULT_PAPER_ID } from "@/domain/papers/paper";
import { HOUR } from "@/domain/time";

import { createTestServices } from "./createTestServices";
import { createSource } from "./factories";

export const MORNING = new Date(2026, 2, 10, 7).getTime();

/** The services of the running test, on which the functions below act. */
export let services: ReturnType<typeof createTestServices>;

beforeEach(() => {
  setTime(MORNING);
  startServices();
});
afterEach(() => jest.restoreAllMocks());

export function startServices(overrides?: Parameters<typeof createTestServices>[0]): void {
  services = createTestServices(overrides);
}

export function setTime(time) {
  jest.spyOn(Date, "now").mockReturnValue(time);
}

export function createPage(subject) {
  const paragraphs = Array.from({ length: 6 }, (_, paragraphIndex) => {
    const words = Array.from({ length: 30 }, (_, index) => `${subject}${paragraphIndex}w${index}`);
    return `<p>${words.join(" ")}, the report said.</p>`;
  });
  return `<html><body><article><h1>Headline</h1>${paragraphs.join("")}</article></body></html>`;
}

/** Publishes a feed and its pages. An entry's `subject` determines the text of its page. */
export function publishFeed(source, entries) {
  const items = entries.map(({ slug, subject = slug, time = Date.now() - HOUR, guid = slug }) => {
    const link = new URL(`/${slug}`, source.url).href;
    services.web.replies.set(link, createPage(subject));
    return `<item><title>${slug}</title><link>${link}</link><guid>${guid}</guid>
      <pubDate>${new Date(time).toUTCString()}</pubDate><description>On ${slug}…</description></item>`;
  });
  services.web.replies.set(
    source.url,
    `<rss><channel><title>Feed</title>${items.join("")}</channel></rss>`,
  );
}

export async function followSource(entries, overrides = {}) {
  const source = createSource(overrides);
  publishFeed(source, entries);
  await addSources(services.database, [source], [DEFAULT_PAPER_ID]);
  return source;
}

export async function openPaper(paperId = DEFAULT_PAPER_ID) {
  await services.editions.openPaper(paperId);
  return getCurrentEdition(services.database, paperId);
}

export async function refreshPaper() {
  await services.editions.refreshPaper(DEFAULT_PAPER_ID);
  return getCurrentEdition(services.database, DEFAULT_PAPER_ID);
}

export function markRead(edition) {
  const leadIds = edition.cards.map((card) => card.lead.id);
  return setStoriesRead(services.database, leadIds, true);
}

export function getTitles(edition) {
  return edition.cards.map((card) => card.lead.title).sort();
}
