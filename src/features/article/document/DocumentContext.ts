import { createContext, use } from "react";

import type { DocumentProps } from "./types";

export const DocumentContext = createContext<DocumentProps | null>(null);

export function useDocument(): DocumentProps {
  const props = use(DocumentContext);
  if (!props) throw new Error("useDocument must be called inside DocumentContext.");
  return props;
}
