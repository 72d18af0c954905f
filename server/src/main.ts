import { startServer } from "./application.js";
import { runEntryPoint } from "./common/startup-error.js";
import { parseConfig } from "./config/config.js";

await runEntryPoint(() => startServer({ config: parseConfig(process.env) }));
