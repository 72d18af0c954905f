import { MailError, type MailMessage } from "@/domain/mail/mailbox";
import type { MailLogin } from "@/domain/mail/mailLogin";
import { canSendSecret } from "@/domain/mail/secretTransport";
import type { Api } from "@/services/api/createApi";
import { ServerUnreachableError } from "@/services/api/errors";
import { getResponseData } from "@/services/api/responses";
import type { components } from "@/services/api/schema.generated";

type Schemas = components["schemas"];
export type MessageBody = Schemas["MailMessageBody"];

export interface MailClientDependencies {
  api: Pick<Api, "client" | "baseUrl">;
  trustedServerUrl: string | null;
}

export type MailClient = ReturnType<typeof createMailClient>;

function createMessageReference({
  uidValidity,
  uid,
  messageId,
  senderAddress,
  fingerprint,
}: MailMessage) {
  return { uidValidity, uid, messageId, senderAddress, fingerprint };
}

/** The only sender of the mail password. Every method rejects with a `MailError`. */
export function createMailClient(
  { api, trustedServerUrl }: MailClientDependencies,
  getLogin: () => Promise<MailLogin>,
) {
  async function sendRequest<Result extends { status: "ok" }>(
    post: (
      login: MailLogin,
    ) => Promise<{ data?: Result | Schemas["MailFailure"]; response: Response }>,
  ): Promise<Result> {
    if (!canSendSecret(api.baseUrl, trustedServerUrl)) throw new MailError("insecureServer");
    const response = await post(await getLogin()).catch((error: unknown) => {
      throw error instanceof ServerUnreachableError ? new MailError("serverUnreachable") : error;
    });
    const result = getResponseData(response);
    if (result.status === "error") throw new MailError(result.code, result.serverMessage);
    return result;
  }

  return {
    testLogin: () => sendRequest((login) => api.client.POST("/mail/login", { body: { login } })),

    listHeaders: (cursor: Schemas["MailCursor"] | null, since: number) =>
      sendRequest((login) => api.client.POST("/mail/headers", { body: { login, cursor, since } })),

    /** Resolves to the bodies of a non-empty prefix of `messages`. */
    async fetchBodies(messages: MailMessage[]): Promise<MessageBody[]> {
      const result = await sendRequest((login) =>
        api.client.POST("/mail/bodies", {
          body: { login, messages: messages.map(createMessageReference) },
        }),
      );
      return result.bodies;
    },

    async moveToTrash(messages: MailMessage[]): Promise<Schemas["MailMoveOutcome"][]> {
      const result = await sendRequest((login) =>
        api.client.POST("/mail/trash", {
          body: { login, messages: messages.map(createMessageReference) },
        }),
      );
      return result.outcomes;
    },
  };
}
