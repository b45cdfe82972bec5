import { createItem } from "../../../test/createItem";
import { isAnswerCorrect } from "../answers";

test.each([
  ["numbers", "0", "0"],
  ["numbers", "25300", "25 300"],
  ["dates", "03.07.2024", "3.7.2024"],
  ["dates", "3.7.2024", "03.07.2024"],
  ["times", "00:15", "0:15"],
  ["times", "0:00", "24:00"],
  ["money", "12,50", "12,5"],
  ["money", "12,00", "12"],
  ["money", "12,00", "12,"],
  ["money", "0,99", ",99"],
  ["phone", "030 23125 123", "0302 3125123"],
])("%s: %s accepts %s", (category, answer, userAnswer) => {
  expect(isAnswerCorrect(createItem({ category, answer }), userAnswer)).toBe(true);
});

test.each([
  ["numbers", "7", "07"],
  ["numbers", "0", ""],
  ["dates", "03.07.2024", "3.7.24"],
  ["dates", "03.07.2024", "03072024"],
  ["times", "9:04", "9:4"],
  ["times", "0:15", "24:15"],
  ["times", "15:15", "3:15"],
  ["money", "12,50", "1250"],
  ["money", "12,50", "12.50"],
  ["money", "12,50", "12,500"],
  ["money", "12,05", "12,5"],
  ["money", "0,00", ","],
  ["phone", "030 23125 123", "30 23125 123"],
])("%s: %s rejects %j", (category, answer, userAnswer) => {
  expect(isAnswerCorrect(createItem({ category, answer }), userAnswer)).toBe(false);
});

test("an accepted alternative is correct", () => {
  expect(isAnswerCorrect(createItem({ category: "times", answer: "3:15", accepted: ["15:15"] }), "15:15")).toBe(true);
});

test("invalid input does not equal an identical invalid answer", () => {
  expect(isAnswerCorrect(createItem({ category: "times", answer: "99:99" }), "99:99")).toBe(false);
});

test("answerFormat overrides the format of the category", () => {
  expect(isAnswerCorrect(createItem({ category: "conversation", answerFormat: "money", answer: "9,00" }), "9")).toBe(
    true,
  );
});
