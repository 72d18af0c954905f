import type { VideoBlock } from "@/domain/content/blocks";
import type { FetchResource, Validators } from "@/domain/fetching";
import type { SourceKind, SourceUpdate } from "@/domain/sources/types";
import type { StepRunner } from "@/domain/steps";

export interface FetchTarget {
  /** The source's id. */
  id: string;
  fetchUrl: string;
  validators: Validators | null;
  /** Runs the parsing of a feed. By default it runs without pausing. */
  stepRunner?: StepRunner;
}

/** One platform. A new provider implements this and is listed in registry.ts. */
export interface SourceProvider {
  id: string;
  kind: SourceKind;
  /** True when it runs on any host, so that an address of its form may belong to another site. */
  isSelfHosted?: true;
  /** Converts a handle such as "@name@example.org" to a profile address. */
  parseHandle?(input: string): string | null;
  /** Returns the canonical source URL when `url` identifies one without a request. */
  getSourceUrl(url: URL): string | null;
  /** Returns the source URL of any other address of the provider; may make requests. */
  findSourceUrl?(url: URL, fetchResource: FetchResource): Promise<string | null>;
  /** Returns the video that `url` shows, with an empty title, when it is a single video. */
  findVideo?(url: URL): VideoBlock | null;
  fetchUpdate(target: FetchTarget, fetchResource: FetchResource): Promise<SourceUpdate>;
}
