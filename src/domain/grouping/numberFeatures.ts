import range from "lodash/range";

import { getFeatureId } from "./keyIndex";

const NUMBER_WEIGHT = 1.6;
const MAX_SMALL_NUMBER = 10;
const MAX_DAY_OF_MONTH = 31;
const [FIRST_YEAR, LAST_YEAR] = [1901, 2099];
const WEIGHT_FACTORS = { smallNumber: 0.3, dayOfMonth: 0.6, year: 0.8 };

export function getNumberFeatureId(value: number): number {
  return getFeatureId(`#${value}`);
}

/** The features of the numbers that can be part of a date. */
export const DATE_FEATURE_IDS: ReadonlySet<number> = new Set(
  [...range(1, MAX_DAY_OF_MONTH + 1), ...range(FIRST_YEAR, LAST_YEAR + 1)].map(getNumberFeatureId),
);

export function getNumberWeight(value: number): number {
  if (value <= MAX_SMALL_NUMBER) return NUMBER_WEIGHT * WEIGHT_FACTORS.smallNumber;
  if (value <= MAX_DAY_OF_MONTH) return NUMBER_WEIGHT * WEIGHT_FACTORS.dayOfMonth;
  const isYear = value >= FIRST_YEAR && value <= LAST_YEAR;
  return isYear ? NUMBER_WEIGHT * WEIGHT_FACTORS.year : NUMBER_WEIGHT;
}
