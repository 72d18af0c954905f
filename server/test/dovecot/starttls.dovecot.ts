import { once } from "node:events";
import { type AddressInfo, createServer } from "node:net";
import { createInterface } from "node:readline";
import type { ImapFlowOptions } from "imapflow";
import { afterAll, expect, onTestFinished, test, vi } from "vitest";
import { createSampleNetwork } from "../../dev/sample-network.js";
import { ImapGateway } from "../../src/mail/imap-gateway.js";
import { isPublicAddress } from "../../src/network/network-options.js";
import { NetworkPolicy } from "../../src/network/network-policy.js";
import { startDovecot } from "./dovecot-server.js";
import { createMailClient, createMessage, createTestMailbox } from "./test-mailbox.js";

const STARTTLS_PORT = 143;
const destination = vi.hoisted(() => ({ port: 0 }));

// Only root can listen on port 143, so the client keeps its options and dials another port.
vi.mock("imapflow", async (importOriginal) => {
  const { ImapFlow } = await importOriginal<typeof import("imapflow")>();
  return {
    ImapFlow: class extends ImapFlow {
      constructor(options: ImapFlowOptions) {
        super({ ...options, port: destination.port });
      }
    },
  };
});

const dovecot = await startDovecot({ usesStartTls: true });
const login = {
  ...createTestMailbox(dovecot, [createMessage("first")]).login,
  port: STARTTLS_PORT,
};
afterAll(() => dovecot.stop());

function listHeaders(port: number, host: string, trustedCertificates: string[]) {
  destination.port = port;
  return createMailClient({ ...login, host }, trustedCertificates).listHeaders();
}

test("port 143 upgrades the connection and lists the inbox", async () => {
  const { headers } = await listHeaders(dovecot.port, login.host, [dovecot.certificate]);
  expect(headers).toMatchObject([{ subject: "first" }]);
});

test.each([
  ["an untrusted certificate", login.host, []],
  ["a certificate for another host", "other.localhost", [dovecot.certificate]],
])("port 143 refuses %s", async (_description, host, trustedCertificates) => {
  await expect(listHeaders(dovecot.port, host, trustedCertificates)).rejects.toMatchObject({
    code: "tlsFailed",
  });
});

test("port 143 passes the address check", async () => {
  destination.port = dovecot.port;
  const network = createSampleNetwork({ sampleHostsOnly: true });
  const policy = new NetworkPolicy({ ...network, isAddressAllowed: isPublicAddress });
  await expect(
    new ImapGateway(policy).runSession(login, () => Promise.resolve()),
  ).rejects.toMatchObject({ code: "addressNotAllowed" });
});

test("a server that does not offer STARTTLS gets no login", async () => {
  const commands: string[] = [];
  const server = createServer((socket) => {
    socket.write("* OK [CAPABILITY IMAP4rev1 AUTH=PLAIN] Ready\r\n");
    createInterface(socket)
      .on("error", () => socket.destroy())
      .on("line", (line) => {
        commands.push(line);
        socket.write(line.replace(/ .*/, " OK Done\r\n"));
      });
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => void server.close());
  const { port } = server.address() as AddressInfo;
  await expect(listHeaders(port, login.host, [])).rejects.toMatchObject({ code: "tlsFailed" });
  expect(commands.join()).not.toMatch(/LOGIN|AUTHENTICATE/);
});
