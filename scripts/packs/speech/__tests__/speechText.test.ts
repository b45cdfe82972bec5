import { createSpeechText } from "../speechText";

const keepWord = (word: string) => word;

describe("createSpeechText", () => {
  it.each([
    ["dreihundertsiebenundvierzig", "dreihundert siebenundvierzig"],
    ["Zweitausendvierhundert", "Zweitausend vierhundert"],
    ["neunzehnhundertneunundachtzig", "neunzehnhundert neunundachtzig"],
    ["dreihunderttausendeins", "dreihunderttausend eins"],
  ])("splits %s into %s", (text, expected) => {
    expect(createSpeechText(text, keepWord)).toBe(expected);
  });

  it.each(["Jahrhundertwende", "einhundertsten"])("does not split %s", (word) => {
    expect(createSpeechText(word, keepWord)).toBe(word);
  });

  it("rewrites each word and keeps the punctuation", () => {
    expect(createSpeechText("Ja, die U-Bahn?", (word) => `[${word}]`)).toBe("[Ja], [die] [U-Bahn]?");
  });

  it("rejects digits, which the engines inflect wrongly", () => {
    expect(() => createSpeechText("am 3. Juli", keepWord)).toThrow("has a digit");
  });
});
