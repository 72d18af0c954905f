import { buildLexicon } from "./lexicon";

const createPairs = (...pairs) =>
  pairs.map(([foreign, english]) => ({ foreign, english, weight: 1 }));

test("a dictionary's common translation outranks its rare one", () => {
  const terms = createPairs(["bahari", "brine"], ["bahari", "sea"]);
  const lexicon = buildLexicon("sw", { terms, sentences: [] }, new Map([["sea", 1e-4]]));
  expect(lexicon.get("bahari").map(([english]) => english)).toEqual(["sea", "brine"]);
});

test("sentence pairs give translations of words that no dictionary has", () => {
  const sentences = createPairs(
    ["mbwa na paka", "dog and cat"],
    ["mbwa hulala", "dogs sleep"],
    ["paka hulala", "cats sleep"],
  );
  const lexicon = buildLexicon("sw", { terms: [], sentences }, new Map());
  expect([lexicon.get("mbwa")[0][0], lexicon.get("hulala")[0][0]]).toEqual(["dog", "sleep"]);
});
