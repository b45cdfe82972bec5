import { StyleSheet, View } from "react-native";

import { useLayout } from "@/hooks/useLayout";
import { CARD_RADIUS } from "@/theme/metrics";

import { AppText } from "./AppText";

type Props = { figures: { value: string; label: string }[]; backgroundColor: string };

export function FigureRow({ figures, backgroundColor }: Props) {
  const { isFontLarge, isNarrow } = useLayout();
  return (
    <View style={[styles.figures, !isFontLarge && styles.row]}>
      {figures.map(({ value, label }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={[styles.figure, isFontLarge ? styles.wideFigure : styles.narrowFigure, { backgroundColor }]}
        >
          <AppText variant="title">{value}</AppText>
          <AppText variant={isNarrow ? "caption" : "detail"} isSecondary isCentered>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { gap: 10 },
  row: { flexDirection: "row" },
  figure: { alignItems: "center", paddingVertical: 11, borderRadius: CARD_RADIUS },
  narrowFigure: { flex: 1 },
  wideFigure: { flexDirection: "row-reverse", justifyContent: "space-between", paddingHorizontal: 16 },
});
