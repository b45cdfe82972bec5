import { StyleSheet, View } from "react-native";
import Animated, { type CSSAnimationProperties, useReducedMotion } from "react-native-reanimated";

import { CONFETTI_COLORS } from "@/theme/colors";

const PIECE_COUNT = 30;

const PIECE_ANIMATIONS = Array.from({ length: PIECE_COUNT }, (_, index): CSSAnimationProperties => {
  const angle = (2 * Math.PI * index) / PIECE_COUNT;
  const distance = 95 + ((index * 37) % 80);
  const [x, y] = [Math.cos(angle) * distance, Math.sin(angle) * distance];
  return {
    animationName: {
      "0%": { opacity: 1, transform: [{ translateX: 0 }, { translateY: 0 }, { rotate: "0deg" }] },
      "55%": { opacity: 1, transform: [{ translateX: x }, { translateY: y }, { rotate: `${180 + index * 12}deg` }] },
      "100%": {
        opacity: 0,
        transform: [{ translateX: x * 1.1 }, { translateY: y + 45 }, { rotate: `${320 + index * 12}deg` }],
      },
    },
    animationDuration: 1200,
    animationTimingFunction: "ease-out",
  };
});

/** One burst from the center of its parent. */
export function Confetti() {
  if (useReducedMotion()) return null;
  return (
    <View testID="confetti" aria-hidden style={styles.origin}>
      {PIECE_ANIMATIONS.map((animation, index) => (
        <Animated.View
          key={index}
          style={[styles.piece, { backgroundColor: CONFETTI_COLORS[index % CONFETTI_COLORS.length] }, animation]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  origin: { position: "absolute", top: "50%", left: "50%", pointerEvents: "none" },
  piece: { position: "absolute", width: 7, height: 12, borderRadius: 2, opacity: 0 },
});
