import { isIP } from "node:net";
import { ImapFlow, type ImapFlowError } from "imapflow";
import { AddressNotAllowedError, type NetworkPolicy } from "../network/network-policy.js";
import { ImapSession } from "./imap-session.js";
import { MailError, type MailGateway, type MailSession } from "./mail-gateway.js";
import { MAX_MESSAGE_BYTES, type MailLogin } from "./mail.schemas.js";

const STARTTLS_PORT = 143;
const MAX_LINE_BYTES = 2 * 1024 * 1024;
/** Bounds the memory that a hostile server can occupy with endless responses. */
const MAX_SESSION_BYTES = 3 * MAX_MESSAGE_BYTES;
const LIMIT_CHECK_INTERVAL_MS = 100;
const MAX_SERVER_MESSAGE_LENGTH = 500;
const TLS_ERROR_CODE_PATTERN = /CERT|^ERR_(TLS|SSL)_|^UNABLE_TO_/;
/** RFC 5530 codes with which a server refuses a login for a reason other than its credentials. */
const TEMPORARY_RESPONSE_CODES = ["UNAVAILABLE", "INUSE", "LIMIT", "SERVERBUG"];

export interface ImapTimeouts {
  /** Applies to the handshake, the greeting and each period without traffic. */
  inactivityMs: number;
  sessionMs: number;
}

const DEFAULT_TIMEOUTS: ImapTimeouts = { inactivityMs: 15_000, sessionMs: 60_000 };

function toMailError(error: unknown): MailError {
  if (error instanceof MailError) return error;
  if (error instanceof AddressNotAllowedError) return new MailError("addressNotAllowed");
  const imapError = error as ImapFlowError;
  const code = imapError.code ?? "";
  const serverMessage = imapError.responseText?.slice(0, MAX_SERVER_MESSAGE_LENGTH) ?? null;
  const isTemporary = TEMPORARY_RESPONSE_CODES.includes(imapError.serverResponseCode ?? "");
  if (imapError.authenticationFailed && !isTemporary) {
    return new MailError("authenticationFailed", serverMessage);
  }
  if (/TIME(D)?OUT/.test(code)) return new MailError("timeout");
  if (imapError.tlsFailed || TLS_ERROR_CODE_PATTERN.test(code)) return new MailError("tlsFailed");
  return serverMessage
    ? new MailError("commandRefused", serverMessage)
    : new MailError("connectionFailed");
}

/** Opens one TLS connection per operation, so that no credential outlives its request. */
export class ImapGateway implements MailGateway {
  constructor(
    private readonly networkPolicy: NetworkPolicy,
    private readonly timeouts = DEFAULT_TIMEOUTS,
  ) {}

  async runSession<Result>(
    login: MailLogin,
    operation: (session: MailSession) => Promise<Result>,
  ): Promise<Result> {
    const client = this.createClient(login);
    // imapflow emits the cause of a lost connection, and rejects the command with a generic error.
    let connectionError: unknown;
    client.on("error", (error) => (connectionError ??= error));
    const deadline = performance.now() + this.timeouts.sessionMs;
    const timer = setInterval(() => {
      const isExpired = performance.now() > deadline;
      if (!isExpired && client.stats().received <= MAX_SESSION_BYTES) return;
      connectionError ??= new MailError(isExpired ? "timeout" : "connectionFailed");
      client.close();
    }, LIMIT_CHECK_INTERVAL_MS);
    try {
      // `lookup` checks a hostname at connection time, but is not called for an IP literal.
      if (isIP(login.host)) await this.networkPolicy.resolveAllowedAddresses(login.host);
      await client.connect();
      const result = await operation(new ImapSession(client));
      // LOGOUT rather than CLOSE, which would expunge every message flagged \Deleted.
      await client.logout().catch(() => undefined);
      return result;
    } catch (error) {
      throw toMailError(connectionError ?? error);
    } finally {
      clearInterval(timer);
      client.close();
    }
  }

  private createClient({ host, port, username, password }: MailLogin): ImapFlow {
    const { lookup, secureContext } = this.networkPolicy;
    const { inactivityMs } = this.timeouts;
    return new ImapFlow({
      host,
      port,
      // With neither option, imapflow would log in without encryption.
      ...(port === STARTTLS_PORT ? { secure: false, doSTARTTLS: true } : { secure: true }),
      tls: { lookup, secureContext, rejectUnauthorized: true },
      auth: { user: username, pass: password },
      logger: false,
      disableAutoIdle: true,
      disableCompression: true,
      connectionTimeout: inactivityMs,
      greetingTimeout: inactivityMs,
      socketTimeout: inactivityMs,
      maxLineLength: MAX_LINE_BYTES,
      maxResponseSize: MAX_MESSAGE_BYTES + MAX_LINE_BYTES,
    });
  }
}
