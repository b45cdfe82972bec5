import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useLayout } from "@/hooks/useLayout";
import { CENTERED_COLUMN, SCREEN_MARGIN, SHEET_RADIUS } from "@/theme/metrics";
import { useColors } from "@/theme/useColors";

type Props = { contentHeight?: number; children: ReactNode };

/** The card at the bottom of a PlayerScreen. With `contentHeight` it keeps its size whatever it shows. */
export function PlayerSheet({ contentHeight, children }: Props) {
  const { isCompact } = useLayout();
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.sheet,
        contentHeight === undefined && styles.shrinkable,
        { backgroundColor: useColors().card, paddingBottom: Math.max(bottom, isCompact ? 10 : SCREEN_MARGIN) },
      ]}
    >
      <View style={[styles.sheetContent, { height: contentHeight }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    ...CENTERED_COLUMN,
    borderTopLeftRadius: SHEET_RADIUS,
    borderTopRightRadius: SHEET_RADIUS,
    overflow: "hidden",
  },
  shrinkable: { flexShrink: 1 },
  sheetContent: { flexShrink: 1, paddingHorizontal: SCREEN_MARGIN },
});
