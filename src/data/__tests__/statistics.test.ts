import { ERROR_CAUSES } from "../errorTypes";
import {
  addToDailyStat,
  countErrorCauses,
  createDailyStat,
  findSuggestedCause,
  getAccuracy,
  getMedianResponseMs,
  getMomentum,
} from "../statistics";

const [FIRST_CAUSE, SECOND_CAUSE] = ERROR_CAUSES;

const createDay = (fields = {}) => ({ ...createDailyStat("2027-01-15"), ...fields });

/** Returns 30 days from [correct, answered] pairs keyed by the number of days before today. */
function createDays(countsByDaysAgo) {
  return Array.from({ length: 30 }, (_, index) => {
    const [correct, answered] = countsByDaysAgo[29 - index] ?? [0, 0];
    return createDay({ correct, answered });
  });
}

test.each([
  [{ correct: 2, answered: 3 }, 67],
  [{ correct: 0, answered: 3 }, 0],
  [{ correct: 0, answered: 0 }, null],
  [undefined, null],
])("the accuracy of %j is %s", (tally, expected) => {
  expect(getAccuracy(tally)).toBe(expected);
});

describe("momentum", () => {
  test("pools the counts of each week instead of averaging its days", () => {
    expect(getMomentum(createDays({ 0: [1, 1], 6: [0, 9], 7: [5, 10] }))).toBe(-40);
  });

  test("ignores days before the two weeks", () => {
    expect(getMomentum(createDays({ 0: [9, 10], 13: [5, 10], 14: [0, 100] }))).toBe(40);
  });

  test.each([
    ["this week", { 7: [5, 10] }],
    ["last week", { 0: [5, 10] }],
  ])("is null if %s is empty", (_, counts) => {
    expect(getMomentum(createDays(counts))).toBeNull();
  });
});

describe("the median response time", () => {
  test.each([
    [[], null],
    [[10_000, 900, 2000], 2000],
    [[4000, 1000, 2000, 10_000], 3000],
  ])("of %j is %s", (times, expected) => {
    expect(getMedianResponseMs(times.map((responseMs) => ({ correct: true, responseMs })))).toBe(expected);
  });

  test("ignores wrong answers", () => {
    expect(getMedianResponseMs([{ correct: false, responseMs: 500 }])).toBeNull();
  });
});

test.each([
  [8, false],
  [9, true],
])("after %i answers, a wrong one sets goalMet to %s for a goal of 10", (answered, expected) => {
  expect(addToDailyStat(createDay({ answered }), { correct: false, errorType: null }, 10).goalMet).toBe(expected);
});

test("a daily stat counts only classified errors", () => {
  const stat = [FIRST_CAUSE, "unclassified", FIRST_CAUSE].reduce(
    (day, errorType) => addToDailyStat(day, { correct: false, errorType }, 10),
    createDay(),
  );

  expect(stat.errorCounts).toEqual({ [FIRST_CAUSE]: 2 });
});

test("error causes are summed over the days, commonest first", () => {
  const days = [
    createDay({ errorCounts: { [FIRST_CAUSE]: 2, [SECOND_CAUSE]: 1 } }),
    createDay({ errorCounts: { [SECOND_CAUSE]: 2 } }),
  ];

  expect(countErrorCauses(days)).toEqual([
    { cause: SECOND_CAUSE, count: 3 },
    { cause: FIRST_CAUSE, count: 2 },
  ]);
});

test.each([
  [2, undefined],
  [3, FIRST_CAUSE],
])("after %i errors of one cause, the suggested cause is %s", (count, expected) => {
  expect(findSuggestedCause([createDay({ errorCounts: { [FIRST_CAUSE]: count } })])?.cause).toBe(expected);
});
