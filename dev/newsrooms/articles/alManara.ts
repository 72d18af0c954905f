import type { Article } from "../types";

export const AL_MANARA_ARTICLES: Article[] = [];
