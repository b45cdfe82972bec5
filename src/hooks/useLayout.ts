import { useWindowDimensions } from "react-native";
import { useStore } from "zustand";

import {
  COMPACT_HEIGHT,
  LARGE_FONT_SCALE,
  MAX_CONTENT_WIDTH,
  NARROW_WIDTH,
  SCREEN_MARGIN,
  TALL_HEIGHT,
} from "@/theme/metrics";

import { useServices } from "./useServices";

export function useLayout() {
  const { width, height } = useWindowDimensions();
  const fontScale = useStore(useServices().deviceState, (device) => device.fontScale);
  return {
    contentWidth: Math.min(width, MAX_CONTENT_WIDTH) - 2 * SCREEN_MARGIN,
    isNarrow: width < NARROW_WIDTH,
    isCompact: height < COMPACT_HEIGHT,
    isTall: height >= TALL_HEIGHT,
    isFontLarge: fontScale >= LARGE_FONT_SCALE,
  };
}
