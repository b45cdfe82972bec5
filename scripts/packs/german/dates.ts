import { assertInteger } from "./assertInteger";
import { capitalize } from "./capitalize";
import { spellYear } from "./cardinals";
import { spellOrdinal } from "./ordinals";

/** `month` counts from 1. */
export type CalendarDate = { day: number; month: number; year: number };

/** "name" is "Juli", "ordinal" is "Siebten". */
export type MonthForm = "name" | "ordinal";

const MONTH_NAMES = "Januar Februar März April Mai Juni Juli August September Oktober November Dezember".split(" ");

export function countDaysInMonth(month: number, year: number): number {
  return new Date(Date.UTC(year, month, 0)).getUTCDate();
}

/**
 * Spells a date without its article: "dritte Juli zweitausendvierundzwanzig".
 * `ending` is "e" after "der", "en" after "am", "den", "vom" and "zum", and "er" without an article.
 */
export function spellDate(date: CalendarDate, ending: "e" | "en" | "er", monthForm: MonthForm = "name"): string {
  assertInteger("month", date.month, 1, 12);
  assertInteger("day", date.day, 1, countDaysInMonth(date.month, date.year));
  const month = monthForm === "name" ? MONTH_NAMES[date.month - 1] : capitalize(spellOrdinal(date.month, ending));
  return `${spellOrdinal(date.day, ending)} ${month} ${spellYear(date.year)}`;
}
