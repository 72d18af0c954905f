import type { TextRange } from "@/domain/highlights/anchors";

// Each body text run is one element whose `data-offset` is its start in the article's plain text,
// and whose text content is exactly the run's text.

function getRuns(container: Element): HTMLElement[] {
  return Array.from(container.querySelectorAll<HTMLElement>("[data-offset]"));
}

function getRunOffset(run: HTMLElement): number {
  return Number(run.dataset.offset);
}

function getRunLength(run: HTMLElement): number {
  return run.textContent.length;
}

/** Returns the first index below `count` that satisfies a monotonic `predicate`, or the last. */
function findFirstIndex(count: number, predicate: (index: number) => boolean): number {
  let low = 0;
  let high = Math.max(0, count - 1);
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (predicate(middle)) high = middle;
    else low = middle + 1;
  }
  return low;
}

export function findRun(container: Element, textOffset: number): HTMLElement | undefined {
  return getRuns(container).findLast((run) => getRunOffset(run) <= textOffset);
}

function measureCharacter(run: HTMLElement, characterIndex: number): DOMRect {
  const walker = document.createTreeWalker(run, NodeFilter.SHOW_TEXT);
  let remainingCount = characterIndex;
  for (let node = walker.nextNode(); node instanceof Text; node = walker.nextNode()) {
    if (remainingCount < node.length) {
      const range = new Range();
      range.setStart(node, remainingCount);
      range.setEnd(node, remainingCount + 1);
      // A character after a line break also reports an empty box on the previous line.
      return Array.from(range.getClientRects()).at(-1) ?? run.getBoundingClientRect();
    }
    remainingCount -= node.length;
  }
  return run.getBoundingClientRect();
}

/** Returns the viewport position of the top of the character at `textOffset`. */
export function measureOffsetTop(container: Element, textOffset: number): number | null {
  const run = findRun(container, textOffset);
  return run ? measureCharacter(run, textOffset - getRunOffset(run)).top : null;
}

/** Returns the offset of the first character that reaches below the viewport position `top`. */
export function findOffsetBelow(container: Element, top: number): number | null {
  const runs = getRuns(container);
  const isBelow = (index: number) => runs[index]!.getBoundingClientRect().bottom > top;
  const run = runs[findFirstIndex(runs.length, isBelow)];
  if (!run) return null;
  return (
    getRunOffset(run) +
    findFirstIndex(getRunLength(run), (index) => measureCharacter(run, index).bottom > top)
  );
}

function countCharactersBefore(run: HTMLElement, node: Node, nodeOffset: number): number {
  const range = new Range();
  range.selectNodeContents(run);
  range.setEnd(node, nodeOffset);
  return range.toString().length;
}

/** Converts the part of `range` that lies in body text. Returns null when there is none. */
export function convertDomRange(container: Element, range: Range): TextRange | null {
  const runs = getRuns(container).filter((run) => range.intersectsNode(run));
  const [firstRun] = runs;
  const lastRun = runs.at(-1);
  if (!firstRun || !lastRun) return null;
  const startIndex = firstRun.contains(range.startContainer)
    ? countCharactersBefore(firstRun, range.startContainer, range.startOffset)
    : 0;
  const endIndex = lastRun.contains(range.endContainer)
    ? countCharactersBefore(lastRun, range.endContainer, range.endOffset)
    : getRunLength(lastRun);
  const startOffset = getRunOffset(firstRun) + startIndex;
  const endOffset = getRunOffset(lastRun) + endIndex;
  return endOffset > startOffset ? { startOffset, endOffset } : null;
}
