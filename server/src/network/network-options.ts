import type { LookupAddress } from "node:dns";
import { Resolver } from "node:dns/promises";
import ipaddr from "ipaddr.js";
import type { buildConnector } from "undici";
import { resolveHost } from "./resolve-host.js";

/** Decides where outbound connections may go. */
export interface NetworkOptions {
  resolveHost: (hostname: string) => Promise<LookupAddress[]>;
  isAddressAllowed: (address: string, hostname: string) => boolean;
  /** PEM certificates that are trusted in addition to the bundled root certificates. */
  trustedCertificates?: string[];
  /** Decorates the HTTP connector. The connector that it receives applies the address check. */
  wrapConnector?: (connect: buildConnector.connector) => buildConnector.connector;
}

const GLOBAL_IPV6_RANGE = ipaddr.parseCIDR("2000::/3");

export function isPublicAddress(address: string): boolean {
  const parsed = ipaddr.process(address);
  return (
    parsed.range() === "unicast" && (parsed.kind() === "ipv4" || parsed.match(GLOBAL_IPV6_RANGE))
  );
}

const resolver = new Resolver({ timeout: 2_000, tries: 2 });

export const PUBLIC_NETWORK: NetworkOptions = {
  resolveHost: (hostname) => resolveHost(resolver, hostname),
  isAddressAllowed: isPublicAddress,
};
