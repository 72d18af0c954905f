import type { FetchRequest, FetchResult } from "@/domain/fetching";

type Reply = string | FetchResult | (() => Promise<FetchResult>);

const NOT_FOUND: FetchResult = {
  status: "error",
  code: "httpError",
  httpStatus: 404,
  retryAfterSeconds: null,
};

/** Answers `fetchResource` from `replies`, where a string is a 200 body and a missing URL a 404. */
export function createFakeWeb() {
  const replies = new Map<string, Reply>();
  const requests: FetchRequest[] = [];

  async function fetchResource(request: FetchRequest): Promise<FetchResult> {
    requests.push(request);
    const reply = replies.get(request.url) ?? NOT_FOUND;
    if (typeof reply === "function") return reply();
    if (typeof reply !== "string") return reply;
    const validators = { etag: null, lastModified: null, bodyHash: reply };
    if (request.validators?.bodyHash === reply) return { status: "notModified", validators };
    const { url } = request;
    return {
      status: "ok",
      url,
      isPermanentRedirect: false,
      contentType: null,
      body: reply,
      validators,
    };
  }

  return { replies, requests, fetchResource };
}
