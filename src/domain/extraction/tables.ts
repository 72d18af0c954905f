import { findDescendant, getChildElements, isHeading, type HtmlElement } from "./htmlTree";

const MAX_DATA_CELL_LENGTH = 250;

function listRows(table: HtmlElement): HtmlElement[] {
  return getChildElements(table)
    .flatMap((child) => (child.name === "tr" ? [child] : getChildElements(child)))
    .filter((row) => row.name === "tr" && row.textLength > 0 && !row.isRemoved);
}

function listCells(row: HtmlElement): HtmlElement[] {
  return getChildElements(row).filter(({ name }) => name === "td" || name === "th");
}

/** Returns the cells of a data table by row, or null when the table only lays out the page. */
export function readDataTable(table: HtmlElement): HtmlElement[][] | null {
  if (table.attributes.role === "presentation") return null;
  if (findDescendant(table, ({ name }) => name === "table")) return null;
  const rows = listRows(table).map(listCells);
  const filledRows = rows.filter((row) => row.filter((cell) => cell.textLength > 0).length > 1);
  if (filledRows.length < 2 || filledRows.length < rows.length / 2) return null;
  const cells = rows.flat();
  // Mail templates also use `th` for columns, so only short ones count as headers.
  const headers = cells.filter(({ name }) => name === "th");
  if (headers.length > 0 && headers.every((cell) => cell.textLength <= MAX_DATA_CELL_LENGTH))
    return rows;
  const isLayout =
    cells.some((cell) => cell.textLength > MAX_DATA_CELL_LENGTH) ||
    findDescendant(table, isHeading) !== null;
  return isLayout ? null : rows;
}
