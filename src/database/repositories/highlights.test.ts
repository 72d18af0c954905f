import { createTestDatabase } from "@test/createTestDatabase";
import { createItem } from "@test/factories";

import { MAX_QUOTE_LENGTH } from "@/domain/records/limits";

import { addHighlight, getItemHighlights, QuoteTooLongError } from "./highlights";
import { updateRecord } from "./records";

const TEXT = "The pilots waited until the tide turned.\nBy noon every boat was home.";
const item = createItem();

function highlightQuote(database, id, quote, plainText = TEXT) {
  const startOffset = plainText.indexOf(quote);
  const range = { startOffset, endOffset: startOffset + quote.length };
  return addHighlight(database, { id, item, plainText, range });
}

test("a selection absorbs the highlights that it overlaps, with their notes", async () => {
  const database = createTestDatabase();
  await highlightQuote(database, "first", "the tide");
  await highlightQuote(database, "second", "By noon every");
  await updateRecord(database, "highlight", "first", { note: "When?" });
  await updateRecord(database, "highlight", "second", { note: "All of them?" });

  await highlightQuote(database, "third", "tide turned.\nBy noon");

  expect(await getItemHighlights(database, item.id)).toMatchObject([
    { id: "first", text: "the tide turned.\nBy noon every", note: "When?\n\nAll of them?" },
  ]);
});

test("overlap is judged by where a highlight is now, not by its stored offsets", async () => {
  const database = createTestDatabase();
  await highlightQuote(database, "first", "The pilots");

  await highlightQuote(database, "second", "Updated", `Updated on Monday.\n${TEXT}`);

  expect(await getItemHighlights(database, item.id)).toHaveLength(2);
});

test("a selection past the limit is refused, and nothing changes", async () => {
  const database = createTestDatabase();
  const text = TEXT + "x".repeat(MAX_QUOTE_LENGTH);
  await highlightQuote(database, "first", "the tide", text);

  await expect(highlightQuote(database, "second", text, text)).rejects.toThrow(QuoteTooLongError);

  expect(await getItemHighlights(database, item.id)).toMatchObject([{ text: "the tide" }]);
});
