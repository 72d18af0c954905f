import { expect, test } from "vitest";
import { createSampleNetwork } from "../dev/sample-network.js";
import { isPublicAddress } from "../src/network/network-options.js";
import { fetchResult } from "./support/device-requests.js";
import { setUpOrigin, setUpServer } from "./support/server-fixture.js";
import { createTestCertificate } from "./support/test-certificates.js";

const { server, startReplica } = await setUpServer();
const certificate = await createTestCertificate("news.localhost");
const network = createSampleNetwork({
  sampleHostsOnly: true,
  trustedCertificates: [certificate.ca],
});

function setUpHttpsOrigin() {
  return setUpOrigin((_, response) => response.end("<rss/>"), certificate);
}

async function fetchThrough(network, url) {
  return fetchResult(await (await startReplica({ network })).registerDevice(), url);
}

test("fetches from an HTTPS origin, naming its host in the handshake", async () => {
  const origin = await setUpHttpsOrigin();
  expect((await fetchThrough(network, origin.url)).body).toBe("<rss/>");
  expect(origin.requests[0].socket.servername).toBe("news.localhost");
});

test("follows a redirect from HTTP to HTTPS", async () => {
  const secure = await setUpHttpsOrigin();
  const plain = await setUpOrigin((_, response) =>
    response.writeHead(301, { Location: secure.url }).end(),
  );
  expect(await fetchThrough(network, plain.url)).toMatchObject({
    url: `${secure.url}/`,
    body: "<rss/>",
  });
});

test("refuses a certificate for another host", async () => {
  const origin = await setUpHttpsOrigin();
  const result = await fetchThrough(network, `https://other.localhost:${origin.port}/`);
  expect([result.code, origin.requests]).toEqual(["connectionFailed", []]);
});

test("refuses a certificate from an unknown authority", async () => {
  const origin = await setUpHttpsOrigin();
  const result = await fetchResult(await server.registerDevice(), origin.url);
  expect([result.code, origin.requests]).toEqual(["connectionFailed", []]);
});

test("applies the address check to HTTPS", async () => {
  const origin = await setUpHttpsOrigin();
  const result = await fetchThrough({ ...network, isAddressAllowed: isPublicAddress }, origin.url);
  expect([result.code, origin.requests]).toEqual(["addressNotAllowed", []]);
});
