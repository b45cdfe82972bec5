import { EMPTY_STREAK, extendStreak, getCurrentStreak } from "../streak";

const STREAK = { current: 3, longest: 5, lastActiveDate: "2026-12-31" };

test.each([
  ["the same day", "2026-12-31", 3],
  ["the next day", "2027-01-01", 3],
  ["the day after an idle day", "2027-01-02", 0],
  ["an earlier day", "2026-12-30", 3],
])("the streak shown on %s", (_, today, expected) => {
  expect(getCurrentStreak(STREAK, today)).toBe(expected);
});

test.each([
  ["the same day changes nothing", "2026-12-31", STREAK],
  ["an earlier day changes nothing", "2026-12-30", STREAK],
  ["the next day adds one", "2027-01-01", { current: 4, longest: 5, lastActiveDate: "2027-01-01" }],
  ["the day after an idle day restarts", "2027-01-02", { current: 1, longest: 5, lastActiveDate: "2027-01-02" }],
])("an answer on %s", (_, today, expected) => {
  expect(extendStreak(STREAK, today)).toEqual(expected);
});

test("the first answer starts the current and the longest streak", () => {
  expect(extendStreak(EMPTY_STREAK, "2027-01-01")).toEqual({ current: 1, longest: 1, lastActiveDate: "2027-01-01" });
});
