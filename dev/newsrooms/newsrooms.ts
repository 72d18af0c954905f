import { AL_MANARA_ARTICLES } from "./articles/alManara";
import { ATLAS_REVIEW_ARTICLES } from "./articles/atlasReview";
import { DAILY_MERIDIAN_ARTICLES } from "./articles/dailyMeridian";
import { FIELD_NOTES_ARTICLES } from "./articles/fieldNotes";
import { HARBOUR_TIMES_ARTICLES } from "./articles/harbourTimes";
import { HIGHLAND_POST_ARTICLES } from "./articles/highlandPost";
import { LE_LITTORAL_ARTICLES } from "./articles/leLittoral";
import { THE_LEDGER_ARTICLES } from "./articles/theLedger";
import { NEWSROOM_CATALOG } from "./catalog";
import type { Newsroom } from "./types";

const ARTICLES_BY_NEWSROOM = {
  "harbour-times": HARBOUR_TIMES_ARTICLES,
  "le-littoral": LE_LITTORAL_ARTICLES,
  "daily-meridian": DAILY_MERIDIAN_ARTICLES,
  "the-ledger": THE_LEDGER_ARTICLES,
  "highland-post": HIGHLAND_POST_ARTICLES,
  "field-notes": FIELD_NOTES_ARTICLES,
  "al-manara": AL_MANARA_ARTICLES,
  "atlas-review": ATLAS_REVIEW_ARTICLES,
  "evening-courier": [],
};

export const NEWSROOMS: Newsroom[] = NEWSROOM_CATALOG.map((newsroom) => ({
  ...newsroom,
  articles: ARTICLES_BY_NEWSROOM[newsroom.name],
}));
