export const MAX_PUSH_RECORD_COUNT = 500;
/** Leaves room below the server's 2 MiB for the rest of the request body. */
const MAX_PUSH_BYTES = 2_000_000;

/** Returns the leading `entries` whose records fit into one request, and at least one. */
export function takePushBatch<Entry extends { record: object }>(entries: Entry[]): Entry[] {
  const encoder = new TextEncoder();
  let byteCount = 0;
  const overflowIndex = entries.findIndex(({ record }, index) => {
    byteCount += encoder.encode(JSON.stringify(record)).length;
    return index === MAX_PUSH_RECORD_COUNT || (index > 0 && byteCount > MAX_PUSH_BYTES);
  });
  return overflowIndex === -1 ? entries : entries.slice(0, overflowIndex);
}
