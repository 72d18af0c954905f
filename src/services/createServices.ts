import type { Database } from "@/database/database";
import type { ReadyMadePaper } from "@/domain/directory/readyMadePapers";

import type { Api } from "./api/createApi";
import { createArticleService } from "./articles/articleService";
import type { Billing } from "./billing/billing";
import { createEditionService } from "./editions/editionService";
import type { Embedder } from "./embedding/embedder";
import { createStoryGrouper } from "./grouping/storyGrouper";
import type { ImageFiles } from "./images/imageFiles";
import { createImageService } from "./images/imageService";
import { createMailService } from "./mail/mailService";
import { paceResponses } from "./refresh/paceResponses";
import { createRefresher } from "./refresh/refresher";
import type { SecureStorage } from "./secureStorage/secureStorage";
import { createSyncService } from "./sync/syncService";

/** Everything that performs I/O or differs between production, development and tests. */
export interface ServiceDependencies {
  database: Database;
  api: Api;
  billing: Billing;
  secureStorage: SecureStorage;
  imageFiles: ImageFiles;
  loadEmbedder: () => Promise<Embedder>;
  /** The reader's language, as an ISO 639-1 code. */
  getLanguage: () => string;
  canDownloadImages: () => boolean;
  /** A server address that may receive the mail password without TLS. */
  trustedServerUrl: string | null;
  /** Offered before the bundled ready-made papers. */
  extraReadyMadePapers: ReadyMadePaper[];
}

export type Services = ReturnType<typeof createServices>;

export function createServices(dependencies: ServiceDependencies) {
  const { database, api, billing, secureStorage, extraReadyMadePapers } = dependencies;
  const fetchResource = paceResponses(api.fetchResource);
  const articles = createArticleService(database, fetchResource);
  const grouper = createStoryGrouper(dependencies);
  const mail = createMailService(dependencies);
  const refresher = createRefresher({
    database,
    fetchResource,
    articles,
    grouper,
    syncMailbox: () => mail.syncMailbox(),
  });
  const editions = createEditionService({ ...dependencies, refresher });
  const images = createImageService({
    ...dependencies,
    fetchImage: api.fetchImage,
    files: dependencies.imageFiles,
  });
  return {
    database,
    api,
    billing,
    secureStorage,
    extraReadyMadePapers,
    articles,
    grouper,
    mail,
    refresher,
    editions,
    images,
    sync: createSyncService(dependencies),
  };
}
