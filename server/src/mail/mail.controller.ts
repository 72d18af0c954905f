import { Body, Controller, HttpCode, HttpStatus, Post } from "@nestjs/common";
import { ApiOkResponse } from "@nestjs/swagger";
import { CurrentInstallation, type Installation } from "../installations/bearer.guard.js";
import { ClientNetwork } from "../rate-limiting/client-network.decorator.js";
import { fetchBodies, type HeaderPage, listHeaders, moveToTrash } from "./inbox-operations.js";
import {
  bodiesResultSchema,
  type HeadersRequest,
  headersRequestSchema,
  headersResultSchema,
  type LoginRequest,
  loginRequestSchema,
  loginResultSchema,
  type MessageBody,
  type MessagesRequest,
  messagesRequestSchema,
  type MoveOutcome,
  trashResultSchema,
} from "./mail.schemas.js";
import { type MailResult, MailService } from "./mail.service.js";

@Controller("mail")
export class MailController {
  constructor(private readonly mail: MailService) {}

  @Post("login")
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ standardSchema: loginResultSchema, description: "The inbox can be opened." })
  testLogin(
    @Body({ schema: loginRequestSchema }) body: LoginRequest,
    @CurrentInstallation() { id: installationId }: Installation,
    @ClientNetwork() clientNetwork: string,
  ): Promise<MailResult<object>> {
    return this.mail.runOperation(
      { installationId, clientNetwork },
      body.login,
      async (session) => {
        await session.openInbox("readOnly");
        return {};
      },
    );
  }

  @Post("headers")
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ standardSchema: headersResultSchema, description: "One page of new headers." })
  listHeaders(
    @Body({ schema: headersRequestSchema }) body: HeadersRequest,
    @CurrentInstallation() { id: installationId }: Installation,
    @ClientNetwork() clientNetwork: string,
  ): Promise<MailResult<HeaderPage>> {
    return this.mail.runOperation({ installationId, clientNetwork }, body.login, (session) =>
      listHeaders(session, body.cursor, new Date(body.since)),
    );
  }

  @Post("bodies")
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ standardSchema: bodiesResultSchema, description: "The decoded bodies." })
  fetchBodies(
    @Body({ schema: messagesRequestSchema }) body: MessagesRequest,
    @CurrentInstallation() { id: installationId }: Installation,
    @ClientNetwork() clientNetwork: string,
  ): Promise<MailResult<{ bodies: MessageBody[] }>> {
    return this.mail.runOperation(
      { installationId, clientNetwork },
      body.login,
      async (session) => ({ bodies: await fetchBodies(session, body.messages) }),
    );
  }

  @Post("trash")
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ standardSchema: trashResultSchema, description: "The outcome of each move." })
  moveToTrash(
    @Body({ schema: messagesRequestSchema }) body: MessagesRequest,
    @CurrentInstallation() { id: installationId }: Installation,
    @ClientNetwork() clientNetwork: string,
  ): Promise<MailResult<{ outcomes: MoveOutcome[] }>> {
    return this.mail.runOperation(
      { installationId, clientNetwork },
      body.login,
      async (session) => ({ outcomes: await moveToTrash(session, body.messages) }),
    );
  }
}
