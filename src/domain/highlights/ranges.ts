import type { RichText, TextSpan } from "@/domain/content/blocks";

import type { TextRange } from "./anchors";

function hasOverlap(first: TextRange, second: TextRange): boolean {
  return first.startOffset < second.endOffset && second.startOffset < first.endOffset;
}

/** Returns the ranges that `selection` overlaps, and the range that covers it and them. */
export function mergeOverlapping<Range extends TextRange>(selection: TextRange, ranges: Range[]) {
  const overlapped = ranges.filter((range) => hasOverlap(selection, range));
  const members = [selection, ...overlapped];
  const union: TextRange = {
    startOffset: Math.min(...members.map((range) => range.startOffset)),
    endOffset: Math.max(...members.map((range) => range.endOffset)),
  };
  return { overlapped, union };
}

interface RunSegment<Range> extends TextRange {
  spans: TextSpan[];
  /** The shortest range that covers the segment, so that a nested one stays reachable. */
  range: Range | null;
}

function sliceSpans(content: RichText, startIndex: number, endIndex: number): TextSpan[] {
  let spanEnd = 0;
  return content.flatMap((span) => {
    const spanStart = spanEnd;
    spanEnd += span.text.length;
    if (spanEnd <= startIndex || spanStart >= endIndex) return [];
    const text = span.text.slice(Math.max(0, startIndex - spanStart), endIndex - spanStart);
    return [{ ...span, text }];
  });
}

function measureRange(range: TextRange): number {
  return range.endOffset - range.startOffset;
}

/** Cuts the run that starts at `runOffset` wherever one of `ranges` starts or ends. */
export function splitRun<Range extends TextRange>(
  content: RichText,
  runOffset: number,
  ranges: Range[],
): RunSegment<Range>[] {
  const runLength = content.reduce((length, span) => length + span.text.length, 0);
  const run = { startOffset: runOffset, endOffset: runOffset + runLength };
  const shortestFirst = ranges
    .filter((range) => hasOverlap(run, range))
    .sort((first, second) => measureRange(first) - measureRange(second));
  const boundaries = [
    ...new Set([run, ...shortestFirst].flatMap((range) => [range.startOffset, range.endOffset])),
  ]
    .filter((offset) => offset >= run.startOffset && offset <= run.endOffset)
    .sort((first, second) => first - second);

  return boundaries.slice(1).map((endOffset, index) => {
    const segment = { startOffset: boundaries[index]!, endOffset };
    return {
      ...segment,
      spans: sliceSpans(content, segment.startOffset - runOffset, endOffset - runOffset),
      range: shortestFirst.find((range) => hasOverlap(segment, range)) ?? null,
    };
  });
}
