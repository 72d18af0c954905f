import { createSocket } from "node:dgram";
import { Resolver } from "node:dns/promises";
import { once } from "node:events";
import dnsPacket from "dns-packet";
import { expect, onTestFinished, test } from "vitest";
import { isPublicAddress } from "./network-options.js";
import { AddressNotAllowedError, NetworkPolicy } from "./network-policy.js";
import { resolveHost } from "./resolve-host.js";

const IPV4 = { address: "192.0.2.1", family: 4 };
const IPV6 = { address: "2001:db8::1", family: 6 };

/** Returns a resolver that asks only a loopback name server, which has one record for each type. */
async function createResolver(addressesByType) {
  const socket = createSocket("udp4", (message, { port, address }) => {
    const { id, questions } = dnsPacket.decode(message);
    const [{ name, type }] = questions;
    const answers = addressesByType[type] ? [{ name, type, data: addressesByType[type] }] : [];
    socket.send(dnsPacket.encode({ type: "response", id, questions, answers }), port, address);
  });
  await once(socket.bind(0, "127.0.0.1"), "listening");
  onTestFinished(() => void socket.close());
  const resolver = new Resolver();
  resolver.setServers([`127.0.0.1:${socket.address().port}`]);
  return resolver;
}

test.each([
  [{ A: IPV4.address, AAAA: IPV6.address }, [IPV4, IPV6]],
  [{ A: IPV4.address }, [IPV4]],
  [{ AAAA: IPV6.address }, [IPV6]],
])("resolves the records %j", async (records, expected) => {
  expect(await resolveHost(await createResolver(records), "news.example")).toEqual(expected);
});

test("rejects a host without an address", async () => {
  await expect(resolveHost(await createResolver({}), "news.example")).rejects.toMatchObject({
    code: "ENODATA",
  });
});

test("one private address among public ones refuses the host", async () => {
  const resolver = await createResolver({ A: "93.184.215.14", AAAA: "::1" });
  const policy = new NetworkPolicy({
    resolveHost: (hostname) => resolveHost(resolver, hostname),
    isAddressAllowed: isPublicAddress,
  });
  await expect(policy.resolveAllowedAddresses("news.example")).rejects.toThrow(
    AddressNotAllowedError,
  );
});
