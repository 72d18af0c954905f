import { createHash } from "node:crypto";
import { mkdirSync, writeFileSync } from "node:fs";
import { dirname } from "node:path";

import { readPathArgument } from "../evaluation/readPathArgument";
import { encodeEmbeddingGraph } from "./embeddingGraph";
import { getEnglishProbabilities } from "./englishFrequency";
import { buildLexicon, type Lexicon } from "./lexicon";
import { KEY_INDEX_PATH, MODEL_PATH } from "./modelFiles";
import { createModelTables } from "./modelTables";
import { getLexiconLanguages, readLanguageData } from "./translationPairs";

const lexiconDirectory = readPathArgument("npm run build:model -- <lexicon_directory>");

const englishProbabilities = getEnglishProbabilities(lexiconDirectory);
const lexicons = new Map<string, Lexicon>();
for (const language of getLexiconLanguages(lexiconDirectory)) {
  const data = readLanguageData(lexiconDirectory, language);
  const lexicon = buildLexicon(language, data, englishProbabilities);
  lexicons.set(language, lexicon);
  console.log(`${language}: ${lexicon.size} stems`);
}

const tables = createModelTables(lexicons, englishProbabilities);
const model = encodeEmbeddingGraph(tables);
const keyIndex = new Uint32Array(tables.rowKeys.length + 1);
keyIndex[0] = createHash("sha256").update(model).digest().readUInt32BE();
keyIndex.set(tables.rowKeys, 1);

mkdirSync(dirname(MODEL_PATH), { recursive: true });
writeFileSync(MODEL_PATH, model);
writeFileSync(KEY_INDEX_PATH, keyIndex);
console.log(`${tables.rowKeys.length} rows, ${model.byteLength + keyIndex.byteLength} bytes`);
