import * as fc from "fast-check";

import { spellCardinal, spellYear } from "../cardinals";

describe("spellCardinal", () => {
  it.each([
    [0, "null"],
    [1, "eins"],
    [16, "sechzehn"],
    [17, "siebzehn"],
    [30, "dreißig"],
    [51, "einundfünfzig"],
    [67, "siebenundsechzig"],
    [76, "sechsundsiebzig"],
    [100, "einhundert"],
    [101, "einhunderteins"],
    [1005, "eintausendfünf"],
    [20_030, "zwanzigtausenddreißig"],
    [101_000, "einhunderteintausend"],
    [999_999, "neunhundertneunundneunzigtausendneunhundertneunundneunzig"],
    [1_000_000, "eine Million"],
    [1_000_001, "eine Million eins"],
    [2_000_000, "zwei Millionen"],
    [2_301_040, "zwei Millionen dreihunderteintausendvierzig"],
  ])("spells %i as %s", (value, expected) => {
    expect(spellCardinal(value)).toBe(expected);
  });

  it("inflects a final one", () => {
    expect(spellCardinal(101, "ein")).toBe("einhundertein");
  });

  it("gives each value below 100,000 its own word", () => {
    const words = Array.from({ length: 100_000 }, (_, value) => spellCardinal(value));
    expect(new Set(words).size).toBe(100_000);
  });

  it("writes one word below a million", () => {
    fc.assert(
      fc.property(fc.nat(999_999), (value) => /^[a-zöüß]+$/.test(spellCardinal(value))),
      { seed: 1 },
    );
  });

  it.each([-1, 1.5, 1_000_000_000, NaN])("rejects %d", (value) => {
    expect(() => spellCardinal(value)).toThrow("value must be an integer from 0 to 999999999");
  });
});

describe("spellYear", () => {
  it.each([
    [1900, "neunzehnhundert"],
    [1901, "neunzehnhunderteins"],
    [1989, "neunzehnhundertneunundachtzig"],
    [2000, "zweitausend"],
    [2024, "zweitausendvierundzwanzig"],
  ])("spells %i as %s", (year, expected) => {
    expect(spellYear(year)).toBe(expected);
  });
});
