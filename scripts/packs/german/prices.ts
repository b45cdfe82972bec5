import { assertInteger } from "./assertInteger";
import { spellCardinal } from "./cardinals";

/** 3,99 € is "drei Euro neunundneunzig" (standard), "drei neunundneunzig" (short) or "… und … Cent" (full). */
export type PriceStyle = "standard" | "short" | "full";

/** "accusative" follows verbs such as "kostet": "einen Euro". */
export type GrammaticalCase = "nominative" | "accusative";

/** Spells 1 cent to 999,999,999.99 euros. Whole euros and amounts below one euro have one form in every style. */
export function spellPrice(
  totalCents: number,
  style: PriceStyle = "standard",
  grammaticalCase: GrammaticalCase = "nominative",
): string {
  assertInteger("totalCents", totalCents, 1, 99_999_999_999);
  const euros = Math.floor(totalCents / 100);
  const cents = totalCents % 100;
  const spellAmount = (amount: number, unit: string) =>
    `${spellCardinal(amount, amount === 1 && grammaticalCase === "accusative" ? "einen" : "ein")} ${unit}`;

  if (euros === 0) return spellAmount(cents, "Cent");
  if (cents === 0) return spellAmount(euros, "Euro");
  if (style === "full") return `${spellAmount(euros, "Euro")} und ${spellAmount(cents, "Cent")}`;
  if (style === "standard") return `${spellAmount(euros, "Euro")} ${spellCardinal(cents)}`;
  if (!hasShortForm(totalCents)) throw new RangeError(`totalCents ${totalCents} is ambiguous without "Euro"`);
  return `${spellCardinal(euros)} ${spellCardinal(cents)}`;
}

/** Returns whether the price can be heard in only one way when "Euro" is omitted. */
export function hasShortForm(totalCents: number): boolean {
  const euros = Math.floor(totalCents / 100);
  const cents = totalCents % 100;
  // "neun zehn" sounds like 19, "hundert zwanzig" like 120, and "zwölf fünf" is 12,05 or 12,50.
  const mergesIntoTeen = cents === 10 && euros % 100 < 10;
  return euros % 100 !== 0 && cents >= 10 && !mergesIntoTeen;
}
