import { createItem } from "../../../test/createItem";
import { diagnoseError } from "../errorClassification";
import { ERROR_CAUSE_LABELS } from "../errorLabels";
import { createSpokenItem } from "./createSpokenItem";

const JULY_THIRD = "der dritte Juli zweitausendvierundzwanzig";

test("an explanation has a cause, a title and a body", () => {
  expect(diagnoseError(createSpokenItem("numbers", "dreihundertsiebenundvierzig", "347"), "374")).toEqual({
    cause: "digitInversion",
    title: "You swapped two digits",
    body: "German says the ones first: “siebenundvierzig” is 7 and 40. That makes 47, not 74.",
  });
});

test("an unclassified answer has no explanation", () => {
  expect(diagnoseError(createItem(), "48")).toBeNull();
});

test.each([
  ["numbers", "fünfundzwanzigtausendsiebenundvierzig", "25047", "25074", "“siebenundvierzig” is 7 and 40"],
  ["numbers", "einhundertsechzehn", "116", "160", "“sechzehn” (16), not “sechzig”"],
  ["numbers", "dreißig", "30", "13", "“-zehn” or “-ßig”"],
  ["numbers", "zweiundvierzig", "42", "43", "“zweiundvierzig” starts with “zwei” (2), not “drei”"],
  ["numbers", "eintausendfünf", "1005", "105", "three digits come after “tausend”. Here 1 is followed by 005"],
  ["numbers", "einhundertdreiundzwanzig", "123", "10023", "two digits come after “hundert”. Here 1 is followed by 23"],
  ["times", "halb acht", "7:30|19:30", "20:30", "“halb acht” is half an hour before 20:00, so 19:30, not 20:30"],
  ["times", "fünf vor halb acht", "7:25", "8:25", "so 7:30. That makes “fünf vor halb acht” 7:25"],
  ["times", "dreiviertel sechs", "5:45", "6:45", "“dreiviertel sechs” is 15 minutes before 6:00"],
  ["times", "Viertel vor drei", "2:45", "3:15", "“Viertel vor drei” is 15 minutes before 3:00, so 2:45, not 3:15"],
  ["times", "fünf nach halb acht", "7:35", "7:25", "is 5 minutes after 7:30, so 7:35"],
  ["times", "halb acht", "7:30|19:30", "1930", "19:30, not 1930"],
  ["dates", JULY_THIRD, "03.07.2024", "3.6.2024", "“Juli” is month 7 and “Juni” is month 6"],
  ["dates", JULY_THIRD, "03.07.2024", "7.3.2024", "“dritte” is day 3 and “Juli” is month 7"],
  ["dates", JULY_THIRD, "03.07.2024", "3.7.24", "2024, not 24"],
  ["money", "zwölf Euro fünf", "12,05", "12,5", "“fünf” is 05: 12,05"],
  ["money", "zwölf Euro fünfzig", "12,50", "1250", "12,50. Without it, you typed 1250 euros"],
  ["phone", "neun null null, null neun", "900 09", "9009", "has 3 zeros, and you typed 2 zeros"],
])("%s: %j (%s) typed as %s mentions %s", (category, transcript, answers, userAnswer, expectedText) => {
  expect(diagnoseError(createSpokenItem(category, transcript, answers), userAnswer)?.body).toContain(expectedText);
});

test("a distractor's explanation names both values", () => {
  const item = createItem({ category: "conversation", answerFormat: "number", answer: "47", distractors: ["12"] });
  expect(diagnoseError(item, "12")?.body).toContain("You heard 12 correctly, but the question asks for 47");
});

test.each(Object.entries(ERROR_CAUSE_LABELS))("the label of %s fits a statistics row", (_, { title, example }) => {
  expect(title.length).toBeLessThanOrEqual(20);
  expect(example.length).toBeLessThanOrEqual(24);
});
