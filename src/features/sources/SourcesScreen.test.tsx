import { createTestServices } from "@test/createTestServices";
import { followTestSources, pressControl, renderWithPurchase, typeText } from "@test/sourceScreens";
import { screen } from "@testing-library/react-native";

import { Text } from "@/components";
import { addMemberships, createPaper, getPapers } from "@/database/repositories/papers";
import { updateRecord } from "@/database/repositories/records";
import { addSources, getSources } from "@/database/repositories/sources";
import { saveFetchFailure } from "@/database/repositories/sourceStates";
import { createMailboxSource } from "@/domain/mail/mailbox";

import { SourceDetailScreen } from "./SourceDetailScreen";
import { SourcesScreen } from "./SourcesScreen";

function renderSources(services) {
  const Mail = () => <Text>Mail connection</Text>;
  renderWithPurchase({ Sources: SourcesScreen, SourceDetail: SourceDetailScreen, Mail }, services);
}

async function openSourceInTwoPapers() {
  const services = createTestServices();
  const [source] = await followTestSources(services, 1);
  await createPaper(services.database, {
    id: "work",
    name: "Work",
    topicKeywords: [],
    isReadyMade: false,
  });
  await addMemberships(services.database, [{ paperId: "work", sourceId: source.id }]);
  renderSources(services);
  await pressControl(source.title);
  return { ...services, source };
}

test("an empty list offers to add sources", async () => {
  renderSources(createTestServices());
  expect(await screen.findByRole("button", { name: "Add sources" })).toBeOnTheScreen();
});

test("sources are listed in a reader's alphabetical order", async () => {
  const services = createTestServices();
  const titles = ["Écho", "Radio 2", "Radio 10", "Zone"];
  const sources = await followTestSources(services, titles.length);
  for (const [index, { id }] of sources.entries()) {
    await updateRecord(services.database, "source", id, { title: titles[index] });
  }
  renderSources(services);

  const names = await screen.findAllByText(/^(Écho|Radio \d+|Zone)$/);

  expect(names.map((name) => name.children[0])).toEqual(titles);
});

test("a retry that fails again says so", async () => {
  const services = createTestServices();
  const [source] = await followTestSources(services, 1);
  await saveFetchFailure(services.database, source.id, "timeout", 0);
  renderSources(services);
  await screen.findByText("The site took too long to answer");

  await pressControl(`Retry ${source.title}`);

  expect(await screen.findByText(`${source.title} couldn’t be read`)).toBeOnTheScreen();
});

test("a long list can be searched", async () => {
  const services = createTestServices();
  const sources = await followTestSources(services, 15);
  renderSources(services);
  await typeText("Search your sources", sources[14].title.toUpperCase());
  expect(screen.getAllByText(/^Newsroom/)).toHaveLength(1);
});

test("the sources past the free limit can be removed together", async () => {
  const services = createTestServices();
  await followTestSources(services, 23);
  renderSources(services);
  await screen.findByText(/^3 sources are paused/);

  await pressControl("More");
  await pressControl("Remove sources past the limit", "menuitem");

  expect(await screen.findByText("20 / 20 sources")).toBeOnTheScreen();
});

test("the mailbox opens the Mail screen", async () => {
  const services = createTestServices();
  await addSources(services.database, [createMailboxSource("Newsletters", 0)], []);
  renderSources(services);
  await pressControl("Newsletters");
  expect(await screen.findByText("Mail connection")).toBeOnTheScreen();
});

test("a source can be paused", async () => {
  const { database } = await openSourceInTwoPapers();
  await pressControl(/^Pause/, "switch");
  await screen.findByRole("switch", { checked: true });
  expect(await getSources(database)).toMatchObject([{ isPaused: true }]);
});

test("a source can leave one paper", async () => {
  const { database, source } = await openSourceInTwoPapers();
  await pressControl("Morning", "checkbox");
  await screen.findByRole("checkbox", { name: "Morning", checked: false });
  expect((await getPapers(database)).map((paper) => paper.sourceIds)).toEqual([[], [source.id]]);
});

test("Undo restores a removed source with its papers", async () => {
  const { database, source } = await openSourceInTwoPapers();
  await pressControl("Remove source");
  await screen.findByText("No sources yet");

  await pressControl("Undo");

  await screen.findByText(/^Morning, Work/);
  expect(await getSources(database)).toMatchObject([source]);
});
