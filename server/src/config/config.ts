import { z } from "zod";
import { StartupError } from "../common/startup-error.js";

const DEFAULT_DATABASE_URL = "postgres://postgres:postgres@localhost:5432/endpaper";

const count = z.coerce.number().int().min(0);

const environmentSchema = z.object({
  DATABASE_URL: z
    .url({ protocol: /^postgres(ql)?$/, error: "expected a postgres:// URL" })
    .default(DEFAULT_DATABASE_URL),
  DATABASE_POOL_SIZE: count.min(2).default(10),
  PORT: count.max(65_535).default(3000),
  TRUSTED_PROXY_COUNT: count.default(0),
  FEED_CACHE_SECONDS: count.default(120),
  REGISTRATIONS_PER_HOUR: count.min(1).default(600),
  SCOPE_QUOTA_MEGABYTES: z.coerce.number().positive().default(200),
});

export type Config = z.infer<typeof environmentSchema>;

/** Injection token of the validated `Config`. */
export const CONFIG = Symbol("CONFIG");

export function parseConfig(environment: Record<string, string | undefined>): Config {
  const definedEntries = Object.entries(environment).filter(([, value]) => value?.trim());
  const result = environmentSchema.safeParse(Object.fromEntries(definedEntries));
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => `${issue.path.join(".")}: ${issue.message}`);
  throw new StartupError(`Invalid environment variable ${problems.join("; ")}.`);
}
