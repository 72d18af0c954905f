import { DEV_PORTS, readPorts } from "../../dev/stack/ports";

/** True when the tests use a running `npm run dev` instead of starting their own stack. */
export const IS_EXTERNAL_STACK = Boolean(process.env.E2E_APP_URL);

export const PORTS = IS_EXTERNAL_STACK
  ? readPorts(DEV_PORTS)
  : readPorts({ server: 3100, samples: 4400, web: 8181 }, "E2E_");

export const APP_URL = process.env.E2E_APP_URL || `http://localhost:${PORTS.web}`;

/** Returns the URL of `path` on the sample host `<siteName>.localhost`. */
export function getSampleUrl(siteName: string, path = "/"): string {
  return `http://${siteName}.localhost:${PORTS.samples}${path}`;
}
