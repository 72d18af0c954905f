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

/* Header */

.article-page .kicker {
  color: var(--accent);
  font: 600 var(--metadata-size) / 1.35 var(--font-control-bold);
}

.article-page .metadata {
  display: block;
  color: var(--secondary-ink);
  font: 500 var(--metadata-size) / 1.35 var(--font-control);
}

.article-page h1 {
  margin-block: 6px 8px;
  font: 800 var(--title-size) / 1.21 var(--font-title);
  text-wrap: pretty;
}

.article-page h1.compact {
  --title-size: calc(11px + var(--text-size) * 2 / 3);
  font-family: var(--font-bold);
}

.article-page h1:lang(ar) {
  line-height: 1.5;
}

.article-page header {
  margin-bottom: 16px;
}

@container (min-width: 560px) {
  .article-page header {
    margin-block: 24px;
  }

  .article-page h1 {
    margin-block: 8px 12px;
    font-size: calc(var(--title-size) * 1.36);
    line-height: 1.16;
  }
}

.article-page .pills {
  display: flex;
  flex-wrap: wrap;
  column-gap: 6px;
  margin-block: 4px -8px;
}

.article-page .pills button {
  min-width: 44px;
  max-width: 100%;
  min-height: 44px;
}

.article-page .pill {
  display: flex;
  align-items: center;
  gap: 6px;
  min-height: 28px;
  padding-inline: 4px 10px;
  border: 1px solid var(--rule);
  border-radius: 99px;
  font-size: var(--metadata-size);
}

.article-page [aria-current="true"] > .pill {
  border-color: var(--outline);
  background: var(--fill);
  font-family: var(--font-control-bold);
  font-weight: 600;
}

.article-page .pill-name {
  max-width: 14em;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.article-page .pill small {
  color: var(--secondary-ink);
  font: 600 0.84em var(--font-control-bold);
}

.article-page .pill-count {
  justify-content: center;
  padding-inline: 10px;
}

.article-page .avatar {
  flex: none;
  width: 1.8em;
  border-radius: 50%;
  color: #fff;
  font: 600 0.84em / 1.8 var(--font-control-bold);
  text-align: center;
}

.article-page .panel {
  border: 1px solid var(--outline);
  border-radius: 12px;
  background: var(--fill);
}

.article-page .summary {
  margin-top: 14px;
}

.article-page summary {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 44px;
  padding: 6px 14px;
  border-radius: 12px;
}

.article-page summary::-webkit-details-marker {
  display: none;
}

.article-page .summary-title {
  font-family: var(--font-control-bold);
  font-weight: 600;
}

.article-page .summary-origin {
  flex: 1;
  color: var(--secondary-ink);
  text-align: end;
}

.article-page [open] .glyph-chevron {
  rotate: 180deg;
}

.article-page .summary ul {
  display: grid;
  gap: 0.6em;
  padding-block: 2px 16px;
  padding-inline: 34px 16px;
  font: var(--regular-weight) calc(var(--text-size) * 0.89) / 1.5 var(--font-regular);
}

.article-page li::marker {
  color: var(--accent);
}

/* Notices and actions */

.article-page .actions {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 8px;
}

.article-page .actions button {
  min-height: 44px;
  padding: 8px 16px;
  border: 1px solid var(--outline);
  border-radius: 99px;
  background: var(--fill);
  font-family: var(--font-control-bold);
  font-weight: 600;
  text-align: center;
}

.article-page .images-notice {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  margin-bottom: 20px;
  padding-inline-start: 14px;
}

.article-page .images-notice p {
  flex: 1 1 10em;
  padding-block: 8px;
}

.article-page .panel .actions button {
  border-color: transparent;
  color: var(--accent);
}

.article-page .notice {
  display: grid;
  justify-items: center;
  gap: 8px;
  margin-top: 24px;
  padding: 24px 20px 20px;
  font-size: calc(15px * var(--font-scale));
  text-align: center;
}

.article-page .notice h2 {
  font: 700 1.3em / 1.25 var(--font-bold);
  text-wrap: balance;
}

.article-page .notice p {
  max-width: 26em;
  margin-bottom: 8px;
  color: var(--secondary-ink);
  font: var(--regular-weight) 1em / 1.47 var(--font-regular);
  overflow-wrap: anywhere;
  text-wrap: balance;
}

.article-page .notice .actions button:first-child {
  padding-inline: 24px;
  color: var(--surface);
  background: var(--accent);
}

.article-page .skeleton span {
  display: block;
  height: calc(var(--text-size) * 0.8);
  margin-block: calc(var(--text-size) * 0.75);
  border-radius: 4px;
  background: var(--fill);
}

.article-page .skeleton span:nth-child(5n + 4) {
  width: 58%;
  margin-bottom: calc(var(--text-size) * 1.8);
}

@media (prefers-reduced-motion: no-preference) {
  .article-page .skeleton {
    animation: article-pulse 0.9s ease-in-out infinite alternate;
  }
}

@keyframes article-pulse {
  to {
    opacity: 0.5;
  }
}

/* Footer */

.article-page .end-mark {
  width: 7px;
  height: 7px;
  margin: 32px auto 28px;
  background: var(--accent);
  rotate: 45deg;
}

.article-page footer .actions button {
  flex-grow: 1;
  max-width: 14em;
  padding-inline: 8px;
}

.article-page .related {
  margin-top: 36px;
}

.article-page .related h2 {
  padding-bottom: 8px;
  font: 600 calc(15px * var(--font-scale)) / 1.35 var(--font-control-bold);
}

.article-page .related button {
  display: grid;
  gap: 6px;
  width: 100%;
  padding-block: 12px;
  border-top: 1px solid var(--rule);
}

.article-page .sentence {
  font: var(--regular-weight) calc(var(--text-size) * 0.89) / 1.5 var(--font-regular);
}

.article-page .headline {
  font: 600 calc(var(--text-size) * 0.95) / 1.35 var(--font-semibold);
}

.article-page .next {
  display: flex;
  align-items: center;
  gap: 16px;
  width: 100%;
  margin-top: 36px;
  padding-block: 16px;
  border-top: 2px solid var(--ink);
}

.article-page .next-text {
  display: grid;
  flex: 1;
  gap: 6px;
  grid-template-columns: minmax(0, 1fr);
}

.article-page .next .headline {
  font: 700 calc(var(--title-size) * 0.75) / 1.25 var(--font-bold);
}

.article-page .next .glyph {
  width: 44px;
  height: 44px;
  padding: 11px;
  border-radius: 50%;
  color: var(--surface);
  background: var(--accent);
}

@media (hover: hover) {
  .article-page :is(.next, .related button):hover :is(.headline, .metadata:last-child) {
    color: var(--accent);
  }

  .article-page :is(.actions button, .pills button):hover {
    opacity: 0.8;
  }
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
