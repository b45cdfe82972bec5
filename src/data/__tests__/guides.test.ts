import { createItem } from "../../../test/createItem";
import { readCommittedItems } from "../../../test/readCommittedItems";
import { isAnswerCorrect } from "../answers";
import { findExampleItem, GUIDES } from "../guides";
import { CATEGORIES, type Category } from "../packSchemas";

const listExamples = (category: Category) => GUIDES[category].flatMap((rule) => rule.examples);

test("an example does not match a longer number", () => {
  const items = [createItem({ transcript: "einhundertsechzehn" }), createItem({ transcript: "sechzehn" })];
  expect(findExampleItem({ german: "sechzehn", answer: "16" }, items)).toBe(items[1]);
});

test("a phrase matches whole words of a conversation", () => {
  const items = ["Die Werkstatt ist zu.", "Nur fünf Euro,\nstatt zehn."].map((transcript) =>
    createItem({ category: "conversation", transcript }),
  );
  expect(findExampleItem({ german: "statt", answer: "instead of" }, items)).toBe(items[1]);
});

test("only the rule about halb shows the clock", () => {
  const clockRules = CATEGORIES.flatMap((category) => GUIDES[category]).filter((rule) => rule.showsClock);
  expect(clockRules.map((rule) => rule.title)).toEqual([expect.stringContaining("halb")]);
});

test.each(CATEGORIES)("every %s example has a clip", (category) => {
  const items = readCommittedItems(category);
  expect(listExamples(category).filter((example) => !findExampleItem(example, items))).toEqual([]);
});

test.each(CATEGORIES.filter((category) => category !== "conversation"))(
  "every %s example shows a correct answer",
  (category) => {
    const items = readCommittedItems(category);
    const isCorrect = (example) => isAnswerCorrect(findExampleItem(example, items), example.answer);
    expect(listExamples(category).filter((example) => !isCorrect(example))).toEqual([]);
  },
);
