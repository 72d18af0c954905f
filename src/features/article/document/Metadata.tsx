import { Fragment } from "react";

import { useDocument } from "./DocumentContext";
import type { MetadataParts } from "./types";

/** Isolates each part, so that an Arabic name cannot reorder the date beside it. */
export function Metadata({ parts }: { parts: MetadataParts }) {
  const { appearance } = useDocument();
  return (
    <span className="metadata">
      <span dir={appearance.direction}>
        {parts.filter(Boolean).map((part, index) => (
          <Fragment key={index}>
            {index > 0 && " · "}
            <bdi>{part}</bdi>
          </Fragment>
        ))}
      </span>
    </span>
  );
}
