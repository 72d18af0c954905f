import type { Article } from "../types";

export const ATLAS_REVIEW_ARTICLES: Article[] = [];
