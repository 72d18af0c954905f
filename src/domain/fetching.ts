export interface Validators {
  etag: string | null;
  lastModified: string | null;
  /** Hash of the decoded body, for origins that ignore conditional requests. */
  bodyHash: string | null;
}

export interface FetchRequest {
  url: string;
  /** "feed" returns the text unchanged through the shared cache; "page" returns stripped HTML. */
  kind: "feed" | "page";
  validators?: Validators;
}

export type FetchErrorCode =
  | "invalidUrl"
  | "addressNotAllowed"
  | "connectionFailed"
  | "timeout"
  | "tooLarge"
  | "tooManyRedirects"
  | "unsupportedContent"
  | "rateLimited"
  | "httpError";

export type FetchResult =
  | {
      status: "ok";
      /** The URL after redirects. */
      url: string;
      /** True when there was at least one redirect and every one was 301 or 308. */
      isPermanentRedirect: boolean;
      contentType: string | null;
      body: string;
      validators: Validators;
    }
  | { status: "notModified"; validators: Validators }
  | {
      status: "error";
      code: FetchErrorCode;
      httpStatus: number | null;
      retryAfterSeconds: number | null;
    };

/**
 * Fetches a public URL through the server. A failure of the origin resolves to an "error" result;
 * the promise rejects only when the Endpaper server itself cannot be reached.
 */
export type FetchResource = (request: FetchRequest) => Promise<FetchResult>;
