import { Button } from "@/components/common/Button";
import { ListCard } from "@/components/common/Card";
import { CategoryTable } from "@/components/common/CategoryTable";
import { CauseRow } from "@/components/common/CauseRow";
import { EmptyState } from "@/components/common/EmptyState";
import { FigureRow } from "@/components/common/FigureRow";
import { ScreenScroll, TabScreen } from "@/components/common/Screen";
import { Section } from "@/components/common/Section";
import { useOpenPractice } from "@/components/navigation/routes";
import { ERROR_CAUSE_LABELS } from "@/data/errorLabels";
import { countErrorCauses, sumTallies } from "@/data/statistics";
import { type Progress, useProgress } from "@/hooks/useProgress";
import { useSettings } from "@/hooks/useSettings";
import { useColors } from "@/theme/useColors";
import { formatFrequency, formatInteger } from "@/utils/formatting";

import { AnswerTimeCard } from "./AnswerTimeCard";
import { HistoryCard } from "./HistoryCard";

const MAX_CAUSE_COUNT = 4;

export function StatsScreen() {
  const progress = useProgress();
  const settings = useSettings();
  return (
    <TabScreen title="Stats">
      <ScreenScroll>
        {progress && settings && <StatsContent progress={progress} dailyGoal={settings.dailyGoal} />}
      </ScreenScroll>
    </TabScreen>
  );
}

function StatsContent({ progress, dailyGoal }: { progress: Progress; dailyGoal: number }) {
  const colors = useColors();
  const openPractice = useOpenPractice();
  const { today, days, totals, currentStreak, longestStreak } = progress;
  const answerCount = sumTallies(Object.values(totals)).answered;

  if (answerCount === 0) {
    return (
      <EmptyState illustration="chart" message="Answer your first item to see statistics.">
        <Button label="Go to Practice" tone={colors.brand} onPress={openPractice} />
      </EmptyState>
    );
  }

  const causes = countErrorCauses(days).slice(0, MAX_CAUSE_COUNT);
  const figures = [
    { label: "Day streak", value: formatInteger(currentStreak) },
    { label: "Longest", value: formatInteger(longestStreak) },
    { label: "Answers", value: formatInteger(answerCount) },
  ];
  return (
    <>
      <FigureRow figures={figures} backgroundColor={colors.card} />
      <HistoryCard days={days} today={today} dailyGoal={dailyGoal} />
      {causes.length > 0 && (
        <Section title="What trips you up">
          <ListCard>
            {causes.map(({ cause, count }) => (
              <CauseRow
                key={cause}
                cause={cause}
                detail={`${ERROR_CAUSE_LABELS[cause].example} · ${formatFrequency(count).replace(" ", "\u00a0")}`}
              />
            ))}
          </ListCard>
        </Section>
      )}
      <AnswerTimeCard />
      <CategoryTable tallies={totals} />
    </>
  );
}
