import { type DigitGroup, spellDigitGroups } from "../digitGroups";

const asDigits = (digits: string): DigitGroup => ({ digits, reading: "digits" });
const asNumber = (digits: string): DigitGroup => ({ digits, reading: "number" });

describe("spellDigitGroups", () => {
  it("separates groups with a comma", () => {
    expect(spellDigitGroups([asDigits("030"), asNumber("23"), asNumber("125")])).toBe(
      "null drei null, dreiundzwanzig, einhundertfünfundzwanzig",
    );
  });

  it("speaks the leading zero of a pair", () => {
    expect(spellDigitGroups([asNumber("04")])).toBe("null vier");
  });

  it("says zwo for a single 2 only", () => {
    expect(spellDigitGroups([asDigits("02"), asNumber("22")], "zwo")).toBe("null zwo, zweiundzwanzig");
  });

  it.each([
    ["400", "17"],
    ["3", "10"],
  ])("rejects %s before %s, which sound like one number", (first, second) => {
    expect(() => spellDigitGroups([asNumber(first), asNumber(second)])).toThrow("can be heard as one number");
  });

  it("rejects a group with other characters", () => {
    expect(() => spellDigitGroups([asDigits("0 3")])).toThrow('but is "0 3"');
  });
});
