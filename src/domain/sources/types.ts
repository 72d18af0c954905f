import type { Block } from "@/domain/content/blocks";
import type { FetchErrorCode, Validators } from "@/domain/fetching";
import type { ItemKind } from "@/domain/items/types";
import type { RecordData } from "@/domain/records/schemas";

export type SourceKind = RecordData<"source">["kind"];

export type SourceErrorCode =
  FetchErrorCode | "noFeed" | "notFound" | "gone" | "forbidden" | "optedOut" | "singleVideo";

/** A failure of one source. The interface translates `code`; `message` is for developers. */
export class SourceError extends Error {
  constructor(
    readonly code: SourceErrorCode,
    message: string,
    readonly retryAfterSeconds: number | null = null,
  ) {
    super(message);
    this.name = "SourceError";
  }
}

/** One entry of a feed, channel, profile or mailbox, before it is stored as an item. */
export interface SourceEntry {
  /** The item id, equal on every device. */
  id: string;
  kind: ItemKind;
  url: string | null;
  title: string;
  author: string | null;
  /** Epoch milliseconds, unclamped; null when the entry has no readable date. */
  publishedAt: number | null;
  declaredLanguage: string | null;
  imageUrl: string | null;
  /** The registrable domain, or the account for video, social and mail. */
  newsroomKey: string;
  contentWarning: string | null;
  /** HTML is converted only for entries that are admitted; blocks are final content. */
  content:
    | {
        type: "html";
        summaryHtml: string;
        bodyHtml: string | null;
        baseUrl: string;
        /** False when `url` is missing, a media file or an index page, so the feed's text is final. */
        hasOwnPage: boolean;
      }
    | { type: "blocks"; blocks: Block[] };
}

export interface SourceContent {
  title: string;
  siteUrl: string | null;
  entries: SourceEntry[];
}

/** The result of resolving an address that the reader typed. */
export interface ResolvedSource extends SourceContent {
  id: string;
  kind: SourceKind;
  providerId: string;
  /** The address that later refreshes pass to the provider. */
  url: string;
  validators: Validators | null;
}

export type SourceUpdate =
  | { status: "unchanged"; validators: Validators | null }
  | (SourceContent & {
      status: "changed";
      validators: Validators | null;
      /** The new address after a permanent redirect to a readable feed. */
      permanentUrl: string | null;
    });

/** A followed source: its synced record together with this device's fetch state. */
export interface Source extends RecordData<"source"> {
  id: string;
  /** `url`, or its replacement after a permanent redirect. */
  fetchUrl: string;
  lastFetchedAt: number | null;
  lastError: SourceErrorCode | null;
  /** True when the free tier's limit pauses the source. */
  isOverLimit: boolean;
}
