import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { type CSSAnimationProperties } from "react-native-reanimated";

import { useIsClipPlaying } from "@/hooks/useIsClipPlaying";
import { ON_PLAYER_COLORS } from "@/theme/colors";
import { useMotion } from "@/theme/motion";

const BAR_HEIGHTS = [12, 24, 36, 18, 28];

const PULSES = BAR_HEIGHTS.map((_, index): CSSAnimationProperties => ({
  animationName: { from: { transform: [{ scaleY: 1 }] }, to: { transform: [{ scaleY: 0.35 }] } },
  animationDuration: 240 + ((index * 70) % 190),
  animationDirection: "alternate",
  animationIterationCount: "infinite",
  animationTimingFunction: "ease-in-out",
}));

export const Waveform = memo(function Waveform() {
  const isPlaying = useIsClipPlaying();
  const pulses = useMotion(isPlaying ? PULSES : undefined);
  return (
    <View aria-hidden testID="waveform" style={[styles.waveform, !isPlaying && styles.idle]}>
      {BAR_HEIGHTS.map((height, index) => (
        <Animated.View key={height} style={[styles.bar, { height }, pulses?.[index]]} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  waveform: { flexDirection: "row", alignItems: "center", gap: 4 },
  idle: { opacity: 0.45 },
  bar: { width: 4, borderRadius: 2, backgroundColor: ON_PLAYER_COLORS.text },
});
