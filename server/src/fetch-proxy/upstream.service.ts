import { Injectable, type OnApplicationShutdown } from "@nestjs/common";
import { Agent, errors, fetch, type Headers, type Response } from "undici";
import { AddressNotAllowedError, NetworkPolicy } from "../network/network-policy.js";
import { ConcurrencyLimiter } from "../rate-limiting/concurrency-limiter.js";
import { RateLimiterService } from "../rate-limiting/rate-limiter.service.js";
import { parseContentType } from "./decode-body.js";
import { FetchError } from "./fetch-error.js";
import { consumeHostLimits } from "./host-limits.js";
import { MAX_BODY_BYTES, readBody } from "./read-body.js";
import { buildHeaders, parseUpstreamUrl, type UpstreamRequest } from "./upstream-request.js";

export const FETCH_TIMEOUT_SECONDS = 15;
const MAX_REDIRECT_COUNT = 5;
const LARGE_BODY_CONCURRENCY = { perInstallation: 8, perProcess: 24 };
const MAX_RETRY_AFTER_SECONDS = 3_600;
const REDIRECT_STATUSES = new Set([301, 302, 303, 307, 308]);
const PERMANENT_REDIRECT_STATUSES = new Set([301, 308]);

export interface UpstreamResponse {
  url: URL;
  isPermanentRedirect: boolean;
  headers: Headers;
  /** Null when the origin answered a conditional request with 304. */
  bytes: Buffer | null;
}

/** Makes GET requests to allowed addresses, within the limits on time, size, hops and rate. */
@Injectable()
export class UpstreamService implements OnApplicationShutdown {
  private readonly dispatcher: Agent;
  private readonly largeBodies = new ConcurrencyLimiter(LARGE_BODY_CONCURRENCY);

  constructor(
    networkPolicy: NetworkPolicy,
    private readonly rateLimiter: RateLimiterService,
  ) {
    const connect = networkPolicy.createConnector(FETCH_TIMEOUT_SECONDS * 1000);
    this.dispatcher = new Agent({ connect });
  }

  async onApplicationShutdown(): Promise<void> {
    await this.dispatcher.destroy();
  }

  /** Rejects with a FetchError for every failure of the origin. */
  async download(request: UpstreamRequest): Promise<UpstreamResponse> {
    const controller = new AbortController();
    const abort = () => controller.abort(new FetchError("timeout"));
    const timer = setTimeout(abort, FETCH_TIMEOUT_SECONDS * 1000);
    request.signal?.addEventListener("abort", abort);
    if (request.signal?.aborted) abort();
    try {
      return await this.followRedirects(request, controller.signal);
    } finally {
      clearTimeout(timer);
      request.signal?.removeEventListener("abort", abort);
      // Closes the connection of a body that was not read to its end.
      abort();
    }
  }

  private async followRedirects(
    request: UpstreamRequest,
    signal: AbortSignal,
  ): Promise<UpstreamResponse> {
    const redirectStatuses: number[] = [];
    let { url } = request;
    while (redirectStatuses.length <= MAX_REDIRECT_COUNT) {
      await consumeHostLimits(this.rateLimiter, request.installationId, url);
      const response = await fetch(url, {
        dispatcher: this.dispatcher,
        headers: buildHeaders(url, request),
        redirect: "manual",
        signal,
      }).catch(throwFetchError);
      const { status, headers } = response;
      const location = headers.get("Location");
      if (!REDIRECT_STATUSES.has(status) || location === null) {
        const isPermanentRedirect =
          redirectStatuses.length > 0 &&
          redirectStatuses.every((hopStatus) => PERMANENT_REDIRECT_STATUSES.has(hopStatus));
        const bytes = await this.readResponse(response, request);
        return { url, isPermanentRedirect, headers, bytes };
      }
      await response.body?.cancel().catch(throwFetchError);
      redirectStatuses.push(status);
      // Header values arrive as Latin-1, and origins send unescaped UTF-8 paths.
      url = parseUpstreamUrl(Buffer.from(location, "latin1").toString(), url);
    }
    throw new FetchError("tooManyRedirects");
  }

  private async readResponse(
    { status, ok, headers, body }: Response,
    request: UpstreamRequest,
  ): Promise<Buffer | null> {
    if (status === 304 && request.validators) return null;
    if (!ok) {
      const retryAfterSeconds = parseRetryAfter(headers.get("Retry-After"));
      const code = status === 429 ? "rateLimited" : "httpError";
      throw new FetchError(code, { httpStatus: status, retryAfterSeconds });
    }
    const mediaType = parseContentType(headers.get("Content-Type"))?.essence ?? "";
    if (!request.isMediaTypeAccepted(mediaType)) throw new FetchError("unsupportedContent");
    if (Number(headers.get("Content-Length")) > MAX_BODY_BYTES) throw new FetchError("tooLarge");
    if (!body) return Buffer.alloc(0);
    return readBody(body as ReadableStream<Uint8Array>, (read) =>
      this.largeBodies.runTask(request.installationId, read),
    ).catch(throwFetchError);
  }
}

function throwFetchError(error: unknown): never {
  if (error instanceof FetchError) throw error;
  const cause = error instanceof Error ? error.cause : undefined;
  if (cause instanceof AddressNotAllowedError) throw new FetchError("addressNotAllowed");
  throw new FetchError(
    cause instanceof errors.ConnectTimeoutError ? "timeout" : "connectionFailed",
  );
}

/** The header holds whole seconds or an HTTP date. */
function parseRetryAfter(value: string | null): number | null {
  if (value === null) return null;
  const seconds = /^\d+$/.test(value) ? Number(value) : (Date.parse(value) - Date.now()) / 1000;
  return seconds > 0 ? Math.min(Math.ceil(seconds), MAX_RETRY_AFTER_SECONDS) : null;
}
