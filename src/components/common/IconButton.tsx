import { StyleSheet } from "react-native";

import { MIN_TOUCH_SIZE } from "@/theme/metrics";

import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

type Props = {
  icon: IconName;
  label: string;
  color: string;
  onPress: () => void;
  size?: number;
  backgroundColor?: string;
  disabled?: boolean;
};

export function IconButton({ icon, label, color, onPress, size = 20, backgroundColor, disabled }: Props) {
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={disabled}
      style={[styles.button, { backgroundColor }, disabled && styles.disabled]}
    >
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: MIN_TOUCH_SIZE / 2,
    alignItems: "center",
    justifyContent: "center",
  },
  disabled: { opacity: 0.35 },
});
