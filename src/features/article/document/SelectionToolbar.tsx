import { type RefObject, useEffect, useEffectEvent, useState } from "react";

import type { TextRange } from "@/domain/highlights/anchors";

import { useDocument } from "./DocumentContext";
import { Glyph } from "./Glyph";
import { convertDomRange } from "./textOffsets";

/** Lets a drag settle, and outlasts a tap on the toolbar, which clears the selection on iOS. */
const SETTLE_DELAY_MS = 200;
const TOOLBAR_CLEARANCE = 56;
const SHORTCUT_KEYS: Record<string, boolean | undefined> = { h: false, n: true };

interface SelectionState {
  range: TextRange;
  /** The toolbar's distance from the top of the page, or null to dock it at the bottom. */
  top: number | null;
}

function readSelection(body: HTMLElement | null): SelectionState | null {
  const selection = getSelection();
  const page = body?.closest(".article-page")?.getBoundingClientRect();
  if (!body || !page || !selection || selection.isCollapsed) return null;
  const domRange = selection.getRangeAt(0);
  const range = convertDomRange(body, domRange);
  if (!range) return null;
  // On a touch screen, the system's own menu occupies the space beside the selection.
  const isTouch = matchMedia("(pointer: coarse)").matches;
  const top = domRange.getBoundingClientRect().top - page.top - TOOLBAR_CLEARANCE;
  return { range, top: !isTouch && top > 0 && top < page.height - TOOLBAR_CLEARANCE ? top : null };
}

export function SelectionToolbar({ bodyRef }: { bodyRef: RefObject<HTMLElement | null> }) {
  const { labels, onEvent } = useDocument();
  const [selection, setSelection] = useState<SelectionState | null>(null);

  function addHighlight(opensNote: boolean): void {
    const range = (readSelection(bodyRef.current) ?? selection)?.range;
    if (!range) return;
    getSelection()?.removeAllRanges();
    setSelection(null);
    void onEvent({ type: "addHighlight", range, opensNote });
  }

  const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
    const opensNote = SHORTCUT_KEYS[event.key.toLowerCase()];
    const hasModifier = event.metaKey || event.ctrlKey || event.altKey;
    if (opensNote === undefined || hasModifier || !readSelection(bodyRef.current)) return;
    event.preventDefault();
    addHighlight(opensNote);
  });

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const scheduleUpdate = () => {
      clearTimeout(timer);
      timer = setTimeout(() => setSelection(readSelection(bodyRef.current)), SETTLE_DELAY_MS);
    };
    const listeners = new AbortController();
    const { signal } = listeners;
    document.addEventListener("selectionchange", scheduleUpdate, { signal });
    document.addEventListener("scroll", scheduleUpdate, { signal, capture: true });
    document.addEventListener("keydown", (event) => handleKeyDown(event), { signal });
    return () => {
      clearTimeout(timer);
      listeners.abort();
    };
  }, [bodyRef]);

  if (!selection) return null;
  return (
    <div
      className="selection-toolbar"
      role="toolbar"
      aria-label={labels.selection}
      style={selection.top === null ? undefined : { top: selection.top, bottom: "auto" }}
      onMouseDown={(event) => event.preventDefault()}
    >
      <button aria-keyshortcuts="h" onClick={() => addHighlight(false)}>
        <Glyph name="pen" />
        {labels.highlight}
      </button>
      <button aria-keyshortcuts="n" onClick={() => addHighlight(true)}>
        <Glyph name="note" />
        {labels.addNote}
      </button>
    </div>
  );
}
