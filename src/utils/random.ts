/** Returns a number in [0, 1), like Math.random. */
export type RandomSource = () => number;

export function shuffle<T>(values: readonly T[], random: RandomSource): T[] {
  return values
    .map((value) => ({ value, sortKey: random() }))
    .sort((left, right) => left.sortKey - right.sortKey)
    .map(({ value }) => value);
}
