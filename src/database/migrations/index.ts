import { CREATE_CORE_TABLES } from "./001CoreTables";
import { CREATE_GROUPING_TABLES } from "./002GroupingTables";
import { CREATE_MAIL_TABLES } from "./003MailTables";
import { CREATE_SITE_SESSION_TABLES } from "./004SiteSessionTables";
import { CREATE_LIBRARY_TABLES } from "./005LibraryTables";
import { CREATE_PAGE_RETRY_TABLES } from "./006PageRetryTables";
import { CREATE_SHELF_COUNTS } from "./007ShelfCounts";

/** The index plus one is the schema version. Append only: a released migration never changes. */
export const MIGRATIONS = [
  CREATE_CORE_TABLES,
  CREATE_GROUPING_TABLES,
  CREATE_MAIL_TABLES,
  CREATE_SITE_SESSION_TABLES,
  CREATE_LIBRARY_TABLES,
  CREATE_PAGE_RETRY_TABLES,
  CREATE_SHELF_COUNTS,
];
