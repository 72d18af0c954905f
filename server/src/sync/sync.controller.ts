import { Body, Controller, Get, HttpCode, HttpStatus, Post, Query } from "@nestjs/common";
import { ApiOkResponse } from "@nestjs/swagger";
import { ApiException } from "../common/api-exception.js";
import { CurrentInstallation, type Installation } from "../installations/bearer.guard.js";
import { PullService } from "./pull.service.js";
import { PushService } from "./push.service.js";
import {
  type PullQuery,
  pullQuerySchema,
  type PullResponse,
  pullResponseSchema,
  type PushRequest,
  pushRequestSchema,
  type PushResponse,
  pushResponseSchema,
} from "./sync.schemas.js";

@Controller("sync")
export class SyncController {
  constructor(
    private readonly pushService: PushService,
    private readonly pullService: PullService,
  ) {}

  @Post("push")
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ standardSchema: pushResponseSchema })
  pushRecords(
    @CurrentInstallation() installation: Installation,
    @Body({ schema: pushRequestSchema }) body: PushRequest,
  ): Promise<PushResponse> {
    if (body.scopeId !== undefined && body.scopeId !== installation.scopeId) {
      const message = "The bearer token does not belong to the scope in scopeId.";
      throw new ApiException(HttpStatus.CONFLICT, "scopeMismatch", message);
    }
    return this.pushService.pushRecords(installation.scopeId, body.records);
  }

  @Get("pull")
  @ApiOkResponse({ standardSchema: pullResponseSchema })
  pullRecords(
    @CurrentInstallation() installation: Installation,
    @Query({ schema: pullQuerySchema }) query: PullQuery,
  ): Promise<PullResponse> {
    return this.pullService.pullRecords(installation, query.since);
  }
}
