import { z } from "zod";

import { findProviderByHost } from "./mailProviders";

const DEFAULT_IMAP_PORT = 993;
const MAX_PORT = 65_535;
const MAX_FIELD_LENGTH = 255;
const SERVER_PATTERN =
  /^(?:imaps?:\/\/)?([a-z0-9.-]*[a-z0-9]|\[[0-9a-f:]+\])\.?(?::(\d{1,5}))?\/?$/;

const hostSchema = z.union([z.hostname(), z.ipv6()]);

export interface MailLogin {
  host: string;
  port: number;
  username: string;
  password: string;
}

/** Parses "host", "host:port" or an imaps URL. Returns null for any other text. */
export function parseMailServer(text: string): { host: string; port: number } | null {
  const [, hostText = "", portText] = SERVER_PATTERN.exec(text.trim().toLowerCase()) ?? [];
  const host = hostText.replace(/[[\]]/g, "");
  const port = portText ? Number(portText) : DEFAULT_IMAP_PORT;
  return hostSchema.safeParse(host).success && port >= 1 && port <= MAX_PORT
    ? { host, port }
    : null;
}

/** The inverse of `parseMailServer`; the default port is omitted. */
export function formatMailServer({ host, port }: { host: string; port: number }): string {
  const hostText = host.includes(":") ? `[${host}]` : host;
  return port === DEFAULT_IMAP_PORT ? hostText : `${hostText}:${port}`;
}

export type MailValidationKey =
  "usernameRequired" | "passwordRequired" | "serverRequired" | "serverInvalid" | "tooLong";

/** Validates the connection form. Each issue's message is a `MailValidationKey`. */
export const mailLoginFormSchema = z
  .object({
    username: z.string().trim().min(1, "usernameRequired").max(MAX_FIELD_LENGTH, "tooLong"),
    password: z.string().min(1, "passwordRequired").max(MAX_FIELD_LENGTH, "tooLong"),
    server: z
      .string()
      .trim()
      .min(1, "serverRequired")
      .transform((text, context) => {
        const server = parseMailServer(text);
        if (!server) context.addIssue({ code: "custom", message: "serverInvalid" });
        return server ?? z.NEVER;
      }),
  })
  .transform(({ username, password, server }): MailLogin => {
    // These providers display app passwords in spaced groups; the spaces are not part of them.
    const isAppPassword = findProviderByHost(server.host) !== null;
    return {
      ...server,
      username,
      password: isAppPassword ? password.replace(/\s/g, "") : password,
    };
  });

export type MailLoginFormValues = z.input<typeof mailLoginFormSchema>;
