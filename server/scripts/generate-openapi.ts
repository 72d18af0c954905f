import "reflect-metadata";
import { writeFile } from "node:fs/promises";
import { NestFactory } from "@nestjs/core";
import { DocumentBuilder, SwaggerModule } from "@nestjs/swagger";
import { AppModule } from "../src/app.module.js";
import { errorResponseSchema } from "../src/common/api-exception.js";
import { parseConfig } from "../src/config/config.js";

// Preview mode instantiates no provider, so no database is needed.
const application = await NestFactory.create(AppModule.forRoot({ config: parseConfig({}) }), {
  preview: true,
  logger: ["error"],
});
const documentConfig = new DocumentBuilder()
  .setTitle("Endpaper")
  .setVersion("1.0.0")
  .addBearerAuth({ type: "http", bearerFormat: "opaque" })
  .addSecurityRequirements("bearer")
  .addGlobalResponse({
    status: "default",
    description: "The request was refused or failed.",
    standardSchema: errorResponseSchema,
  })
  .build();
const document = SwaggerModule.createDocument(application, documentConfig);
await writeFile(
  new URL("../openapi.json", import.meta.url),
  `${JSON.stringify(document, null, 2)}\n`,
);
