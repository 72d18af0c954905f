import type { MailFailure, MailLogin } from "./mail.schemas.js";

/** A failure of the mail server or of the connection to it. It carries no credential. */
export class MailError extends Error {
  constructor(
    readonly code: MailFailure["code"],
    readonly serverMessage: string | null = null,
  ) {
    super(`Mail operation failed with code ${code}`);
    this.name = "MailError";
  }
}

export interface InboxState {
  uidValidity: string;
  /** Null when the server does not report UIDNEXT. */
  uidNext: number | null;
}

export interface RawHeader {
  uid: number;
  sizeBytes: number;
  receivedAt: number;
  /** The header block in RFC 5322 format. */
  bytes: Uint8Array;
}

export type SearchCriteria =
  { minimumUid: number; since: Date } | { headerName: "message-id" | "from"; substring: string };

/** An authenticated connection. No method sets a flag or expunges another message. */
export interface MailSession {
  openInbox(mode: "readOnly" | "readWrite"): Promise<InboxState>;
  searchUids(criteria: SearchCriteria): Promise<number[]>;
  /** Omits the UIDs that no longer exist. */
  fetchHeaders(uids: number[], fieldNames: string[]): Promise<RawHeader[]>;
  fetchSource(uid: number): Promise<Uint8Array | null>;
  findTrashPath(): Promise<string | null>;
  moveMessage(uid: number, destinationPath: string): Promise<"moved" | "unsupported" | "refused">;
}

export const MAIL_GATEWAY = Symbol("MAIL_GATEWAY");

export interface MailGateway {
  /** Logs in, runs `operation` and logs out. Rejects with a `MailError`. */
  runSession<Result>(
    login: MailLogin,
    operation: (session: MailSession) => Promise<Result>,
  ): Promise<Result>;
}

export type MailGatewayDecorator = (imapGateway: MailGateway) => MailGateway;
