import type { Theme } from "./createTheme";

const styleElement = document.head.appendChild(document.createElement("style"));

/** Colours what the browser draws: its chrome, scroll bars, selection and focus ring. */
export function applySystemTheme({ scheme, colors }: Theme): void {
  styleElement.textContent = `
    :root { color-scheme: ${scheme}; scrollbar-color: ${colors.rule} transparent; font-synthesis: style; }
    html, body { background-color: ${colors.surface}; -webkit-font-smoothing: antialiased; }
    ::selection { background-color: ${colors.accent}40; }
    :focus-visible { outline: 2px solid ${colors.accent}; outline-offset: 1px; }
    :is(input, textarea, [tabindex="-1"], [data-card-link]):focus-visible { outline: none; }
    article:has([data-card-link]:focus-visible) {
      outline: 2px solid ${colors.accent}; outline-offset: 7px; border-radius: 4px;
    }
  `;
  document.querySelector('meta[name="theme-color"]')?.setAttribute("content", colors.surface);
}
