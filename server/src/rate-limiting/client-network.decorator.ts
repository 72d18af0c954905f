import { createParamDecorator } from "@nestjs/common";
import type { Request } from "express";
import ipaddr from "ipaddr.js";

/** Injects a rate limit key: the client's IPv4 address, or its IPv6 /64, which one host owns. */
export const ClientNetwork = createParamDecorator((_data: unknown, context) => {
  const { ip = "" } = context.switchToHttp().getRequest<Request>();
  return ipaddr.isValid(ip) ? ipaddr.process(ip).toByteArray().slice(0, 8).join(".") : ip;
});
