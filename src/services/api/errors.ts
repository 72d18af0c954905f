/** The request failed in transit, timed out or got a 5xx status. It can be retried. */
export class ServerUnreachableError extends Error {
  override readonly name = "ServerUnreachableError";
}

/** The server refused the request with a 4xx status. `code` names the reason. */
export class ApiError extends Error {
  override readonly name = "ApiError";

  constructor(
    readonly status: number,
    readonly code: string,
    message = `The server responded with status ${status} and code ${code}.`,
    readonly retryAfterSeconds: number | null = null,
  ) {
    super(message);
  }
}
