import { useWindowDimensions } from "react-native";
import { useStore } from "zustand";

import { COMPACT_HEIGHT, LARGE_FONT_SCALE, MAX_CONTENT_WIDTH, SCREEN_MARGIN } from "@/theme/metrics";

import { useServices } from "./useServices";

export function useLayout() {
  const { width, height } = useWindowDimensions();
  const fontScale = useStore(useServices().deviceState, (device) => device.fontScale);
  return {
    contentWidth: Math.min(width, MAX_CONTENT_WIDTH) - 2 * SCREEN_MARGIN,
    isNarrow: width < 360,
    isCompact: height < COMPACT_HEIGHT,
    isTall: height >= 1050,
    isFontLarge: fontScale >= LARGE_FONT_SCALE,
  };
}
