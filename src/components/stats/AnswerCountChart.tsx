import { StyleSheet } from "react-native";
import Animated from "react-native-reanimated";
import Svg, { Line, Rect } from "react-native-svg";

import { GROW_FROM_BOTTOM, useMotion } from "@/theme/motion";
import { useColors } from "@/theme/useColors";

import { ChartFrame, type ChartProps } from "./ChartFrame";

type Props = ChartProps & { dailyGoal: number };

const HEIGHT = 64;
const BAR_WIDTH_RATIO = 0.68;
const MIN_BAR_HEIGHT = 3;

export function AnswerCountChart({ dailyGoal, ...props }: Props) {
  const { days, slotWidth } = props;
  const colors = useColors();
  const growth = useMotion(GROW_FROM_BOTTOM);
  const width = slotWidth * days.length;
  const maxCount = Math.max(dailyGoal * 1.25, ...days.map((day) => day.answered));
  const goalY = HEIGHT * (1 - dailyGoal / maxCount);

  return (
    <ChartFrame {...props} height={HEIGHT} axisLabels={[{ text: String(dailyGoal), y: goalY }]}>
      <Animated.View style={[styles.bars, growth]}>
        <Svg width={width} height={HEIGHT}>
          <Line x2={width} y1={HEIGHT - 0.5} y2={HEIGHT - 0.5} stroke={colors.divider} />
          <Line x2={width} y1={goalY} y2={goalY} stroke={colors.secondaryText} strokeDasharray="2 4" />
          {days.map(({ localDate, answered, goalMet }, index) => {
            if (answered === 0) return null;
            const height = Math.max(MIN_BAR_HEIGHT, (HEIGHT * answered) / maxCount);
            return (
              <Rect
                key={localDate}
                x={(index + (1 - BAR_WIDTH_RATIO) / 2) * slotWidth}
                y={HEIGHT - height}
                width={slotWidth * BAR_WIDTH_RATIO}
                height={height}
                rx={2}
                fill={goalMet ? colors.brand.fill : colors.mutedBar}
              />
            );
          })}
        </Svg>
      </Animated.View>
    </ChartFrame>
  );
}

const styles = StyleSheet.create({
  bars: { transformOrigin: "bottom" },
});
