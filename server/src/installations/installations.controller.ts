import { Body, Controller, Post } from "@nestjs/common";
import { ApiCreatedResponse } from "@nestjs/swagger";
import { ClientNetwork } from "../rate-limiting/client-network.decorator.js";
import { Public } from "./bearer.guard.js";
import {
  type Registration,
  type RegistrationRequest,
  registrationRequestSchema,
  registrationSchema,
} from "./installations.schemas.js";
import { RegistrationService } from "./registration.service.js";

@Controller("installations")
export class InstallationsController {
  constructor(private readonly registration: RegistrationService) {}

  @Post()
  @Public()
  @ApiCreatedResponse({ standardSchema: registrationSchema })
  registerInstallation(
    @Body({ schema: registrationRequestSchema }) body: RegistrationRequest,
    @ClientNetwork() clientNetwork: string,
  ): Promise<Registration> {
    return this.registration.registerInstallation(body.deviceName, clientNetwork);
  }
}
