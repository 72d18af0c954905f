import { statSync } from "node:fs";

import { loadTestEmbedder } from "@test/loadTestEmbedder";
import { FERRY_REPORTS } from "@test/newsTexts";
import fc from "fast-check";

import { getCosine } from "@/domain/grouping/sparseVector";

test("the model files total at most 12 MB", () => {
  const sizes = ["story-embedding.onnx", "story-embedding-keys.bin"].map(
    (name) => statSync(`assets/model/${name}`).size,
  );
  expect(sizes[0] + sizes[1]).toBeLessThanOrEqual(12_000_000);
});

test("a text's vectors have unit length", async () => {
  const { opening, body } = await (await loadTestEmbedder()).embedText(FERRY_REPORTS.en, "en");
  expect(getCosine(opening, opening)).toBeCloseTo(1, 1);
  expect(getCosine(body, body)).toBeCloseTo(1, 1);
});

test("words without a shared spelling match through the lexicon", async () => {
  const embedder = await loadTestEmbedder();
  const english = await embedder.embedText("island fog wheat shark bridge", "en");
  const french = await embedder.embedText("île brouillard blé requin pont", "fr");
  expect(getCosine(english.body, french.body)).toBeGreaterThan(0.7);
});

test("an empty text has no features", async () => {
  expect((await (await loadTestEmbedder()).embedText("", null)).body).toHaveLength(0);
});

test("any text gives at most 64 distinct features in ascending order", async () => {
  const embedder = await loadTestEmbedder();
  const texts = fc.oneof(
    fc.string({ unit: "binary", maxLength: 400, size: "max" }),
    fc.lorem({ maxCount: 400 }),
  );
  const languages = fc.constantFrom("en", "de", "ar", "am", "ja", "zu", "tr", null);
  await fc.assert(
    fc.asyncProperty(texts, languages, async (text, language) => {
      const ids = Array.from((await embedder.embedText(text, language)).body, (x) => x >>> 8);
      expect(ids.length).toBeLessThanOrEqual(64);
      expect(ids).toEqual([...new Set(ids)].sort((left, right) => left - right));
    }),
    { seed: 3 },
  );
});
