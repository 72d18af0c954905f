import type { Article } from "../types";

export const HIGHLAND_POST_ARTICLES: Article[] = [];
