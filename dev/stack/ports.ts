export interface Ports {
  server: number;
  samples: number;
  web: number;
}

export const DEV_PORTS: Ports = { server: 3000, samples: 4300, web: 8081 };

/** Returns `defaults` overridden by the variables PORT, SAMPLE_PORT and EXPO_PORT after `prefix`. */
export function readPorts(defaults: Ports, prefix = ""): Ports {
  const readPort = (name: string, defaultPort: number) => {
    // eslint-disable-next-line expo/no-dynamic-env-var -- This module runs in Node.js and is never bundled.
    const value = process.env[prefix + name];
    const port = Number(value || defaultPort);
    if (!Number.isInteger(port) || port < 1 || port > 65_535) {
      throw new Error(`${prefix}${name} must be a port from 1 to 65535, not "${value}".`);
    }
    return port;
  };
  return {
    server: readPort("PORT", defaults.server),
    samples: readPort("SAMPLE_PORT", defaults.samples),
    web: readPort("EXPO_PORT", defaults.web),
  };
}

/** Returns the variables through which dev/index.tsx learns `ports`. */
export function getBundleEnvironment(ports: Ports): Record<string, string> {
  return {
    EXPO_PUBLIC_SERVER_PORT: String(ports.server),
    EXPO_PUBLIC_SAMPLE_PORT: String(ports.samples),
  };
}
