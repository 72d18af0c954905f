.article-page .body {
  font: var(--regular-weight) var(--text-size) / 1.56 var(--font-regular);
}

.article-page .body:is(:lang(ar), :lang(am), :lang(zh), :lang(ja)) {
  line-height: 1.85;
}

.article-page .body > * + * {
  margin-top: 0.9em;
}

.article-page [data-offset] {
  white-space: pre-line;
}

.article-page [data-offset][aria-current] {
  border-radius: 2px;
  background: var(--fill);
  box-shadow: 0 0 0 6px var(--fill);
  outline: 1px solid var(--outline);
  outline-offset: 6px;
}

.article-page .body :is(h2, h3) {
  margin-top: 1.5em;
  font: 700 1.22em / 1.28 var(--font-bold);
}

.article-page .body h3 {
  font-size: 1.05em;
}

.article-page .body > :is(h2, h3) + * {
  margin-top: 0.45em;
}

.article-page .body em {
  font-family: var(--font-italic);
  font-synthesis: var(--italic-synthesis);
}

.article-page .body :is(strong, th) {
  font-family: var(--font-bold);
  font-weight: 700;
}

.article-page .body :is(strong, h2, h3, th, figcaption) em {
  font-family: inherit;
  font-synthesis: style;
}

.article-page .body :is(sup, sub) {
  font-size: 0.72em;
  line-height: 0;
}

.article-page a {
  color: var(--accent);
  text-decoration-thickness: 1px;
  text-underline-offset: 0.18em;
  -webkit-touch-callout: none;
}

.article-page mark {
  color: inherit;
  /* A band of fixed height: a face with tall metrics would otherwise cover the line above. */
  background: linear-gradient(var(--highlight), var(--highlight)) center / 100% 1.42em no-repeat;
  cursor: pointer;
}

.article-page mark:lang(ar) {
  background-size: 100% 1.75em;
}

.article-page mark a {
  color: inherit;
}

.article-page mark.has-note::after {
  display: inline-block;
  width: 0.42em;
  height: 0.42em;
  /* Takes no room, so that adding a note moves no text. */
  margin-inline: -0.21em;
  border-radius: 50%;
  background: var(--accent);
  vertical-align: 0.75em;
  content: "";
}

.article-page .body blockquote {
  display: grid;
  gap: 0.7em;
  grid-template-columns: minmax(0, 1fr);
  margin-block: 1.3em;
  padding-inline-start: 1em;
  border-inline-start: 3px solid var(--accent);
}

.article-page .body :is(ul, ol) {
  padding-inline-start: 1.6em;
}

.article-page .body li + li {
  margin-top: 0.4em;
}

.article-page .body :is(code, pre) {
  border-radius: 4px;
  background: var(--fill);
  font:
    0.84em / 1.55 ui-monospace,
    Menlo,
    Consolas,
    monospace;
}

.article-page .body code {
  padding: 0.1em 0.3em;
}

.article-page .body pre {
  padding: 12px 14px;
  border: 1px solid var(--outline);
  border-radius: 10px;
  overflow-x: auto;
  white-space: pre;
  tab-size: 2;
}

.article-page .body .table {
  margin-block: 1.3em;
  overflow-x: auto;
}

.article-page table {
  min-width: 100%;
  border-collapse: collapse;
  font-size: 0.86em;
  font-variant-numeric: lining-nums tabular-nums;
  line-height: 1.4;
}

.article-page :is(td, th) {
  padding: 0.55em 0.6em;
  border-bottom: 1px solid var(--rule);
  text-align: start;
  vertical-align: top;
}

.article-page :is(td, th):first-child {
  padding-inline-start: 0;
}

.article-page :is(td, th):last-child {
  padding-inline-end: 0;
}

.article-page th {
  border-bottom: 2px solid var(--ink);
  vertical-align: bottom;
}

.article-page .numeric:not(:first-child) {
  text-align: end;
}

.article-page .body figure {
  margin-block: 1.3em;
}

.article-page .body > :first-child {
  margin-top: 0;
}

.article-page figcaption {
  margin-top: 8px;
  color: var(--secondary-ink);
  font: 500 max(var(--control-size), 0.68em) / 1.4 var(--font-control);
}

.article-page .image {
  display: block;
  max-width: 100%;
  margin-inline: auto;
  cursor: zoom-in;
}

.article-page .image img {
  display: block;
  max-width: 100%;
  height: auto;
  border-radius: 6px;
}

.article-page .image-placeholder {
  aspect-ratio: 3 / 2;
  margin-inline: auto;
  border-radius: 6px;
  background: var(--fill);
}

.article-page .image-missing {
  display: flex;
  align-items: center;
  gap: 12px;
  width: 100%;
  padding: 18px 16px;
  font: 500 var(--control-size) / 1.4 var(--font-control);
}

.article-page .image-missing .glyph {
  color: var(--secondary-ink);
  font-size: 20px;
}

.article-page .poster {
  position: relative;
  display: grid;
  place-items: center;
  width: 100%;
  aspect-ratio: 16 / 9;
  overflow: hidden;
  border: 1px solid var(--outline);
  border-radius: 10px;
  background: var(--fill);
}

.article-page .poster img {
  position: absolute;
  inset: 0;
  max-width: 100%;
  margin: auto;
}

.article-page .play-badge {
  position: relative;
  display: flex;
  padding: 17px;
  border-radius: 50%;
  color: #fff;
  background: rgb(0 0 0 / 65%);
  font-size: 21px;
}

.article-page .glyph-play {
  fill: currentColor;
}

.article-page .video-caption {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  column-gap: 16px;
  margin-block: 0 -12px;
}

.article-page .video-caption a {
  display: flex;
  align-items: center;
  gap: 4px;
  min-height: 44px;
  text-decoration: none;
}
