import { once } from "node:events";
import { createServer, type IncomingMessage, type RequestListener } from "node:http";
import { createServer as createHttpsServer } from "node:https";
import type { AddressInfo } from "node:net";
import type { TestCertificate } from "./test-certificates.js";

export interface TestOrigin {
  /** Ends without a slash, for example `http://news.localhost:4000`. */
  url: string;
  port: number;
  requests: IncomingMessage[];
  close(): void;
}

/** Starts a loopback server that records its requests. With `certificate` it speaks HTTPS. */
export async function startTestOrigin(
  listener: RequestListener,
  certificate?: TestCertificate,
): Promise<TestOrigin> {
  const requests: IncomingMessage[] = [];
  const handleRequest: RequestListener = (request, response) => {
    requests.push(request);
    listener(request, response);
  };
  const server = certificate
    ? createHttpsServer(certificate, handleRequest)
    : createServer(handleRequest);
  await once(server.listen(0, "127.0.0.1"), "listening");
  const { port } = server.address() as AddressInfo;
  return {
    url: `${certificate ? "https" : "http"}://news.localhost:${port}`,
    port,
    requests,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
