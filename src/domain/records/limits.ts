export const MAX_NAME_LENGTH = 200;
export const MAX_TITLE_LENGTH = 1_000;
export const MAX_URL_LENGTH = 4_096;
export const MAX_KEYWORD_COUNT = 100;
export const MAX_QUOTE_LENGTH = 50_000;
export const MAX_NOTE_LENGTH = 10_000;
