import { ApiError, ServerUnreachableError } from "./errors";

const TIMEOUT_MILLISECONDS = 30_000;
/** The server waits for an IMAP server during these requests. */
const MAIL_TIMEOUT_MILLISECONDS = 120_000;
/** The slowest upload that does not time out, about 80 kbit/s. */
const MIN_UPLOAD_CHARACTERS_PER_MILLISECOND = 10;

interface ServerRequest {
  method: string;
  /** Path and query, relative to the server's base URL. */
  path: string;
  /** JSON text. */
  body?: string;
  token?: string;
}

/** Consumes the body. A streaming reader calls `restartTimeout` whenever data arrives. */
type ReadResponse<Result> = (response: Response, restartTimeout: () => void) => Promise<Result>;

export type SendRequest = <Result>(
  request: ServerRequest,
  readResponse: ReadResponse<Result>,
) => Promise<Result>;

interface TransportOptions {
  baseUrl: string;
  fetch: typeof fetch;
  onReachabilityChange: (isReachable: boolean) => void;
}

/** The timeout covers the response body. Every failure but an ApiError becomes "unreachable". */
export function createTransport({
  baseUrl,
  fetch,
  onReachabilityChange,
}: TransportOptions): SendRequest {
  return async ({ method, path, body, token }, readResponse) => {
    const timeout =
      (path.startsWith("/mail/") ? MAIL_TIMEOUT_MILLISECONDS : TIMEOUT_MILLISECONDS) +
      (body?.length ?? 0) / MIN_UPLOAD_CHARACTERS_PER_MILLISECOND;
    const controller = new AbortController();
    let timer: ReturnType<typeof setTimeout> | undefined;
    const restartTimeout = () => {
      clearTimeout(timer);
      timer = setTimeout(() => controller.abort(), timeout);
    };

    let isFailureSilent = false;
    restartTimeout();
    try {
      const response = await fetch(baseUrl + path, {
        method,
        body,
        headers: {
          ...(body !== undefined && { "Content-Type": "application/json" }),
          ...(token !== undefined && { Authorization: `Bearer ${token}` }),
        },
        credentials: "omit",
        signal: controller.signal,
      });
      if (response.status >= 500) {
        // Sync retries by itself, and the reader is not waiting for it.
        isFailureSilent = path.startsWith("/sync/");
        throw new Error(`The response status is ${response.status}.`);
      }
      onReachabilityChange(true);
      return await readResponse(response, restartTimeout);
    } catch (error) {
      if (error instanceof ApiError) throw error;
      controller.abort();
      if (!isFailureSilent) onReachabilityChange(false);
      throw new ServerUnreachableError(`${method} ${path} did not complete.`, { cause: error });
    } finally {
      clearTimeout(timer);
    }
  };
}
