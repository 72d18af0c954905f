/* On the web these rules share a document with the app, so every selector starts at the page. */

.article-page {
  --control-size: calc(13px * var(--font-scale));
  --metadata-size: calc(12px * var(--font-scale));
  /* Grows more slowly than the body, so that a headline still fits a phone at the largest size. */
  --title-size: calc(16px + var(--text-size) * 2 / 3);
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  overflow: hidden;
  color: var(--ink);
  color-scheme: var(--scheme);
  background: var(--surface);
  font: 500 var(--control-size) / 1.4 var(--font-control);
  /* Each bundled face is a family of its own: weights apply only to system and fallback fonts. */
  font-synthesis: style;
  -webkit-font-smoothing: antialiased;
  -webkit-tap-highlight-color: transparent;
  -webkit-text-size-adjust: 100%;
}

:where(.article-page) * {
  box-sizing: border-box;
  margin: 0;
}

.article-page ::selection {
  background: color-mix(in srgb, var(--accent) 28%, transparent);
}

:where(.article-page) :is(button, summary) {
  padding: 0;
  border: 0;
  color: inherit;
  background: none;
  font: inherit;
  text-align: start;
  cursor: pointer;
  touch-action: manipulation;
  -webkit-user-select: none;
  user-select: none;
}

.article-page :is(button, summary, a, mark):active {
  opacity: 0.6;
}

.article-page .glyph {
  flex: none;
  width: 1.25em;
  height: 1.25em;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.75;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.article-page[dir="rtl"] .glyph-arrow {
  scale: -1 1;
}

.article-page progress {
  flex: none;
  width: 100%;
  height: 2px;
  border: 0;
  background: linear-gradient(var(--rule), var(--rule)) bottom / 100% 1px no-repeat;
  appearance: none;
}

.article-page progress::-webkit-progress-bar {
  background: none;
}

.article-page progress::-webkit-progress-value {
  background: var(--accent);
}

.article-page progress::-moz-progress-bar {
  background: var(--accent);
}

.article-scroller {
  position: relative;
  flex: 1;
  overflow: hidden auto;
  overflow-anchor: none;
  outline: none;
}

.article-page article {
  container-type: inline-size;
  width: var(--content-width);
  max-width: 100%;
  margin-inline: auto;
  padding-block: 16px calc(32px + var(--bottom-inset));
  overflow-wrap: break-word;
}

.article-page .selection-toolbar {
  position: absolute;
  inset-inline: 0;
  bottom: calc(20px + var(--bottom-inset));
  display: flex;
  width: fit-content;
  margin-inline: auto;
  padding-inline: 6px;
  border-radius: 99px;
  color: var(--surface);
  background: var(--ink);
  box-shadow: 0 6px 24px rgb(0 0 0 / 25%);
  font: 600 calc(14px * var(--font-scale)) / 1.3 var(--font-control-bold);
}

.article-page .selection-toolbar button {
  display: flex;
  align-items: center;
  gap: 6px;
  min-height: 44px;
  padding-inline: 14px;
  border-radius: 99px;
}
