import { HOUR } from "@/domain/time";

export const SIMILARITY_WINDOW = 48 * HOUR;
