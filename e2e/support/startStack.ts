import express from "express";
import { randomBytes } from "node:crypto";
import path from "node:path";

import { checkPrerequisites } from "../../dev/stack/checkPrerequisites";
import { getDatabaseUrl, runMaintenanceStatement } from "../../dev/stack/database";
import { getBundleEnvironment } from "../../dev/stack/ports";
import { runSupervised } from "../../dev/stack/runSupervised";
import { startBackend } from "../../dev/stack/startBackend";
import { exportWebApp } from "../../scripts/web/exportWebApp";
import { REPOSITORY_ROOT } from "../../scripts/web/paths";
import { PORTS } from "./environment";

runSupervised(async (supervisor) => {
  await checkPrerequisites(PORTS);
  const root = await exportWebApp(path.join(REPOSITORY_ROOT, "dev"), getBundleEnvironment(PORTS));

  const databaseName = `endpaper_e2e_${randomBytes(6).toString("hex")}`;
  supervisor.addCleanup(() =>
    runMaintenanceStatement(`DROP DATABASE IF EXISTS ${databaseName} WITH (FORCE)`),
  );
  await startBackend(supervisor, PORTS, {
    DATABASE_URL: getDatabaseUrl(databaseName),
    SAMPLE_HOSTS_ONLY: "1",
    SAMPLE_PROVIDER_PORT: String(PORTS.samples),
  });

  // Playwright waits for this port, so it opens last.
  const webServer = express()
    .use(express.static(root))
    .use((_request, response) => response.sendFile("index.html", { root }))
    .listen(PORTS.web, "127.0.0.1");
  supervisor.addCleanup(() => webServer.close());
});
