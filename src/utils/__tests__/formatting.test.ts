import { formatCount, formatDay, formatDuration, formatFrequency, formatSize, formatSpeed } from "../formatting";

test.each([
  [0, "0 clips"],
  [1, "1 clip"],
  [1740, "1,740 clips"],
])("formatCount(%i) is %s", (count, expected) => {
  expect(formatCount(count, "clip")).toBe(expected);
});

test.each([
  [1, "once"],
  [2, "twice"],
  [3, "3 times"],
])("formatFrequency(%i) is %s", (count, expected) => {
  expect(formatFrequency(count)).toBe(expected);
});

test.each([
  [4_260_000, "4.2 MB"],
  [12_000_000, "12 MB"],
  [850_000, "850 kB"],
])("formatSize(%i) is %s", (byteCount, expected) => {
  expect(formatSize(byteCount)).toBe(expected);
});

test.each([
  [0.5, "0.5×"],
  [0.75, "0.75×"],
  [1, "1.0×"],
])("formatSpeed(%d) is %s", (speed, expected) => {
  expect(formatSpeed(speed)).toBe(expected);
});

test.each([
  [5000, "0:05"],
  [59_600, "1:00"],
  [102_000, "1:42"],
])("formatDuration(%i) is %s", (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});

test.each([
  ["2027-01-01", "today"],
  ["2026-12-31", "yesterday"],
  ["2026-12-06", "6 Dec"],
  ["2026-01-06", "6 Jan 2026"],
])("on 2027-01-01, formatDay(%s) is %s", (localDate, expected) => {
  expect(formatDay(localDate, "2027-01-01")).toBe(expected);
});
