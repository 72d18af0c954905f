import { Injectable } from "@nestjs/common";
import { sql } from "kysely";
import { Database, getTimeFromNow } from "../database/database.js";
import type { Installation } from "../installations/bearer.guard.js";
import { fromRow } from "./record-rows.js";
import { ScopeChangedException, SERVER_TIME } from "./scopes.js";
import type { PullResponse } from "./sync.schemas.js";

const MAX_PAGE_RECORD_COUNT = 500;
const MAX_PAGE_BYTES = 2 * 1024 * 1024;

@Injectable()
export class PullService {
  constructor(private readonly database: Database) {}

  /** Returns one page of the records whose revision is greater than `since`. */
  async pullRecords({ id, scopeId }: Installation, since: number): Promise<PullResponse> {
    const scope = await this.database
      .with("synced", (database) =>
        database
          .updateTable("installations")
          .set({ lastSyncedAt: getTimeFromNow(0) })
          .where("id", "=", id),
      )
      .selectFrom("scopes")
      .select(["revision", SERVER_TIME.as("serverTime")])
      .where("id", "=", scopeId)
      .executeTakeFirst();
    if (!scope) throw new ScopeChangedException();

    // This scope never issued a cursor beyond its revision, so such a pull starts over.
    const start = since > scope.revision ? 0 : since;
    const rows = start === scope.revision ? [] : await this.selectPage(scopeId, start);
    const cursor = rows.at(-1)?.revision ?? start;
    return {
      scopeId,
      serverTime: scope.serverTime,
      records: rows.map(fromRow),
      cursor,
      hasMore: rows.length > 0 && cursor < scope.revision,
    };
  }

  private selectPage(scopeId: string, since: number) {
    const candidates = this.database
      .selectFrom("records")
      .select(["kind", "idJson", "dataJson", "updatedAt", "revision"])
      .select(sql<number>`sum(octet_length(data_json)) over (order by revision)`.as("byteCount"))
      .where("scopeId", "=", scopeId)
      .where("revision", ">", since)
      .orderBy("revision")
      .limit(MAX_PAGE_RECORD_COUNT);
    return this.database
      .selectFrom(candidates.as("candidates"))
      .selectAll()
      .where("byteCount", "<=", MAX_PAGE_BYTES)
      .orderBy("revision")
      .execute();
  }
}
