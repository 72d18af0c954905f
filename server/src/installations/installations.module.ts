import { Module } from "@nestjs/common";
import { APP_GUARD } from "@nestjs/core";
import { BearerGuard } from "./bearer.guard.js";
import { DevicesController } from "./devices.controller.js";
import { DevicesService } from "./devices.service.js";
import { InstallationsController } from "./installations.controller.js";
import { PairingController } from "./pairing.controller.js";
import { PairingService } from "./pairing.service.js";
import { RegistrationService } from "./registration.service.js";

@Module({
  controllers: [InstallationsController, PairingController, DevicesController],
  providers: [
    RegistrationService,
    PairingService,
    DevicesService,
    { provide: APP_GUARD, useClass: BearerGuard },
  ],
})
export class InstallationsModule {}
