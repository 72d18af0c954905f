import type { Request } from "express";

/** Returns the origin that `request` was addressed to. The sample server speaks only HTTP. */
export function getOrigin(request: Request): string {
  return `http://${request.host}`;
}
