import {
  applyDecorators,
  type CanActivate,
  createParamDecorator,
  type ExecutionContext,
  HttpStatus,
  Injectable,
  SetMetadata,
} from "@nestjs/common";
import { Reflector } from "@nestjs/core";
import { ApiSecurity } from "@nestjs/swagger";
import type { Request } from "express";
import { ApiException } from "../common/api-exception.js";
import { hashText } from "../common/hashing.js";
import { Database } from "../database/database.js";

export interface Installation {
  id: string;
  scopeId: string;
}

type AuthenticatedRequest = Request & { installation: Installation };

const IS_PUBLIC = Symbol("IS_PUBLIC");

/** Exempts a route from the bearer guard. */
export const Public = () => applyDecorators(SetMetadata(IS_PUBLIC, true), ApiSecurity({}));

/** Injects the `Installation` that the request's bearer token identifies. */
export const CurrentInstallation = createParamDecorator(
  (_data: unknown, context) =>
    context.switchToHttp().getRequest<AuthenticatedRequest>().installation,
);

@Injectable()
export class BearerGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly database: Database,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    if (this.reflector.get<boolean | undefined>(IS_PUBLIC, context.getHandler())) return true;
    const request = context.switchToHttp().getRequest<AuthenticatedRequest>();
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? "")?.[1];
    const installation = token === undefined ? undefined : await this.findInstallation(token);
    if (!installation) {
      const message = "The bearer token is missing, unknown or revoked.";
      throw new ApiException(HttpStatus.UNAUTHORIZED, "unauthorized", message);
    }
    request.installation = installation;
    return true;
  }

  private findInstallation(token: string): Promise<Installation | undefined> {
    return this.database
      .selectFrom("installations")
      .select(["id", "scopeId"])
      .where("tokenHash", "=", hashText(token))
      .executeTakeFirst();
  }
}
