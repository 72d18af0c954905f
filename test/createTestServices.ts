import { createApi } from "@/services/api/createApi";
import { createServices, type ServiceDependencies } from "@/services/createServices";
import type { ImageFiles } from "@/services/images/imageFiles";
import { createMemoryStorage } from "@/services/secureStorage/secureStorage";

import { createFakeBilling } from "./createFakeBilling";
import { createFakeWeb } from "./createFakeWeb";
import { createTestDatabase } from "./createTestDatabase";

export function createMemoryImageFiles(): ImageFiles {
  const keys = new Set<string>();
  const getUri = async (key: string) => (keys.has(key) ? `file:///images/${key}` : null);
  return {
    getUri,
    getEmbeddableUri: getUri,
    write: async (key) => void keys.add(key),
    remove: async (key) => void keys.delete(key),
  };
}

/**
 * Creates the real services on an in-memory database. Feeds and pages come from `web`; any other
 * server call goes to `fetch`, which by default behaves like an unreachable server.
 */
export function createTestServices({
  fetch = () => Promise.reject(new TypeError("Network request failed")),
  ...overrides
}: Partial<ServiceDependencies> & { fetch?: typeof globalThis.fetch } = {}) {
  const web = createFakeWeb();
  let token: string | null = null;
  const api = createApi({
    baseUrl: "https://server.example",
    getDeviceName: () => "Test phone",
    tokenStore: { getToken: async () => token, setToken: async (value) => void (token = value) },
    fetch,
  });
  const services = createServices({
    database: createTestDatabase(),
    api: { ...api, fetchResource: web.fetchResource },
    billing: createFakeBilling(),
    secureStorage: createMemoryStorage(),
    imageFiles: createMemoryImageFiles(),
    loadEmbedder: () => Promise.reject(new Error("The test has no embedder")),
    getLanguage: () => "en",
    canDownloadImages: () => true,
    trustedServerUrl: null,
    extraReadyMadePapers: [],
    ...overrides,
  });
  return { ...services, web };
}
