import { Body, Controller, Get, HttpCode, HttpStatus, Post } from "@nestjs/common";
import { ApiOkResponse } from "@nestjs/swagger";
import { type CodeRequest, codeRequestSchema } from "../common/access-code.js";
import { CurrentInstallation, type Installation } from "../installations/bearer.guard.js";
import { ClientNetwork } from "../rate-limiting/client-network.decorator.js";
import { limitCodeAttempts } from "../rate-limiting/code-attempts.js";
import { RateLimiterService } from "../rate-limiting/rate-limiter.service.js";
import { type Entitlement, entitlementSchema } from "../sync/record.schemas.js";
import { EntitlementsService } from "./entitlements.service.js";

@Controller("entitlement")
export class EntitlementsController {
  constructor(
    private readonly entitlements: EntitlementsService,
    private readonly rateLimiter: RateLimiterService,
  ) {}

  @Get()
  @ApiOkResponse({ standardSchema: entitlementSchema })
  getEntitlement(@CurrentInstallation() installation: Installation): Promise<Entitlement> {
    return this.entitlements.getEntitlement(installation.scopeId);
  }

  @Post("redeem")
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ standardSchema: entitlementSchema })
  redeemCode(
    @CurrentInstallation() { id, scopeId }: Installation,
    @ClientNetwork() clientNetwork: string,
    @Body({ schema: codeRequestSchema }) body: CodeRequest,
  ): Promise<Entitlement> {
    return limitCodeAttempts(this.rateLimiter, { installationId: id, clientNetwork }, () =>
      this.entitlements.redeemCode(scopeId, body.code),
    );
  }
}
