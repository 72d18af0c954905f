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

.article-page h1.hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}

.article-page .kicker:has(+ h1.hidden) {
  margin-bottom: 6px;
  color: var(--ink);
  font: 800 var(--title-size) / 1.21 var(--font-title);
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
