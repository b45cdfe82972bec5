import type { ReactNode } from "react";
import { type AccessibilityProps, StyleSheet, View } from "react-native";

import { CARD_PADDING } from "@/theme/metrics";
import { useColors } from "@/theme/useColors";

import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

type Props = AccessibilityProps & {
  title: string;
  detail?: string;
  isTitleGerman?: boolean;
  trailing?: ReactNode;
  /** Makes the whole row one control; `trailing` must then not be one. */
  onPress?: () => void;
  label?: string;
};

export function ListRow({ title, detail, isTitleGerman, trailing, onPress, label, ...accessibilityProps }: Props) {
  const colors = useColors();
  const content = (
    <>
      <View style={styles.text}>
        <AppText variant="heading" isGerman={isTitleGerman}>
          {title}
        </AppText>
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
    alignItems: "center",
    gap: 10,
    minHeight: 56,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 10,
  },
  text: { flex: 1 },
});
