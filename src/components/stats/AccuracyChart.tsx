import Svg, { Circle, Line, Path } from "react-native-svg";

import { getAccuracy } from "@/data/statistics";
import { useColors } from "@/theme/useColors";

import { ChartFrame, type ChartProps } from "./ChartFrame";

const HEIGHT = 116;
const PADDING = 8;
const GRID_PERCENTS = [0, 50, 100];

const getY = (percent: number) => PADDING + (1 - percent / 100) * (HEIGHT - 2 * PADDING);

export function AccuracyChart(props: ChartProps) {
  const { days, slotWidth, selectedIndex } = props;
  const colors = useColors();
  const width = slotWidth * days.length;
  const points = days.flatMap((day, index) => {
    const accuracy = getAccuracy(day);
    return accuracy === null ? [] : [{ index, x: (index + 0.5) * slotWidth, y: getY(accuracy) }];
  });
  // An idle day breaks the line.
  const path = points
    .map(({ index, x, y }, pointIndex) => `${points[pointIndex - 1]?.index === index - 1 ? "L" : "M"}${x} ${y}`)
    .join("");

  return (
    <ChartFrame
      {...props}
      height={HEIGHT}
      axisLabels={GRID_PERCENTS.map((percent) => ({ text: `${percent}%`, y: getY(percent) }))}
    >
      <Svg width={width + PADDING} height={HEIGHT}>
        {GRID_PERCENTS.map((percent) => (
          <Line key={percent} x2={width} y1={getY(percent)} y2={getY(percent)} stroke={colors.divider} />
        ))}
        <Path d={path} stroke={colors.brand.fill} strokeWidth={2.2} strokeLinejoin="round" fill="none" />
        {points.map(({ index, x, y }) => (
          <Circle
            key={index}
            testID="accuracy-point"
            cx={x}
            cy={y}
            r={index === selectedIndex ? 4.5 : 2.6}
            fill={colors.brand.fill}
          />
        ))}
      </Svg>
    </ChartFrame>
  );
}
