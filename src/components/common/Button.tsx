import { StyleSheet, useWindowDimensions } from "react-native";

import type { Tone } from "@/theme/colors";
import { BUTTON_HEIGHT, COMPACT_BUTTON_HEIGHT, COMPACT_HEIGHT, CONTROL_RADIUS } from "@/theme/metrics";
import { useColors } from "@/theme/useColors";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

type Props = {
  label: string;
  onPress: () => void;
  /** Without a tone, the button is a neutral secondary one. */
  tone?: Pick<Tone, "fill" | "onFill">;
  icon?: IconName;
  disabled?: boolean;
};

export function Button({ label, onPress, tone, icon, disabled }: Props) {
  const colors = useColors();
  // Not useLayout, which needs the services: FatalErrorScreen has none.
  const isCompact = useWindowDimensions().height < COMPACT_HEIGHT;
  const enabledColors = tone ?? { fill: colors.control, onFill: colors.text };
  const { fill, onFill } = disabled ? { fill: colors.control, onFill: colors.secondaryText } : enabledColors;
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={disabled}
      style={[styles.button, { backgroundColor: fill, minHeight: isCompact ? COMPACT_BUTTON_HEIGHT : BUTTON_HEIGHT }]}
    >
      {icon && <Icon name={icon} size={15} color={onFill} />}
      <AppText variant="heading" color={onFill} isCentered maxFontSizeMultiplier={1.4} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    paddingHorizontal: 20,
    paddingVertical: 6,
    borderRadius: CONTROL_RADIUS,
  },
  label: { flexShrink: 1 },
});
