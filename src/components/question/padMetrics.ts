import { useLayout } from "@/hooks/useLayout";
import { BUTTON_HEIGHT, COMPACT_BUTTON_HEIGHT } from "@/theme/metrics";

const TALL_METRICS = { fieldHeight: 140, keyHeight: 84, gap: 12, buttonHeight: BUTTON_HEIGHT };
const REGULAR_METRICS = { fieldHeight: 96, keyHeight: 55, gap: 8, buttonHeight: BUTTON_HEIGHT };
const COMPACT_METRICS = { fieldHeight: 68, keyHeight: 44, gap: 6, buttonHeight: COMPACT_BUTTON_HEIGHT };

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
