import { spellOrdinal } from "../ordinals";

describe("spellOrdinal", () => {
  it.each([
    [1, "erste"],
    [2, "zweite"],
    [3, "dritte"],
    [6, "sechste"],
    [7, "siebte"],
    [8, "achte"],
    [19, "neunzehnte"],
    [20, "zwanzigste"],
    [31, "einunddreißigste"],
  ])("spells %i as %s", (value, expected) => {
    expect(spellOrdinal(value, "e")).toBe(expected);
  });

  it("appends the case ending", () => {
    expect(spellOrdinal(3, "en")).toBe("dritten");
  });
});
