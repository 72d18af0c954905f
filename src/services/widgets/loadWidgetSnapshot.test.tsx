import { getStateFromPath } from "@react-navigation/native";
import { createTestServices } from "@test/createTestServices";
import { createItem, createSource } from "@test/factories";

import { linking } from "@/app/navigation/linking";
import { finishEdition, getCurrentEdition } from "@/database/repositories/editions";
import { linkItemsToSource, saveItem } from "@/database/repositories/items";
import { setStoriesRead } from "@/database/repositories/readStates";
import { saveSettings } from "@/database/repositories/settings";
import { addSources } from "@/database/repositories/sources";
import { DEFAULT_PAPER_ID } from "@/domain/papers/paper";
import { HOUR } from "@/domain/time";

import { loadWidgetSnapshot } from "./loadWidgetSnapshot";

let services;

beforeEach(() => {
  services = createTestServices();
});

/** Stores the items in the default paper, the first as the newest. */
async function storeItems(...overrides) {
  const source = createSource();
  await addSources(services.database, [source], [DEFAULT_PAPER_ID]);
  for (const [index, fields] of overrides.entries()) {
    const item = createItem({ publishedAt: Date.now() - index * HOUR, ...fields });
    await saveItem(services.database, item);
    await linkItemsToSource(services.database, [item.id], source.id);
  }
}

async function buildEdition() {
  await services.editions.rebuildPaper(DEFAULT_PAPER_ID);
  return getCurrentEdition(services.database, DEFAULT_PAPER_ID);
}

function resolveRoute(url) {
  return getStateFromPath(url.replace("endpaper://", ""), linking.config).routes.at(-1);
}

test("invites a reader without sources to add some", async () => {
  const snapshot = await loadWidgetSnapshot(services);
  expect(snapshot.status).toBe("Add sources");
  expect(resolveRoute(snapshot.url).name).toBe("AddSources");
});

test("says when the sources have published nothing", async () => {
  await storeItems();
  expect((await loadWidgetSnapshot(services)).headline).toBe("Nothing new yet");
});

test("shows the unread count and links to the top story in its edition", async () => {
  await storeItems({ id: "top", title: "Pier reopens", sourceName: "Harbour Times" }, {});
  const edition = await buildEdition();
  const snapshot = await loadWidgetSnapshot(services);
  expect(snapshot).toMatchObject({
    headline: "Pier reopens",
    detail: "Harbour Times",
    status: "2 unread stories",
  });
  expect(resolveRoute(snapshot.url)).toMatchObject({
    name: "Article",
    params: { itemId: "top", editionId: edition.id },
  });
});

test("moves on to the next story once the top one is read", async () => {
  await storeItems({ id: "top" }, { title: "Second" });
  await buildEdition();
  await setStoriesRead(services.database, ["top"], true);
  expect(await loadWidgetSnapshot(services)).toMatchObject({
    headline: "Second",
    status: "1 unread story",
  });
});

test("previews an edition that has not been built, without building it", async () => {
  await storeItems({ id: "top" });
  expect((await loadWidgetSnapshot(services)).url).toBe("endpaper://article/top");
  expect(await getCurrentEdition(services.database, DEFAULT_PAPER_ID)).toBeNull();
});

test("is up to date after the final card, even with skipped stories", async () => {
  await storeItems({}, {});
  await finishEdition(services.database, (await buildEdition()).id);
  const snapshot = await loadWidgetSnapshot(services);
  expect(snapshot).toMatchObject({ headline: "You’re up to date", detail: "2 stories" });
  expect(resolveRoute(snapshot.url).name).toBe("Tabs");
});

test("shows a content warning in place of the headline", async () => {
  await storeItems({ title: "Hidden", contentWarning: "Injury" });
  expect((await loadWidgetSnapshot(services)).headline).toBe("Injury");
});

test("speaks the stored language although no screen has applied it", async () => {
  await saveSettings(services.database, { language: "ar" });
  expect(await loadWidgetSnapshot(services)).toMatchObject({
    status: "إضافة مصادر",
    isRightToLeft: true,
  });
});

test("uses the reader's accent in both colour schemes", async () => {
  await saveSettings(services.database, { accent: "plum", theme: "dark" });
  expect(await loadWidgetSnapshot(services)).toMatchObject({
    lightColors: { surface: "#FAF8F3", accent: "#8A3485" },
    darkColors: { surface: "#1B1D1E", accent: "#E8A2E2" },
  });
});
