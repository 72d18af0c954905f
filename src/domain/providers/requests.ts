import type { z } from "zod";

import { parseJson } from "@/domain/feeds/parseJson";
import type { FetchResource, FetchResult, Validators } from "@/domain/fetching";
import { SourceError, type SourceErrorCode, type SourceUpdate } from "@/domain/sources/types";

type FetchedDocument = Extract<FetchResult, { status: "ok" }>;

/** Overrides the meaning of HTTP statuses for one provider. */
type StatusCodes = Partial<Record<number, SourceErrorCode>>;

const DEFAULT_STATUS_CODES: StatusCodes = {
  401: "forbidden",
  403: "forbidden",
  404: "notFound",
  410: "gone",
  429: "rateLimited",
  451: "forbidden",
};

interface DocumentRequest {
  url: string;
  validators?: Validators | null;
  statusCodes?: StatusCodes;
}

async function sendRequest(request: DocumentRequest, fetchResource: FetchResource) {
  const { url, validators, statusCodes } = request;
  const result = await fetchResource({ url, kind: "feed", ...(validators && { validators }) });
  if (result.status !== "error") return result;
  const httpStatus = result.httpStatus ?? 0;
  throw new SourceError(
    statusCodes?.[httpStatus] ?? DEFAULT_STATUS_CODES[httpStatus] ?? result.code,
    `Request failed with code ${result.code} and httpStatus ${result.httpStatus}.`,
    result.retryAfterSeconds,
  );
}

/** Makes a conditional request, and calls `readDocument` only when the document has changed. */
export async function fetchIfChanged(
  request: DocumentRequest,
  fetchResource: FetchResource,
  readDocument: (document: FetchedDocument) => SourceUpdate | Promise<SourceUpdate>,
): Promise<SourceUpdate> {
  const result = await sendRequest(request, fetchResource);
  if (result.status === "ok") return readDocument(result);
  return { status: "unchanged", validators: result.validators };
}

export async function fetchDocument(
  request: Omit<DocumentRequest, "validators">,
  fetchResource: FetchResource,
): Promise<FetchedDocument> {
  const result = await sendRequest(request, fetchResource);
  if (result.status === "ok") return result;
  throw new SourceError("httpError", "Received status 304 for an unconditional request.");
}

export function readJson<Value>(document: FetchedDocument, schema: z.ZodType<Value>): Value {
  const value = parseJson(document.body, schema);
  if (value === null) throw new SourceError("noFeed", "The body does not match the API's schema.");
  return value;
}

/** Resolves to null when `request` fails with one of `codes`. Other failures pass through. */
export async function ignoreErrors<Value>(
  request: Promise<Value>,
  codes: readonly SourceErrorCode[],
): Promise<Value | null> {
  try {
    return await request;
  } catch (error) {
    if (error instanceof SourceError && codes.includes(error.code)) return null;
    throw error;
  }
}

/** Failures that mean that a guessed address holds nothing readable, while its host is available. */
export const ABSENT_RESOURCE_CODES = [
  "noFeed",
  "notFound",
  "gone",
  "forbidden",
  "httpError",
  "unsupportedContent",
  "tooManyRedirects",
] as const;
