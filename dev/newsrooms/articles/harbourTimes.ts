import type { Article } from "../types";

export const HARBOUR_TIMES_ARTICLES: Article[] = [];
