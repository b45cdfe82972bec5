import { createItem } from "../../../test/createItem";
import { applyAttemptToMistake } from "../mistakes";

const ITEM = createItem({ category: "money", answer: "12,50" });
const createAttempt = (mode, correct) => ({ mode, correct, createdAt: "2027-01-15T11:00:00.000Z" });
const MISS = createAttempt("practice", false);
const CORRECT_REVIEW = createAttempt("review", true);

const applyAttempts = (...attempts) =>
  attempts.reduce((mistake, attempt) => applyAttemptToMistake(mistake, ITEM, attempt), undefined);

test("a correct answer creates no mistake", () => {
  expect(applyAttempts(CORRECT_REVIEW)).toBeUndefined();
});

test("a miss opens a mistake that holds the answer and its format", () => {
  expect(applyAttempts(MISS)).toMatchObject({ status: "open", missCount: 1, answer: "12,50", answerFormat: "money" });
});

test("two correct reviews clear a mistake", () => {
  expect(applyAttempts(MISS, CORRECT_REVIEW, CORRECT_REVIEW)).toMatchObject({
    status: "cleared",
    clearedAt: CORRECT_REVIEW.createdAt,
  });
});

test.each(["practice", "exam"])("a correct answer in %s does not count as a review", (mode) => {
  expect(applyAttempts(MISS, createAttempt(mode, true)).correctStreak).toBe(0);
});

test.each(["practice", "review", "exam"])("a miss in %s resets the correct reviews", (mode) => {
  expect(applyAttempts(MISS, CORRECT_REVIEW, createAttempt(mode, false)).correctStreak).toBe(0);
});

test("a miss reopens a cleared mistake and keeps its count", () => {
  expect(applyAttempts(MISS, CORRECT_REVIEW, CORRECT_REVIEW, MISS)).toMatchObject({
    status: "open",
    missCount: 2,
    clearedAt: null,
  });
});
