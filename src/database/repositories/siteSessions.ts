import type { Database } from "@/database/database";

export interface SiteSession {
  domain: string;
  /** Pages of `domain` that were opened while logging in, without query or fragment. */
  visitedUrls: string[];
  updatedAt: number;
}

export async function listSiteSessions(database: Database): Promise<SiteSession[]> {
  const rows = await database.select<{ domain: string; visitedUrls: string; updatedAt: number }>(
    `SELECT domain, visited_urls AS visitedUrls, updated_at AS updatedAt
     FROM site_sessions ORDER BY domain`,
  );
  return rows.map((row) => ({ ...row, visitedUrls: JSON.parse(row.visitedUrls) as string[] }));
}

export async function getSiteSession(
  database: Database,
  domain: string,
): Promise<SiteSession | null> {
  return (await listSiteSessions(database)).find((session) => session.domain === domain) ?? null;
}

export async function putSiteSession(database: Database, session: SiteSession): Promise<void> {
  await database.run(
    "REPLACE INTO site_sessions (domain, visited_urls, updated_at) VALUES (?, ?, ?)",
    [session.domain, JSON.stringify(session.visitedUrls), session.updatedAt],
  );
  database.notifyChange("siteSessions");
}

export async function deleteSiteSession(database: Database, domain: string): Promise<void> {
  await database.run("DELETE FROM site_sessions WHERE domain = ?", [domain]);
  database.notifyChange("siteSessions");
}
