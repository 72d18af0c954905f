import { HttpException } from "@nestjs/common";
import { z } from "zod";

export const errorResponseSchema = z
  .object({ code: z.string(), message: z.string() })
  .meta({ id: "ErrorResponse" });

/** A refusal that is sent as `{ code, message }`. Clients branch on `code`. */
export class ApiException extends HttpException {
  constructor(
    status: number,
    readonly code: string,
    message: string,
    readonly retryAfterSeconds: number | null = null,
  ) {
    super(message, status);
  }
}
