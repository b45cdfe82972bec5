import { spellDate } from "../dates";

describe("spellDate", () => {
  it("spells the nominative", () => {
    expect(spellDate({ day: 3, month: 7, year: 2024 }, "e")).toBe("dritte Juli zweitausendvierundzwanzig");
  });

  it("spells the dative", () => {
    expect(spellDate({ day: 8, month: 1, year: 1989 }, "en")).toBe("achten Januar neunzehnhundertneunundachtzig");
  });

  it("inflects an ordinal month like the day", () => {
    expect(spellDate({ day: 3, month: 7, year: 2000 }, "en", "ordinal")).toBe("dritten Siebten zweitausend");
  });

  it("rejects 29 February in a common year", () => {
    expect(() => spellDate({ day: 29, month: 2, year: 2023 }, "e")).toThrow("day must be an integer from 1 to 28");
  });
});
