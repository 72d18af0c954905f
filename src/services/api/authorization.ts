import { ApiError } from "./errors";
import { assertResponseOk } from "./responses";
import type { components } from "./schema.generated";
import type { SendRequest } from "./transport";

export interface TokenStore {
  getToken(): Promise<string | null>;
  setToken(token: string | null): Promise<void>;
}

interface AuthorizationOptions {
  tokenStore: TokenStore;
  getDeviceName: () => string;
}

/**
 * Adds the bearer token to each request. The first request registers the installation. When the
 * server rejects the token, a new installation replaces it and the request is repeated once.
 */
export function withAuthorization(
  sendRequest: SendRequest,
  { tokenStore, getDeviceName }: AuthorizationOptions,
): SendRequest {
  let currentToken: Promise<string> | null = null;

  async function registerInstallation(): Promise<string> {
    const body: components["schemas"]["RegistrationRequest"] = { deviceName: getDeviceName() };
    const { token } = await sendRequest(
      { method: "POST", path: "/installations", body: JSON.stringify(body) },
      async (response) => {
        await assertResponseOk(response);
        return (await response.json()) as components["schemas"]["Registration"];
      },
    );
    await tokenStore.setToken(token);
    return token;
  }

  async function loadToken(): Promise<string> {
    return (await tokenStore.getToken()) ?? registerInstallation();
  }

  async function replaceToken(): Promise<string> {
    await tokenStore.setToken(null);
    return registerInstallation();
  }

  /** Concurrent requests share one attempt; after a failure the next request starts another. */
  function getToken(createToken = loadToken): Promise<string> {
    currentToken ??= createToken().catch((error: unknown) => {
      currentToken = null;
      throw error;
    });
    return currentToken;
  }

  return async (request, readResponse) => {
    const sendWithToken = (token: string) =>
      sendRequest({ ...request, token }, async (response, restartTimeout) => {
        if (response.status === 401) await assertResponseOk(response);
        return readResponse(response, restartTimeout);
      });

    const usedToken = getToken();
    const token = await usedToken;
    try {
      return await sendWithToken(token);
    } catch (error) {
      if (!(error instanceof ApiError) || error.status !== 401) throw error;
      if (currentToken !== usedToken) return sendWithToken(await getToken());
      currentToken = null;
      return sendWithToken(await getToken(replaceToken));
    }
  };
}
