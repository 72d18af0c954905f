import type { ErrorResult } from "./fetch.schemas.js";

/** A failure of the origin or a refusal of the request, as opposed to a fault of this server. */
export class FetchError extends Error {
  readonly result: ErrorResult;

  constructor(
    code: ErrorResult["code"],
    details: Partial<Pick<ErrorResult, "httpStatus" | "retryAfterSeconds">> = {},
  ) {
    super(`The upstream request failed with code ${code}.`);
    this.result = { status: "error", code, httpStatus: null, retryAfterSeconds: null, ...details };
  }
}

/** Converts a FetchError to its result, and rethrows any other error. */
export function toErrorResult(error: unknown): ErrorResult {
  if (error instanceof FetchError) return error.result;
  throw error;
}
