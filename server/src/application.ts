import "reflect-metadata";
import { HttpStatus, StandardSchemaValidationPipe } from "@nestjs/common";
import { NestFactory } from "@nestjs/core";
import type { NestExpressApplication } from "@nestjs/platform-express";
import compression from "compression";
import type { RequestHandler } from "express";
import { AppModule } from "./app.module.js";
import { ApiExceptionFilter, MAX_REQUEST_BYTES } from "./common/api-exception.filter.js";
import { ApiException } from "./common/api-exception.js";
import { getErrorCode } from "./common/errors.js";
import { StartupError } from "./common/startup-error.js";
import type { ApplicationOptions } from "./core.module.js";
import { IMAGE_SIZE_HEADERS } from "./fetch-proxy/fetch.schemas.js";

const PREFLIGHT_MAX_AGE_SECONDS = 86_400;
const MAX_REPORTED_ISSUE_COUNT = 5;

/** Responses are private to a bearer token, so no HTTP cache may keep them. */
const preventCaching: RequestHandler = (_request, response, next) => {
  response.setHeader("Cache-Control", "no-store");
  next();
};

export async function createApplication(
  options: ApplicationOptions,
): Promise<NestExpressApplication> {
  const application = await NestFactory.create<NestExpressApplication>(AppModule.forRoot(options), {
    abortOnError: false,
    bodyParser: false,
    logger: ["fatal", "error", "warn"],
    return503OnClosing: true,
  });
  application.disable("x-powered-by");
  application.disable("etag");
  application.set("trust proxy", options.config.TRUSTED_PROXY_COUNT);
  // Any origin is safe: requests authenticate with a bearer token, never with a cookie.
  application.enableCors({
    maxAge: PREFLIGHT_MAX_AGE_SECONDS,
    exposedHeaders: ["Retry-After", ...Object.values(IMAGE_SIZE_HEADERS)],
  });
  application.use(compression());
  application.use(preventCaching);
  application.useBodyParser("json", { limit: MAX_REQUEST_BYTES });
  application.useGlobalFilters(new ApiExceptionFilter());
  application.useGlobalPipes(
    new StandardSchemaValidationPipe({
      exceptionFactory: (issues) => {
        const problems = issues.slice(0, MAX_REPORTED_ISSUE_COUNT).map(({ path = [], message }) => {
          const keys = path.map((part) => String(typeof part === "object" ? part.key : part));
          return `${keys.join(".") || "request"}: ${message}`;
        });
        return new ApiException(HttpStatus.BAD_REQUEST, "invalidRequest", problems.join("; "));
      },
    }),
  );
  return application;
}

/** Listens on all interfaces until SIGTERM or SIGINT, then drains open requests. */
export async function startServer(options: ApplicationOptions): Promise<void> {
  const { PORT } = options.config;
  const application = await createApplication(options);
  application.enableShutdownHooks(["SIGTERM", "SIGINT"]);
  await application.listen(PORT).catch((error: unknown) => {
    if (getErrorCode(error) !== "EADDRINUSE") throw error;
    throw new StartupError(`Port ${PORT} is in use. Stop that process, or set PORT.`);
  });
  console.log(`Endpaper server is listening on port ${new URL(await application.getUrl()).port}.`);
}
