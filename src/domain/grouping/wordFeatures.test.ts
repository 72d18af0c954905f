import { getFeatureId, getStemKey, UNKNOWN_ROW } from "./keyIndex";
import { getWordTerms } from "./wordFeatures";

const ROWS_BY_KEY = new Map([
  [getStemKey("nl", "noord"), 1],
  [getStemKey("nl", "korea"), 2],
  [getStemKey("en", "korea"), 3],
]);
const keyIndex = { modelChecksum: 0, findRow: (key) => ROWS_BY_KEY.get(key) ?? UNKNOWN_ROW };

function getSpellingTerm(name, language) {
  const terms = getWordTerms(keyIndex, name, language, true);
  return terms.find((term) => term.featureId === getFeatureId(name));
}

test("a name's spelling that English lacks has the frequency of its translation", () => {
  expect(getSpellingTerm("noord", "nl").row).toBe(1);
});

test("a name's spelling that English has keeps its English frequency", () => {
  expect(getSpellingTerm("korea", "nl").row).toBe(3);
});

test("a name of two letters weighs less than a longer one", () => {
  expect(getSpellingTerm("ri", "en").weight).toBeLessThan(getSpellingTerm("kim", "en").weight);
});
