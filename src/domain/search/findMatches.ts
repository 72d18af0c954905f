import { foldText } from "@/domain/text/foldText";

import type { SearchTerm } from "./searchQuery";

interface MatchRange {
  start: number;
  end: number;
}

interface TextSegment {
  text: string;
  isMatch: boolean;
}

const foldedCharacters = new Map<string, string>();

/** Folds between two letters, so that the result keeps the separators that the character adds. */
function foldCharacter(character: string): string {
  const folded = foldedCharacters.get(character) ?? foldText(`a${character}a`).slice(1, -1);
  foldedCharacters.set(character, folded);
  return folded;
}

/** Folds `text` with a space at each end, and gives the source range of each folded code unit. */
function foldWithOffsets(text: string) {
  const units = [" "];
  const starts = [0];
  const ends = [0];
  let offset = 0;
  for (const character of `${text} `) {
    const folded = foldCharacter(character);
    const endOffset = offset + character.length;
    // A dropped mark belongs to the letter before it.
    if (folded === "") ends[ends.length - 1] = endOffset;
    for (let index = 0; index < folded.length; index++) {
      const unit = folded.charAt(index);
      if (unit === " " && units[units.length - 1] === " ") continue;
      units.push(unit);
      starts.push(offset);
      ends.push(endOffset);
    }
    offset = endOffset;
  }
  return { foldedText: units.join(""), starts, ends };
}

/**
 * Returns the ordered, disjoint ranges of `text` that match a term. Each extends to the end of its
 * word, since a change of style within an Arabic word would break the joining of its letters.
 */
export function findMatches(text: string, terms: SearchTerm[]): MatchRange[] {
  if (terms.length === 0) return [];
  const { foldedText, starts, ends } = foldWithOffsets(text);
  const spellings = terms.flat().sort((first, second) => second.length - first.length);
  const pattern = new RegExp(` (?:${spellings.join("|")})[^ ]*`, "g");
  const ranges: MatchRange[] = [];
  for (const match of foldedText.matchAll(pattern)) {
    const start = starts[match.index + 1] ?? 0;
    const end = ends[match.index + match[0].length - 1] ?? start;
    const previous = ranges[ranges.length - 1];
    if (previous && text.slice(previous.end, start).trim() === "") previous.end = end;
    else ranges.push({ start, end });
  }
  return ranges;
}

/** Splits `text` into consecutive segments that do and do not match. */
export function splitAtMatches(text: string, terms: SearchTerm[]): TextSegment[] {
  const segments: TextSegment[] = [];
  let offset = 0;
  for (const { start, end } of findMatches(text, terms)) {
    segments.push({ text: text.slice(offset, start), isMatch: false });
    segments.push({ text: text.slice(start, end), isMatch: true });
    offset = end;
  }
  segments.push({ text: text.slice(offset), isMatch: false });
  return segments.filter((segment) => segment.text !== "");
}
