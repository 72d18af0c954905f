import { createTestServices } from "@test/createTestServices";
import { followTestSources, pressControl, renderWithPurchase, typeText } from "@test/sourceScreens";
import { screen, waitFor } from "@testing-library/react-native";

import {
  addMemberships,
  createPaper,
  getPaper,
  getPapers,
  updatePaper,
} from "@/database/repositories/papers";
import { DEFAULT_PAPER_ID } from "@/domain/papers/paper";

import { PaperEditorScreen } from "./PaperEditorScreen";
import { PapersScreen } from "./PapersScreen";

async function openPapers() {
  const services = createTestServices();
  const [source] = await followTestSources(services, 1);
  await createPaper(services.database, {
    id: "work",
    name: "Work",
    topicKeywords: [],
    isReadyMade: false,
  });
  await addMemberships(services.database, [{ paperId: "work", sourceId: source.id }]);
  renderWithPurchase({ Papers: PapersScreen, PaperEditor: PaperEditorScreen }, services);
  return services.database;
}

async function chooseAction(paperName, actionName) {
  await pressControl(`Actions for ${paperName}`);
  await pressControl(actionName, "menuitem");
}

async function saveEditor() {
  await pressControl("Save");
  await screen.findByText("Your papers");
}

test("a themed paper can move above the default one", async () => {
  const database = await openPapers();
  await chooseAction("Work", "Move up");
  await waitFor(async () =>
    expect((await getPapers(database)).map(({ id }) => id)).toEqual(["work", DEFAULT_PAPER_ID]),
  );
});

test("the default paper can be renamed", async () => {
  await openPapers();
  await chooseAction("Morning", "Rename");
  await typeText("Name", "Daybreak");
  await pressControl("Save");
  expect(await screen.findByText("Daybreak")).toBeOnTheScreen();
});

test("a name that another paper has is refused", async () => {
  await openPapers();
  await chooseAction("Work", "Rename");
  await typeText("Name", " morning ");
  await pressControl("Save");
  expect(await screen.findByText("You already have a paper with this name.")).toBeOnTheScreen();
});

test("the default paper cannot be deleted", async () => {
  await openPapers();
  await pressControl("Actions for Morning");
  await screen.findByRole("menuitem", { name: "Rename" });
  expect(screen.queryByRole("menuitem", { name: "Delete" })).toBeNull();
});

test("Undo restores a deleted paper with its sources", async () => {
  const database = await openPapers();
  const papers = await getPapers(database);
  await chooseAction("Work", "Delete");
  await waitFor(() => expect(screen.queryAllByText("Work").length).toBe(0));

  await pressControl("Undo");

  await screen.findByText("Work");
  expect(await getPapers(database)).toEqual(papers);
});

test("a second themed paper asks for the unlock, and then opens the editor", async () => {
  await openPapers();
  await pressControl(/^New paper/);
  await pressControl("Unlock for $14.99");
  expect(await screen.findByLabelText("Topic keywords")).toBeOnTheScreen();
});

test("keywords are split and deduplicated, and the default name stays translated", async () => {
  const database = await openPapers();
  await pressControl(/^Morning/);
  await typeText("Topic keywords", " Énergie ,energie;\nsolar  power، شمس,");
  await saveEditor();
  expect(await getPaper(database, DEFAULT_PAPER_ID)).toMatchObject({
    name: "",
    topicKeywords: ["Énergie", "solar power", "شمس"],
  });
});

test("saving keeps a change that was synced during the edit", async () => {
  const database = await openPapers();
  await pressControl(/^Work/);
  await pressControl(/^Newsroom/, "checkbox");
  await updatePaper(database, "work", { name: "Office" });
  await saveEditor();
  expect(await getPaper(database, "work")).toMatchObject({ name: "Office", sourceIds: [] });
});

test("leaving the editor with changes asks first", async () => {
  await openPapers();
  await pressControl(/^Work/);
  await typeText("Name", "Office");
  await pressControl("Back");
  await pressControl("Keep editing");
  expect(await screen.findByLabelText("Name")).toHaveDisplayValue("Office");
});
