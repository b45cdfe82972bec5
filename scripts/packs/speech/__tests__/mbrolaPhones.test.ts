import { correctPhones } from "../mbrolaPhones";

const correct = (...lines: string[]) => correctPhones(lines.join("\n")).trim().split("\n");

describe("correctPhones", () => {
  it("vocalizes an r before a consonant", () => {
    expect(correct("I 80", "R 65", "ts 130")[1]).toBe("6 65");
  });

  it("keeps an r before a vowel", () => {
    expect(correct("OY 160", "R 65", "o: 200")[1]).toBe("R 65");
  });

  it("lengthens a swallowed vowel and keeps its pitch points", () => {
    expect(correct("b\t65", "@\t14\t 0 84 100 81", "n\t65")[1]).toBe("@ 50 0 84 100 81");
  });

  it("lengthens a nasal after a pause", () => {
    expect(correct("n 65", "U 78", "l 65")[0]).toBe("n 100");
  });

  it("shortens a vowel before a pause", () => {
    expect(correct("R 65", "aI 200", "_ 300")[1]).toBe("aI 140");
  });

  it.each([
    ["lengthens the pause at a comma", "_ 150", "_ 260"],
    ["keeps a gap between words", "_ 20", "_ 20"],
  ])("%s", (_, line, expected) => {
    expect(correct(line)).toEqual([expected]);
  });
});
