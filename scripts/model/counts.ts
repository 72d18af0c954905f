export type Counts = Map<string, number>;

/** Foreign stem to English stem to score. */
export type TranslationTable = Map<string, Counts>;

export function addCount(counts: Counts, key: string, amount: number): void {
  counts.set(key, (counts.get(key) ?? 0) + amount);
}

export function addTranslation(
  table: TranslationTable,
  foreign: string,
  english: string,
  amount: number,
): void {
  const counts = table.get(foreign) ?? new Map<string, number>();
  table.set(foreign, counts);
  addCount(counts, english, amount);
}

export function sumValues(values: Iterable<number>): number {
  return [...values].reduce((total, value) => total + value, 0);
}
