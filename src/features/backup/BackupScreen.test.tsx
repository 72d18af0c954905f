import { putHighlights } from "@test/createSyncDevice";
import { createTestServices } from "@test/createTestServices";
import { renderScreens } from "@test/renderScreens";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { FileTooLargeError, pickFile } from "@/services/files/pickFile";
import { saveFile } from "@/services/files/saveFile";

import { BackupScreen } from "./BackupScreen";

jest.mock("@/services/files/saveFile", () => ({ saveFile: jest.fn() }));
jest.mock("@/services/files/pickFile", () => ({
  ...jest.requireActual("@/services/files/pickFile"),
  pickFile: jest.fn(),
}));

const createFile = async (text) => ({ name: "file", bytes: new TextEncoder().encode(text) });

test("an exported file restores on another device", async () => {
  const services = createTestServices();
  await putHighlights(services.database, ["a", "b"]);
  renderScreens({ Backup: BackupScreen }, services);
  fireEvent.press(await screen.findByText("Export a backup"));
  await waitFor(() => expect(saveFile).toHaveBeenCalled());
  screen.unmount();

  pickFile.mockImplementation(() => createFile(saveFile.mock.calls[0][1]));
  renderScreens({ Backup: BackupScreen }, createTestServices());
  fireEvent.press(await screen.findByText("Restore from a file"));
  expect(await screen.findByText(/2 items were added or updated/)).toBeVisible();
});

test.each([
  [/isn’t an Endpaper backup/, () => createFile("<opml/>")],
  [/newer Endpaper/, () => createFile('{"format":"endpaper-backup","version":99}')],
  [/over the 100 MB limit/, () => Promise.reject(new FileTooLargeError())],
])("a refused file is explained with %s", async (message, openFile) => {
  pickFile.mockImplementation(openFile);
  renderScreens({ Backup: BackupScreen }, createTestServices());
  fireEvent.press(await screen.findByText("Restore from a file"));
  expect(await screen.findByText(message)).toBeVisible();
});
