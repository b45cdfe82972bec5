import { StyleSheet, View } from "react-native";
import Animated, { type CSSTransitionProperties } from "react-native-reanimated";

import { useMotion } from "@/theme/motion";
import { useColors } from "@/theme/useColors";

type Props = { isOn: boolean };

const SLIDE: CSSTransitionProperties = { transitionProperty: "transform", transitionDuration: 150 };

/** Not interactive: its whole row is the control, because a switch alone is too small a target. */
export function SwitchIndicator({ isOn }: Props) {
  const { brand, strongControl, secondaryText } = useColors();
  const slide = useMotion(SLIDE);
  return (
    <View style={[styles.track, { backgroundColor: isOn ? brand.fill : strongControl }]}>
      <Animated.View
        style={[
          styles.thumb,
          { backgroundColor: isOn ? brand.onFill : secondaryText, transform: [{ translateX: isOn ? 20 : 0 }] },
          slide,
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 50, height: 30, padding: 4, borderRadius: 15 },
  thumb: { width: 22, height: 22, borderRadius: 11 },
});
