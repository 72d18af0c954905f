import createClient, { type Client } from "openapi-fetch";
import type { FetchResource } from "@/domain/fetching";
import { withAuthorization, type TokenStore } from "./authorization";
import { createFetchResource } from "./createFetchResource";
import { assertResponseOk } from "./responses";
import type { components, paths } from "./schema.generated";
import { createTransport, type SendRequest } from "./transport";

type ServerStatus = "reachable" | "unreachable";

interface FetchedImage {
  bytes: Uint8Array;
  contentType: string;
  width: number;
  height: number;
  naturalWidth: number;
  naturalHeight: number;
}

/** Every call rejects with ServerUnreachableError after a network failure, timeout or 5xx. */
export interface Api {
  /** Returns a refusal as `{ error }`; `getResponseData` turns that into an ApiError. */
  client: Client<paths>;
  baseUrl: string;
  fetchResource: FetchResource;
  /** Rejects with an ApiError when the origin fails or the image is refused. */
  fetchImage: (url: string, width: number) => Promise<FetchedImage>;
  /** Returns a function that removes the listener. */
  onStatusChange: (listener: (status: ServerStatus) => void) => () => void;
}

interface ApiOptions {
  baseUrl: string;
  tokenStore: TokenStore;
  getDeviceName: () => string;
  fetch?: typeof fetch;
}

export function createApi(options: ApiOptions): Api {
  const { tokenStore, getDeviceName, fetch = globalThis.fetch } = options;
  const baseUrl = options.baseUrl.replace(/\/+$/, "");
  const listeners = new Set<(status: ServerStatus) => void>();
  let currentStatus: ServerStatus | null = null;

  function setStatus(status: ServerStatus): void {
    if (status === currentStatus) return;
    currentStatus = status;
    listeners.forEach((listener) => listener(status));
  }

  const transport = createTransport({
    baseUrl,
    fetch,
    onReachabilityChange: (isReachable) => setStatus(isReachable ? "reachable" : "unreachable"),
  });
  const sendRequest = withAuthorization(transport, { tokenStore, getDeviceName });

  return {
    baseUrl,
    client: createTypedClient(sendRequest),
    fetchResource: createFetchResource(sendRequest),
    fetchImage: (url, width) => fetchImage(sendRequest, { url, width }),
    onStatusChange(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

function createTypedClient(sendRequest: SendRequest): Client<paths> {
  // The client only builds the path; the transport puts the server's base URL before it.
  const placeholderOrigin = "https://server.invalid";
  return createClient<paths>({
    baseUrl: placeholderOrigin,
    fetch: async (request) =>
      sendRequest(
        {
          method: request.method,
          path: request.url.slice(placeholderOrigin.length),
          body: (await request.text()) || undefined,
        },
        // Reading the body here puts it under the timeout.
        async (response) => {
          const { status, headers } = response;
          return new Response((await response.text()) || null, { status, headers });
        },
      ),
  });
}

function fetchImage(
  sendRequest: SendRequest,
  body: components["schemas"]["ImageRequest"],
): Promise<FetchedImage> {
  return sendRequest(
    { method: "POST", path: "/image", body: JSON.stringify(body) },
    async (response) => {
      await assertResponseOk(response);
      const { headers } = response;
      return {
        bytes: new Uint8Array(await response.arrayBuffer()),
        contentType: headers.get("Content-Type") ?? "image/webp",
        width: Number(headers.get("Image-Width")),
        height: Number(headers.get("Image-Height")),
        naturalWidth: Number(headers.get("Image-Natural-Width")),
        naturalHeight: Number(headers.get("Image-Natural-Height")),
      };
    },
  );
}
