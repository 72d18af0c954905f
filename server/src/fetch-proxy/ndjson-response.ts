import { PassThrough } from "node:stream";
import { pipeline } from "node:stream/promises";
import { constants, createGzip } from "node:zlib";
import type { Response } from "express";

export const NDJSON_MEDIA_TYPE = "application/x-ndjson";
/** An empty line tells the client and any proxy that the server is waiting for slow origins. */
const HEARTBEAT_MILLISECONDS = 5_000;
/** Frees the buffered results of a client that stopped reading. */
const SOCKET_TIMEOUT_MILLISECONDS = 60_000;

type ProduceLines = (writeLine: (line: unknown) => Promise<void>) => Promise<void>;

/**
 * Streams JSON lines, each compressed and flushed by itself. `writeLine` resolves when the socket
 * has room for more, or has closed.
 */
export async function streamJsonLines(
  response: Response,
  produceLines: ProduceLines,
): Promise<void> {
  // The compression middleware cannot report when a line has left its buffer.
  const isCompressed = response.req.acceptsEncodings("gzip") === "gzip";
  const stream = isCompressed ? createGzip({ flush: constants.Z_SYNC_FLUSH }) : new PassThrough();
  if (isCompressed) response.setHeader("Content-Encoding", "gzip");
  response.setHeader("Content-Type", NDJSON_MEDIA_TYPE);
  response.setHeader("Cache-Control", "no-store, no-transform");
  response.setHeader("X-Accel-Buffering", "no");
  response.setTimeout(SOCKET_TIMEOUT_MILLISECONDS, () => response.destroy());
  response.flushHeaders();

  const sent = pipeline(stream, response).catch(() => undefined);
  const writeText = (text: string) =>
    Promise.race([sent, new Promise<void>((resolve) => stream.write(text, () => resolve()))]);
  const heartbeat = setInterval(() => void writeText("\n"), HEARTBEAT_MILLISECONDS);
  try {
    await produceLines((line) => writeText(`${JSON.stringify(line)}\n`));
  } finally {
    clearInterval(heartbeat);
  }
  stream.end();
  await sent;
}
