import { spellPrice } from "../prices";

describe("spellPrice", () => {
  it.each([
    [5, "standard", "fünf Cent"],
    [100, "standard", "ein Euro"],
    [150, "standard", "ein Euro fünfzig"],
    [399, "standard", "drei Euro neunundneunzig"],
    [10_100, "standard", "einhundertein Euro"],
    [150, "short", "eins fünfzig"],
    [399, "short", "drei neunundneunzig"],
    [1205, "full", "zwölf Euro und fünf Cent"],
    [201, "full", "zwei Euro und ein Cent"],
  ] as const)("spells %i cents in style %s as %s", (totalCents, style, expected) => {
    expect(spellPrice(totalCents, style)).toBe(expected);
  });

  it("inflects one euro in the accusative", () => {
    expect(spellPrice(100, "standard", "accusative")).toBe("einen Euro");
  });

  it.each([910, 10_020, 1205, 10_310])("refuses to omit Euro from %i cents", (totalCents) => {
    expect(() => spellPrice(totalCents, "short")).toThrow("is ambiguous");
  });
});
