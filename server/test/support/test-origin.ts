import { once } from "node:events";
import { createServer, type IncomingMessage, type RequestListener } from "node:http";
import type { AddressInfo } from "node:net";

export interface TestOrigin {
  /** Ends without a slash, for example `http://news.localhost:4000`. */
  url: string;
  port: number;
  requests: IncomingMessage[];
  close(): void;
}

/** Starts a loopback HTTP server that records its requests. */
export async function startTestOrigin(listener: RequestListener): Promise<TestOrigin> {
  const requests: IncomingMessage[] = [];
  const server = createServer((request, response) => {
    requests.push(request);
    listener(request, response);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  const { port } = server.address() as AddressInfo;
  return {
    url: `http://news.localhost:${port}`,
    port,
    requests,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
