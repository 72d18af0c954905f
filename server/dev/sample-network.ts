import {
  isPublicAddress,
  type NetworkOptions,
  PUBLIC_NETWORK,
} from "../src/network/network-options.js";

const LOOPBACK = { address: "127.0.0.1", family: 4 };
const PROVIDER_HOSTS = new Set([
  "www.youtube.com",
  "api.dailymotion.com",
  "public.api.bsky.app",
  "vimeo.com",
]);

interface SampleNetworkOptions {
  /** Refuses every host and IP literal other than `*.localhost`. */
  sampleHostsOnly: boolean;
  /** With `sampleHostsOnly`: the plain HTTP loopback port that stands in for HTTPS hosts. */
  providerPort?: number;
  trustedCertificates?: string[];
}

function isSampleHost(hostname: string): boolean {
  return hostname.endsWith(".localhost");
}

/** Admits `*.localhost` as loopback, in addition to or instead of the public internet. */
export function createSampleNetwork(options: SampleNetworkOptions): NetworkOptions {
  const { sampleHostsOnly, providerPort, trustedCertificates } = options;
  return {
    trustedCertificates,
    resolveHost: async (hostname) => {
      if (isSampleHost(hostname)) return [LOOPBACK];
      if (sampleHostsOnly) throw new Error("The resolver admits only *.localhost hosts.");
      return PUBLIC_NETWORK.resolveHost(hostname);
    },
    isAddressAllowed: (address, hostname) =>
      isSampleHost(hostname)
        ? address === LOOPBACK.address
        : !sampleHostsOnly && isPublicAddress(address),
    wrapConnector: sampleHostsOnly && providerPort ? routeToPort(providerPort) : undefined,
  };
}

/** Changes only the socket's destination, so the request keeps its Host header. */
function routeToPort(providerPort: number): NetworkOptions["wrapConnector"] {
  return (connect) => (target, callback) => {
    const { hostname, protocol, port } = target;
    const isRouted =
      PROVIDER_HOSTS.has(hostname) || (isSampleHost(hostname) && protocol === "https:" && !port);
    const provider = { hostname: "provider.localhost", protocol: "http:", port: `${providerPort}` };
    connect(isRouted ? provider : target, callback);
  };
}
