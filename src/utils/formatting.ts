import prettyBytes from "pretty-bytes";

import { addLocalDays, type LocalDate } from "./localDate";

const MONTH_NAMES = ["Jan", "Feb", "Mar", "Apr", "May", "Jun", "Jul", "Aug", "Sep", "Oct", "Nov", "Dec"];

export function formatInteger(value: number): string {
  return value.toLocaleString("en-US");
}

/** Returns "1 clip" or "1,740 clips". */
export function formatCount(count: number, noun: string): string {
  return `${formatInteger(count)} ${noun}${count === 1 ? "" : "s"}`;
}

export function formatFrequency(count: number): string {
  if (count === 1) return "once";
  return count === 2 ? "twice" : `${formatInteger(count)} times`;
}

export function formatSize(byteCount: number): string {
  return prettyBytes(byteCount, { locale: "en-US", maximumFractionDigits: 1 });
}

export function formatSpeed(speed: number): string {
  return `${Number.isInteger(speed) ? speed.toFixed(1) : speed}×`;
}

/** Returns minutes and seconds, as in "1:42". */
export function formatDuration(durationMs: number): string {
  const seconds = Math.round(durationMs / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
}

/** Returns "today", "yesterday", "6 Jan" or, for a date more than 300 days ago, "6 Jan 2025". */
export function formatDay(localDate: LocalDate, today: LocalDate): string {
  if (localDate === today) return "today";
  if (localDate === addLocalDays(today, -1)) return "yesterday";
  const [year, month, day] = localDate.split("-");
  const dayAndMonth = `${Number(day)} ${MONTH_NAMES[Number(month) - 1]}`;
  return localDate < addLocalDays(today, -300) ? `${dayAndMonth} ${year}` : dayAndMonth;
}

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
