import { spellColloquialTime, spellDayPart, spellOfficialTime } from "../times";

describe("spellOfficialTime", () => {
  it.each([
    [0, 15, "null Uhr fünfzehn"],
    [1, 0, "ein Uhr"],
    [1, 1, "ein Uhr eins"],
    [9, 4, "neun Uhr vier"],
    [21, 59, "einundzwanzig Uhr neunundfünfzig"],
  ])("spells %i:%i as %s", (hour, minute, expected) => {
    expect(spellOfficialTime({ hour, minute })).toBe(expected);
  });

  it("rejects hour 24", () => {
    expect(() => spellOfficialTime({ hour: 24, minute: 0 })).toThrow("hour must be an integer from 0 to 23");
  });
});

describe("spellColloquialTime", () => {
  it.each([
    [13, 0, "standard", "ein Uhr"],
    [1, 5, "standard", "fünf nach eins"],
    [0, 10, "standard", "zehn nach zwölf"],
    [15, 15, "standard", "Viertel nach drei"],
    [7, 20, "standard", "zwanzig nach sieben"],
    [7, 25, "standard", "fünf vor halb acht"],
    [12, 30, "standard", "halb eins"],
    [7, 35, "standard", "fünf nach halb acht"],
    [2, 45, "standard", "Viertel vor drei"],
    [23, 55, "standard", "fünf vor zwölf"],
    [7, 20, "half", "zehn vor halb acht"],
    [7, 40, "half", "zehn nach halb acht"],
    [5, 15, "regional", "viertel sechs"],
    [5, 45, "regional", "dreiviertel sechs"],
  ] as const)("spells %i:%i in style %s as %s", (hour, minute, style, expected) => {
    expect(spellColloquialTime({ hour, minute }, style)).toBe(expected);
  });

  it("rejects a minute without a colloquial form", () => {
    expect(() => spellColloquialTime({ hour: 7, minute: 31 })).toThrow("minute 31 has no colloquial form");
  });
});

describe("spellDayPart", () => {
  it.each([
    [2, "nachts"],
    [7, "morgens"],
    [11, "vormittags"],
    [12, "mittags"],
    [15, "nachmittags"],
    [19, "abends"],
    [23, "nachts"],
  ])("names hour %i %s", (hour, expected) => {
    expect(spellDayPart({ hour, minute: 0 })).toBe(expected);
  });
});
