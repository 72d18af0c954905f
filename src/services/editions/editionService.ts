import createLimiter from "p-limit";

import type { Database } from "@/database/database";
import { getEditionInput, getLastItemSequence } from "@/database/repositories/editionInput";
import { getCurrentEdition, insertEdition } from "@/database/repositories/editions";
import { getPaper } from "@/database/repositories/papers";
import { buildEdition } from "@/domain/editions/buildEdition";
import {
  countNewStories,
  getConfigurationKey,
  getEditionDate,
  isEditionExpired,
} from "@/domain/editions/replacement";
import type { EditionContent, StoryCard } from "@/domain/editions/types";
import type { Paper } from "@/domain/papers/paper";
import type { Refresher } from "@/services/refresh/refresher";
import { createYielder } from "@/services/scheduling";

import { markFollowUps } from "./markFollowUps";

interface EditionServiceDependencies {
  database: Database;
  refresher: Pick<Refresher, "prepareItems" | "refreshSources">;
  getLanguage: () => string;
}

interface PaperState {
  paper: Paper;
  current: EditionContent | null;
}

export interface PaperPreview {
  /** Null when the stories belong to an edition that has yet to be built. */
  editionId: number | null;
  stories: StoryCard[];
  isFinished: boolean;
}

/** True when the paper has no edition for its present sources and keywords. */
function isBuildRequired({ paper, current }: PaperState): boolean {
  return current?.configurationKey !== getConfigurationKey(paper);
}

function isReplaceable(state: PaperState): boolean {
  return !state.current || isBuildRequired(state) || isEditionExpired(state.current, Date.now());
}

export function createEditionService(dependencies: EditionServiceDependencies) {
  const { database, refresher, getLanguage } = dependencies;
  const runExclusively = createLimiter(1);

  /** Returns null for a paper that cannot have editions: deleted, paused or never given a source. */
  async function getPaperState(paperId: string): Promise<PaperState | null> {
    const paper = await getPaper(database, paperId);
    const current = await getCurrentEdition(database, paperId);
    if (!paper || paper.isOverLimit || (!current && paper.sourceIds.length === 0)) return null;
    return { paper, current };
  }

  async function createDraft({ paper, current }: PaperState) {
    const lastItemSequence = await getLastItemSequence(database);
    const input = await getEditionInput(database, paper, current, getLanguage());
    const draft = await buildEdition(input, createYielder());
    const newStoryCount = countNewStories(draft, current?.cards ?? []);
    return { draft, lastItemSequence, newStoryCount };
  }

  /** Resolves to true when it has stored a new edition. */
  function buildPaper(paperId: string, condition: "ifExpired" | "ifNew" | "always") {
    return runExclusively(async () => {
      const state = await getPaperState(paperId);
      if (!state || (condition === "ifExpired" && !isReplaceable(state))) return false;
      const { draft, lastItemSequence, newStoryCount } = await createDraft(state);
      if (condition !== "always" && !isBuildRequired(state) && newStoryCount === 0) return false;
      const stories = await markFollowUps(database, draft.stories);
      const builtAt = Date.now();
      const configurationKey = getConfigurationKey(state.paper);
      const date = getEditionDate(builtAt);
      await insertEdition(
        database,
        { paperId, date, builtAt, configurationKey, lastItemSequence },
        { ...draft, stories },
      );
      return true;
    });
  }

  return {
    /** Builds an edition if one is due, and otherwise refreshes without touching the current one. */
    async openPaper(paperId: string): Promise<boolean> {
      const state = await getPaperState(paperId);
      if (!state || !isReplaceable(state)) {
        void refresher.refreshSources();
        return false;
      }
      await refresher.prepareItems("automatic");
      return buildPaper(paperId, "ifExpired");
    },

    /** Fetches every source, and builds an edition if there are new stories. */
    async refreshPaper(paperId: string): Promise<boolean> {
      await refresher.prepareItems("manual");
      return buildPaper(paperId, "ifNew");
    },

    /** Builds an edition from the stored items, unconditionally. */
    rebuildPaper(paperId: string): Promise<boolean> {
      return buildPaper(paperId, "always");
    },

    async countNewStories(paperId: string): Promise<number> {
      const state = await getPaperState(paperId);
      if (!state?.current) return 0;
      if ((await getLastItemSequence(database)) === state.current.lastItemSequence) return 0;
      return (await createDraft(state)).newStoryCount;
    },

    /** Returns what opening the paper would show now, without storing an edition. */
    async previewPaper(paperId: string): Promise<PaperPreview> {
      const state = await getPaperState(paperId);
      if (state && isReplaceable(state)) {
        const { draft, newStoryCount } = await createDraft(state);
        if (isBuildRequired(state) || newStoryCount > 0) {
          return { editionId: null, stories: draft.stories, isFinished: false };
        }
      }
      const { id = null, cards = [], finishedAt = null } = state?.current ?? {};
      return { editionId: id, stories: cards, isFinished: finishedAt !== null };
    },
  };
}
