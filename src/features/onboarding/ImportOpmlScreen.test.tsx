import { createTestServices } from "@test/createTestServices";
import { followTestSources, pressControl, renderWithPurchase } from "@test/sourceScreens";
import { screen } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";

import { MAX_OPML_BYTES } from "@/domain/opml/parseOpml";

import { ImportOpmlScreen } from "./ImportOpmlScreen";

const mockFile = { size: 0, arrayBuffer: jest.fn(), delete: jest.fn() };

jest.mock("expo-document-picker");
jest.mock("expo-file-system", () => ({ File: jest.fn(() => mockFile) }));

beforeEach(() => jest.clearAllMocks());

async function chooseFile(text, { size = text.length, services = createTestServices() } = {}) {
  jest.mocked(getDocumentAsync).mockResolvedValue({ assets: [{ uri: "file:///a", name: "a" }] });
  mockFile.size = size;
  mockFile.arrayBuffer.mockResolvedValue(Uint8Array.from(Buffer.from(text)).buffer);
  renderWithPurchase({ ImportOpml: ImportOpmlScreen }, services);
  await pressControl("Choose a file");
}

test("the summary names the feeds that the free limit pauses", async () => {
  const services = createTestServices();
  await followTestSources(services, 20);
  await chooseFile('<opml><outline xmlUrl="https://a.example/feed"/></opml>', { services });
  expect(await screen.findByText("Paused past the free limit")).toBeOnTheScreen();
  expect(screen.queryByText("Added")).toBeNull();
});

test("a file above the size limit is refused unread, and its copy is deleted", async () => {
  await chooseFile("<opml/>", { size: MAX_OPML_BYTES + 1 });
  expect(await screen.findByText(/larger than 5 MB/)).toBeOnTheScreen();
  expect(mockFile.arrayBuffer).not.toHaveBeenCalled();
  expect(mockFile.delete).toHaveBeenCalled();
});

test.each([
  ["<html></html>", /isn’t an OPML file/],
  ["<opml><body/></opml>", /has no feeds/],
])("the file %j is explained", async (text, message) => {
  await chooseFile(text);
  expect(await screen.findByText(message)).toBeOnTheScreen();
});
