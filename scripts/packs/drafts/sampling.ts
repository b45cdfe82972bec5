import type { RandomSource } from "@/utils/random";

const MAX_ATTEMPTS_PER_VALUE = 100;

/** Returns the integers from `min` to `max`, both included. */
export function listRange(min: number, max: number): number[] {
  return Array.from({ length: max - min + 1 }, (_, index) => min + index);
}

/** Returns an integer from `min` to `max`, both included. */
export function sampleInteger(random: RandomSource, min: number, max: number): number {
  return min + Math.floor(random() * (max - min + 1));
}

export function sampleElement<T>(random: RandomSource, values: readonly T[]): T {
  const value = values[sampleInteger(random, 0, values.length - 1)];
  if (value === undefined) throw new RangeError("values must not be empty");
  return value;
}

export function sampleDigits(random: RandomSource, length: number): string {
  return Array.from({ length }, () => sampleInteger(random, 0, 9)).join("");
}

/**
 * Returns `count` values that differ in their JSON form: `required` first, then what the samplers return in turn.
 * A sampler returns an array, so that it can yield a pair or reject its candidate.
 */
export function collectUnique<T>(count: number, required: readonly T[], samplers: readonly (() => T[])[]): T[] {
  const values = new Map(required.map((value) => [JSON.stringify(value), value]));
  for (let attempt = 0; values.size < count; attempt++) {
    if (attempt > count * MAX_ATTEMPTS_PER_VALUE) {
      throw new RangeError(`count is ${count}, but the samplers yield only ${values.size} unique values`);
    }
    for (const value of samplers[attempt % samplers.length]?.() ?? []) values.set(JSON.stringify(value), value);
  }
  return [...values.values()].slice(0, count);
}
