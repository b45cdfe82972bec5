import { StyleSheet, View } from "react-native";
import Animated, { type CSSTransitionProperties } from "react-native-reanimated";

import { useMotion } from "@/theme/motion";

type Props = { label: string; fraction: number; color: string; trackColor: string };

const WIDTH_TRANSITION: CSSTransitionProperties = { transitionProperty: "width", transitionDuration: 250 };

export function ProgressBar({ label, fraction, color, trackColor }: Props) {
  const percent = Math.round(Math.min(1, fraction) * 100);
  const transition = useMotion(WIDTH_TRANSITION);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: trackColor }]}
    >
      <Animated.View style={[styles.fill, { width: `${percent}%`, backgroundColor: color }, transition]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { alignSelf: "stretch", height: 6, borderRadius: 3, overflow: "hidden" },
  fill: { height: 6, borderRadius: 3 },
});
