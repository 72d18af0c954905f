import { Module } from "@nestjs/common";
import { APP_GUARD } from "@nestjs/core";
import { BearerGuard } from "./bearer.guard.js";
import { InstallationsController } from "./installations.controller.js";
import { RegistrationService } from "./registration.service.js";

@Module({
  controllers: [InstallationsController],
  providers: [RegistrationService, { provide: APP_GUARD, useClass: BearerGuard }],
})
export class InstallationsModule {}
