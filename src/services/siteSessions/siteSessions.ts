import type { Database } from "@/database/database";
import {
  deleteSiteSession,
  getSiteSession,
  listSiteSessions,
  putSiteSession,
  type SiteSession,
} from "@/database/repositories/siteSessions";
import { getNewsroomKey } from "@/domain/urls";

import { deleteAllCookies, deleteSiteCookies } from "./cookieStore";
import { clearOriginStorage } from "./hiddenWebView";
import { isSameSite } from "./pageCapture";

const MAX_VISITED_URL_COUNT = 50;

/** Records a login to the site of `articleUrl`. Queries are dropped, as they can hold tokens. */
export async function rememberSiteSession(
  database: Database,
  articleUrl: string,
  visitedUrls: string[],
): Promise<void> {
  const domain = getNewsroomKey(articleUrl);
  const previousUrls = (await getSiteSession(database, domain))?.visitedUrls ?? [];
  const siteUrls = [articleUrl, ...visitedUrls]
    .filter((url) => isSameSite(url, articleUrl))
    .map((url) => url.replace(/[?#].*/s, ""));
  await putSiteSession(database, {
    domain,
    visitedUrls: [...new Set([...siteUrls, ...previousUrls])].slice(0, MAX_VISITED_URL_COUNT),
    updatedAt: Date.now(),
  });
}

async function clearSiteStorage(session: SiteSession): Promise<void> {
  for (const origin of new Set(session.visitedUrls.map((url) => new URL(url).origin))) {
    await clearOriginStorage(origin);
  }
}

/** Logs the device out of one site. The record stays when its data could not be deleted. */
export async function forgetSiteSession(database: Database, session: SiteSession): Promise<void> {
  // Storage goes first: iOS lists the cookies of an earlier launch only once a WebView has mounted.
  await clearSiteStorage(session);
  await deleteSiteCookies(session.domain, session.visitedUrls);
  await deleteSiteSession(database, session.domain);
}

/** Deletes every cookie, including those of identity providers and of abandoned logins. */
export async function forgetAllSiteSessions(database: Database): Promise<void> {
  await deleteAllCookies();
  for (const session of await listSiteSessions(database)) {
    await clearSiteStorage(session);
    await deleteSiteSession(database, session.domain);
  }
}
