import { createTestServices } from "@test/createTestServices";
import { createHttpError, createRss } from "@test/feedFixtures";
import { followTestSources, pressControl, renderWithPurchase, typeText } from "@test/sourceScreens";
import { act, screen, waitFor } from "@testing-library/react-native";

import { createPaper, getPapers } from "@/database/repositories/papers";
import { getSources } from "@/database/repositories/sources";
import { DIRECTORY } from "@/domain/directory/directory";
import { applyLanguage, i18n } from "@/i18n/i18n";
import { ServerUnreachableError } from "@/services/api/errors";

import { AddSourcesScreen } from "./AddSourcesScreen";
import { getCountryName } from "./directoryRows";
import { getLanguageName } from "./languageNames";

const FEED_URL = "https://news.example.org/feed";
const FIELD_LABEL = "Search, or paste an address";

function renderAddSources(services, params?) {
  renderWithPurchase({ AddSources: AddSourcesScreen }, services, params);
}

function createServicesWithReply(reply) {
  const services = createTestServices();
  services.web.replies.set(FEED_URL, reply);
  return services;
}

async function countPaperSources({ database }) {
  return (await getPapers(database)).map((paper) => paper.sourceIds.length);
}

test("every country and language of the directory has a name", () => {
  const unnamedEntries = DIRECTORY.filter(
    ({ countryCode, language }) =>
      getCountryName(countryCode, i18n.t) === countryCode || getLanguageName(language) === language,
  );
  expect(unnamedEntries).toEqual([]);
});

test("the directory's country names follow a change of language", async () => {
  renderAddSources(createTestServices());
  await pressControl("Africa", "tab");
  await screen.findByText("Across Africa");

  await act(() => applyLanguage("fr"));

  expect(await screen.findByText("Toute l’Afrique")).toBeOnTheScreen();
  await act(() => applyLanguage("en"));
});

describe("a ready-made paper", () => {
  async function chooseAfricaToday(services, buttonName) {
    renderAddSources(services, { section: "readyMade" });
    await pressControl(/^Africa Today/);
    await pressControl(buttonName);
  }

  test("fills the empty default paper without a request", async () => {
    const services = createTestServices();
    await chooseAfricaToday(services, "Start reading");
    await screen.findByText("Front page");
    expect(await countPaperSources(services)).toEqual([10]);
    expect(services.web.requests).toEqual([]);
  });

  test("later becomes a paper of its own", async () => {
    const services = createTestServices();
    await followTestSources(services, 1);
    await chooseAfricaToday(services, "Make it a separate paper");
    await screen.findByText("Front page");
    expect(await countPaperSources(services)).toEqual([1, 10]);
  });

  test("asks for the unlock, and stores nothing, when its sources do not fit", async () => {
    const services = createTestServices();
    await followTestSources(services, 11);
    await chooseAfricaToday(services, "Make it a separate paper");
    await screen.findByText("Pay once, keep it");
    await pressControl("Close");
    await screen.findByRole("button", { name: "Make it a separate paper", disabled: false });
    expect(await countPaperSources(services)).toEqual([11]);
  });
});

test("a directory row follows its source, and unfollows it with Undo", async () => {
  renderAddSources(createTestServices());
  const findRow = (checked) => screen.findByRole("checkbox", { name: /^Daily Nation/, checked });
  await typeText(FIELD_LABEL, "daily nation");

  await pressControl(/^Daily Nation/, "checkbox");
  await findRow(true);
  await pressControl(/^Daily Nation/, "checkbox");
  await findRow(false);
  await pressControl("Undo");

  expect(await findRow(true)).toBeOnTheScreen();
});

describe("an address", () => {
  test("is previewed, and stored only when it is followed", async () => {
    const services = createServicesWithReply(createRss(["<title>Ferry returns</title>"]));
    renderAddSources(services, { address: FEED_URL });
    await screen.findByText("Ferry returns");
    expect(await getSources(services.database)).toEqual([]);

    await pressControl("Follow");

    await screen.findByText("Following Harbour Post");
    expect(await getSources(services.database)).toMatchObject([
      { lastFetchedAt: expect.any(Number) },
    ]);
  });

  test("joins the paper of the paperId parameter", async () => {
    const services = createServicesWithReply(createRss([]));
    await createPaper(services.database, {
      id: "work",
      name: "Work",
      topicKeywords: [],
      isReadyMade: false,
    });
    renderAddSources(services, { address: FEED_URL, paperId: "work" });
    await pressControl("Follow");
    await waitFor(async () => expect(await countPaperSources(services)).toEqual([0, 1]));
  });

  test.each([
    ["No readable feed at this address", createHttpError(404)],
    ["The site took too long to answer", { ...createHttpError(0), code: "timeout" }],
    [
      "Can’t reach Endpaper. Check your connection and try again.",
      () => Promise.reject(new ServerUnreachableError()),
    ],
  ])("stays in the field after the failure %j", async (message, reply) => {
    renderAddSources(createServicesWithReply(reply), { address: FEED_URL });
    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue(FEED_URL);
  });
});
