export type FontWeight = 400 | 500 | 600 | 700 | 800;

export interface FontCredit {
  name: string;
  /** Key in assets/fonts/licenses.json. */
  license: "ofl" | "bitstreamVera";
  copyright: string;
}

export interface Typeface extends FontCredit {
  id: string;
  category: "serif" | "slab" | "sans" | "mono";
  /** Asset modules of the upright faces. */
  weights: Partial<Record<FontWeight, number>>;
  /** Asset module of the regular italic, if the typeface has one. */
  italic?: number;
}
