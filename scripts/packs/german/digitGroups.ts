import { spellCardinal } from "./cardinals";

/** "digits" reads "23" as "zwei drei"; "number" reads it as "dreiundzwanzig". */
export type GroupReading = "digits" | "number";

export type DigitGroup = { digits: string; reading: GroupReading };

/** "zwo" keeps a single 2 apart from "drei" on the phone. */
export type TwoForm = "zwei" | "zwo";

/** Spells groups with a comma between them: "null drei null, dreiundzwanzig, zwölf". */
export function spellDigitGroups(groups: readonly DigitGroup[], twoForm: TwoForm = "zwei"): string {
  if (hasMergingGroups(groups)) {
    throw new RangeError(`groups "${groups.map((group) => group.digits).join(" ")}" can be heard as one number`);
  }
  return groups.map((group) => spellGroup(group, twoForm)).join(", ");
}

/** Returns whether two adjacent groups sound like one number: "vierhundert, siebzehn" or "drei, zehn". */
export function hasMergingGroups(groups: readonly DigitGroup[]): boolean {
  const numbers = groups.flatMap(listSpokenNumbers);
  return numbers.slice(1).some((next, index) => {
    const previous = numbers[index] ?? 0;
    const isOpenHundred = previous > 0 && previous % 100 === 0 && next > 0;
    const isTeen = next === 10 && previous % 100 >= 3 && previous % 100 <= 9;
    return isOpenHundred || isTeen;
  });
}

function spellGroup(group: DigitGroup, twoForm: TwoForm): string {
  return listSpokenNumbers(group)
    .map((value) => (value === 2 ? twoForm : spellCardinal(value)))
    .join(" ");
}

/** A group with a leading zero is read digit by digit, because its value would drop the zero. */
function listSpokenNumbers({ digits, reading }: DigitGroup): number[] {
  if (!/^\d+$/.test(digits)) throw new RangeError(`digits must match /^\\d+$/, but is "${digits}"`);
  return reading === "number" && !digits.startsWith("0") ? [Number(digits)] : [...digits].map(Number);
}
