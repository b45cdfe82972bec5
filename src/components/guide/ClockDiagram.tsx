import { StyleSheet, View } from "react-native";
import Svg, { Circle, Line, Path } from "react-native-svg";

import { AppText } from "@/components/common/AppText";
import type { Tone } from "@/theme/colors";
import { useColors } from "@/theme/useColors";

type Props = { tone: Tone };

const SIZE = 76;
const CENTER = SIZE / 2;
const RADIUS = CENTER - 2;

/** The shaded minutes are those that the phrase counts. */
const CLOCKS = [
  { minute: 15, shadedMinutes: [0, 15], german: "Viertel nach sieben" },
  { minute: 30, shadedMinutes: [30, 60], german: "halb acht" },
  { minute: 45, shadedMinutes: [45, 60], german: "Viertel vor acht" },
] as const;
const HOUR = 7;

function getPoint(minute: number, distance: number) {
  const angle = (minute / 60) * 2 * Math.PI;
  return { x: CENTER + Math.sin(angle) * distance, y: CENTER - Math.cos(angle) * distance };
}

export function ClockDiagram({ tone }: Props) {
  const summary = CLOCKS.map(({ minute, german }) => `${german} is ${HOUR}:${minute}`).join(", ");
  return (
    <View accessible role="img" aria-label={`Three clocks: ${summary}`} style={styles.row}>
      {CLOCKS.map((clock) => (
        <View key={clock.minute} style={styles.clock}>
          <ClockFace {...clock} tone={tone} />
          <AppText variant="strong" color={tone.text} maxFontSizeMultiplier={1.5} style={styles.time}>
            {HOUR}:{clock.minute}
          </AppText>
          <AppText variant="chip" isCentered maxFontSizeMultiplier={1.4}>
            {clock.german}
          </AppText>
        </View>
      ))}
    </View>
  );
}

function ClockFace({ minute, shadedMinutes, tone }: (typeof CLOCKS)[number] & Props) {
  const colors = useColors();
  const sectorStart = getPoint(shadedMinutes[0], RADIUS);
  const sectorEnd = getPoint(shadedMinutes[1], RADIUS);
  const hourTip = getPoint((HOUR + minute / 60) * 5, RADIUS * 0.52);
  const minuteTip = getPoint(minute, RADIUS * 0.78);
  const hand = { x1: CENTER, y1: CENTER, strokeLinecap: "round" } as const;
  return (
    <Svg width={SIZE} height={SIZE}>
      <Path
        d={`M${CENTER} ${CENTER}L${sectorStart.x} ${sectorStart.y}A${RADIUS} ${RADIUS} 0 0 1 ${sectorEnd.x} ${sectorEnd.y}Z`}
        fill={tone.tint}
      />
      <Circle cx={CENTER} cy={CENTER} r={RADIUS} stroke={tone.text} strokeWidth={2} fill="none" />
      {Array.from({ length: 12 }, (_, hour) => {
        const { x, y } = getPoint(hour * 5, RADIUS - 5);
        return <Circle key={hour} cx={x} cy={y} r={1.2} fill={tone.text} />;
      })}
      <Line {...hand} x2={hourTip.x} y2={hourTip.y} stroke={colors.text} strokeWidth={3.5} />
      <Line {...hand} x2={minuteTip.x} y2={minuteTip.y} stroke={tone.text} strokeWidth={2.5} />
      <Circle cx={CENTER} cy={CENTER} r={3} fill={colors.text} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 6, marginTop: 12 },
  clock: { flex: 1, alignItems: "center" },
  time: { marginTop: 6 },
});
