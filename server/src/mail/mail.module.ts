import { type DynamicModule, Module } from "@nestjs/common";
import { NetworkPolicy } from "../network/network-policy.js";
import { ImapGateway } from "./imap-gateway.js";
import { MAIL_GATEWAY, type MailGatewayDecorator } from "./mail-gateway.js";
import { MailController } from "./mail.controller.js";
import { MailService } from "./mail.service.js";

@Module({ controllers: [MailController], providers: [MailService] })
export class MailModule {
  static forRoot(decorateGateway: MailGatewayDecorator = (gateway) => gateway): DynamicModule {
    const gatewayProvider = {
      provide: MAIL_GATEWAY,
      inject: [NetworkPolicy],
      useFactory: (networkPolicy: NetworkPolicy) => decorateGateway(new ImapGateway(networkPolicy)),
    };
    return { module: MailModule, providers: [gatewayProvider] };
  }
}
