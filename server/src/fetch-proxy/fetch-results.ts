import { hashText } from "../common/hashing.js";
import { decodeBody } from "./decode-body.js";
import { FetchError } from "./fetch-error.js";
import type { FetchResult, OkResult, Validators } from "./fetch.schemas.js";
import type { UpstreamResponse } from "./upstream.service.js";

export function createOkResult(
  { url, isPermanentRedirect, headers }: UpstreamResponse,
  bytes: Buffer,
  transformBody: (text: string) => string = (text) => text,
): OkResult {
  const contentType = headers.get("Content-Type");
  let body: string;
  try {
    body = transformBody(decodeBody(bytes, contentType));
  } catch {
    // For example a charset without a decoder. It must fail this request, not its batch.
    throw new FetchError("unsupportedContent");
  }
  const validators = {
    etag: headers.get("ETag"),
    lastModified: headers.get("Last-Modified"),
    bodyHash: hashText(body),
  };
  return { status: "ok", url: url.href, isPermanentRedirect, contentType, body, validators };
}

/** A 304 response can carry newer validators. */
export function refreshValidators(previous: Validators, { headers }: UpstreamResponse): Validators {
  return {
    etag: headers.get("ETag") ?? previous.etag,
    lastModified: headers.get("Last-Modified") ?? previous.lastModified,
    bodyHash: previous.bodyHash,
  };
}

/** Returns a "notModified" result when the client has this body already, and otherwise null. */
export function getNotModifiedResult(
  current: Validators,
  known: Validators | undefined,
): FetchResult | null {
  const isUnchanged = known?.bodyHash
    ? known.bodyHash === current.bodyHash
    : current.etag !== null && known?.etag === current.etag;
  return isUnchanged ? { status: "notModified", validators: current } : null;
}
