export const ERROR_CAUSES = [
  "digitInversion",
  "teenTenConfusion",
  "twoThreeConfusion",
  "halfHourOffset",
  "beforeAfterSwap",
  "juneJulyConfusion",
  "dayMonthSwap",
  "zeroCount",
  "invalidFormat",
  "distractor",
] as const;

/** An ErrorType that can be explained and practiced. */
export type ErrorCause = (typeof ERROR_CAUSES)[number];
export type ErrorType = ErrorCause | "unclassified";
