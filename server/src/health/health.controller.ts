import { Controller, Get, HttpStatus } from "@nestjs/common";
import { ApiOkResponse } from "@nestjs/swagger";
import { sql } from "kysely";
import { z } from "zod";
import { ApiException } from "../common/api-exception.js";
import { Database } from "../database/database.js";
import { Public } from "../installations/bearer.guard.js";

const healthSchema = z.object({ status: z.literal("ok") }).meta({ id: "Health" });

@Controller("health")
export class HealthController {
  constructor(private readonly database: Database) {}

  @Get()
  @Public()
  @ApiOkResponse({ standardSchema: healthSchema })
  async getHealth(): Promise<z.infer<typeof healthSchema>> {
    try {
      await sql`select 1`.execute(this.database);
    } catch {
      const message = "PostgreSQL is unreachable.";
      throw new ApiException(HttpStatus.SERVICE_UNAVAILABLE, "databaseUnavailable", message);
    }
    return { status: "ok" };
  }
}
