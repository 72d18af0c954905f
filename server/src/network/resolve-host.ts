import type { LookupAddress } from "node:dns";
import type { Resolver } from "node:dns/promises";

/**
 * Returns the IPv4 and then the IPv6 addresses of `hostname`. `dns.lookup` is unsuitable: it runs
 * on two threads of the libuv pool, so two unresponsive name servers would stall every reader.
 */
export async function resolveHost(
  resolver: Pick<Resolver, "resolve4" | "resolve6">,
  hostname: string,
): Promise<LookupAddress[]> {
  const toAddresses = (family: number) => (addresses: string[]) =>
    addresses.map((address) => ({ address, family }));
  const queries = [
    resolver.resolve4(hostname).then(toAddresses(4)),
    resolver.resolve6(hostname).then(toAddresses(6)),
  ];
  const results = await Promise.allSettled(queries);
  const addresses = results.flatMap((result) =>
    result.status === "fulfilled" ? result.value : [],
  );
  // Without any address, this rejects with the error of the IPv4 query.
  return addresses.length > 0 ? addresses : Promise.race(queries);
}
