import type { KeyboardEvent, MouseEvent, ReactNode } from "react";

import type { RichText, TextSpan } from "@/domain/content/blocks";
import { isExternalUrl } from "@/domain/externalUrl";
import { splitRun } from "@/domain/highlights/ranges";

import { useDocument } from "./DocumentContext";
import { getTextDirection } from "./textDirection";
import type { HighlightMark } from "./types";

export interface Run {
  content: RichText;
  text: string;
  /** The start of the run in the article's plain text. */
  offset: number;
  highlights: HighlightMark[];
  isSpoken: boolean;
}

/** The host opens the address: following it here would load a page beside the native bridge. */
export function Link({ url, children }: { url: string; children: ReactNode }) {
  const { onEvent } = useDocument();
  if (!isExternalUrl(url)) return children;
  function handleClick(event: MouseEvent) {
    event.preventDefault();
    event.stopPropagation();
    void onEvent({ type: "openLink", url });
  }
  return (
    <a href={url} target="_blank" rel="noopener noreferrer" draggable={false} onClick={handleClick}>
      {children}
    </a>
  );
}

function Span({ span }: { span: TextSpan }) {
  let node: ReactNode = span.text;
  if (span.isCode) node = <code>{node}</code>;
  if (span.isItalic) node = <em>{node}</em>;
  if (span.isBold) node = <strong>{node}</strong>;
  if (span.isSuperscript) node = <sup>{node}</sup>;
  if (span.isSubscript) node = <sub>{node}</sub>;
  return span.href ? <Link url={span.href}>{node}</Link> : node;
}

export function Spans({ spans }: { spans: TextSpan[] }) {
  return spans.map((span, index) => <Span key={index} span={span} />);
}

interface MarkProps {
  mark: HighlightMark;
  isLast: boolean;
  spans: TextSpan[];
}

function Mark({ mark, isLast, spans }: MarkProps) {
  const { onEvent } = useDocument();
  const openHighlight = () => void onEvent({ type: "openHighlight", highlightId: mark.id });
  function handleKeyDown(event: KeyboardEvent) {
    if (event.target !== event.currentTarget || ![" ", "Enter"].includes(event.key)) return;
    event.preventDefault();
    openHighlight();
  }
  return (
    <mark
      tabIndex={0}
      className={isLast && mark.hasNote ? "has-note" : undefined}
      // Dragging a selection inside the highlight also ends in a click.
      onClick={() => getSelection()?.isCollapsed !== false && openHighlight()}
      onKeyDown={handleKeyDown}
    >
      <Spans spans={spans} />
    </mark>
  );
}

interface TextRunProps {
  as: "p" | "h2" | "h3" | "li" | "pre" | "td" | "th";
  run: Run;
  className?: string;
}

export function TextRun({ as: Element, run, className }: TextRunProps) {
  const { content, text, offset, highlights, isSpoken } = run;
  // List items and cells share their container's direction, which keeps markers on one side.
  const hasOwnDirection = ["p", "h2", "h3"].includes(Element);
  return (
    <Element
      data-offset={offset}
      aria-current={isSpoken || undefined}
      className={className}
      // Code scrolls sideways, which the keyboard must be able to do too.
      tabIndex={Element === "pre" ? 0 : undefined}
      dir={Element === "pre" ? "ltr" : hasOwnDirection ? getTextDirection(text) : undefined}
    >
      {splitRun(content, offset, highlights).map(({ range, spans, endOffset }, index) =>
        range ? (
          <Mark key={index} mark={range} isLast={endOffset === range.endOffset} spans={spans} />
        ) : (
          <Spans key={index} spans={spans} />
        ),
      )}
    </Element>
  );
}
