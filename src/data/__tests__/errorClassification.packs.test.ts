import * as fc from "fast-check";

import { readCommittedItems } from "../../../test/readCommittedItems";
import { isAnswerCorrect } from "../answers";
import { DRILL_LENGTH } from "../clipSelection";
import { canErrorOccur, classifyError, diagnoseError } from "../errorClassification";
import type { ErrorCause } from "../errorTypes";
import { CATEGORIES, type Category } from "../packSchemas";
import { listSpokenAnswers } from "../spokenAnswers";
import { generateErrors } from "./generateErrors";

const RUN_OPTIONS = { seed: 730, numRuns: 100 };

const NUMBER_WORD_CAUSES = ["digitInversion", "teenTenConfusion", "twoThreeConfusion"] as const;
const CAUSES_BY_CATEGORY: Record<Category, ErrorCause[]> = {
  numbers: [...NUMBER_WORD_CAUSES, "zeroCount"],
  dates: [...NUMBER_WORD_CAUSES, "juneJulyConfusion", "dayMonthSwap", "zeroCount", "invalidFormat"],
  times: [...NUMBER_WORD_CAUSES, "halfHourOffset", "beforeAfterSwap", "invalidFormat"],
  money: [...NUMBER_WORD_CAUSES, "zeroCount", "invalidFormat"],
  phone: [...NUMBER_WORD_CAUSES, "zeroCount"],
  conversation: [...NUMBER_WORD_CAUSES, "dayMonthSwap", "zeroCount", "invalidFormat", "distractor"],
};

describe.each(CATEGORIES)("the %s pack", (category) => {
  let items;
  beforeAll(() => {
    items = readCommittedItems(category);
  });

  test("every transcript speaks its answer in a form that the parser reads", () => {
    expect(items.filter((item) => listSpokenAnswers(item).length === 0)).toEqual([]);
  });

  describe.each(CAUSES_BY_CATEGORY[category])("%s", (cause) => {
    let errorArbitrary;
    beforeAll(() => {
      const errors = items.flatMap((item) =>
        generateErrors(item, cause)
          .filter((userAnswer) => !isAnswerCorrect(item, userAnswer))
          .filter((userAnswer) => cause === "distractor" || !isDistractor(item, userAnswer))
          .map((userAnswer) => ({ item, userAnswer })),
      );
      errorArbitrary = fc.noBias(fc.constantFrom(...errors));
    });

    test("a generated error is classified as its cause", () => {
      fc.assert(
        fc.property(errorArbitrary, ({ item, userAnswer }) => {
          expect(classifyError(item, userAnswer)).toBe(cause);
        }),
        RUN_OPTIONS,
      );
    });

    test("its explanation fits the feedback card", () => {
      fc.assert(
        fc.property(errorArbitrary, ({ item, userAnswer }) => {
          const { title, body } = diagnoseError(item, userAnswer);
          expect(title.length).toBeLessThanOrEqual(34);
          expect(body.length).toBeLessThanOrEqual(120);
        }),
        RUN_OPTIONS,
      );
    });

    test("there are enough items for a drill", () => {
      expect(items.filter((item) => canErrorOccur(item, cause)).length).toBeGreaterThanOrEqual(DRILL_LENGTH);
    });
  });
});

function isDistractor(item, userAnswer) {
  return item.distractors?.some((answer) => isAnswerCorrect({ ...item, answer, accepted: [] }, userAnswer));
}
