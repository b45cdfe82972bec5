import { assertInteger } from "./assertInteger";
import { spellCardinal } from "./cardinals";

/** `hour` is 0 to 23. */
export type ClockTime = { hour: number; minute: number };

/** "half" counts from the half hour ("zehn vor halb acht"); "regional" counts quarters ("dreiviertel sechs"). */
export type ColloquialStyle = "standard" | "half" | "regional";

/** The words before the hour, by minute. All but "… nach" name the coming hour. */
const COLLOQUIAL_PHRASES: Record<ColloquialStyle, Record<number, string>> = {
  standard: {
    5: "fünf nach",
    10: "zehn nach",
    15: "Viertel nach",
    20: "zwanzig nach",
    25: "fünf vor halb",
    30: "halb",
    35: "fünf nach halb",
    40: "zwanzig vor",
    45: "Viertel vor",
    50: "zehn vor",
    55: "fünf vor",
  },
  half: { 20: "zehn vor halb", 40: "zehn nach halb" },
  regional: { 15: "viertel", 45: "dreiviertel" },
};

/** The 24-hour form of timetables: "neun Uhr vier". */
export function spellOfficialTime(time: ClockTime): string {
  assertClockTime(time);
  const hourText = `${spellCardinal(time.hour, "ein")} Uhr`;
  return time.minute === 0 ? hourText : `${hourText} ${spellCardinal(time.minute)}`;
}

/** The 12-hour form, for a minute that is a multiple of 5: "halb acht", "Viertel vor drei", "ein Uhr". */
export function spellColloquialTime(time: ClockTime, style: ColloquialStyle = "standard"): string {
  assertClockTime(time);
  if (time.minute === 0) return spellOfficialTime({ hour: toTwelveHour(time.hour), minute: 0 });
  const phrase = COLLOQUIAL_PHRASES[style][time.minute];
  if (phrase === undefined) throw new RangeError(`minute ${time.minute} has no colloquial form in style "${style}"`);
  const spokenHour = phrase.endsWith("nach") ? time.hour : time.hour + 1;
  return `${phrase} ${spellCardinal(toTwelveHour(spokenHour))}`;
}

/** Returns the adverb that fixes a 12-hour time to its half of the day. */
export function spellDayPart(time: ClockTime): string {
  assertClockTime(time);
  if (time.hour < 4 || time.hour >= 23) return "nachts";
  if (time.hour < 10) return "morgens";
  if (time.hour < 12) return "vormittags";
  if (time.hour < 14) return "mittags";
  return time.hour < 18 ? "nachmittags" : "abends";
}

function toTwelveHour(hour: number): number {
  return hour % 12 || 12;
}

function assertClockTime({ hour, minute }: ClockTime): void {
  assertInteger("hour", hour, 0, 23);
  assertInteger("minute", minute, 0, 59);
}
