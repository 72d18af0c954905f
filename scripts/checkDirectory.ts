import { readFileSync } from "node:fs";

import { type CheckedEntry, findDeadEntries } from "./findDeadEntries";

async function checkDirectory(directoryPath: string): Promise<void> {
  const entries: CheckedEntry[] = JSON.parse(readFileSync(directoryPath, "utf8"));
  const deadEntries = await findDeadEntries(entries);
  for (const { reason, title, feedUrl } of deadEntries)
    console.log([reason, title, feedUrl].join("\t"));
  console.log(`${deadEntries.length} of ${entries.length} entries are dead.`);
  process.exitCode = deadEntries.length > 0 ? 1 : 0;
}

// The path is required because the command requests every address in the file.
const directoryPath = process.argv[2];
if (directoryPath === undefined) {
  console.error("Usage: npm run -s check:directory -- <directory.json>");
  process.exit(2);
}
void checkDirectory(directoryPath);
