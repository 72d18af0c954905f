import { spawn } from "node:child_process";
import { once } from "node:events";
import { readFile, writeFile } from "node:fs/promises";
import path from "node:path";

import { EXPO_CLI_PATH } from "./paths";
import { MANIFEST_HEAD_HTML, writeManifest } from "./writeManifest";
import { writeRuntimeFiles } from "./writeRuntimeFiles";
import { SERVICE_WORKER_HEAD_HTML, writeServiceWorker } from "./writeServiceWorker";

/**
 * Exports the Expo project at `projectRoot` as an installable web app that starts offline, with
 * `environment` added to the bundler's variables. Returns `outputDirectory`.
 */
export async function exportWebApp(
  projectRoot: string,
  environment: Record<string, string> = {},
  outputDirectory = path.join(projectRoot, "dist"),
): Promise<string> {
  const exportArguments = ["export", "--platform", "web", "--output-dir", outputDirectory];
  const child = spawn(process.execPath, [EXPO_CLI_PATH, ...exportArguments], {
    cwd: projectRoot,
    env: { ...process.env, EXPO_NO_TELEMETRY: "1", ...environment },
    stdio: "inherit",
  });
  const [exitCode] = await once(child, "exit");
  if (exitCode !== 0) throw new Error(`expo export exited with code ${exitCode}`);
  await Promise.all([writeRuntimeFiles(outputDirectory), writeManifest(outputDirectory)]);

  const pagePath = path.join(outputDirectory, "index.html");
  const pageHtml = await readFile(pagePath, "utf8");
  const headHtml = MANIFEST_HEAD_HTML + SERVICE_WORKER_HEAD_HTML;
  await writeFile(pagePath, pageHtml.replace("</head>", `${headHtml}</head>`));

  await writeServiceWorker(outputDirectory);
  return outputDirectory;
}
