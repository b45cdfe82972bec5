import { useState } from "react";
import { type GestureResponderEvent, StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Card } from "@/components/common/Card";
import { Chip } from "@/components/common/Chip";
import type { DailyStat } from "@/data/progressSchemas";
import { getAccuracy, getMomentum } from "@/data/statistics";
import { useLayout } from "@/hooks/useLayout";
import { CARD_PADDING } from "@/theme/metrics";
import { useColors } from "@/theme/useColors";
import { capitalize, formatCount, formatDay } from "@/utils/formatting";
import type { LocalDate } from "@/utils/localDate";

import { AccuracyChart } from "./AccuracyChart";
import { AnswerCountChart } from "./AnswerCountChart";
import { AXIS_WIDTH, ChartLabel } from "./ChartFrame";

type Props = { days: DailyStat[]; today: LocalDate; dailyGoal: number };

function describeDay(day: DailyStat, today: LocalDate): string {
  const figures =
    day.answered === 0 ? "no answers" : `${getAccuracy(day)}% · ${day.correct} of ${day.answered} correct`;
  return `${capitalize(formatDay(day.localDate, today))}: ${figures}`;
}

/** Both charts share one time axis and one selected day. */
export function HistoryCard({ days, today, dailyGoal }: Props) {
  const { contentWidth } = useLayout();
  const [selectedIndex, setSelectedIndex] = useState(days.length - 1);
  const slotWidth = (contentWidth - 2 * CARD_PADDING - AXIS_WIDTH) / days.length;
  const [firstDay] = days;
  const selectedDay = days[selectedIndex];
  const activeDays = days.filter((day) => day.answered > 0);

  function selectDay({ nativeEvent }: GestureResponderEvent) {
    const index = Math.floor((nativeEvent.locationX - AXIS_WIDTH) / slotWidth);
    setSelectedIndex(Math.max(0, Math.min(days.length - 1, index)));
  }

  const chartProps = { days, slotWidth, selectedIndex, onTouch: selectDay };
  const accuracyList = activeDays.map((day) => `${formatDay(day.localDate, today)} ${getAccuracy(day)}%`).join(", ");
  const goalDayCount = days.filter((day) => day.goalMet).length;

  return (
    <Card>
      <View style={styles.header}>
        <AppText variant="heading" role="heading">
          Accuracy
        </AppText>
        <MomentumChip momentum={getMomentum(days)} />
      </View>
      <AccuracyChart
        {...chartProps}
        summary={`Accuracy per day: ${accuracyList || "no answers in the last 30 days"}`}
      />
      <View style={styles.header}>
        <AppText variant="heading" role="heading">
          Answers per day
        </AppText>
        <AppText variant="detail" isSecondary>
          Goal {dailyGoal}
        </AppText>
      </View>
      <View>
        <AnswerCountChart
          {...chartProps}
          dailyGoal={dailyGoal}
          summary={`Answers per day: you practiced on ${activeDays.length} of the last ${days.length} days and met your goal on ${goalDayCount}`}
        />
        <View aria-hidden style={styles.dates}>
          <ChartLabel text={firstDay ? formatDay(firstDay.localDate, today) : ""} />
          <ChartLabel text="Today" />
        </View>
      </View>
      {selectedDay && <SelectedDay text={describeDay(selectedDay, today)} />}
    </Card>
  );
}

function SelectedDay({ text }: { text: string }) {
  return (
    <View style={[styles.selectedDay, { backgroundColor: useColors().control }]}>
      <AppText variant="chip" isCentered>
        {text}
      </AppText>
    </View>
  );
}

function MomentumChip({ momentum }: { momentum: number | null }) {
  const colors = useColors();
  const neutralTone = { text: colors.secondaryText, tint: colors.control };
  if (momentum === null) return <Chip text="Momentum —" tone={neutralTone} />;
  const text = `${formatCount(Math.abs(momentum), "point")} this week`;
  if (momentum === 0) return <Chip text={`±${text}`} tone={neutralTone} />;
  return momentum > 0 ? (
    <Chip text={`+${text}`} icon="trendUp" tone={colors.correct} />
  ) : (
    <Chip text={`−${text}`} icon="trendDown" tone={colors.wrong} />
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: 4,
    marginBottom: -6,
  },
  dates: { flexDirection: "row", justifyContent: "space-between", marginLeft: AXIS_WIDTH, marginTop: 4 },
  selectedDay: { marginTop: -4, padding: 8, borderRadius: 10 },
});
