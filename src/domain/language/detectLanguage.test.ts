import { FERRY_REPORTS } from "@test/newsTexts";

import { detectLanguage } from "./detectLanguage";

test.each(Object.entries(FERRY_REPORTS))("%s overrules a wrong declaration", (language, text) => {
  expect(detectLanguage(text, language === "en" ? "fr-FR" : "en-US")).toBe(language);
});

test.each([
  ["fr_CA", "fr"],
  [" EN-gb", "en"],
  ["english", null],
  [null, null],
])("a very short text declared as %j gives %j", (declaredLanguage, expected) => {
  expect(detectLanguage("Santa Oriana", declaredLanguage)).toBe(expected);
});

test("Yoruba is recognised without tone marks", () => {
  const text = "Awon ara ilu naa jade lati pade gomina ninu oja nitori owo epo ti o ga.";
  expect(detectLanguage(text, "en")).toBe("yo");
});

test("a declared language without a profile is kept, unless the text is English", () => {
  const estonian = "Reisiparvlaev sõitis teisipäeval saare lähedal madalikule ja kõik päästeti.";
  expect(detectLanguage(estonian, "et")).toBe("et");
  expect(detectLanguage(FERRY_REPORTS.en, "et")).toBe("en");
});

test("a short undeclared text is English when English is a close second", () => {
  const text =
    "Police commander Grace Mutendi said that 12 people were taken to hospital and that nobody was missing.";
  expect(detectLanguage(text, null)).toBe("en");
});

test("a short undeclared text in another language keeps that language", () => {
  expect(detectLanguage(FERRY_REPORTS.fr.split("\n")[0], null)).toBe("fr");
});
