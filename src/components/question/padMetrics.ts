import { useLayout } from "@/hooks/useLayout";

const TALL_METRICS = { fieldHeight: 140, keyHeight: 84, gap: 12, buttonHeight: 54 };
const REGULAR_METRICS = { fieldHeight: 96, keyHeight: 55, gap: 8, buttonHeight: 54 };
const COMPACT_METRICS = { fieldHeight: 68, keyHeight: 44, gap: 6, buttonHeight: 48 };

/** Feedback takes the same `sheetHeight` as the pad, so that the player does not move and Next replaces Check. */
export function usePadMetrics() {
  const { isCompact, isTall } = useLayout();
  const phoneMetrics = isCompact ? COMPACT_METRICS : REGULAR_METRICS;
  const metrics = isTall ? TALL_METRICS : phoneMetrics;
  return {
    ...metrics,
    sheetHeight: metrics.fieldHeight + 4 * (metrics.keyHeight + metrics.gap) + metrics.buttonHeight + 2,
  };
}
