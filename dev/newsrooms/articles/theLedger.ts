import type { Article } from "../types";

export const THE_LEDGER_ARTICLES: Article[] = [];
