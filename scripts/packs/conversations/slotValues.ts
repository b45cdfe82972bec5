import type { CalendarDate } from "../german/dates";
import type { DigitGroup, GroupReading } from "../german/digitGroups";
import type { ClockTime } from "../german/times";

// A slot value is published as the answer, so each parser accepts only the pack's spelling.

export function parseInteger(value: string): number {
  assertPattern(value, /^[1-9]\d*$/);
  return Number(value);
}

export function parseDate(value: string): CalendarDate {
  assertPattern(value, /^\d\d\.\d\d\.\d{4}$/);
  const [day, month, year] = value.split(".");
  return { day: Number(day), month: Number(month), year: Number(year) };
}

export function parseTime(value: string): ClockTime {
  assertPattern(value, /^[12]?\d:\d\d$/);
  const [hour, minute] = value.split(":");
  return { hour: Number(hour), minute: Number(minute) };
}

export function parseCents(value: string): number {
  assertPattern(value, /^\d+,\d\d$/);
  return Number(value.replace(",", ""));
}

export function parseDigitGroups(value: string, reading: GroupReading): DigitGroup[] {
  assertPattern(value, /^\d+( \d+)*$/);
  return value.split(" ").map((digits) => ({ digits, reading }));
}

function assertPattern(value: string, pattern: RegExp): void {
  if (!pattern.test(value)) throw new RangeError(`slot value must match ${pattern}, but is "${value}"`);
}
