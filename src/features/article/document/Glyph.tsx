/** Lucide's React Native package cannot run here, so these few shapes are drawn in its style. */
const PATHS = {
  arrow: "M5 12h14M13 6l6 6-6 6",
  chevron: "M6 9l6 6 6-6",
  external: "M7 17L17 7M8 7h9v9",
  image: "M4 5h16v14H4zM4 16l5-5 4 4 2-2 5 5M15.5 9h.01",
  note: "M5 4h14v11l-5 5H5zM19 15h-5v5",
  pen: "M4 21h16M7 17l1-4 8-9 4 4-9 8z",
  play: "M8 5l12 7-12 7z",
  summary: "M4 6h16M4 12h16M4 18h9",
};

export function Glyph({ name }: { name: keyof typeof PATHS }) {
  return (
    <svg className={`glyph glyph-${name}`} viewBox="0 0 24 24" aria-hidden>
      <path d={PATHS[name]} />
    </svg>
  );
}
