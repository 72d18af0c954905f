import { startSampleServer } from "../sampleServer/startSampleServer";
import { spawnApiServer, waitForApiServer } from "./apiServer";
import type { Ports } from "./ports";
import type { Supervisor } from "./runSupervised";

/** Starts the sample server and the API server, and resolves when both answer. */
export async function startBackend(
  supervisor: Supervisor,
  ports: Ports,
  serverEnvironment: Record<string, string>,
): Promise<void> {
  const sampleServer = await startSampleServer(ports.samples);
  supervisor.addCleanup(() => sampleServer.close());

  supervisor.addProcess(
    spawnApiServer(ports.server, { ...serverEnvironment, SAMPLE_PORT: String(ports.samples) }),
  );
  await waitForApiServer(ports.server);
}
