import { z } from "zod";
import { ApiError } from "./errors";

// A reverse proxy can refuse a request with a body of its own.
const errorBodySchema = z
  .object({ code: z.string(), message: z.string().optional() })
  .catch({ code: "unknown" });

function createApiError(response: Response, body: unknown): ApiError {
  const { code, message } = errorBodySchema.parse(body);
  const retryAfterSeconds = Number(response.headers.get("Retry-After")) || null;
  return new ApiError(response.status, code, message, retryAfterSeconds);
}

/** Returns the data of a typed client call, and throws an ApiError for a refusal. */
export function getResponseData<Data>(result: {
  data?: Data;
  error?: unknown;
  response: Response;
}): Data {
  if (!result.response.ok) throw createApiError(result.response, result.error);
  return result.data as Data;
}

export async function assertResponseOk(response: Response): Promise<void> {
  if (!response.ok) throw createApiError(response, await response.json().catch(() => null));
}
