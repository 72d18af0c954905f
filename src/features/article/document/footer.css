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
