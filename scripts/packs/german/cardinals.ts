import { assertInteger } from "./assertInteger";

/** The form of a final 1: "eins" alone, "ein" before "Uhr", "Euro" and "tausend", "eine" before "Million". */
export type OneForm = "eins" | "ein" | "eine" | "einen";

const UNITS = ["", "ein", "zwei", "drei", "vier", "fünf", "sechs", "sieben", "acht", "neun"];
const TEENS = "zehn elf zwölf dreizehn vierzehn fünfzehn sechzehn siebzehn achtzehn neunzehn".split(" ");
const TENS = ["", "", "zwanzig", "dreißig", "vierzig", "fünfzig", "sechzig", "siebzig", "achtzig", "neunzig"];

/** Spells 0 to 999,999,999 in standard spelling: one word below a million. */
export function spellCardinal(value: number, oneForm: OneForm = "eins"): string {
  assertInteger("value", value, 0, 999_999_999);
  if (value === 0) return "null";
  const millions = Math.floor(value / 1_000_000);
  const thousands = Math.floor(value / 1000) % 1000;
  const millionsText = millions > 0 ? `${spellBelowThousand(millions, "eine")} Million${millions > 1 ? "en" : ""}` : "";
  const thousandsText = thousands > 0 ? `${spellBelowThousand(thousands, "ein")}tausend` : "";
  return `${millionsText} ${thousandsText}${spellBelowThousand(value % 1000, oneForm)}`.trim();
}

/** Years from 1100 to 1999 are counted in hundreds: "neunzehnhundertneunundachtzig". */
export function spellYear(year: number): string {
  assertInteger("year", year, 1100, 2999);
  if (year >= 2000) return spellCardinal(year);
  return `${spellCardinal(Math.floor(year / 100))}hundert${spellBelowHundred(year % 100, "eins")}`;
}

/** Returns "" for 0, which is silent inside a compound. */
function spellBelowThousand(value: number, oneForm: OneForm): string {
  const hundreds = Math.floor(value / 100);
  return (hundreds > 0 ? `${UNITS[hundreds]}hundert` : "") + spellBelowHundred(value % 100, oneForm);
}

function spellBelowHundred(value: number, oneForm: OneForm): string {
  const tens = Math.floor(value / 10);
  const units = value % 10;
  if (value === 1) return oneForm;
  if (tens === 0) return `${UNITS[units]}`;
  if (tens === 1) return `${TEENS[units]}`;
  return units === 0 ? `${TENS[tens]}` : `${UNITS[units]}und${TENS[tens]}`;
}
