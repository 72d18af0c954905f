import { FetchError } from "./fetch-error.js";
import type { Validators } from "./fetch.schemas.js";

const MAX_URL_LENGTH = 8_192;
const USER_AGENT = "Mozilla/5.0 (compatible; Endpaper/1.0; feed reader)";
const HEADER_VALUE_PATTERN = /^[\x20-\x7e\x80-\xff]{1,1024}$/;

/** The client of a request. `signal` aborts when it disconnects. */
export interface FetchCaller {
  installationId: string;
  signal: AbortSignal;
}

export interface UpstreamRequest {
  url: URL;
  /** The installation whose limits the request counts toward. */
  installationId: string;
  accept: string;
  /** Receives the lowercase media type, or an empty string. False skips the download. */
  isMediaTypeAccepted: (mediaType: string) => boolean;
  validators?: Validators;
  signal?: AbortSignal;
}

/** Accepts HTTP(S) URLs without credentials, and drops the fragment. */
export function parseUpstreamUrl(text: string, base?: URL): URL {
  const url = text.length <= MAX_URL_LENGTH ? URL.parse(text, base?.href) : null;
  if (!url || !/^https?:$/.test(url.protocol) || url.username || url.password) {
    throw new FetchError("invalidUrl");
  }
  url.hash = "";
  return url;
}

/** Builds the headers of one hop, so that nothing host-specific follows a redirect. */
export function buildHeaders(url: URL, request: UpstreamRequest): Record<string, string> {
  const headers: Record<string, string> = { "User-Agent": USER_AGENT, "Accept": request.accept };
  const { etag, lastModified } = request.validators ?? {};
  if (etag && HEADER_VALUE_PATTERN.test(etag)) headers["If-None-Match"] = etag;
  if (lastModified && HEADER_VALUE_PATTERN.test(lastModified)) {
    headers["If-Modified-Since"] = lastModified;
  }
  // Without it, YouTube redirects requests from the EU to a consent page.
  if (/(^|\.)youtube\.com$/.test(url.hostname)) headers.Cookie = "SOCS=CAI";
  return headers;
}
