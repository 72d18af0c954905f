import type { Source } from "@/domain/sources/types";

const SECTIONS = ["failing", "active", "paused", "overLimit"] as const;

type SourceSection = (typeof SECTIONS)[number];

export function getSourceSection(source: Source, isMailboxFailing = false): SourceSection {
  if (source.isOverLimit) return "overLimit";
  if (source.isPaused) return "paused";
  const isFailing = source.kind === "newsletter" ? isMailboxFailing : source.lastError !== null;
  return isFailing ? "failing" : "active";
}

/** Flattens the sources into list rows, with each section's name before its sources. */
export function createSourceRows(
  sources: Source[],
  isMailboxFailing: boolean,
): (SourceSection | Source)[] {
  return SECTIONS.flatMap((section) => {
    const members = sources.filter(
      (source) => getSourceSection(source, isMailboxFailing) === section,
    );
    return members.length > 0 ? [section, ...members] : [];
  });
}
