import type { RecordData } from "@/domain/records/schemas";

/** Equal on every device, so that the default papers of linked devices merge. */
export const DEFAULT_PAPER_ID = "default";

/** An empty `name` stands for the default paper's translated name. */
export const DEFAULT_PAPER_DATA: RecordData<"paper"> = {
  name: "",
  topicKeywords: [],
  order: 0,
  isReadyMade: false,
  createdAt: 0,
};

export interface Paper extends RecordData<"paper"> {
  id: string;
  sourceIds: string[];
  isThemed: boolean;
  /** True when the free tier's limit pauses the paper. */
  isOverLimit: boolean;
}
