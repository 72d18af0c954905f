import { UNKNOWN_ROW } from "./keyIndex";
import { createTextEncoder } from "./modelInput";

const keyIndex = { modelChecksum: 0, findRow: () => UNKNOWN_ROW };
const encodeText = createTextEncoder(keyIndex, async () => undefined);

test("a long text is encoded in several steps", async () => {
  const yieldControl = jest.fn();
  await createTextEncoder(keyIndex, yieldControl)("word ".repeat(600), "en");
  expect(yieldControl.mock.calls.length).toBeGreaterThan(10);
});

test("a dateline after a byline is left out", async () => {
  expect(await encodeText("By Ada Okoro\nKASAMBE (WNS) — The lake rose.", "en")).toEqual(
    await encodeText("By Ada Okoro\nThe lake rose.", "en"),
  );
});

test("an opening clause before a dash is kept", async () => {
  expect(await encodeText("Kasambe port — the largest — closed.", "en")).toEqual(
    await encodeText("Kasambe port, the largest, closed.", "en"),
  );
});
