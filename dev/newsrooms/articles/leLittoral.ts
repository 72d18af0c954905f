import type { Article } from "../types";

export const LE_LITTORAL_ARTICLES: Article[] = [];
