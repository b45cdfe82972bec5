import { useLayout } from "@/hooks/useLayout";

const REGULAR_METRICS = { fieldHeight: 96, keyHeight: 55, gap: 8, buttonHeight: 54 };
const COMPACT_METRICS = { fieldHeight: 66, keyHeight: 44, gap: 6, buttonHeight: 48 };

/** Feedback takes the same `sheetHeight` as the pad, so that the player does not move and Next replaces Check. */
export function usePadMetrics() {
  const metrics = useLayout().isCompact ? COMPACT_METRICS : REGULAR_METRICS;
  return {
    ...metrics,
    sheetHeight: metrics.fieldHeight + 4 * (metrics.keyHeight + metrics.gap) + metrics.buttonHeight + 2,
  };
}
