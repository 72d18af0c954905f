import { createApi } from "./createApi";
import { ApiError, ServerUnreachableError } from "./errors";
import { getResponseData } from "./responses";

/** `respond` handles every request except registration, which issues token-1, token-2 and so on. */
function setUpApi(respond, storedToken = null) {
  const state = { token: storedToken, registrationCount: 0, statuses: [], requests: [] };
  const api = createApi({
    baseUrl: "https://server.example/api/",
    getDeviceName: () => "Phone",
    tokenStore: {
      getToken: async () => state.token,
      setToken: async (token) => void (state.token = token),
    },
    fetch: async (url, init) => {
      if (url.endsWith("/installations")) {
        return Response.json({ token: `token-${++state.registrationCount}` }, { status: 201 });
      }
      const request = { ...init, url, body: init.body && JSON.parse(init.body) };
      state.requests.push(request);
      return respond(request);
    },
  });
  api.onStatusChange((status) => state.statuses.push(status));
  return { api, state };
}

function createResult(body) {
  return { status: "ok", body };
}

function encodeLine(index, body) {
  return new TextEncoder().encode(`${JSON.stringify({ index, result: createResult(body) })}\n`);
}

/** The stream of the response, and two calls that wait for its lines. */
function setUpStream() {
  const { readable, writable } = new TransformStream();
  const { api } = setUpApi(() => new Response(readable));
  const calls = ["a", "b"].map((url) => api.fetchResource({ url, kind: "feed" }));
  return { writer: writable.getWriter(), calls };
}

afterEach(() => jest.useRealTimers());

describe("authorization", () => {
  test("concurrent first requests register once", async () => {
    const { api, state } = setUpApi(() => Response.json({}));
    await Promise.all([api.client.GET("/devices"), api.client.GET("/entitlement")]);
    expect(state).toMatchObject({ registrationCount: 1, token: "token-1" });
    expect(state.requests[0]).toMatchObject({
      url: "https://server.example/api/devices",
      headers: { Authorization: "Bearer token-1" },
    });
  });

  test("a rejected token is replaced once, and the requests are repeated", async () => {
    const { api, state } = setUpApi(
      ({ headers, body }) =>
        Response.json(body, { status: headers.Authorization === "Bearer revoked" ? 401 : 200 }),
      "revoked",
    );
    const results = await Promise.all(
      ["A", "B"].map((code) => api.client.POST("/entitlement/redeem", { body: { code } })),
    );
    expect(results.map(getResponseData)).toEqual([{ code: "A" }, { code: "B" }]);
    expect(state).toMatchObject({ registrationCount: 1, token: "token-1" });
  });

  test("a second 401 is not retried", async () => {
    const { api, state } = setUpApi(
      () => Response.json({ code: "unauthorized" }, { status: 401 }),
      "revoked",
    );
    await expect(api.client.GET("/devices")).rejects.toBeInstanceOf(ApiError);
    expect(state.requests).toHaveLength(2);
  });

  test("a registration that failed offline is attempted again", async () => {
    const fetch = jest
      .fn()
      .mockRejectedValueOnce(new TypeError("Network request failed"))
      .mockImplementation(async () => Response.json({ token: "token" }));
    const tokenStore = { getToken: async () => null, setToken: jest.fn() };
    const api = createApi({
      baseUrl: "https://server.example",
      getDeviceName: () => "Phone",
      tokenStore,
      fetch,
    });
    await expect(api.client.GET("/devices")).rejects.toBeInstanceOf(ServerUnreachableError);
    await api.client.GET("/devices");
    expect(tokenStore.setToken).toHaveBeenCalledWith("token");
  });
});

describe("failures", () => {
  test("a 5xx reports the server unreachable until a request succeeds", async () => {
    const statuses = [503, 200];
    const { api, state } = setUpApi(() => Response.json({}, { status: statuses.shift() }), "token");
    await expect(api.client.GET("/devices")).rejects.toBeInstanceOf(ServerUnreachableError);
    await api.client.GET("/devices");
    expect(state.statuses).toEqual(["unreachable", "reachable"]);
  });

  test("a 5xx from sync does not report the server unreachable", async () => {
    const { api, state } = setUpApi(() => Response.json({}, { status: 503 }), "token");
    const result = api.client.POST("/sync/push", { body: { records: [] } });
    await expect(result).rejects.toBeInstanceOf(ServerUnreachableError);
    expect(state.statuses).toEqual([]);
  });

  test("a refusal becomes an ApiError with its code", async () => {
    const { api } = setUpApi(() => Response.json({ code: "invalidCode" }, { status: 404 }));
    const result = api.client.POST("/pairing-codes/redeem", { body: { code: "A" } });
    await expect(result.then(getResponseData)).rejects.toMatchObject({
      status: 404,
      code: "invalidCode",
    });
  });

  test("a response body that stalls times out", async () => {
    jest.useFakeTimers();
    const { api } = setUpApi(
      ({ signal }) =>
        new Response(
          new ReadableStream({
            start: (stream) => signal.addEventListener("abort", () => stream.error()),
          }),
        ),
    );
    const outcome = api.client.GET("/devices").catch((error) => error);
    await jest.advanceTimersByTimeAsync(31_000);
    expect(await outcome).toBeInstanceOf(ServerUnreachableError);
  });
});

describe("fetchResource", () => {
  test("sends the calls of one tick in batches of 100", async () => {
    const { api, state } = setUpApi(
      ({ body }) =>
        new Response(Buffer.concat(body.requests.map(({ url }, index) => encodeLine(index, url)))),
    );
    const urls = Array.from({ length: 150 }, (_, index) => `https://news.example/${index}`);
    const results = await Promise.all(urls.map((url) => api.fetchResource({ url, kind: "feed" })));
    expect(results).toEqual(urls.map(createResult));
    expect(state.requests.map(({ body }) => body.requests.length)).toEqual([100, 50]);
  });

  test("resolves a call when its line arrives, split at any byte", async () => {
    const { writer, calls } = setUpStream();
    for (const byte of [10, ...encodeLine(1, "cœur 📰")]) await writer.write(Uint8Array.of(byte));
    expect(await calls[1]).toEqual(createResult("cœur 📰"));
    await writer.write(encodeLine(0, "late"));
    await writer.close();
    expect(await calls[0]).toEqual(createResult("late"));
  });

  test("a stream that ends early rejects only the unanswered calls", async () => {
    const { writer, calls } = setUpStream();
    await writer.write(encodeLine(0, "first"));
    await writer.close();
    await expect(calls[1]).rejects.toBeInstanceOf(ServerUnreachableError);
    expect(await calls[0]).toEqual(createResult("first"));
  });

  test("the server's rate limit is an error result", async () => {
    const { api } = setUpApi(() =>
      Response.json({ code: "rateLimited" }, { status: 429, headers: { "Retry-After": "7" } }),
    );
    const result = await api.fetchResource({ url: "https://news.example/", kind: "feed" });
    expect(result).toMatchObject({ code: "rateLimited", retryAfterSeconds: 7 });
  });
});

test("fetchImage returns the bytes and both sizes", async () => {
  const headers = {
    "Image-Width": "2",
    "Image-Height": "1",
    "Image-Natural-Width": "8",
    "Image-Natural-Height": "4",
  };
  const { api } = setUpApi(() => new Response(Uint8Array.of(1, 2), { headers }));
  const image = await api.fetchImage("https://news.example/photo.jpg", 2);
  expect(image).toMatchObject({ width: 2, height: 1, naturalWidth: 8, naturalHeight: 4 });
  expect([...image.bytes]).toEqual([1, 2]);
});
