import { addLocalDays, getMsUntilMidnight, listDatesUntil, listWeekDates, toLocalDate } from "../localDate";

const HOUR_MS = 3_600_000;

test("a date is local, not UTC", () => {
  expect(toLocalDate(new Date("2027-01-15T23:30:00Z"))).toBe("2027-01-16");
});

test.each([
  ["2027-03-29", -1, "2027-03-28"],
  ["2027-10-31", 1, "2027-11-01"],
  ["2028-02-28", 1, "2028-02-29"],
])("%s plus %i days is %s", (localDate, dayCount, expected) => {
  expect(addLocalDays(localDate, dayCount)).toBe(expected);
});

test("listDatesUntil ends with its date", () => {
  expect(listDatesUntil("2027-01-01", 3)).toEqual(["2026-12-30", "2026-12-31", "2027-01-01"]);
});

test.each(["2026-12-28", "2027-01-03"])("the week of %s runs from Monday to Sunday", (localDate) => {
  expect(listWeekDates(localDate)).toEqual(listDatesUntil("2027-01-03", 7));
});

test.each([
  ["2027-01-15T23:00", 1],
  ["2027-03-28T00:00", 23],
  ["2027-10-31T00:00", 25],
])("from %s, midnight is %i hours away", (localTime, hourCount) => {
  expect(getMsUntilMidnight(new Date(localTime))).toBe(hourCount * HOUR_MS);
});
