import chunk from "lodash/chunk";
import createLimiter from "p-limit";
import { createStore } from "zustand/vanilla";

import type { Database } from "@/database/database";
import { countPendingItems } from "@/database/repositories/items";
import { getSources } from "@/database/repositories/sources";
import { getFetchStates } from "@/database/repositories/sourceStates";
import type { FetchResource } from "@/domain/fetching";
import { isFetchDue, type FetchState, type RefreshTrigger } from "@/domain/sources/schedule";
import type { Source } from "@/domain/sources/types";
import { SECOND } from "@/domain/time";
import type { ArticleService } from "@/services/articles/articleService";
import { ServerUnreachableError } from "@/services/api/errors";
import type { StoryGrouper } from "@/services/grouping/storyGrouper";
import { createDeduplicator, waitAtMost } from "@/services/scheduling";

import { createSourceFetcher } from "./fetchSource";

/** Fills the three streams that the API client keeps open without delay. */
const SOURCE_BATCH_SIZE = 300;
const BATCH_TIMEOUT = 2 * SECOND;
/** A phase is left to finish in the background once it has made no progress for this long. */
const IDLE_TIMEOUT = 3 * SECOND;
const ARTICLE_PHASE_TIMEOUT = 6 * SECOND;

export interface RefreshProgress {
  phase: "sources" | "articles" | "grouping";
  completedCount: number;
  totalCount: number;
}

interface RefreshStatus {
  /** Null unless a paper is being prepared. */
  progress: RefreshProgress | null;
  /** Counts the complete runs, including their background part. */
  completedRunCount: number;
  /** The last run's failure on this device, such as full storage. */
  error: Error | null;
}

type ProgressListener = (completedCount: number, totalCount: number) => void;

interface RefresherDependencies {
  database: Database;
  fetchResource: FetchResource;
  articles: ArticleService;
  grouper: StoryGrouper;
  syncMailbox: () => Promise<void>;
}

export type Refresher = ReturnType<typeof createRefresher>;

export function createRefresher(dependencies: RefresherDependencies) {
  const { database, fetchResource, articles, grouper, syncMailbox } = dependencies;
  const status = createStore<RefreshStatus>(() => ({
    progress: null,
    completedRunCount: 0,
    error: null,
  }));
  const fetchSource = createSourceFetcher(database, fetchResource);
  const sourceFetches = createDeduplicator<void>();
  const preparations = createDeduplicator<void>();
  /** Preparations share one progress value, so a manual one waits for an automatic one. */
  const runSerially = createLimiter(1);

  function reportFailure(error: unknown): void {
    // An unreachable server has its own banner, and the work resumes with the next refresh.
    if (error instanceof ServerUnreachableError) return;
    status.setState({ error: error instanceof Error ? error : new Error(String(error)) });
  }

  function fetchOnce(source: Source, state: FetchState | undefined): Promise<void> {
    return sourceFetches.runOnce(source.id, () =>
      source.kind === "newsletter" ? syncMailbox() : fetchSource(source, state),
    );
  }

  async function fetchDueSources(trigger: RefreshTrigger, onProgress?: ProgressListener) {
    const [sources, states] = await Promise.all([getSources(database), getFetchStates(database)]);
    const dueSources = sources.filter(
      ({ id, isPaused, isOverLimit }) =>
        !isPaused && !isOverLimit && isFetchDue(states.get(id), trigger, Date.now()),
    );
    // The paper does not wait for a source that timed out last time, unless the reader asked.
    const isAwaited = ({ lastError }: Source) => trigger === "manual" || lastError !== "timeout";
    const totalCount = dueSources.filter(isAwaited).length;
    const tasks: Promise<void>[] = [];
    let completedCount = 0;
    onProgress?.(0, totalCount);
    // The model loads while the feeds download.
    if (dueSources.length > 0) void grouper.getEmbedderStatus();
    for (const sourceBatch of chunk(dueSources, SOURCE_BATCH_SIZE)) {
      const batch = sourceBatch.map(async (source) => {
        await fetchOnce(source, states.get(source.id)).catch(reportFailure);
        if (isAwaited(source)) onProgress?.(++completedCount, totalCount);
      });
      tasks.push(...batch);
      await waitAtMost(Promise.all(batch), BATCH_TIMEOUT);
    }
    await Promise.all(tasks);
  }

  async function processItems(): Promise<void> {
    await articles.extractPendingItems().catch(reportFailure);
    await grouper.groupPendingItems().catch(reportFailure);
    status.setState((current) => ({ completedRunCount: current.completedRunCount + 1 }));
    // These come last, because a site that stalled may stall again.
    await articles.retryFailedItems().catch(reportFailure);
    await grouper.groupPendingItems().catch(reportFailure);
  }

  /** Publishes the progress of `work`, and returns when it ends, stalls or exceeds `timeout`. */
  async function runPhase(
    phase: RefreshProgress["phase"],
    timeout: number,
    work: (onProgress: ProgressListener) => Promise<void>,
  ): Promise<void> {
    const deadline = performance.now() + timeout;
    let lastProgressTime = Infinity;
    let isWaiting = true;
    const completion = work((completedCount, totalCount) => {
      if (!isWaiting) return;
      if (completedCount > 0) lastProgressTime = performance.now();
      status.setState({ progress: { phase, completedCount, totalCount } });
      isWaiting = completedCount < totalCount;
    })
      .catch(reportFailure)
      .finally(() => {
        isWaiting = false;
      });
    while (isWaiting && performance.now() < Math.min(deadline, lastProgressTime + IDLE_TIMEOUT)) {
      await waitAtMost(completion, SECOND / 4);
    }
    isWaiting = false;
  }

  async function runPreparation(trigger: RefreshTrigger): Promise<void> {
    let sourceTask = Promise.resolve();
    status.setState({ error: null });
    try {
      await runPhase("sources", Infinity, (onProgress) => {
        sourceTask = fetchDueSources(trigger, onProgress);
        return sourceTask;
      });
      const totalCount = await countPendingItems(database);
      await runPhase("articles", ARTICLE_PHASE_TIMEOUT, (onProgress) =>
        articles.extractPendingItems((count) =>
          onProgress(Math.min(count, totalCount), totalCount),
        ),
      );
      status.setState({ progress: { phase: "grouping", completedCount: 0, totalCount: 1 } });
      const grouping = grouper.groupPendingItems({ includePending: true });
      articles.suspendDuring(grouping);
      await grouping;
    } finally {
      status.setState({ progress: null });
      sourceTask.then(processItems).catch(reportFailure);
    }
  }

  return {
    status,

    /** Fetches the due sources, then extracts and groups all their items. Never rejects. */
    async refreshSources(trigger: RefreshTrigger = "automatic"): Promise<void> {
      status.setState({ error: null });
      const sourceTask = fetchDueSources(trigger).catch(reportFailure);
      // A stalled source must not use up a background task's time before any page is fetched.
      await waitAtMost(sourceTask, IDLE_TIMEOUT);
      await Promise.all([sourceTask, articles.extractPendingItems().catch(reportFailure)]);
      await processItems();
    },

    /** Refreshes with visible progress, and leaves slow sources and pages to the background. */
    prepareItems(trigger: RefreshTrigger): Promise<void> {
      return preparations.runOnce(trigger, () => runSerially(() => runPreparation(trigger)));
    },

    /** Fetches one source now, whatever its backoff. Rejects when the server is unreachable. */
    async retrySource(source: Source): Promise<void> {
      await fetchOnce(source, (await getFetchStates(database)).get(source.id));
      void processItems();
    },
  };
}
