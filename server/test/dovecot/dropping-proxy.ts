import { once } from "node:events";
import { connect, createServer, type AddressInfo } from "node:net";

/** Relays TCP to a loopback port, and drops each connection after `chunkLimit` client chunks. */
export async function startDroppingProxy(targetPort: number, chunkLimit: number) {
  const server = createServer((clientSocket) => {
    const targetSocket = connect(targetPort, "127.0.0.1");
    const dropConnection = () => {
      clientSocket.destroy();
      targetSocket.end();
    };
    let chunkCount = 0;
    clientSocket.on("data", (chunk) => {
      // The last chunk is delivered, so the server may execute a command whose reply is lost.
      targetSocket.write(chunk);
      if (++chunkCount >= chunkLimit) dropConnection();
    });
    targetSocket.on("data", (chunk) => clientSocket.write(chunk));
    for (const socket of [clientSocket, targetSocket]) {
      socket.on("error", dropConnection).on("close", dropConnection);
    }
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  return { port: (server.address() as AddressInfo).port, stop: () => server.close() };
}
