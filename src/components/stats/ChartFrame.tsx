import type { ReactNode } from "react";
import { type GestureResponderEvent, StyleSheet, View } from "react-native";
import Svg, { Rect } from "react-native-svg";

import { AppText } from "@/components/common/AppText";
import type { DailyStat } from "@/data/progressSchemas";
import { useColors } from "@/theme/useColors";

export const AXIS_WIDTH = 36;

export type ChartProps = {
  days: DailyStat[];
  /** The width of one day. */
  slotWidth: number;
  selectedIndex: number;
  onTouch: (event: GestureResponderEvent) => void;
  /** What a screen reader says instead of the chart. */
  summary: string;
};

type Props = ChartProps & { height: number; axisLabels: { text: string; y: number }[]; children: ReactNode };

/** Draws the axis labels and the selected day behind `children`, and reports touches. */
export function ChartFrame({ days, slotWidth, selectedIndex, onTouch, summary, height, axisLabels, children }: Props) {
  const { control } = useColors();
  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      onStartShouldSetResponder={() => true}
      onResponderGrant={onTouch}
      onResponderMove={onTouch}
      style={[styles.frame, { height }]}
    >
      {axisLabels.map(({ text, y }) => (
        <View key={text} style={[styles.axisLabel, { top: y - 8 }]}>
          <ChartLabel text={text} />
        </View>
      ))}
      <View style={styles.layer}>
        <Svg width={slotWidth * days.length} height={height}>
          <Rect x={selectedIndex * slotWidth} width={slotWidth} height={height} rx={3} fill={control} />
        </Svg>
      </View>
      <View style={styles.layer}>{children}</View>
    </View>
  );
}

export function ChartLabel({ text }: { text: string }) {
  return (
    <AppText variant="caption" isSecondary maxFontSizeMultiplier={1}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  // Children must not receive touches, so that locationX is relative to the frame.
  frame: { pointerEvents: "box-only" },
  axisLabel: { position: "absolute", left: 0 },
  layer: { position: "absolute", left: AXIS_WIDTH, top: 0 },
});
