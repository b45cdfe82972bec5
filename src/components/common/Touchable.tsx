import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from "react-native";

type Props = Omit<PressableProps, "style"> & {
  /** What a screen reader says. */
  label: string;
  style?: StyleProp<ViewStyle>;
  pressedStyle?: StyleProp<ViewStyle>;
};

export function Touchable({ label, style, pressedStyle = styles.pressed, role = "button", ...pressableProps }: Props) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      style={({ pressed }) => [style, pressed && pressedStyle]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
});
