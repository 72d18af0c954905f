import { type DynamicModule, Module } from "@nestjs/common";
import { CONFIG, type Config } from "./config/config.js";
import { DatabaseLifecycleService } from "./database/database-lifecycle.service.js";
import { Database } from "./database/database.js";
import type { MailGatewayDecorator } from "./mail/mail-gateway.js";
import { type NetworkOptions, PUBLIC_NETWORK } from "./network/network-options.js";
import { NetworkPolicy } from "./network/network-policy.js";
import { RateLimiterService } from "./rate-limiting/rate-limiter.service.js";

export interface ApplicationOptions {
  config: Config;
  /** Defaults to the system's name servers and public unicast addresses only. */
  network?: NetworkOptions;
  /** Wraps the IMAP gateway, for example to serve some hosts from memory. */
  decorateMailGateway?: MailGatewayDecorator;
}

/** Provides configuration, database, network policy and rate limiter to every module. */
@Module({})
export class CoreModule {
  static forRoot({ config, network = PUBLIC_NETWORK }: ApplicationOptions): DynamicModule {
    return {
      module: CoreModule,
      global: true,
      providers: [
        { provide: CONFIG, useValue: config },
        { provide: NetworkPolicy, useFactory: () => new NetworkPolicy(network) },
        {
          provide: Database,
          useFactory: () => new Database(config.DATABASE_URL, config.DATABASE_POOL_SIZE),
        },
        DatabaseLifecycleService,
        RateLimiterService,
      ],
      exports: [CONFIG, NetworkPolicy, Database, RateLimiterService],
    };
  }
}
