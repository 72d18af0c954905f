import { type DynamicModule, Module } from "@nestjs/common";
import { type ApplicationOptions, CoreModule } from "./core.module.js";
import { EntitlementsModule } from "./entitlements/entitlements.module.js";
import { FetchProxyModule } from "./fetch-proxy/fetch-proxy.module.js";
import { HealthModule } from "./health/health.module.js";
import { InstallationsModule } from "./installations/installations.module.js";
import { MailModule } from "./mail/mail.module.js";
import { SyncModule } from "./sync/sync.module.js";

@Module({
  imports: [HealthModule, InstallationsModule, SyncModule, EntitlementsModule, FetchProxyModule],
})
export class AppModule {
  static forRoot(options: ApplicationOptions): DynamicModule {
    return {
      module: AppModule,
      imports: [CoreModule.forRoot(options), MailModule.forRoot(options.decorateMailGateway)],
    };
  }
}
