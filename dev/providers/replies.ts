import type { Request, Response } from "express";

/** Every stand-in answers 429 for this account name. */
export const RATE_LIMITED_ACCOUNT = "limited";

export function sendRateLimit(response: Response, body: object | string): void {
  response.status(429).set("retry-after", "120").send(body);
}

/** Returns the loopback URL of the illustration `imageName`, whichever host `request` names. */
export function getImageUrl(request: Request, imageName: string): string {
  return `http://media.localhost:${request.socket.localPort}/images/${imageName}.jpg`;
}

/** Returns the `limit` query parameter of `request`, at most `maximum`. */
export function getLimit(request: Request, defaultLimit: number, maximum: number): number {
  return Math.min(Number(request.query.limit) || defaultLimit, maximum);
}
