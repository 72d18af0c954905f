import { HOUR } from "@/domain/time";

import { isEditionExpired } from "./replacement";

const EVENING = new Date(2026, 2, 10, 19).getTime();

function createEdition(date) {
  return { date, builtAt: EVENING, finishedAt: null, storyCount: 5 };
}

test("an edition stays after a move west to the previous calendar day", () => {
  expect(isEditionExpired(createEdition("2026-03-11"), EVENING + HOUR)).toBe(false);
});

test("an edition expires on the first morning after a move west", () => {
  expect(isEditionExpired(createEdition("2026-03-11"), EVENING + 12 * HOUR)).toBe(true);
});

test("an edition expires after a move east to the next calendar day", () => {
  expect(isEditionExpired(createEdition("2026-03-09"), EVENING + HOUR)).toBe(true);
});
