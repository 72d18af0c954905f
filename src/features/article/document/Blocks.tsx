import { memo } from "react";

import { type Block, getRichTextString, getTextRuns, type RichText } from "@/domain/content/blocks";

import { useDocument } from "./DocumentContext";
import { Figure, Video } from "./Media";
import { getTextDirection } from "./textDirection";
import { type Run, TextRun } from "./TextRun";
import type { DocumentProps } from "./types";

const NUMERIC_CELL = /^[^\p{L}]*\d[^\p{L}]*$/u;

type BlocksProps = Pick<DocumentProps, "blocks" | "highlights" | "spokenOffset">;

/** Pairs each block with its text runs and their offsets in `getPlainText(blocks)`. */
function attachRuns({ blocks, highlights, spokenOffset }: BlocksProps) {
  let nextOffset = 0;
  function createRun(content: RichText): Run {
    const text = getRichTextString(content);
    const offset = nextOffset;
    nextOffset += text.length + 1;
    const isSpoken = spokenOffset !== null && spokenOffset >= offset && spokenOffset < nextOffset;
    return { content, text, offset, highlights, isSpoken };
  }
  return blocks.map((block) => ({ block, runs: getTextRuns(block).map(createRun) }));
}

function getRunsDirection(runs: Run[]) {
  return getTextDirection(runs.map((run) => run.text).join(" "));
}

function Table({ block, runs }: { block: Extract<Block, { type: "table" }>; runs: Run[] }) {
  const { labels } = useDocument();
  const remainingRuns = [...runs];
  const rows = block.rows.map((cells) => remainingRuns.splice(0, cells.length));
  const dataRows = rows.slice(Number(block.hasHeaderRow));
  const numericColumns = (rows[0] ?? []).map((_, columnIndex) =>
    dataRows.every((cells) => NUMERIC_CELL.test(cells[columnIndex]?.text || "0")),
  );
  return (
    <div className="table" role="group" aria-label={labels.table} tabIndex={0}>
      <table dir={getRunsDirection(runs)}>
        <tbody>
          {rows.map((cells, rowIndex) => (
            <tr key={rowIndex}>
              {cells.map((run, columnIndex) => (
                <TextRun
                  key={run.offset}
                  as={block.hasHeaderRow && rowIndex === 0 ? "th" : "td"}
                  run={run}
                  className={numericColumns[columnIndex] ? "numeric" : undefined}
                />
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}

function BlockView({ block, runs }: { block: Block; runs: Run[] }) {
  const renderRuns = (as: "p" | "h2" | "h3" | "li" | "pre") =>
    runs.map((run, index) => <TextRun key={index} as={as} run={run} />);
  switch (block.type) {
    case "paragraph":
      return renderRuns("p");
    case "heading":
      return renderRuns(block.level === 2 ? "h2" : "h3");
    case "quote":
      return <blockquote dir={getRunsDirection(runs)}>{renderRuns("p")}</blockquote>;
    case "list": {
      const List = block.isOrdered ? "ol" : "ul";
      return <List dir={getRunsDirection(runs)}>{renderRuns("li")}</List>;
    }
    case "table":
      return <Table block={block} runs={runs} />;
    case "code":
      return renderRuns("pre");
    case "figure":
      return <Figure key={block.url} figure={block} />;
    case "video":
      return <Video key={block.watchUrl} video={block} />;
  }
}

export const Blocks = memo(function Blocks(props: BlocksProps) {
  return attachRuns(props).map((each, index) => <BlockView key={index} {...each} />);
});
