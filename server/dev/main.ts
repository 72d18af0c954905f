import { readFileSync } from "node:fs";
import { startServer } from "../src/application.js";
import { runEntryPoint } from "../src/common/startup-error.js";
import { parseConfig } from "../src/config/config.js";
import { withDatabase } from "../src/database/database.js";
import { insertOfferCodes } from "../src/entitlements/offer-codes.js";
import { prepareDatabase } from "./create-database.js";
import { createSampleMailbox } from "./sample-mailbox.js";
import { createSampleNetwork } from "./sample-network.js";

const SAMPLE_OFFER_CODE = "SAMPLE-UNLOCK";

await runEntryPoint(async () => {
  const { SAMPLE_HOSTS_ONLY, SAMPLE_PROVIDER_PORT, SAMPLE_CA_FILE } = process.env;
  // Feeds are revalidated on every request, so that an edited sample appears at once.
  const config = parseConfig({ FEED_CACHE_SECONDS: "0", ...process.env });
  await prepareDatabase(config.DATABASE_URL);
  await withDatabase(config.DATABASE_URL, (database) =>
    insertOfferCodes(database, [SAMPLE_OFFER_CODE]),
  );
  const network = createSampleNetwork({
    sampleHostsOnly: SAMPLE_HOSTS_ONLY === "1",
    providerPort: SAMPLE_PROVIDER_PORT ? Number(SAMPLE_PROVIDER_PORT) : undefined,
    trustedCertificates: SAMPLE_CA_FILE ? [readFileSync(SAMPLE_CA_FILE, "utf8")] : [],
  });
  const sampleOrigin = `http://tideline.localhost:${process.env.SAMPLE_PORT ?? "4300"}`;
  const decorateMailGateway = await createSampleMailbox(sampleOrigin);
  await startServer({ config, network, decorateMailGateway });
});
