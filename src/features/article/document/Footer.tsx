import { useDocument } from "./DocumentContext";
import { Glyph } from "./Glyph";
import { Metadata } from "./Metadata";
import { getTextDirection } from "./textDirection";
import type { LabeledAction, RelatedItem } from "./types";

export function ActionButtons({ actions }: { actions: LabeledAction[] }) {
  const { onEvent } = useDocument();
  return (
    <div className="actions">
      {actions.map(({ id, label }) => (
        <button key={id} onClick={() => void onEvent({ type: "action", id })}>
          {label}
        </button>
      ))}
    </div>
  );
}

interface RelatedSectionProps {
  title: string;
  items: RelatedItem[];
  isVersion: boolean;
}

function RelatedSection({ title, items, isVersion }: RelatedSectionProps) {
  const { language, onEvent } = useDocument();
  if (items.length === 0) return null;
  return (
    <section className="related">
      <h2>{title}</h2>
      {items.map(({ itemId, text, attribution }, index) => (
        <button key={index} onClick={() => void onEvent({ type: "openItem", itemId, isVersion })}>
          <span
            className={isVersion ? "sentence" : "headline"}
            dir={getTextDirection(text)}
            lang={language ?? ""}
          >
            {text}
          </span>{" "}
          <Metadata parts={attribution} />
        </button>
      ))}
    </section>
  );
}

export function Footer() {
  const { footer, labels, onEvent } = useDocument();
  const { actions, next } = footer;
  return (
    <footer>
      {actions.length > 0 && (
        <>
          <div className="end-mark" />
          <ActionButtons actions={actions} />
        </>
      )}
      <RelatedSection title={labels.additions} items={footer.additions} isVersion />
      <RelatedSection title={labels.earlier} items={footer.earlierArticles} isVersion={false} />
      {next && (
        <button className="next" onClick={() => void onEvent({ type: "action", id: "openNext" })}>
          <span className="next-text">
            <span className="kicker">{next.kicker}</span>{" "}
            <span className="headline" dir={getTextDirection(next.title)}>
              {next.title}
            </span>{" "}
            <Metadata parts={next.metadata} />
          </span>
          <Glyph name="arrow" />
        </button>
      )}
    </footer>
  );
}
