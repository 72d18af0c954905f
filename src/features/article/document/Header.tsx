import { useDocument } from "./DocumentContext";
import { Glyph } from "./Glyph";
import { Metadata } from "./Metadata";
import { getTextDirection } from "./textDirection";

export function Header({ direction }: { direction?: "ltr" | "rtl" }) {
  const { header, labels, language, onEvent } = useDocument();
  const { pills, morePill, summary } = header;
  return (
    <header>
      <div dir={direction}>
        <p className="kicker">{header.sourceName}</p>
        <h1
          className={header.titleStyle}
          dir={getTextDirection(header.title)}
          lang={language ?? ""}
        >
          {header.title}
        </h1>
        <Metadata parts={header.metadata} />
        {pills.length > 0 && (
          <div className="pills">
            {pills.map(({ itemId, name, initial, color, languageCode }, index) => (
              <button
                key={itemId}
                aria-current={index === 0}
                onClick={() => void onEvent({ type: "openItem", itemId, isVersion: true })}
              >
                <span className="pill">
                  <span className="avatar" style={{ backgroundColor: color }} aria-hidden>
                    {initial}
                  </span>
                  <span className="pill-name">{name}</span>
                  {languageCode && <small> {languageCode}</small>}
                </span>
              </button>
            ))}
            {morePill && (
              <button
                aria-label={morePill.label}
                aria-haspopup="dialog"
                onClick={() => void onEvent({ type: "action", id: "showVersions" })}
              >
                <span className="pill pill-count" dir="ltr">
                  {morePill.text}
                </span>
              </button>
            )}
          </div>
        )}
      </div>
      {summary?.length !== 0 && (
        <details className="panel summary">
          <summary>
            <Glyph name="summary" />
            <span className="summary-title">{labels.summary}</span>
            <span className="summary-origin">{labels.summaryOrigin}</span>
            <Glyph name="chevron" />
          </summary>
          <ul dir={direction} lang={language ?? ""}>
            {summary?.map((sentence, index) => (
              <li key={index}>{sentence}</li>
            ))}
          </ul>
        </details>
      )}
    </header>
  );
}
