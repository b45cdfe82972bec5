import { StyleSheet, View } from "react-native";

import { useLayout } from "@/hooks/useLayout";
import { CONTROL_RADIUS, MIN_TOUCH_SIZE } from "@/theme/metrics";
import { useColors } from "@/theme/useColors";

import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

type Appearance = { track: string; text: string; selection: string; selectedText: string; radius: number };

type Props<T> = {
  label: string;
  values: readonly T[];
  selectedValue: T;
  onSelect: (value: T) => void;
  formatValue?: (value: T) => string;
  appearance?: Appearance;
};

export function SegmentedControl<T>({
  label,
  values,
  selectedValue,
  onSelect,
  formatValue = String,
  appearance,
}: Props<T>) {
  const colors = useColors();
  const { isNarrow } = useLayout();
  const isDense = values.length > 4;
  const { track, text, selection, selectedText, radius } = appearance ?? {
    track: colors.control,
    text: colors.secondaryText,
    selection: colors.selectedControl,
    selectedText: colors.text,
    radius: CONTROL_RADIUS,
  };
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, { backgroundColor: track, borderRadius: radius }]}>
      {values.map((value) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={String(value)}
            role="radio"
            label={`${label}: ${formatValue(value)}`}
            aria-checked={isSelected}
            onPress={() => onSelect(value)}
            style={styles.segment}
          >
            {isSelected && (
              <View style={[styles.selection, { backgroundColor: selection, borderRadius: radius - INSET }]} />
            )}
            <AppText
              variant={isDense && isNarrow ? "chip" : "strong"}
              color={isSelected ? selectedText : text}
              maxFontSizeMultiplier={isDense ? 1.15 : 1.4}
            >
              {formatValue(value)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

/** A SegmentedControl with its label above it. */
export function SegmentedField<T>(props: Props<T>) {
  return (
    <View style={styles.field}>
      <AppText variant="strong">{props.label}</AppText>
      <SegmentedControl {...props} />
    </View>
  );
}

const INSET = 3;

const styles = StyleSheet.create({
  field: { gap: 6 },
  track: { flexDirection: "row", paddingHorizontal: INSET },
  segment: { flex: 1, minHeight: MIN_TOUCH_SIZE, alignItems: "center", justifyContent: "center" },
  selection: {
    position: "absolute",
    top: INSET,
    bottom: INSET,
    left: 0,
    right: 0,
    boxShadow: "0 1px 3px rgba(0, 0, 0, 0.18)",
  },
});
