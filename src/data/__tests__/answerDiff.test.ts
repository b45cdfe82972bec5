import * as fc from "fast-check";

import { createItem } from "../../../test/createItem";
import { type DiffCell, diffAnswer, findClosestAnswer } from "../answerDiff";
import { SEPARATORS } from "../answerFormats";
import { isAnswerCorrect } from "../answers";
import { getAnswerFormat } from "../packSchemas";

/** Writes a gap as "_" and a mismatch in brackets. */
function formatRow(cells: DiffCell[]): string {
  return cells
    .map(({ character, status }) => ({ match: character, mismatch: `[${character}]`, gap: "_" })[status])
    .join("");
}

test.each([
  ["one wrong digit", "dates", "03.07.2024", "3.7.2025", "_3._7.202[5]", "03.07.202[4]"],
  ["a wrong digit opposite an optional zero", "dates", "03.07.2024", "13.7.2024", "[1]3._7.2024", "[0]3.07.2024"],
  ["a two-digit year", "dates", "03.07.2024", "3.7.24", "_3._7.__24", "03.07.[2][0]24"],
  ["a missing year", "dates", "03.07.2024", "3.7.", "_3._7.____", "03.07.[2][0][2][4]"],
  ["swapped digits in place", "numbers", "347", "374", "3[7][4]", "3[4][7]"],
  ["a missing digit alone", "numbers", "12345", "1345", "1_345", "1[2]345"],
  ["extra digits alone", "numbers", "123", "10023", "1[0][0]23", "1__23"],
  ["a forbidden leading zero", "numbers", "7", "07", "[0]7", "_7"],
  ["a missing colon", "times", "7:30", "730", "7_30", "7[:]30"],
  ["the required zero of the minutes", "times", "9:04", "09:4", "09:_4", "_9:[0]4"],
  ["a missing comma", "money", "12,50", "1250", "12_50", "12[,]50"],
  ["a missing comma before zero cents", "money", "1,00", "100", "1_00", "1[,]00"],
  ["the euros but not the omitted zero cents", "money", "12,00", "13", "1[3]___", "1[2],00"],
  ["the required zero of the cents", "money", "12,05", "12,5", "12,_5", "12,[0]5"],
  ["swapped cents in place", "money", "12,05", "12,50", "12,[5][0]", "12,[0][5]"],
  ["a digit but no space", "phone", "030 23 12", "0302 313", "030_2 3_1[3]", "030 2_3 1[2]"],
  ["everything for an empty answer", "times", "7:30", "", "____", "[7][:][3][0]"],
])("marks %s", (_, category, answer, userAnswer, typedRow, expectedRow) => {
  const { typed, expected } = diffAnswer(createItem({ category, answer }), userAnswer);
  expect([formatRow(typed), formatRow(expected)]).toEqual([typedRow, expectedRow]);
});

test.each([
  ["22:30", "21:30"],
  ["10:30", "9:30"],
  ["2130", "21:30"],
  ["", "9:30"],
])("the accepted answer closest to %j is %s", (userAnswer, expectedAnswer) => {
  const item = createItem({ category: "times", answer: "9:30", accepted: ["21:30"] });
  expect(findClosestAnswer(item, userAnswer)).toBe(expectedAnswer);
});

describe("for any typed text", () => {
  const items = [
    createItem({ category: "numbers", answer: "20030" }),
    createItem({ category: "dates", answer: "03.10.2020" }),
    createItem({ category: "times", answer: "1:03", accepted: ["13:03"] }),
    createItem({ category: "money", answer: "10,00" }),
    createItem({ category: "money", answer: "0,30" }),
    createItem({ category: "phone", answer: "030 23 12" }),
  ];
  // Splicing few digits into the answer yields near misses, where alignment is hardest.
  const caseArbitrary = fc.constantFrom(...items).chain((item) => {
    const unit = fc.constantFrom("0", "1", "3", SEPARATORS[getAnswerFormat(item)] ?? "2");
    const index = fc.nat(item.answer.length);
    return fc.tuple(index, fc.string({ unit, maxLength: 4 }), index).map(([start, insertion, end]) => ({
      item,
      userAnswer: item.answer.slice(0, start) + insertion + item.answer.slice(end),
    }));
  });

  function assertProperty(assertion) {
    fc.assert(
      fc.property(caseArbitrary, ({ item, userAnswer }) => assertion(diffAnswer(item, userAnswer), item, userAnswer)),
      { seed: 730, numRuns: 500 },
    );
  }

  const joinCharacters = (cells: DiffCell[]) => cells.map((cell) => cell.character).join("");

  test("the rows have the same length", () => {
    assertProperty(({ typed, expected }) => expect(typed).toHaveLength(expected.length));
  });

  test("the rows reproduce both answers", () => {
    assertProperty(({ typed, expected }, item, userAnswer) => {
      expect(joinCharacters(typed)).toBe(userAnswer);
      expect(joinCharacters(expected)).toBe(findClosestAnswer(item, userAnswer));
    });
  });

  test("something is marked exactly if the answer is wrong", () => {
    assertProperty(({ typed, expected }, item, userAnswer) => {
      const hasMismatch = [...typed, ...expected].some((cell) => cell.status === "mismatch");
      expect(hasMismatch).toBe(!isAnswerCorrect(item, userAnswer));
    });
  });
});
