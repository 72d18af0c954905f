import { once } from "node:events";
import { createServer } from "node:net";
import { expect, onTestFinished, test } from "vitest";
import { createSampleNetwork } from "../../dev/sample-network.js";
import { isPublicAddress } from "../network/network-options.js";
import { NetworkPolicy } from "../network/network-policy.js";
import { ImapGateway } from "./imap-gateway.js";

const SAMPLE_NETWORK = createSampleNetwork({ sampleHostsOnly: true });
const PUBLIC_ONLY_NETWORK = { ...SAMPLE_NETWORK, isAddressAllowed: isPublicAddress };

/** Starts a plain TCP server on loopback that sends `greeting` and records what it receives. */
async function startTcpServer(greeting = "") {
  const connections = [];
  const server = createServer((socket) => {
    const chunks = [];
    connections.push(chunks);
    socket.on("data", (chunk) => chunks.push(chunk)).on("error", () => socket.destroy());
    socket.write(greeting);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => void server.close());
  return { port: server.address().port, connections };
}

function openSession(network, host, port, timeouts?) {
  const login = { host, port, username: "ama", password: "secret-text" };
  return new ImapGateway(new NetworkPolicy(network), timeouts).runSession(login, async () => null);
}

test.each(["imap.localhost", "127.0.0.1"])("the private host %s is never dialled", async (host) => {
  const { port, connections } = await startTcpServer();
  await expect(openSession(PUBLIC_ONLY_NETWORK, host, port)).rejects.toMatchObject({
    code: "addressNotAllowed",
  });
  expect(connections).toEqual([]);
});

test("a server without TLS never receives the password", async () => {
  const { port, connections } = await startTcpServer("* OK IMAP4rev1 ready\r\n");
  await expect(openSession(SAMPLE_NETWORK, "imap.localhost", port)).rejects.toMatchObject({
    code: "tlsFailed",
  });
  expect(Buffer.concat(connections.flat()).includes("secret-text")).toBe(false);
});

test.each([
  { inactivityMs: 50, sessionMs: 30_000 },
  { inactivityMs: 30_000, sessionMs: 50 },
])("a silent server times out with %j", async (timeouts) => {
  const { port } = await startTcpServer();
  await expect(openSession(SAMPLE_NETWORK, "imap.localhost", port, timeouts)).rejects.toMatchObject(
    { code: "timeout" },
  );
});
