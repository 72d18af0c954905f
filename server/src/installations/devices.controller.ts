import { Controller, Delete, Get, HttpCode, HttpStatus, Param } from "@nestjs/common";
import { ApiNoContentResponse, ApiOkResponse } from "@nestjs/swagger";
import { z } from "zod";
import { CurrentInstallation, type Installation } from "./bearer.guard.js";
import { DevicesService } from "./devices.service.js";
import {
  type DeviceList,
  deviceListSchema,
  type Scope,
  scopeSchema,
} from "./installations.schemas.js";

@Controller()
export class DevicesController {
  constructor(private readonly devices: DevicesService) {}

  @Get("devices")
  @ApiOkResponse({ standardSchema: deviceListSchema })
  listDevices(@CurrentInstallation() installation: Installation): Promise<DeviceList> {
    return this.devices.listDevices(installation);
  }

  @Delete("devices/:id")
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse()
  unlinkDevice(
    @CurrentInstallation() installation: Installation,
    @Param("id", { schema: z.uuid() }) deviceId: string,
  ): Promise<void> {
    return this.devices.unlinkDevice(installation.scopeId, deviceId);
  }

  @Delete("scope")
  @ApiOkResponse({ standardSchema: scopeSchema })
  deleteScopeData(@CurrentInstallation() installation: Installation): Promise<Scope> {
    return this.devices.deleteScopeData(installation);
  }
}
