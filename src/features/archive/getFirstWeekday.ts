import { getCalendars } from "expo-localization";

/** Returns the device's first day of the week, with 0 for Sunday; Monday when it is unknown. */
export function getFirstWeekday(): number {
  return (getCalendars()[0]?.firstWeekday ?? 2) - 1;
}
