import { type ReactNode, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { Easing, useAnimatedProps, useSharedValue, withTiming } from "react-native-reanimated";
import Svg, { Circle } from "react-native-svg";

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

type Props = {
  label: string;
  fraction: number;
  size: number;
  strokeWidth: number;
  color: string;
  trackColor: string;
  /** A countdown starts full and moves evenly, one second per step. */
  isCountdown?: boolean;
  children: ReactNode;
};

export function ProgressRing({ label, fraction, size, strokeWidth, color, trackColor, isCountdown, children }: Props) {
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: "none" };
  const shownFraction = useSharedValue(isCountdown ? 1 : 0);
  const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: circumference * (1 - shownFraction.get()) }));

  useEffect(() => {
    const timing = isCountdown ? { duration: 1000, easing: Easing.linear } : { duration: 600 };
    shownFraction.set(withTiming(Math.min(1, fraction), timing));
  }, [fraction, isCountdown, shownFraction]);

  return (
    <View accessible role="img" aria-label={label} style={[styles.container, { width: size, height: size }]}>
      <View style={styles.ring}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={trackColor} />
          {fraction > 0 && (
            <AnimatedCircle
              {...circle}
              stroke={color}
              strokeLinecap="round"
              strokeDasharray={[circumference, circumference]}
              animatedProps={animatedProps}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: "center", justifyContent: "center" },
  ring: { position: "absolute", transform: [{ rotate: "-90deg" }] },
});
