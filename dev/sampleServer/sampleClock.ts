import { HOUR, MINUTE } from "@/domain/time";

/** Returns the start of the current hour: sample dates stay recent, and ETags hold for an hour. */
export function getSampleTime(): number {
  return Math.floor(Date.now() / HOUR) * HOUR;
}

/** Returns the date `ageMinutes` before `now`. */
export function getPastDate(ageMinutes: number, now = getSampleTime()): Date {
  return new Date(now - ageMinutes * MINUTE);
}
