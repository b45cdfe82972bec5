import { formatAnswer } from "../answerDisplay";

test.each([
  ["number", "1005", "1005"],
  ["number", "25300", "25\u00a0300"],
  ["number", "25 300", "25\u00a0300"],
  ["money", "12,50", "12,50\u00a0€"],
  ["money", "587400,00", "587\u00a0400,00\u00a0€"],
  ["digits", "030 12", "030 12"],
])("the %s %j is displayed as %j", (format, answer, expected) => {
  expect(formatAnswer(format, answer)).toBe(expected);
});
