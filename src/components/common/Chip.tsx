import { StyleSheet, View } from "react-native";

import type { Tone } from "@/theme/colors";
import { MIN_TOUCH_SIZE } from "@/theme/metrics";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

type Props = {
  text: string;
  tone: Pick<Tone, "text" | "tint">;
  icon?: IconName;
  trailingIcon?: IconName;
  isDense?: boolean;
};

export function Chip({ text, tone, icon, trailingIcon, isDense }: Props) {
  return (
    <View style={[styles.chip, isDense && styles.denseChip, { backgroundColor: tone.tint }]}>
      {icon && <Icon name={icon} size={12} color={tone.text} />}
      <AppText
        variant="chip"
        color={tone.text}
        isCentered
        maxFontSizeMultiplier={1.6}
        style={[styles.text, isDense && styles.denseText]}
      >
        {text}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={10} color={tone.text} />}
    </View>
  );
}

export function ChipButton({ label, onPress, ...chipProps }: Props & { label: string; onPress: () => void }) {
  return (
    <Touchable label={label} onPress={onPress} style={styles.touchTarget}>
      <Chip {...chipProps} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: 5,
    paddingHorizontal: 11,
    paddingVertical: 6,
    borderRadius: 20,
    maxWidth: "100%",
  },
  denseChip: { paddingHorizontal: 7 },
  text: { flexShrink: 1 },
  denseText: { fontSize: 11.5 },
  touchTarget: { minHeight: MIN_TOUCH_SIZE, maxWidth: "100%", justifyContent: "center" },
});
