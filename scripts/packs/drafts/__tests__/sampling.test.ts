import { collectUnique, sampleInteger } from "../sampling";

describe("sampleInteger", () => {
  it.each([
    [0, 3],
    [0.999, 9],
  ])("maps %d to the bound %i", (randomValue, expected) => {
    expect(sampleInteger(() => randomValue, 3, 9)).toBe(expected);
  });
});

describe("collectUnique", () => {
  it("adds sampled values to the required ones without duplicates", () => {
    expect(collectUnique(3, [1], [() => [1, 2], () => [3, 4]])).toEqual([1, 2, 3]);
  });

  it("throws if the samplers cannot reach the count", () => {
    expect(() => collectUnique(2, [], [() => [1]])).toThrow("count is 2, but the samplers yield only 1 unique values");
  });
});
