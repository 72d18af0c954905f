const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

/** Returns the start of the current hour: sample dates stay recent, and ETags hold for an hour. */
export function getSampleTime(): number {
  return Math.floor(Date.now() / HOUR_MS) * HOUR_MS;
}

/** Returns the date `ageMinutes` before `now`. */
export function getPastDate(ageMinutes: number, now = getSampleTime()): Date {
  return new Date(now - ageMinutes * MINUTE_MS);
}
