import { addDays } from "date-fns/addDays";
import { formatISO } from "date-fns/formatISO";
import { parseISO } from "date-fns/parseISO";
import { startOfDay } from "date-fns/startOfDay";
import { startOfISOWeek } from "date-fns/startOfISOWeek";

/** A calendar date in the device's time zone, as YYYY-MM-DD. Text order equals date order. */
export type LocalDate = string;

export function toLocalDate(date: Date): LocalDate {
  return formatISO(date, { representation: "date" });
}

export function addLocalDays(localDate: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(parseISO(localDate), dayCount));
}

/** Returns `dayCount` consecutive dates that end with `lastDate`. */
export function listDatesUntil(lastDate: LocalDate, dayCount: number): LocalDate[] {
  return Array.from({ length: dayCount }, (_, index) => addLocalDays(lastDate, index + 1 - dayCount));
}

/** Returns Monday to Sunday of the week that contains `localDate`. */
export function listWeekDates(localDate: LocalDate): LocalDate[] {
  return listDatesUntil(toLocalDate(addDays(startOfISOWeek(parseISO(localDate)), 6)), 7);
}

/** Returns YYYY-MM. */
export function getMonth(localDate: LocalDate): string {
  return localDate.slice(0, 7);
}

export function getMsUntilMidnight(now: Date): number {
  return startOfDay(addDays(now, 1)).getTime() - now.getTime();
}
