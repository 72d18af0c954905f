import type { Article } from "../types";

export const FIELD_NOTES_ARTICLES: Article[] = [];
