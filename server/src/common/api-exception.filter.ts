import {
  type ArgumentsHost,
  Catch,
  type ExceptionFilter,
  HttpException,
  Logger,
} from "@nestjs/common";
import type { Response } from "express";
import { ApiException } from "./api-exception.js";
import { describeError } from "./errors.js";

const MAX_REQUEST_MEGABYTES = 2;
export const MAX_REQUEST_BYTES = MAX_REQUEST_MEGABYTES * 1024 * 1024;

/** Gives every failure the same response shape, and keeps request data out of the log. */
@Catch()
export class ApiExceptionFilter implements ExceptionFilter {
  private readonly logger = new Logger(ApiExceptionFilter.name);

  catch(error: unknown, host: ArgumentsHost): void {
    const exception = this.toApiException(error);
    const response = host.switchToHttp().getResponse<Response>();
    if (response.headersSent) {
      response.destroy();
      return;
    }
    if (exception.retryAfterSeconds !== null) {
      response.setHeader("Retry-After", exception.retryAfterSeconds);
    }
    response
      .status(exception.getStatus())
      .json({ code: exception.code, message: exception.message });
  }

  private toApiException(error: unknown): ApiException {
    if (error instanceof ApiException) return error;
    const status = getStatus(error);
    if (status === 413) {
      const message = `The request body exceeds ${MAX_REQUEST_MEGABYTES} MB.`;
      return new ApiException(status, "requestTooLarge", message);
    }
    if (error instanceof Error && status < 500) {
      const code = status === 404 ? "notFound" : "invalidRequest";
      return new ApiException(status, code, error.message);
    }
    this.logger.error(describeError(error));
    return new ApiException(status, "internalError", "The request failed and can be retried.");
  }
}

function getStatus(error: unknown): number {
  if (error instanceof HttpException) return error.getStatus();
  // Express middleware throws http-errors objects.
  if (error instanceof Error && "expose" in error && "status" in error) return Number(error.status);
  return 500;
}
