import {
  Inject,
  Injectable,
  Logger,
  type OnApplicationShutdown,
  type OnModuleInit,
} from "@nestjs/common";
import { describeError } from "../common/errors.js";
import { CONFIG, type Config } from "../config/config.js";
import { assertReachable, Database, getTimeFromNow } from "./database.js";
import { assertMigrated } from "./migrate.js";

const CLEANUP_INTERVAL_MILLISECONDS = 10 * 60_000;
/** An expired feed stays this long, so that it can be revalidated instead of downloaded. */
const FEED_RETENTION_SECONDS = 24 * 3_600;

/** Verifies the database at start, deletes expired rows, and closes the pool at shutdown. */
@Injectable()
export class DatabaseLifecycleService implements OnModuleInit, OnApplicationShutdown {
  private readonly logger = new Logger(DatabaseLifecycleService.name);
  private cleanupTimer?: NodeJS.Timeout;

  constructor(
    private readonly database: Database,
    @Inject(CONFIG) private readonly config: Config,
  ) {}

  async onModuleInit(): Promise<void> {
    await assertReachable(this.database, this.config.DATABASE_URL);
    await assertMigrated(this.database);
    this.cleanupTimer = setInterval(() => {
      this.deleteExpiredRows().catch((error: unknown) => this.logger.warn(describeError(error)));
    }, CLEANUP_INTERVAL_MILLISECONDS).unref();
  }

  /** Nest calls this after the HTTP server has drained. */
  async onApplicationShutdown(): Promise<void> {
    clearInterval(this.cleanupTimer);
    await this.database.destroy();
  }

  async deleteExpiredRows(): Promise<void> {
    const { database } = this;
    const retentionStart = getTimeFromNow(-FEED_RETENTION_SECONDS);
    await database.deleteFrom("feedCache").where("expiresAt", "<", retentionStart).execute();
    await database.deleteFrom("pairingCodes").where("expiresAt", "<", getTimeFromNow(0)).execute();
    await database.deleteFrom("rateLimits").where("expire", "<", Date.now()).execute();
  }
}
