import { z } from "zod";

export const MAX_MESSAGE_BYTES = 15 * 1024 * 1024;
export const MAX_HEADER_FIELD_LENGTH = 1_000;
const MAX_REFERENCE_COUNT = 20;
const MAX_UID = 0xffff_ffff;

/** A line break or NUL in a value that becomes an IMAP argument is never valid. */
const singleLine = z.string().regex(/^[^\r\n\0]*$/);
const headerField = singleLine.max(MAX_HEADER_FIELD_LENGTH);
const uidValidity = z.string().regex(/^\d{1,20}$/);

const mailLoginSchema = z
  .object({
    host: z.union([z.hostname(), z.ipv6()]),
    port: z.int().min(1).max(65_535),
    username: singleLine.min(1).max(255),
    password: singleLine.min(1).max(255),
  })
  .meta({ id: "MailLogin" });

const mailCursorSchema = z
  .object({ uidValidity, lastUid: z.int().min(0).max(MAX_UID) })
  .meta({ id: "MailCursor" });

const messageReferenceSchema = z
  .object({
    uidValidity,
    uid: z.int().min(1).max(MAX_UID),
    messageId: headerField.nullable(),
    senderAddress: headerField,
    fingerprint: z.string().max(64).describe("Hash of Message-ID, From, Date and Subject."),
  })
  .meta({ id: "MailMessageReference", description: "Identifies one message of the inbox." });

const messageHeaderSchema = z
  .object({
    ...messageReferenceSchema.shape,
    senderName: z.string(),
    subject: z.string(),
    receivedAt: z.int(),
    hasListUnsubscribe: z.boolean(),
    listPost: z.string().nullable(),
    autoSubmitted: z.string().nullable(),
  })
  .meta({ id: "MailMessageHeader" });

const messageBodySchema = z
  .discriminatedUnion("status", [
    z.object({
      status: z.literal("ok"),
      html: z.string().nullable(),
      text: z.string().nullable(),
      inlineImages: z.array(z.object({ contentId: z.string(), dataUrl: z.string() })),
    }),
    z.object({ status: z.enum(["gone", "tooLarge", "unreadable"]) }),
  ])
  .meta({ id: "MailMessageBody" });

const moveOutcomeSchema = z
  .enum(["moved", "gone", "noTrash", "unsupported", "refused"])
  .meta({ id: "MailMoveOutcome" });

const mailFailureSchema = z
  .object({
    status: z.literal("error"),
    code: z.enum([
      "authenticationFailed",
      "addressNotAllowed",
      "connectionFailed",
      "tlsFailed",
      "timeout",
      "rateLimited",
      "commandRefused",
    ]),
    serverMessage: z.string().nullable().describe("The mail server's own text."),
  })
  .meta({ id: "MailFailure" });

/** A failure of the mail server is a result, since HTTP 401 means an invalid installation. */
function createResultSchema<Shape extends z.ZodRawShape>(id: string, shape: Shape) {
  return z.union([z.object({ status: z.literal("ok"), ...shape }), mailFailureSchema]).meta({ id });
}

export const loginRequestSchema = z.object({ login: mailLoginSchema });
export const loginResultSchema = createResultSchema("MailLoginResult", {});

export const headersRequestSchema = z.object({
  login: mailLoginSchema,
  cursor: mailCursorSchema.nullable(),
  since: z.int().min(0).describe("Messages received before this time are not listed."),
});
export const headersResultSchema = createResultSchema("MailHeadersResult", {
  headers: z.array(messageHeaderSchema),
  cursor: mailCursorSchema,
  hasMore: z.boolean(),
});

export const messagesRequestSchema = z.object({
  login: mailLoginSchema,
  messages: z.array(messageReferenceSchema).min(1).max(MAX_REFERENCE_COUNT),
});
export const bodiesResultSchema = createResultSchema("MailBodiesResult", {
  bodies: z
    .array(messageBodySchema)
    .describe("In request order. Holds at least one entry, and ends early after 15 MB."),
});
export const trashResultSchema = createResultSchema("MailTrashResult", {
  outcomes: z.array(moveOutcomeSchema).describe("In request order."),
});

export type MailLogin = z.infer<typeof mailLoginSchema>;
export type MailCursor = z.infer<typeof mailCursorSchema>;
export type MessageReference = z.infer<typeof messageReferenceSchema>;
export type MessageHeader = z.infer<typeof messageHeaderSchema>;
export type MessageBody = z.infer<typeof messageBodySchema>;
export type MoveOutcome = z.infer<typeof moveOutcomeSchema>;
export type MailFailure = z.infer<typeof mailFailureSchema>;
export type LoginRequest = z.infer<typeof loginRequestSchema>;
export type HeadersRequest = z.infer<typeof headersRequestSchema>;
export type MessagesRequest = z.infer<typeof messagesRequestSchema>;
