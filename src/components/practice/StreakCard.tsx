import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Icon } from "@/components/common/Icon";
import { ProgressRing } from "@/components/common/ProgressRing";
import { useLayout } from "@/hooks/useLayout";
import type { Progress } from "@/hooks/useProgress";
import { ON_PLAYER_COLORS } from "@/theme/colors";
import { formatCount } from "@/utils/formatting";
import { listWeekDates } from "@/utils/localDate";

import { GradientCard } from "./GradientCard";

type Props = { progress: Progress; dailyGoal: number };

const WEEKDAY_INITIALS = "MTWTFSS";
const { text, track, shade, highlight, onHighlight } = ON_PLAYER_COLORS;

export function StreakCard({ progress: { today, currentStreak, days }, dailyGoal }: Props) {
  const { isNarrow } = useLayout();
  const answeredToday = days.at(-1)?.answered ?? 0;
  const isGoalMet = answeredToday >= dailyGoal;
  const week = listWeekDates(today).map((localDate) => ({
    localDate,
    isActive: days.some((day) => day.localDate === localDate && day.answered > 0),
  }));
  const streakText = formatCount(currentStreak, "day");
  const activeDayCount = week.filter((day) => day.isActive).length;
  const daySize = isNarrow ? 21 : 27;

  return (
    <GradientCard>
      <View style={styles.row}>
        <View
          accessible
          role="img"
          aria-label={`Streak: ${streakText}. Practiced on ${formatCount(activeDayCount, "day")} this week.`}
          style={styles.streak}
        >
          <View style={styles.headline}>
            <Icon name="flame" size={28} color={currentStreak > 0 ? highlight : track} />
            <AppText variant="screenTitle" color={text} maxFontSizeMultiplier={1}>
              {streakText}
            </AppText>
          </View>
          <View style={[styles.week, isNarrow && styles.narrowWeek]}>
            {week.map(({ localDate, isActive }, index) => (
              <View
                key={localDate}
                style={[
                  styles.day,
                  { width: daySize, height: daySize, backgroundColor: isActive ? highlight : shade },
                  localDate === today && !isActive && styles.today,
                ]}
              >
                <AppText variant="caption" color={isActive ? onHighlight : text} maxFontSizeMultiplier={1}>
                  {WEEKDAY_INITIALS[index]}
                </AppText>
              </View>
            ))}
          </View>
        </View>
        <ProgressRing
          label={`${answeredToday} of ${dailyGoal} answers today${isGoalMet ? ", goal met" : ""}`}
          fraction={answeredToday / dailyGoal}
          size={isNarrow ? 76 : 82}
          strokeWidth={7}
          color={highlight}
          trackColor={track}
        >
          <AppText variant="title" color={text} maxFontSizeMultiplier={1} style={styles.count}>
            {answeredToday}
          </AppText>
          <View style={styles.goal}>
            {isGoalMet && <Icon name="check" size={10} color={highlight} />}
            <AppText variant="caption" color={text} maxFontSizeMultiplier={1}>
              {isGoalMet ? "Goal" : `of ${dailyGoal}`}
            </AppText>
          </View>
        </ProgressRing>
      </View>
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  streak: { gap: 8 },
  headline: { flexDirection: "row", alignItems: "center", gap: 7 },
  week: { flexDirection: "row", gap: 5 },
  narrowWeek: { gap: 3 },
  day: { borderRadius: 14, alignItems: "center", justifyContent: "center" },
  today: { borderWidth: 1.5, borderColor: highlight },
  count: { lineHeight: 24 },
  goal: { flexDirection: "row", alignItems: "center", gap: 2 },
});
