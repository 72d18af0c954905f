import type { Request, Response } from "express";

/** Every stand-in answers 429 for this account name. */
export const RATE_LIMITED_ACCOUNT = "limited";

/** Sends no Retry-After, which would make the server pause the address for later tests. */
export function sendRateLimit(response: Response, body: object | string): void {
  response.status(429).send(body);
}

/** Returns the loopback URL of the illustration `imageName`, whichever host `request` names. */
export function getImageUrl(request: Request, imageName: string): string {
  return `http://media.localhost:${request.socket.localPort}/images/${imageName}.jpg`;
}

/** Returns the `limit` query parameter of `request`, at most `maximum`. */
export function getLimit(request: Request, defaultLimit: number, maximum: number): number {
  return Math.min(Number(request.query.limit) || defaultLimit, maximum);
}
