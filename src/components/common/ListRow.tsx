import type { ReactNode } from "react";
import { type AccessibilityProps, StyleSheet, View } from "react-native";

import { useLayout } from "@/hooks/useLayout";
import { CARD_PADDING } from "@/theme/metrics";
import { useColors } from "@/theme/useColors";

import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

type Props = AccessibilityProps & {
  title: string;
  detail?: string;

  trailing?: ReactNode;
  /** Makes the whole row one control; `trailing` must then not be one. */
  onPress?: () => void;
  label?: string;
};

export function ListRow({ title, detail, trailing, onPress, label, ...accessibilityProps }: Props) {
  const colors = useColors();
  const { isFontLarge } = useLayout();
  const content = (
    <>
      <View style={[styles.text, isFontLarge && styles.largeText]}>
        <AppText variant="heading">{title}</AppText>
        {detail !== undefined && (
          <AppText variant="detail" isSecondary>
            {detail}
          </AppText>
        )}
      </View>
      {trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;

  return (
    <Touchable
      label={label ?? [title, detail].filter(Boolean).join(", ")}
      onPress={onPress}
      style={[styles.row, { backgroundColor: colors.card }]}
      pressedStyle={{ backgroundColor: colors.control }}
      {...accessibilityProps}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: 10,
    minHeight: 56,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 10,
  },
  text: { flex: 1 },
  // A wide trailing control then moves below the text, instead of breaking its words.
  largeText: { minWidth: 180 },
});
