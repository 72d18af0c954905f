import type { Article } from "../types";

export const DAILY_MERIDIAN_ARTICLES: Article[] = [];
