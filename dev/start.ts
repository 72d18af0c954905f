import { spawn } from "node:child_process";
import path from "node:path";

import { EXPO_CLI_PATH } from "../scripts/web/paths";
import { writeRuntimeFiles } from "../scripts/web/writeRuntimeFiles";
import { SUBSCRIBER_LOGIN } from "./newsrooms/subscriberLogin";
import { checkPrerequisites } from "./stack/checkPrerequisites";
import { DATABASE_URL } from "./stack/database";
import { DEV_PORTS, getBundleEnvironment, readPorts } from "./stack/ports";
import { runSupervised } from "./stack/runSupervised";
import { startBackend } from "./stack/startBackend";

runSupervised(async (supervisor) => {
  const ports = readPorts(DEV_PORTS);
  await checkPrerequisites(ports);
  await writeRuntimeFiles(path.join(__dirname, "public"));
  await startBackend(supervisor, ports, { DATABASE_URL });

  console.log(`
  Web app           http://localhost:${ports.web}
  Server            http://localhost:${ports.server}
  Sample newsrooms  http://localhost:${ports.samples}
  Sample mailbox    server mail.localhost, any username, password sample-password
  Sample paywall    ${SUBSCRIBER_LOGIN.email}, password ${SUBSCRIBER_LOGIN.password}
`);

  // Without --dev-client, the QR code would open Expo Go, which lacks the app's native modules.
  const expoOptions = ["--dev-client", "--port", String(ports.web), ...process.argv.slice(2)];
  supervisor.addProcess(
    spawn(process.execPath, [EXPO_CLI_PATH, "start", __dirname, ...expoOptions], {
      env: { ...process.env, EXPO_NO_TELEMETRY: "1", ...getBundleEnvironment(ports) },
      stdio: "inherit",
    }),
  );
});
