import * as fc from "fast-check";

import { ANSWER_FORMATS, MAX_ANSWER_LENGTH, normalizeAnswer } from "../answerFormats";
import { applyPadKey, typeOnPad } from "../padInput";

test.each([
  ["number", "1.,: 2", "12"],
  ["date", ".3..7.2024.", "3.7.2024"],
  ["date", "037.", "037"],
  ["time", ":7::30:", "7:30"],
  ["money", ",,99,", ",99"],
  ["digits", " 030  12", "030 12"],
])("the %s pad turns %j into %j", (format, keys, expected) => {
  expect(typeOnPad(format, keys)).toBe(expected);
});

test("input stops at 20 characters", () => {
  expect(typeOnPad("number", "1".repeat(25))).toHaveLength(20);
});

test("backspace removes the last character", () => {
  expect(applyPadKey("time", "7:3", "backspace")).toBe("7:");
});

test("clear empties the field", () => {
  expect(applyPadKey("time", "7:3", "clear")).toBe("");
});

test("any key sequence on any pad gives a bounded text that can be normalized", () => {
  const keys = fc.array(fc.constantFrom(..."0123456789.,: ", "backspace", "clear"), { maxLength: 60 });
  const property = fc.property(fc.constantFrom(...ANSWER_FORMATS), keys, (format, sequence) => {
    const text = sequence.reduce((typed, key) => applyPadKey(format, typed, key), "");
    expect(text.length).toBeLessThanOrEqual(MAX_ANSWER_LENGTH);
    expect(() => normalizeAnswer(format, text)).not.toThrow();
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
