import { Body, Controller, HttpCode, HttpStatus, Post } from "@nestjs/common";
import { ApiCreatedResponse, ApiOkResponse } from "@nestjs/swagger";
import { type CodeRequest, codeRequestSchema } from "../common/access-code.js";
import { ClientNetwork } from "../rate-limiting/client-network.decorator.js";
import { limitCodeAttempts } from "../rate-limiting/code-attempts.js";
import { RateLimiterService } from "../rate-limiting/rate-limiter.service.js";
import { CurrentInstallation, type Installation } from "./bearer.guard.js";
import {
  type PairingCode,
  pairingCodeSchema,
  type Scope,
  scopeSchema,
} from "./installations.schemas.js";
import { PairingService } from "./pairing.service.js";

@Controller("pairing-codes")
export class PairingController {
  constructor(
    private readonly pairing: PairingService,
    private readonly rateLimiter: RateLimiterService,
  ) {}

  @Post()
  @ApiCreatedResponse({ standardSchema: pairingCodeSchema })
  createCode(@CurrentInstallation() installation: Installation): Promise<PairingCode> {
    return this.pairing.createCode(installation.id);
  }

  @Post("redeem")
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ standardSchema: scopeSchema })
  redeemCode(
    @CurrentInstallation() installation: Installation,
    @ClientNetwork() clientNetwork: string,
    @Body({ schema: codeRequestSchema }) body: CodeRequest,
  ): Promise<Scope> {
    const attempt = { installationId: installation.id, clientNetwork };
    return limitCodeAttempts(this.rateLimiter, attempt, () =>
      this.pairing.redeemCode(installation, body.code),
    );
  }
}
