import type { ErrorCause } from "./errorTypes";

export const ERROR_CAUSE_LABELS: Record<ErrorCause, { title: string; example: string }> = {
  digitInversion: { title: "Swapped digits", example: "47 heard as 74" },
  teenTenConfusion: { title: "“-zehn” or “-zig”", example: "16 heard as 60" },
  twoThreeConfusion: { title: "“zwei” or “drei”", example: "2 heard as 3" },
  halfHourOffset: { title: "Times with “halb”", example: "7:30 heard as 8:30" },
  beforeAfterSwap: { title: "“vor” or “nach”", example: "2:45 heard as 3:15" },
  juneJulyConfusion: { title: "“Juni” or “Juli”", example: "June heard as July" },
  dayMonthSwap: { title: "Day and month", example: "3.7. typed as 7.3." },
  zeroCount: { title: "Counting zeros", example: "1005 typed as 105" },
  invalidFormat: { title: "Answer format", example: "7:30 typed as 730" },
  distractor: { title: "Decoy numbers", example: "Old price for new" },
};
